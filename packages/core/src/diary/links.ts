import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Attack, Meal, MealOutcome } from '../schemas';

/** An attack is linked to every meal eaten in this period before its start, both ends included. */
export const LINK_WINDOW_MS = 12 * millisecondsInHour;

/** A meal with no linked attack becomes `safe` this long after it was eaten. */
export const OUTCOME_WINDOW_MS = 24 * millisecondsInHour;

export type AttackOnset = Pick<Attack, 'id' | 'startedAt'>;

/** `attacks` is ordered by ascending delay. */
export type MealLink = { outcome: MealOutcome; attacks: { attackId: string; delayMinutes: number }[] };

export type LinkedMeal<MealRecord = Meal> = { meal: MealRecord; delayMinutes: number };

/** Returns the items whose time lies in [`startMs`, `endMs`], by binary search. `items` is sorted newest first. */
export function sliceTimeRange<Item>(
  items: readonly Item[],
  getTimeMs: (item: Item) => number,
  startMs: number,
  endMs: number,
): Item[] {
  const findFirstIndex = (isMatch: (timeMs: number) => boolean): number => {
    let low = 0;
    let high = items.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (isMatch(getTimeMs(items[middle]!))) high = middle;
      else low = middle + 1;
    }
    return low;
  };
  return items.slice(
    findFirstIndex((timeMs) => timeMs <= endMs),
    findFirstIndex((timeMs) => timeMs < startMs),
  );
}

export function getDelayMinutes(eatenAtMs: number, startedAtMs: number): number {
  return Math.round((startedAtMs - eatenAtMs) / millisecondsInMinute);
}

export function getMealOutcome(eatenAtMs: number, hasLinkedAttack: boolean, currentTimeMs: number): MealOutcome {
  if (hasLinkedAttack) return 'painful';
  return currentTimeMs - eatenAtMs >= OUTCOME_WINDOW_MS ? 'safe' : 'unknown';
}

/** Returns the outcome and the linked attacks of `meal`. `attacks` is sorted newest first. */
export function findMealLink(
  meal: Pick<Meal, 'eatenAt'>,
  attacks: readonly AttackOnset[],
  currentTimeMs: number,
): MealLink {
  if (meal.eatenAt === undefined) return { outcome: 'unknown', attacks: [] };
  const eatenAtMs = Date.parse(meal.eatenAt);
  const links = sliceTimeRange(attacks, ({ startedAt }) => Date.parse(startedAt), eatenAtMs, eatenAtMs + LINK_WINDOW_MS)
    .map(({ id, startedAt }) => ({ attackId: id, delayMinutes: getDelayMinutes(eatenAtMs, Date.parse(startedAt)) }))
    .reverse();
  return { outcome: getMealOutcome(eatenAtMs, links.length > 0, currentTimeMs), attacks: links };
}

/** Returns the meals eaten in [`startMs`, `endMs`]. `meals` is sorted newest first by `eatenAt ?? createdAt`. */
export function findEatenMeals<MealRecord extends Pick<Meal, 'eatenAt' | 'createdAt'>>(
  meals: readonly MealRecord[],
  startMs: number,
  endMs: number,
): (MealRecord & { eatenAt: string })[] {
  return sliceTimeRange(meals, (meal) => Date.parse(meal.eatenAt ?? meal.createdAt), startMs, endMs).filter(
    (meal): meal is MealRecord & { eatenAt: string } => meal.eatenAt !== undefined,
  );
}

/** Returns the meals linked to `attack`, nearest first. `meals` is sorted as for `findEatenMeals`. */
export function findLinkedMeals<MealRecord extends Pick<Meal, 'eatenAt' | 'createdAt'>>(
  attack: Pick<Attack, 'startedAt'>,
  meals: readonly MealRecord[],
): LinkedMeal<MealRecord>[] {
  const startedAtMs = Date.parse(attack.startedAt);
  return findEatenMeals(meals, startedAtMs - LINK_WINDOW_MS, startedAtMs).map((meal) => ({
    meal,
    delayMinutes: getDelayMinutes(Date.parse(meal.eatenAt), startedAtMs),
  }));
}
