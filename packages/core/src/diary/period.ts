import { millisecondsInDay } from 'date-fns/constants';
import { getDayKey } from '../time';
import { sliceTimeRange } from './links';
import type { IndexedMeal, StoredDiaryIndex } from './types';

/** Calendar days (`yyyy-MM-dd`), both included. A record belongs to the day of the UTC offset it was logged in. */
export type DayRange = { firstDay: string; lastDay: string };

export function shiftDayKey(dayKey: string, dayCount: number): string {
  return getDayKey(new Date(Date.parse(dayKey) + dayCount * millisecondsInDay).toISOString());
}

export function countRangeDays({ firstDay, lastDay }: DayRange): number {
  return (Date.parse(lastDay) - Date.parse(firstDay)) / millisecondsInDay + 1;
}

/**
 * Returns the `dayCount` days up to `today`, or the whole diary if `dayCount` is null. After a flight westward,
 * the newest record can bear tomorrow's date; the range then includes that day.
 */
export function getRecentRange(index: StoredDiaryIndex, today: string, dayCount: number | null): DayRange {
  const getOuterDays = (startMs: number, endMs: number): string[] =>
    [
      ...sliceTimeRange(index.meals, (meal) => meal.eatenAtMs, startMs, endMs).map(({ record }) => record.eatenAt!),
      ...sliceTimeRange(index.attacks, (attack) => attack.startedAtMs, startMs, endMs).map(
        ({ record }) => record.startedAt,
      ),
      today,
    ]
      .map(getDayKey)
      .sort();
  const oldestMs = Math.min(index.meals.at(-1)?.eatenAtMs ?? Infinity, index.attacks.at(-1)?.startedAtMs ?? Infinity);
  return {
    firstDay:
      dayCount === null
        ? getOuterDays(oldestMs, oldestMs + 2 * millisecondsInDay)[0]!
        : shiftDayKey(today, 1 - dayCount),
    lastDay: getOuterDays(index.currentTimeMs - 2 * millisecondsInDay, index.currentTimeMs).at(-1)!,
  };
}

function sliceDayRange<Item>(
  items: readonly Item[],
  { firstDay, lastDay }: DayRange,
  getTimeMs: (item: Item) => number,
  getTimestamp: (item: Item) => string,
): Item[] {
  // A margin of one day covers every UTC offset.
  const startMs = Date.parse(firstDay) - millisecondsInDay;
  const endMs = Date.parse(lastDay) + 2 * millisecondsInDay;
  return sliceTimeRange(items, getTimeMs, startMs, endMs).filter((item) => {
    const dayKey = getDayKey(getTimestamp(item));
    return dayKey >= firstDay && dayKey <= lastDay;
  });
}

export function selectMealsInRange<Item extends IndexedMeal>(meals: readonly Item[], range: DayRange): Item[] {
  return sliceDayRange(
    meals,
    range,
    (meal) => meal.eatenAtMs,
    (meal) => meal.record.eatenAt!,
  );
}

export function selectAttacksInRange(
  attacks: StoredDiaryIndex['attacks'],
  range: DayRange,
): StoredDiaryIndex['attacks'] {
  return sliceDayRange(
    attacks,
    range,
    (attack) => attack.startedAtMs,
    (attack) => attack.record.startedAt,
  );
}
