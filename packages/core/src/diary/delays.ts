import type { IndexedAttack } from './types';
import { getDelayMinutes } from './links';

/** Returns the minutes from the nearest earlier meal to each attack that has a linked meal. */
export function getNearestMealDelays(attacks: readonly IndexedAttack[]): number[] {
  return attacks.flatMap(({ meals: [meal], startedAtMs }) =>
    meal ? [getDelayMinutes(meal.eatenAtMs, startedAtMs)] : [],
  );
}
