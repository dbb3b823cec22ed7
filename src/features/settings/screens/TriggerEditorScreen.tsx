import { capitalizeFirstLetter, COMMON_TRIGGER_NAMES } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ListGroup, ListRow, Row, Screen, ScreenHeader, Section, Text, useToast } from '@/components/kit';
import { TriggerNameField, useTriggerNameInput } from '@/components/profile/TriggerNameField';
import { createDeclaredTrigger, selectNewTriggerNames } from '@/components/profile/triggerNames';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTriggerActions } from '@/hooks/useTriggerActions';
import { formatWeight } from '@/locales/formatters';
import { useAnalysis, useDeletions, useDiary } from '@/stores/hooks';
import { DeclaredTriggerRow } from '../components/DeclaredTriggerRow';
import { useSaveFailureToast } from '../hooks/useSaveFailureToast';

export function TriggerEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const showSaveFailure = useSaveFailureToast();
  const input = useTriggerNameInput();
  const saveRecords = useDiary((state) => state.saveRecords);
  const pendingIds = useDeletions((state) => state.pendingIds);
  const triggers = useDiary((state) => state.triggers).filter(({ id }) => !pendingIds.has(id));
  const learnedTriggers = useAnalysis((state) => state.learnedTriggers);
  const { dismissTrigger } = useTriggerActions();
  const declaredNames = triggers.map(({ name }) => name);
  const suggestedNames = selectNewTriggerNames(COMMON_TRIGGER_NAMES, declaredNames);
  useLeaveGuard(input.text.trim() !== '');

  async function addTriggers(names: string[]): Promise<void> {
    const newNames = selectNewTriggerNames(names, declaredNames);
    if (newNames.length === 0) showToast({ message: t('settings.triggers.alreadyListed') });
    await saveRecords('triggers', newNames.map(createDeclaredTrigger));
  }

  return (
    <Screen testID="trigger-editor-screen" header={<ScreenHeader title={t('settings.triggers.title')} />}>
      <Text color="muted">{t('settings.triggers.intro')}</Text>
      <TriggerNameField
        input={input}
        onAdd={(names) => addTriggers(names).then(() => input.setText(''), showSaveFailure)}
      />
      {triggers.length > 0 && (
        <Section title={t('settings.triggers.declared')}>
          <ListGroup>
            {triggers.map((trigger) => (
              <DeclaredTriggerRow key={trigger.id} trigger={trigger} />
            ))}
          </ListGroup>
        </Section>
      )}
      {learnedTriggers.length > 0 && (
        <Section title={t('settings.triggers.learned')} hint={t('settings.triggers.learnedNote')}>
          <ListGroup>
            {learnedTriggers.map(({ name, weight, painfulMealCount, mealCount }) => (
              <ListRow
                key={name}
                title={capitalizeFirstLetter(name)}
                hint={t('settings.triggers.learnedHint', { weight: formatWeight(weight), painfulMealCount, mealCount })}
                trailing={
                  <Button
                    variant="ghost"
                    isCompact
                    label={t('settings.triggers.dismiss')}
                    accessibilityLabel={t('settings.triggers.dismissNamed', { name })}
                    onPress={() => dismissTrigger(name)}
                  />
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {suggestedNames.length > 0 && (
        <Section title={t('settings.triggers.common')}>
          <Row gap="sm" wrap>
            {suggestedNames.map((name) => (
              <Chip
                key={name}
                role="button"
                label={capitalizeFirstLetter(name)}
                onPress={() => void addTriggers([name]).catch(showSaveFailure)}
              />
            ))}
          </Row>
        </Section>
      )}
    </Screen>
  );
}
