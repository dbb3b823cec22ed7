import { findEatenMeals, findWarningSigns, type Attack } from '@gallwise/core';
import { millisecondsInDay } from 'date-fns/constants';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAttackDuration, useEmergencyCall } from '@/components/attack';
import { Button, Column, ListGroup, Screen, ScreenHeader, Text } from '@/components/kit';
import { MissingEntryScreen } from '@/components/MissingEntryScreen';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useVisibleRecord, useVisibleRecords } from '@/hooks/useVisibleRecords';
import { formatDate, formatDayAndTime, formatGrams } from '@/locales/formatters';
import type { ScreenProps } from '@/navigation/routes';
import { useDiary } from '@/stores/hooks';
import { createStyles } from '@/theme';

const LISTED_RECORD_COUNT = 3;

type Fact = { value: string; detail?: string; isWarning?: boolean };

function FactGroup({ label, facts }: { label: string; facts: Fact[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.group}>
      <Text variant="bodyStrong" color="muted" role="heading">
        {label}
      </Text>
      {facts.length === 0 && <Text variant="heading">{t('attack.card.noneLogged')}</Text>}
      {facts.map(({ value, detail, isWarning }, index) => (
        <Column key={index} accessible gap="none">
          <Text variant="headline" color={isWarning ? 'danger' : 'default'}>
            {value}
          </Text>
          {detail ? <Text style={styles.detail}>{detail}</Text> : null}
        </Column>
      ))}
    </Column>
  );
}

/** Includes meals eaten during the attack, since staff need the time of the last food before an operation. */
function LastMeals({ attack, currentTimeMs }: { attack: Attack; currentTimeMs: number }): ReactNode {
  const { t } = useTranslation();
  const meals = findEatenMeals(
    useVisibleRecords('meals'),
    Date.parse(attack.startedAt) - millisecondsInDay,
    attack.isOngoing ? Infinity : Date.parse(attack.endedAt ?? attack.startedAt),
  );
  const facts = meals.slice(0, LISTED_RECORD_COUNT).map(({ title, eatenAt, fatGrams }) => {
    const time = formatDayAndTime(eatenAt, currentTimeMs);
    return {
      value: title,
      detail: fatGrams === null ? time : t('attack.card.mealDetail', { time, grams: formatGrams(fatGrams) }),
    };
  });
  return <FactGroup label={t('attack.card.lastMeals')} facts={facts} />;
}

/** Uses the whole history on every plan. */
function EarlierAttacks({ attack, currentTimeMs }: { attack: Attack; currentTimeMs: number }): ReactNode {
  const { t } = useTranslation();
  const attacks = useVisibleRecords('attacks');
  const earlierAttacks = attacks.slice(attacks.indexOf(attack) + 1);
  const firstAttack = earlierAttacks.at(-1);
  const label = firstAttack
    ? t('attack.card.earlierCount', { count: earlierAttacks.length, date: formatDate(firstAttack.startedAt) })
    : t('attack.card.earlierAttacks');
  const facts = earlierAttacks.slice(0, LISTED_RECORD_COUNT).map((earlierAttack) => ({
    value: formatDate(earlierAttack.startedAt),
    detail: `${t('attack.painOutOfTen', { pain: earlierAttack.pain })} · ${formatAttackDuration({ ...earlierAttack, isOngoing: false }, currentTimeMs)}`,
  }));
  return <FactGroup label={label} facts={facts} />;
}

/** Reads only the device's diary, so it opens offline. */
export function MedicalCardScreen({ navigation, route }: ScreenProps<'MedicalCard'>): ReactNode {
  const { attackId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const currentTimeMs = useCurrentTime();
  const emergencyCall = useEmergencyCall();
  const diagnosisStatus = useDiary((state) => state.profile?.diagnosisStatus);
  const attack = useVisibleRecord('attacks', attackId);
  if (!attack) return <MissingEntryScreen title={t('attack.card.title')} />;

  const warningSigns: readonly string[] = findWarningSigns(attack, currentTimeMs);
  const symptomFacts = attack.symptoms
    .map((symptom) => ({ value: t(`attack.symptoms.${symptom}`), isWarning: warningSigns.includes(symptom) }))
    .sort((first, second) => Number(second.isWarning) - Number(first.isWarning));
  const onsetFact = {
    value: formatDayAndTime(attack.startedAt, currentTimeMs),
    detail: formatAttackDuration(attack, currentTimeMs),
    isWarning: warningSigns.includes('prolongedPain'),
  };
  const painFact = {
    value: t('attack.form.painLevel', { pain: attack.pain }),
    detail: t(`attack.card.locations.${attack.location}`),
    isWarning: warningSigns.includes('severePain'),
  };

  return (
    <Screen
      testID="medical-card-screen"
      header={
        <ScreenHeader
          isModal
          title={t('attack.card.title')}
          trailing={
            <Button
              variant="ghost"
              isCompact
              label={t('common.edit')}
              onPress={() => navigation.navigate('LogAttack', { attackId })}
            />
          }
        />
      }
      actions={
        attack.isOngoing && warningSigns.length > 0 && <Button variant="destructive" icon={Phone} {...emergencyCall} />
      }
    >
      <Column>
        <Column gap="none">
          <Text variant="display" role="heading">
            {t('attack.card.statement')}
          </Text>
          {diagnosisStatus && <Text style={styles.detail}>{t(`attack.card.diagnoses.${diagnosisStatus}`)}</Text>}
        </Column>
        <ListGroup>
          <FactGroup label={t('attack.card.onset')} facts={[onsetFact]} />
          <FactGroup label={t('attack.card.pain')} facts={[painFact]} />
          <FactGroup label={t('attack.detail.symptoms')} facts={symptomFacts} />
          <FactGroup label={t('attack.form.medicine')} facts={attack.medicine ? [{ value: attack.medicine }] : []} />
          <LastMeals attack={attack} currentTimeMs={currentTimeMs} />
          <EarlierAttacks attack={attack} currentTimeMs={currentTimeMs} />
        </ListGroup>
      </Column>
      <Text variant="small" color="muted" align="center">
        {t('attack.card.footer')}
      </Text>
    </Screen>
  );
}

const useStyles = createStyles(({ fontFamily, spacing, typography }) => ({
  group: { paddingVertical: spacing.md },
  detail: { ...typography.subheading, fontFamily: fontFamily.regular },
}));
