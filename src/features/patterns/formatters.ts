import {
  capitalizeFirstLetter,
  type DayRange,
  type Distribution,
  type EvidenceGap,
  type FatTolerance,
  type MealCounts,
  type PeriodSummary,
  type TriggerRow,
  type TriggerRowFood,
} from '@gallwise/core';
import { formatDate, formatDecimal, formatDuration, formatGrams, formatWeight } from '@/locales/formatters';
import { i18n } from '@/locales/i18n';

const { t } = i18n;

const MIN_QUARTILE_COUNT = 6;
const NO_BREAK_SPACE = '\u00A0';

export function getDayTimestamp(dayKey: string): string {
  return `${dayKey}T12:00:00Z`;
}

export function formatDayRange({ firstDay, lastDay }: DayRange, formatDay = formatDate): string {
  const from = formatDay(getDayTimestamp(firstDay));
  const to = formatDay(getDayTimestamp(lastDay));
  return from === to ? from : t('patterns.span', { from, to });
}

/** Returns the extremes of `distribution`, or undefined when they are equal. */
function formatSpread({ min, max }: Distribution, formatValue: (value: number) => string): string | undefined {
  return min === max ? undefined : t('patterns.span', { from: formatValue(min), to: formatValue(max) });
}

export function formatFoodNames(foods: TriggerRow['foods']): string {
  return capitalizeFirstLetter(foods.map(({ name }) => name).join(', '));
}

export function formatMealCounts({ painfulMealCount, mealCount }: MealCounts): string {
  return mealCount === 0
    ? t('patterns.counts.noMeals')
    : t('patterns.counts.painAfter', { painfulMealCount, count: mealCount });
}

/** Returns one line for each distinct source and weight among `foods`. */
export function formatWeights(foods: TriggerRowFood[]): string[] {
  const lines = foods.flatMap(({ name, declaredWeight, learnedWeight }) => [
    ...(learnedWeight === null ? [] : [t('patterns.weights.learned', { weight: formatWeight(learnedWeight) })]),
    ...(declaredWeight === null
      ? []
      : [
          t(`patterns.weights.${foods.length > 1 ? 'declaredInGroup' : 'declared'}`, {
            name,
            weight: formatWeight(declaredWeight),
          }),
        ]),
  ]);
  return lines.length === 0 ? [t('patterns.weights.suspect')] : [...new Set(lines)];
}

export function formatFatTolerance({ lower, upper }: FatTolerance): string {
  return t('patterns.fat.sentence', {
    lower,
    upper,
    lowerLimit: formatGrams(lower.limitGrams),
    upperLimit: formatGrams(upper.limitGrams),
  });
}

export type Total = { id: 'attacks' | 'meals' | 'pain' | 'duration'; label: string; value: string; detail?: string };

/** Returns the figures that head the Patterns tab, the report screen and the PDF. */
export function formatTotals({
  attacks,
  meals,
  dayCount,
  painfulMealCount,
  pain,
  durationMinutes,
}: PeriodSummary): Total[] {
  const totals: Omit<Total, 'label'>[] = [
    { id: 'attacks', value: String(attacks.length), detail: t('patterns.totals.inDays', { count: dayCount }) },
    { id: 'meals', value: String(meals.length), detail: t('patterns.totals.beforePain', { count: painfulMealCount }) },
  ];
  if (pain) {
    totals.push(
      {
        id: 'pain',
        value: t('patterns.painLevel', { pain: formatDecimal(pain.median) }),
        detail: formatSpread(pain, formatDecimal),
      },
      durationMinutes
        ? {
            id: 'duration',
            value: formatDuration(durationMinutes.median),
            detail: formatSpread(durationMinutes, formatDuration),
          }
        : { id: 'duration', value: t('patterns.notRecorded') },
    );
  }
  return totals.map((total) => ({ ...total, label: t(`patterns.totals.${total.id}`) }));
}

/** Says how many attacks the median delay rests on, and how widely they spread. */
export function formatDelayBasis(delayMinutes: Distribution): string {
  const { count, lowerQuartile, upperQuartile } = delayMinutes;
  const formatDelay = (minutes: number): string => formatDuration(minutes).replaceAll(' ', NO_BREAK_SPACE);
  const range = formatSpread(delayMinutes, formatDelay);
  const middleRange = formatSpread({ ...delayMinutes, min: lowerQuartile, max: upperQuartile }, formatDelay);
  return [
    t('patterns.delay.basis', { count }),
    range && t('patterns.delay.range', { range }),
    count >= MIN_QUARTILE_COUNT && middleRange && t('patterns.delay.middleRange', { range: middleRange }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function formatEvidenceGrade({
  evidenceGrade,
  painfulMealCount,
}: Pick<TriggerRow, 'evidenceGrade' | 'painfulMealCount'>): string {
  return t(`patterns.grades.${painfulMealCount === 0 ? 'none' : evidenceGrade}`);
}

export function formatEvidenceGap(gap: EvidenceGap, part: 'reason' | 'nextStep'): string {
  return 'rivalName' in gap ? t(`patterns.gaps.${gap.kind}.${part}`, gap) : t(`patterns.gaps.${gap.kind}.${part}`);
}
