import { findLinkedMeals, getDayKey, type Attack, type Meal, type Task } from '@gallwise/core';

/** Records that a History task handles between two yields. A first page takes fewer, so it is built without a wait. */
export const MEAL_BATCH_SIZE = 256;
/** Finding an attack's meals takes two binary searches over the diary. */
export const ATTACK_BATCH_SIZE = 32;

export type TimelineEntry = { key: string; timestamp: string; timeMs: number } & (
  { type: 'meal'; meal: Meal } | { type: 'attack'; attack: Attack }
);

/** Totals cover the listed entries. A meal that is saved for later is not counted. */
export type DayHeader = {
  type: 'day';
  key: string;
  timestamp: string;
  mealCount: number;
  attackCount: number;
  fatGrams: number;
};

/** The part of the line between an attack and its meals that is drawn beside one item. */
type Connector = { hasLineAbove?: boolean; hasLineBelow?: boolean; isLinked?: boolean };

export type TimelineItem = (DayHeader | TimelineEntry) & Connector;

export function createMealEntry(meal: Meal): TimelineEntry {
  const timestamp = meal.eatenAt ?? meal.createdAt;
  return { type: 'meal', key: meal.id, timestamp, timeMs: Date.parse(timestamp), meal };
}

export function createAttackEntry(attack: Attack): TimelineEntry {
  return { type: 'attack', key: attack.id, timestamp: attack.startedAt, timeMs: Date.parse(attack.startedAt), attack };
}

function createDayHeader(key: string, entries: readonly TimelineEntry[]): DayHeader {
  const header: DayHeader = {
    type: 'day',
    key,
    timestamp: entries[0]!.timestamp,
    mealCount: 0,
    attackCount: 0,
    fatGrams: 0,
  };
  for (const entry of entries) {
    if (entry.type === 'attack') header.attackCount++;
    else if (entry.meal.eatenAt) {
      header.mealCount++;
      header.fatGrams += entry.meal.fatGrams ?? 0;
    }
  }
  return header;
}

/**
 * Returns `entries` newest first, each below the header of the day it was logged in. After a change of time zone,
 * the entries of one day need not be adjacent in time. Entries of one instant keep their order.
 */
export function* groupByDay(entries: readonly TimelineEntry[]): Task<TimelineItem[]> {
  const entriesByDay = new Map<string, TimelineEntry[]>();
  for (const [index, entry] of entries.entries()) {
    const dayKey = getDayKey(entry.timestamp);
    const dayEntries = entriesByDay.get(dayKey);
    if (dayEntries) dayEntries.push(entry);
    else entriesByDay.set(dayKey, [entry]);
    if ((index + 1) % MEAL_BATCH_SIZE === 0) yield;
  }
  const items: TimelineItem[] = [];
  for (const [index, dayKey] of [...entriesByDay.keys()].sort().reverse().entries()) {
    const dayEntries = entriesByDay.get(dayKey)!.sort((first, second) => second.timeMs - first.timeMs);
    items.push(createDayHeader(dayKey, dayEntries), ...dayEntries);
    if ((index + 1) % MEAL_BATCH_SIZE === 0) yield;
  }
  return items;
}

/** Sets the `Connector` fields of `items`, so that a line joins each attack to those of its `meals` that are listed. */
export function* addConnectors(items: readonly TimelineItem[], meals: readonly Meal[]): Task<void> {
  const indexesByKey = new Map<string, number>();
  items.forEach(({ key }, index) => indexesByKey.set(key, index));
  const attackItems = items.filter((item) => item.type === 'attack');
  for (const [index, attackItem] of attackItems.entries()) {
    const attackIndex = indexesByKey.get(attackItem.key)!;
    for (const { meal } of findLinkedMeals(attackItem.attack, meals)) {
      const mealIndex = indexesByKey.get(meal.id);
      if (mealIndex === undefined) continue;
      attackItem.isLinked = items[mealIndex]!.isLinked = true;
      for (let itemIndex = Math.min(attackIndex, mealIndex); itemIndex < Math.max(attackIndex, mealIndex); itemIndex++)
        items[itemIndex]!.hasLineBelow = items[itemIndex + 1]!.hasLineAbove = true;
    }
    if ((index + 1) % ATTACK_BATCH_SIZE === 0) yield;
  }
}
