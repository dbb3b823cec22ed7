import { createTimestamp, PROFILE_ID, type DiagnosisStatus } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice, Row, Screen, Text } from '@/components/kit';
import { DiagnosisOptions } from '@/components/profile/DiagnosisOptions';
import { TriggerNameField, useTriggerNameInput } from '@/components/profile/TriggerNameField';
import { createDeclaredTrigger, selectNewTriggerNames } from '@/components/profile/triggerNames';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useSession, useSessionState } from '@/stores/hooks';
import { StepProgress } from '../components/StepProgress';
import { TriggerChips } from '../components/TriggerChips';

const STEPS = ['diagnosis', 'triggers'] as const;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { diaryStore } = useSession();
  const signOut = useSessionState((state) => state.signOut);
  // Welcome admits nobody who has not accepted the disclaimer, and it leads here.
  const [disclaimerAcceptedAt] = useState(() => createTimestamp(Date.now()));
  const [step, setStep] = useState<(typeof STEPS)[number]>('diagnosis');
  const [diagnosisStatus, setDiagnosisStatus] = useState<DiagnosisStatus>();
  const [triggerNames, setTriggerNames] = useState<string[]>([]);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const triggerInput = useTriggerNameInput();
  useAndroidBack(step === 'triggers', () => setStep('diagnosis'));

  function addTriggerNames(names: string[]): void {
    setTriggerNames([...triggerNames, ...selectNewTriggerNames(names, triggerNames)]);
    triggerInput.setText('');
  }

  async function saveProfile(): Promise<void> {
    // A food that was typed but not added counts too.
    const typedNames = triggerInput.readNames({ isRequired: false });
    if (!diagnosisStatus || !typedNames) return;
    const { triggers, saveRecord, saveRecords } = diaryStore.getState();
    const newNames = selectNewTriggerNames(
      [...triggerNames, ...typedNames],
      triggers.map(({ name }) => name),
    );
    try {
      await saveRecords('triggers', newNames.map(createDeclaredTrigger));
      await saveRecord('profile', {
        id: PROFILE_ID,
        diagnosisStatus,
        disclaimerAcceptedAt,
        createdAt: createTimestamp(Date.now()),
      });
    } catch {
      setHasSaveFailed(true);
    }
  }

  return (
    <Screen
      key={step}
      testID="onboarding-screen"
      header={
        <StepProgress
          stepIndex={STEPS.indexOf(step)}
          stepCount={STEPS.length}
          trailing={
            <Button
              variant="ghostDestructive"
              isCompact
              label={t('common.havingAttack')}
              onPress={() => navigation.navigate('LogAttack')}
            />
          }
        />
      }
      banner={hasSaveFailed && <Notice kind="error" message={t('common.saveFailed')} />}
      actions={
        step === 'diagnosis' ? (
          <Row wrap>
            <Button variant="ghost" label={t('common.signOut')} onPress={signOut} />
            <Button
              fill
              label={t('common.continue')}
              isDisabled={!diagnosisStatus}
              onPress={() => setStep('triggers')}
            />
          </Row>
        ) : (
          <Row wrap>
            <Button variant="ghost" label={t('common.back')} onPress={() => setStep('diagnosis')} />
            <Button fill label={t('onboarding.finish')} onPress={saveProfile} />
          </Row>
        )
      }
    >
      <Column gap="sm">
        <Text variant="title" role="heading">
          {t(`onboarding.${step}.title`)}
        </Text>
        <Text color="muted">{t(`onboarding.${step}.hint`)}</Text>
      </Column>
      {step === 'diagnosis' ? (
        <DiagnosisOptions value={diagnosisStatus} onChange={setDiagnosisStatus} />
      ) : (
        <>
          <TriggerChips selectedNames={triggerNames} onChange={setTriggerNames} />
          <TriggerNameField input={triggerInput} onAdd={addTriggerNames} />
        </>
      )}
    </Screen>
  );
}
