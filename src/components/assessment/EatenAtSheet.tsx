import { createTimestamp, type Attack } from '@gallwise/core';
import { subMinutes } from 'date-fns/subMinutes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useTargetAttack } from '@/hooks/useTargetAttack';
import { formatDayAndTime, formatDuration } from '@/locales/formatters';
import { Button, Chip, DateTimeField, Notice, Row, Sheet, Text } from '../kit';

/** Minutes before now, or before the start of the attack that the meal is added to. The first is preselected. */
const PRESET_MINUTES = { ago: [0, 30, 60, 120, 180], beforePain: [60, 120, 180, 360] } as const;

/** `presetMinutes` is null for a time from the picker. */
type Selection = { eatenAt: string; presetMinutes: number | null; failure?: 'future' | 'storage' };

function createPresetSelection(presetMinutes: number, attack: Attack | undefined): Selection {
  const referenceTimeMs = attack ? Date.parse(attack.startedAt) : Date.now();
  return { eatenAt: createTimestamp(subMinutes(referenceTimeMs, presetMinutes)), presetMinutes };
}

type EatenAtSheetProps = {
  /** Saves the meal and closes the sheet. If it rejects, the sheet stays open and says so. */
  onConfirm: (eatenAt: string) => Promise<void>;
  onClose: () => void;
};

export function EatenAtSheet({ onConfirm, onClose }: EatenAtSheetProps): ReactNode {
  const { t } = useTranslation();
  const currentTimeMs = useCurrentTime();
  const attack = useTargetAttack();
  const presetKind = attack ? 'beforePain' : 'ago';
  const [selection, setSelection] = useState(() => createPresetSelection(PRESET_MINUTES[presetKind][0], attack));

  async function confirmSelection(): Promise<void> {
    const { eatenAt } =
      selection.presetMinutes === null ? selection : createPresetSelection(selection.presetMinutes, attack);
    if (Date.parse(eatenAt) > Date.now()) return setSelection({ ...selection, failure: 'future' });
    await onConfirm(eatenAt).catch(() => setSelection({ ...selection, failure: 'storage' }));
  }

  return (
    <Sheet
      title={t('assessment.eatenAt.title')}
      onClose={onClose}
      testID="eaten-at-sheet"
      actions={
        <>
          {selection.failure === 'storage' && <Notice kind="error" message={t('common.saveFailed')} />}
          <Button label={t('assessment.eatenAt.confirm')} onPress={confirmSelection} testID="confirm-eaten-at" />
        </>
      }
    >
      {attack && (
        <Text color="muted">
          {t('assessment.eatenAt.painStart', { time: formatDayAndTime(attack.startedAt, currentTimeMs) })}
        </Text>
      )}
      <Row gap="sm" wrap role="radiogroup" aria-label={t('assessment.eatenAt.title')}>
        {PRESET_MINUTES[presetKind].map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={
              minutes === 0
                ? t('assessment.eatenAt.now')
                : t(`assessment.eatenAt.${presetKind}`, { duration: formatDuration(minutes) })
            }
            isSelected={minutes === selection.presetMinutes}
            onPress={() => setSelection(createPresetSelection(minutes, attack))}
          />
        ))}
      </Row>
      <DateTimeField
        label={t('assessment.eatenAt.field')}
        value={selection.eatenAt}
        error={selection.failure === 'future' ? t('assessment.eatenAt.future') : undefined}
        onChange={(eatenAt) => setSelection({ eatenAt, presetMinutes: null })}
        testID="eaten-at"
      />
    </Sheet>
  );
}
