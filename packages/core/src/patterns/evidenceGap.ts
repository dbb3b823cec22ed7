import { millisecondsInHour } from 'date-fns/constants';
import { getPainfulRatio, MIN_PAINFUL_MEAL_COUNT } from '../diary/foodIndex';
import type { IndexedMeal, MealSet } from '../diary/types';
import { matchesTrigger } from '../ingredients';
import type { Evidence } from './evidence';
import { getFatProbability, getFatThresholdGrams } from './fatTolerance';
import { countSeparateAttacks } from './triggerRanking';

/** The main reason that the evidence against a food is weak. */
export type EvidenceGap =
  | { kind: 'noMeals' | 'noPain' | 'singleAttack' | 'highFat' | 'mostlyTolerated' | 'lateOnset' | 'fewMeals' }
  | { kind: 'rivalFood' | 'classMember'; rivalName: string };

type Suspect = MealSet & { foods: { name: string }[] };

const LATE_ONSET_MS = 6 * millisecondsInHour;
const MAX_TOLERATED_RATIO = 0.25;
const MAX_RIVAL_COUNT = 5;

function isMemberOf(member: Suspect, parent: Suspect): boolean {
  return matchesTrigger(member.foods[0]!.name, parent.foods[0]!.name);
}

/** `rivals` are the suspects that rank above `suspect`, best first. */
export function findEvidenceGap(suspect: Suspect, rivals: Suspect[], evidence: Evidence): EvidenceGap {
  const { meals, mealCount, painfulMealCount } = suspect;
  if (mealCount === 0) return { kind: 'noMeals' };
  if (painfulMealCount === 0) return { kind: 'noPain' };
  if (getPainfulRatio(suspect) <= MAX_TOLERATED_RATIO) return { kind: 'mostlyTolerated' };
  if (countSeparateAttacks(meals) < MIN_PAINFUL_MEAL_COUNT) return { kind: 'singleAttack' };

  const holdsForMostPainfulMeals = (isMatch: (meal: IndexedMeal) => boolean): boolean =>
    meals.filter((meal) => meal.outcome === 'painful' && isMatch(meal)).length > painfulMealCount / 2;

  const rival = rivals.slice(0, MAX_RIVAL_COUNT).find((candidate) => {
    if (isMemberOf(suspect, candidate)) return false;
    const rivalAttacks = new Set(candidate.meals.flatMap(({ attacks }) => attacks));
    return holdsForMostPainfulMeals(({ attacks }) => attacks.some((attack) => rivalAttacks.has(attack)));
  });
  if (rival) return { kind: isMemberOf(rival, suspect) ? 'classMember' : 'rivalFood', rivalName: rival.foods[0]!.name };

  const thresholdGrams = getFatProbability(evidence) >= 0.5 ? getFatThresholdGrams(evidence, 0.5) : Infinity;
  if (holdsForMostPainfulMeals(({ record }) => (record.fatGrams ?? 0) > thresholdGrams)) return { kind: 'highFat' };

  const isLate = holdsForMostPainfulMeals(
    ({ attacks, eatenAtMs }) => attacks.at(-1)!.startedAtMs - eatenAtMs > LATE_ONSET_MS,
  );
  return { kind: isLate ? 'lateOnset' : 'fewMeals' };
}
