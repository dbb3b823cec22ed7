import { findWarningSigns, LINK_WINDOW_MS, type Attack } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CareBanner, EndAttackButton, formatAttackDuration, MedicalCardButton } from '@/components/attack';
import { EntryActions } from '@/components/EntryActions';
import { Button, Card, Column, IconTile, ListGroup, Row, Screen, ScreenHeader, Section, Text } from '@/components/kit';
import { MealRow } from '@/components/meal';
import { MissingEntryScreen } from '@/components/MissingEntryScreen';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useOpenLinkedEntry } from '@/hooks/useOpenLinkedEntry';
import { useLinkedMeals, useVisibleRecord } from '@/hooks/useVisibleRecords';
import { formatDayAndTime, formatDuration, formatTime } from '@/locales/formatters';
import type { ScreenProps } from '@/navigation/routes';

const LINK_WINDOW_HOURS = LINK_WINDOW_MS / millisecondsInHour;

function AttackSummary({ attack, currentTimeMs }: { attack: Attack; currentTimeMs: number }): ReactNode {
  const { t } = useTranslation();
  const endText = attack.endedAt ? formatDayAndTime(attack.endedAt, currentTimeMs) : t('attack.notRecorded');
  const facts = [
    { label: t('attack.detail.started'), value: formatDayAndTime(attack.startedAt, currentTimeMs) },
    { label: t('attack.detail.ended'), value: attack.isOngoing ? '' : endText },
    { label: t('attack.detail.location'), value: t(`attack.locations.${attack.location}`) },
    {
      label: t('attack.detail.symptoms'),
      value: attack.symptoms.map((name) => t(`attack.symptoms.${name}`)).join(', '),
    },
    { label: t('attack.form.medicine'), value: attack.medicine },
    { label: t('attack.detail.impact'), value: attack.impacts.map((name) => t(`attack.impacts.${name}`)).join(', ') },
    { label: t('attack.form.note'), value: attack.note },
  ];
  return (
    <Card testID="attack-summary">
      <Row>
        <IconTile icon={HeartPulse} tone="accent" size={60} />
        <Column gap="none" fill>
          <Text variant="headline" role="heading">
            {t('attack.painOutOfTen', { pain: attack.pain })}
          </Text>
          <Text color="muted">{formatAttackDuration(attack, currentTimeMs)}</Text>
        </Column>
      </Row>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <Row key={label} accessible gap="xs" align="flex-start" justify="space-between" wrap>
            <Text color="muted">{label}</Text>
            <Text>{value}</Text>
          </Row>
        ))}
    </Card>
  );
}

function LinkedMeals({ attack }: { attack: Attack }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openEntry = useOpenLinkedEntry();
  const linkedMeals = useLinkedMeals(attack);
  const hint = t(`attack.detail.${linkedMeals.length > 0 ? 'mealsHint' : 'noMeals'}`, { hours: LINK_WINDOW_HOURS });
  return (
    <Section title={t('attack.detail.meals')} hint={hint} testID="linked-meals">
      <ListGroup>
        {linkedMeals.map(({ meal, delayMinutes }) => (
          <MealRow
            key={meal.id}
            meal={meal}
            hint={formatTime(meal.eatenAt ?? meal.createdAt)}
            onPress={() => openEntry('MealDetail', { mealId: meal.id })}
          >
            <Text variant="label" color="accent">
              {t('attack.detail.mealDelay', { duration: formatDuration(delayMinutes) })}
            </Text>
          </MealRow>
        ))}
        <Button
          variant="ghost"
          icon={Plus}
          label={t('attack.detail.addMeal')}
          onPress={() => navigation.navigate('TypeMeal')}
        />
      </ListGroup>
    </Section>
  );
}

export function AttackDetailScreen({ navigation, route }: ScreenProps<'AttackDetail'>): ReactNode {
  const { attackId } = route.params;
  const { t } = useTranslation();
  const currentTimeMs = useCurrentTime();
  const attack = useVisibleRecord('attacks', attackId);
  if (!attack) return <MissingEntryScreen title={t('attack.name')} />;
  const isRecent =
    attack.isOngoing || currentTimeMs - Date.parse(attack.endedAt ?? attack.startedAt) < millisecondsInDay;

  return (
    <Screen
      testID="attack-detail-screen"
      header={<ScreenHeader title={t('attack.name')} />}
      banner={
        isRecent && (
          <CareBanner warningSigns={findWarningSigns(attack, currentTimeMs)} mayHaveEnded={!attack.isOngoing} />
        )
      }
      actions={
        <Column gap="xxs">
          {attack.isOngoing && <EndAttackButton attack={attack} />}
          <EntryActions
            collection="attacks"
            id={attackId}
            onEdit={() => navigation.navigate('LogAttack', { attackId })}
          />
        </Column>
      }
    >
      <Column>
        <AttackSummary attack={attack} currentTimeMs={currentTimeMs} />
        <MedicalCardButton attackId={attackId} />
      </Column>
      <LinkedMeals attack={attack} />
      {!isRecent && <CareBanner warningSigns={[]} />}
    </Screen>
  );
}
