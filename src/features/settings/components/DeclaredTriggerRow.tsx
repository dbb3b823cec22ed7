import { capitalizeFirstLetter, type DeclaredTrigger } from '@gallwise/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Row, Stepper, Text } from '@/components/kit';
import { useUndoableDeletion } from '@/hooks/useUndoableDeletion';
import { formatWeight } from '@/locales/formatters';
import { useDiary } from '@/stores/hooks';
import { useSaveFailureToast } from '../hooks/useSaveFailureToast';

const WEIGHT_STEPS = Array.from({ length: 10 }, (_, index) => (index + 1) / 10);

export function DeclaredTriggerRow({ trigger }: { trigger: DeclaredTrigger }): ReactNode {
  const { t } = useTranslation();
  const saveRecord = useDiary((state) => state.saveRecord);
  const deleteWithUndo = useUndoableDeletion();
  const showSaveFailure = useSaveFailureToast();
  const name = capitalizeFirstLetter(trigger.name);
  return (
    <ListRow
      title={name}
      testID="declared-trigger"
      trailing={
        <IconButton
          variant="plain"
          icon={Trash}
          accessibilityLabel={t('settings.triggers.remove', { name })}
          onPress={() => deleteWithUndo('triggers', trigger.id, t('settings.triggers.removed', { name }))}
        />
      }
    >
      <Row wrap>
        <Text variant="small" color="muted">
          {t('settings.triggers.weight')}
        </Text>
        <Stepper
          accessibilityLabel={t('settings.triggers.weightOf', { name })}
          steps={WEIGHT_STEPS}
          value={trigger.weight}
          valueText={formatWeight(trigger.weight)}
          onChange={(weight) => void saveRecord('triggers', { ...trigger, weight }).catch(showSaveFailure)}
        />
      </Row>
    </ListRow>
  );
}
