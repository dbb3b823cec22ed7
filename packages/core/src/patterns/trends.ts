import { millisecondsInHour, minutesInHour } from 'date-fns/constants';
import { getNearestMealDelays } from '../diary/delays';
import { countMeals } from '../diary/foodIndex';
import { LINK_WINDOW_MS } from '../diary/links';
import { countRangeDays, selectAttacksInRange, selectMealsInRange, shiftDayKey, type DayRange } from '../diary/period';
import type { Task } from '../diary/task';
import type { IndexedMeal, MealCounts, StoredDiaryIndex } from '../diary/types';
import { getDayKey, getWallClockDate } from '../time';

export type TrendUnit = 'week' | 'month' | 'year';

export type TrendInterval = DayRange & {
  attackCount: number;
  maxPain: number | null;
  /** Mean over the days that have a meal with a fat figure. */
  dailyFatGrams: number | null;
};

/** `intervals` is ordered oldest first. */
export type Trends = { unit: TrendUnit; intervals: TrendInterval[] };

export const ONSET_BIN_HOURS = 3;
const MAX_WEEKLY_DAY_COUNT = 53 * 7;
const MAX_MONTHLY_DAY_COUNT = 4 * 365;

/** Weeks end on the last day of the range, so that the newest week is complete. */
const GET_INTERVAL_START: Record<TrendUnit, (lastDay: string) => string> = {
  week: (lastDay) => shiftDayKey(lastDay, -6),
  month: (lastDay) => `${lastDay.slice(0, 'yyyy-MM'.length)}-01`,
  year: (lastDay) => `${lastDay.slice(0, 'yyyy'.length)}-01-01`,
};

function getDailyFatGrams(meals: IndexedMeal[]): number | null {
  const days = new Set<string>();
  let totalGrams = 0;
  for (const { record } of meals) {
    if (typeof record.fatGrams !== 'number') continue;
    days.add(getDayKey(record.eatenAt!));
    totalGrams += record.fatGrams;
  }
  return days.size === 0 ? null : totalGrams / days.size;
}

export function* summarizeTrends(index: StoredDiaryIndex, range: DayRange): Task<Trends> {
  const dayCount = countRangeDays(range);
  const unit = dayCount <= MAX_WEEKLY_DAY_COUNT ? 'week' : dayCount <= MAX_MONTHLY_DAY_COUNT ? 'month' : 'year';
  const intervals: TrendInterval[] = [];
  for (let { lastDay } = range; lastDay >= range.firstDay;) {
    const startDay = GET_INTERVAL_START[unit](lastDay);
    const interval = { firstDay: startDay > range.firstDay ? startDay : range.firstDay, lastDay };
    const painLevels = selectAttacksInRange(index.attacks, interval).map(({ record }) => record.pain);
    intervals.push({
      ...interval,
      attackCount: painLevels.length,
      maxPain: painLevels.length === 0 ? null : Math.max(...painLevels),
      dailyFatGrams: getDailyFatGrams(selectMealsInRange(index.meals, interval)),
    });
    lastDay = shiftDayKey(startDay, -1);
    yield;
  }
  return { unit, intervals: intervals.reverse() };
}

/** The outcomes of one food's meals, in each interval of a `Trends` and in the two halves of its range. */
export type TriggerTrend = { intervals: MealCounts[]; firstHalf: MealCounts; secondHalf: MealCounts };

/** `meals` is sorted newest first. */
export function getTriggerTrend(meals: readonly IndexedMeal[], { intervals }: Trends): TriggerTrend {
  const countInRange = (range: DayRange): MealCounts => countMeals(selectMealsInRange(meals, range));
  const range = { firstDay: intervals[0]!.firstDay, lastDay: intervals.at(-1)!.lastDay };
  const middleDay = shiftDayKey(range.firstDay, Math.floor(countRangeDays(range) / 2));
  return {
    intervals: intervals.map(countInRange),
    firstHalf: countInRange({ ...range, lastDay: shiftDayKey(middleDay, -1) }),
    secondHalf: countInRange({ ...range, firstDay: middleDay }),
  };
}

function countByBin(values: number[], binWidth: number, binCount: number): number[] {
  const counts = new Array<number>(binCount).fill(0);
  for (const value of values) counts[Math.min(binCount - 1, Math.floor(value / binWidth))]!++;
  return counts;
}

/** Counts attacks by the local time of their start, in bins of `ONSET_BIN_HOURS` from midnight. */
export function countAttacksByOnset(attacks: StoredDiaryIndex['attacks']): number[] {
  const hours = attacks.map(({ record }) => getWallClockDate(record.startedAt).getUTCHours());
  return countByBin(hours, ONSET_BIN_HOURS, 24 / ONSET_BIN_HOURS);
}

/** Counts attacks by whole hours since their nearest earlier meal. */
export function countAttacksByDelay(attacks: StoredDiaryIndex['attacks']): number[] {
  return countByBin(getNearestMealDelays(attacks), minutesInHour, LINK_WINDOW_MS / millisecondsInHour);
}
