import type { Attack, Meal } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AttackRow, formatAttackDuration } from '@/components/attack';
import { Card, Pill, Row, Text } from '@/components/kit';
import { MealRow } from '@/components/meal';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLinkedMeals, useMealLink } from '@/hooks/useVisibleRecords';
import { formatDay, formatDuration, formatGrams, formatTime } from '@/locales/formatters';
import { createStyles } from '@/theme';
import type { DayHeader, TimelineItem } from '../timelineItems';

const LINE_WIDTH = 2;
const LINE_OFFSET = 8;

function DayHeading({ header }: { header: DayHeader }): ReactNode {
  const { timestamp, mealCount, attackCount, fatGrams } = header;
  const { t } = useTranslation();
  const styles = useStyles();
  const currentTimeMs = useCurrentTime();
  const summary = [
    attackCount > 0
      ? t('history.day.attacks', { count: attackCount })
      : mealCount > 0 && t('history.day.meals', { count: mealCount }),
    fatGrams > 0 && t('history.day.fat', { grams: formatGrams(fatGrams) }),
  ].filter(Boolean);
  return (
    <Row justify="space-between" gap="xs" wrap style={styles.dayHeading} testID="day-header">
      <Text variant="bodyStrong" role="heading">
        {formatDay(timestamp, currentTimeMs)}
      </Text>
      {summary.length > 0 && <Pill label={summary.join(' · ')} tone={attackCount > 0 ? 'accent' : 'neutral'} />}
    </Row>
  );
}

function MealEntry({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outcome, attacks } = useMealLink(meal);
  const details = meal.eatenAt
    ? [formatTime(meal.eatenAt), outcome === 'safe' && t('history.outcomes.safe.title')]
    : [t('history.outcomes.savedForLater.title')];
  return (
    <MealRow
      meal={meal}
      hint={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('MealDetail', { mealId: meal.id })}
    >
      {attacks[0] && (
        <Text variant="label" color="accent">
          {t('history.row.painLater', { duration: formatDuration(attacks[0].delayMinutes) })}
        </Text>
      )}
    </MealRow>
  );
}

function AttackEntry({ attack }: { attack: Attack }): ReactNode {
  const { t } = useTranslation();
  const currentTimeMs = useCurrentTime();
  const [nearestLink] = useLinkedMeals(attack);
  return (
    <AttackRow
      attack={attack}
      hint={`${formatTime(attack.startedAt)} · ${formatAttackDuration(attack, currentTimeMs)}`}
    >
      {nearestLink && (
        <Text variant="label" color="accent" numberOfLines={2}>
          {t('history.row.afterMeal', {
            duration: formatDuration(nearestLink.delayMinutes),
            title: nearestLink.meal.title,
          })}
        </Text>
      )}
    </AttackRow>
  );
}

/** One item of the timeline, with its part of the line that joins an attack to its meals in the left gutter. */
export function TimelineRow({ item }: { item: TimelineItem }): ReactNode {
  const styles = useStyles();
  const { hasLineAbove, hasLineBelow, isLinked } = item;
  return (
    <View style={styles.item}>
      {hasLineAbove && hasLineBelow && <View style={styles.line} />}
      {isLinked && (
        <View
          style={[styles.branch, hasLineAbove ? styles.branchFromAbove : styles.branchFromBelow]}
          testID="link-connector"
        />
      )}
      {item.type === 'day' ? (
        <DayHeading header={item} />
      ) : (
        <Card style={[styles.card, item.type === 'attack' && styles.attackCard]}>
          {item.type === 'meal' ? <MealEntry meal={item.meal} /> : <AttackEntry attack={item.attack} />}
        </Card>
      )}
    </View>
  );
}

const useStyles = createStyles(({ tones, radius, spacing }) => ({
  item: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  dayHeading: { paddingTop: spacing.md, paddingLeft: spacing.xs },
  card: { paddingVertical: 0, paddingHorizontal: spacing.md, borderRadius: radius.notice },
  attackCard: { borderColor: tones.accent.solid },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: LINE_OFFSET,
    width: LINE_WIDTH,
    backgroundColor: tones.accent.solid,
  },
  branch: {
    position: 'absolute',
    left: LINE_OFFSET,
    width: spacing.gutter - LINE_OFFSET,
    borderLeftWidth: LINE_WIDTH,
    borderColor: tones.accent.solid,
  },
  branchFromAbove: { top: 0, bottom: '50%', borderBottomWidth: LINE_WIDTH, borderBottomLeftRadius: radius.sm },
  branchFromBelow: { top: '50%', bottom: 0, borderTopWidth: LINE_WIDTH, borderTopLeftRadius: radius.sm },
}));
