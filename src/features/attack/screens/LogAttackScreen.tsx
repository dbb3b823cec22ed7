import { createTimestamp, findWarningSigns, FREE_HISTORY_DAY_COUNT, type Attack } from '@gallwise/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { CareBanner } from '@/components/attack';
import { Button, Notice, Screen, ScreenHeader, useToast } from '@/components/kit';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useHistoryStartMs } from '@/hooks/usePlan';
import { useSaveEdit } from '@/hooks/useSaveEdit';
import type { ScreenProps } from '@/navigation/routes';
import { useSession, useSessionState } from '@/stores/hooks';
import { useTheme } from '@/theme';
import {
  createAttackFormSchema,
  createEmptyFormValues,
  getFormTimes,
  getFormValues,
  type AttackFormControl,
  type AttackFormValues,
} from '../attackForm';
import { ErrorScrollContext, type ErrorScrollRequest } from '../components/ErrorScrollTarget';
import { NoteFields } from '../components/NoteFields';
import { PainFields } from '../components/PainFields';
import { TimeFields } from '../components/TimeFields';

/** The validated fields, from top to bottom. */
const FIELD_ORDER = ['pain', 'location', 'startedAt', 'status', 'endedAt', 'note', 'medicine'] as const;

function FormCareBanner({ control }: { control: AttackFormControl }): ReactNode {
  const [pain, symptoms, startedAt, status, endedAt] = useWatch({
    control,
    name: ['pain', 'symptoms', 'startedAt', 'status', 'endedAt'],
  });
  const times = getFormTimes({ startedAt, status, endedAt });
  const warningSigns = findWarningSigns({ ...times, pain, symptoms }, useCurrentTime());
  return <CareBanner warningSigns={warningSigns} mayHaveEnded={!times.isOngoing} />;
}

/** Logs a new attack, or edits the one that `attackId` names. Saving needs neither the network nor a valid token. */
export function LogAttackScreen({ navigation, route }: ScreenProps<'LogAttack'>): ReactNode {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const showToast = useToast();
  const { diaryStore } = useSession();
  const saveEdit = useSaveEdit('attacks');
  const historyStartMs = useHistoryStartMs();
  const retainSession = useSessionState((state) => state.retainSession);
  useEffect(() => retainSession(), [retainSession]);

  const [original] = useState(() => diaryStore.getState().attacks.find(({ id }) => id === route.params?.attackId));
  const [formOptions] = useState(() => ({
    defaultValues: original
      ? getFormValues(original)
      : createEmptyFormValues(createUuid(), createTimestamp(Date.now())),
    resolver: zodResolver(createAttackFormSchema(original, Date.now)),
  }));
  const { control, handleSubmit, formState } = useForm<AttackFormValues, unknown, Attack>(formOptions);
  const allowLeave = useLeaveGuard(formState.isDirty);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [scrollRequest, setScrollRequest] = useState<ErrorScrollRequest | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  async function saveAttack(attack: Attack): Promise<void> {
    setHasSaveFailed(false);
    try {
      await (original ? saveEdit(original, attack) : diaryStore.getState().saveRecord('attacks', attack));
    } catch {
      return setHasSaveFailed(true);
    }
    const isInHistory = Date.parse(attack.startedAt) >= historyStartMs;
    showToast({
      message: t(`attack.form.${isInHistory ? 'saved' : 'savedOutsideHistory'}`, { dayCount: FREE_HISTORY_DAY_COUNT }),
    });
    allowLeave();
    if (!navigation.isFocused()) return;
    if (original) navigation.goBack();
    else navigation.popTo('Main', { screen: 'History' });
  }

  function scrollToFirstError(errors: FieldErrors<AttackFormValues>): void {
    const fieldName = FIELD_ORDER.find((name) => errors[name]);
    if (fieldName) setScrollRequest({ fieldName, scrollRef, contentRef });
  }

  return (
    <Screen
      testID="log-attack-screen"
      scrollRef={scrollRef}
      header={<ScreenHeader isModal title={t(original ? 'attack.form.editTitle' : 'attack.logAttack')} />}
      banner={<FormCareBanner control={control} />}
      actions={
        <>
          {hasSaveFailed && <Notice kind="error" message={t('common.saveFailed')} />}
          <Button
            label={t('attack.form.save')}
            onPress={() => handleSubmit(saveAttack, scrollToFirstError)()}
            testID="save-attack"
          />
        </>
      }
    >
      <ErrorScrollContext value={scrollRequest}>
        <View ref={contentRef} collapsable={false} style={{ gap: spacing.gutter }}>
          <PainFields control={control} />
          <TimeFields control={control} isNew={!original} />
          <NoteFields control={control} />
        </View>
      </ErrorScrollContext>
    </Screen>
  );
}
