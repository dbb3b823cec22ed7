import type { DiaryIndex, IndexedMeal } from '../diary/diaryIndex';
import { MIN_PAINFUL_MEAL_COUNT, type LearnedTrigger } from '../diary/learnedTriggers';
import { getEvidenceGrade, type Evidence, type EvidenceGrade } from './evidence';

export type RankedTrigger = {
  name: string;
  /** `painfulMealCount / mealCount`. It affects scores only when `isLearned`. */
  weight: number;
  isLearned: boolean;
  painfulMealCount: number;
  mealCount: number;
  /** Probability that this food is a trigger. Foods that cannot be told apart share their group's probability. */
  probability: number;
  evidenceGrade: EvidenceGrade;
};

/** A food that is not a learned trigger is ranked from this probability. */
const MIN_SUSPECT_PROBABILITY = 0.3;

/** Counts the attacks that first followed one of `meals`. */
export function countSeparateAttacks(meals: IndexedMeal[]): number {
  return new Set(meals.flatMap(({ attacks }) => attacks.slice(-1))).size;
}

/** Returns the learned triggers and the other suspects, best evidence first. */
export function rankTriggers(
  index: DiaryIndex,
  evidence: Evidence,
  learnedTriggers: LearnedTrigger[],
): RankedTrigger[] {
  const learnedNames = new Set(learnedTriggers.map(({ name }) => name));
  const ranking: RankedTrigger[] = [];
  for (const [name, { group, ownProbability, inheritedProbability }] of evidence.foods) {
    const { meals, painfulMealCount, mealCount } = index.foods.get(name)!;
    const isLearned = learnedNames.has(name);
    const isSuspect = ownProbability >= MIN_SUSPECT_PROBABILITY && painfulMealCount >= MIN_PAINFUL_MEAL_COUNT;
    if (!isLearned && !isSuspect) continue;
    const probability = Math.min(1, (0.999 * ownProbability) / group.length + inheritedProbability);
    const evidenceGrade = getEvidenceGrade(probability, countSeparateAttacks(meals));
    ranking.push({
      name,
      weight: painfulMealCount / mealCount,
      isLearned,
      painfulMealCount,
      mealCount,
      probability,
      evidenceGrade,
    });
  }
  return ranking.sort((left, right) => right.probability - left.probability);
}
