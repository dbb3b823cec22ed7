import { findLinkedMeals, getDayKey, type Attack, type Meal, type Task } from '@gallwise/core';
import { millisecondsInDay } from 'date-fns/constants';
import { createSearchMatcher } from './searchMatcher';
import {
  addConnectors,
  ATTACK_BATCH_SIZE,
  createAttackEntry,
  createMealEntry,
  groupByDay,
  MEAL_BATCH_SIZE,
  type TimelineEntry,
  type TimelineItem,
} from './timelineItems';

/** `painful` lists every attack and its meals; a band lists the meals that were saved with it. */
export const TIMELINE_FILTERS = ['all', 'painful', 'risky', 'safe', 'caution', 'savedForLater'] as const;
export type TimelineFilter = (typeof TIMELINE_FILTERS)[number];

export const PAGE_MEAL_COUNT = 50;

export type TimelineQuery = {
  /** Both lists are newest first. */
  meals: readonly Meal[];
  attacks: readonly Attack[];
  /** Earlier records are only counted. */
  startMs: number;
  filter: TimelineFilter;
  searchText: string;
  /** The timeline ends with the day that brings it to this many meals. */
  minMealCount: number;
};

export type Timeline = {
  items: TimelineItem[];
  /** True if a greater `minMealCount` may list more. */
  hasMore: boolean;
  /** The records before `startMs`, whatever the filter and search. */
  olderRecords: { count: number; firstTimestamp: string } | null;
};

type MealPredicate = (meal: Meal) => boolean;

function sliceFromStart<Item>(
  records: readonly Item[],
  createEntry: (record: Item) => TimelineEntry,
  startMs: number,
): readonly Item[] {
  const endIndex = startMs === -Infinity ? -1 : records.findIndex((record) => createEntry(record).timeMs < startMs);
  return endIndex === -1 ? records : records.slice(0, endIndex);
}

function* createMealFilter(
  filter: TimelineFilter,
  meals: readonly Meal[],
  attacks: readonly Attack[],
): Task<MealPredicate> {
  if (filter === 'all') return () => true;
  if (filter === 'savedForLater') return ({ eatenAt }) => eatenAt === undefined;
  if (filter !== 'painful') return ({ band }) => band === filter;
  const linkedMeals = new Set<Meal>();
  for (const [index, attack] of attacks.entries()) {
    for (const { meal } of findLinkedMeals(attack, meals)) linkedMeals.add(meal);
    if ((index + 1) % ATTACK_BATCH_SIZE === 0) yield;
  }
  return (meal) => linkedMeals.has(meal);
}

/** `firstDay` is the earliest complete day of `entries`, or null if every meal was read. */
type MealPage = { entries: TimelineEntry[]; firstDay: string | null };

function* findMealPage(meals: readonly Meal[], isMatch: MealPredicate, minMealCount: number): Task<MealPage> {
  const entries: TimelineEntry[] = [];
  let firstDay = '';
  let scanEndMs = -Infinity;
  for (let index = 0; index < meals.length; index++) {
    if ((index + 1) % MEAL_BATCH_SIZE === 0) yield;
    if (!isMatch(meals[index]!)) continue;
    const entry = createMealEntry(meals[index]!);
    if (entry.timeMs < scanEndMs) return { entries, firstDay };
    if (entries.push(entry) === minMealCount) {
      firstDay = getDayKey(entry.timestamp);
      // A margin of one day covers every UTC offset.
      scanEndMs = Date.parse(firstDay) - millisecondsInDay;
    }
  }
  return { entries, firstDay: null };
}

function describeOlderRecords({ meals, attacks }: TimelineQuery, count: number): Timeline['olderRecords'] {
  const [firstEntry] = [...meals.slice(-1).map(createMealEntry), ...attacks.slice(-1).map(createAttackEntry)].sort(
    (first, second) => first.timeMs - second.timeMs,
  );
  return count > 0 && firstEntry ? { count, firstTimestamp: firstEntry.timestamp } : null;
}

/** Lists the newest matching records by day. It reads meals only until the page is full, and each at most once. */
export function* buildTimeline(query: TimelineQuery): Task<Timeline> {
  const { filter, startMs } = query;
  const meals = sliceFromStart(query.meals, createMealEntry, startMs);
  const attacks = sliceFromStart(query.attacks, createAttackEntry, startMs);
  const { matchesMeal, matchesAttack } = createSearchMatcher(query.searchText);
  const passesFilter = yield* createMealFilter(filter, meals, attacks);
  const { entries, firstDay } = yield* findMealPage(
    meals,
    (meal) => passesFilter(meal) && matchesMeal(meal),
    query.minMealCount,
  );

  const isOnPage = (timestamp: string): boolean => firstDay === null || getDayKey(timestamp) >= firstDay;
  const listedAttacks = filter === 'all' || filter === 'painful' ? attacks : [];
  // Attacks go first, so that one is listed above a meal of the same instant.
  const items = yield* groupByDay([
    ...listedAttacks.filter((attack) => isOnPage(attack.startedAt) && matchesAttack(attack)).map(createAttackEntry),
    ...entries.filter(({ timestamp }) => isOnPage(timestamp)),
  ]);
  yield* addConnectors(items, meals);
  const olderCount = query.meals.length + query.attacks.length - meals.length - attacks.length;
  return { items, hasMore: firstDay !== null, olderRecords: describeOlderRecords(query, olderCount) };
}
