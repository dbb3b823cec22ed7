import { getPainfulRatio, MIN_PAINFUL_MEAL_COUNT } from '../diary/foodIndex';
import type { LearnedTrigger } from '../diary/learnedTriggers';
import type { DiaryIndex, IndexedMeal } from '../diary/types';
import { getEvidenceGrade, GRADE_RANKS, type Evidence, type EvidenceGrade } from './evidence';

export type RankedTrigger = {
  name: string;
  /** `painfulMealCount / mealCount`. It affects scores only when `isLearned`. */
  weight: number;
  isLearned: boolean;
  painfulMealCount: number;
  mealCount: number;
  /** Probability that this food is a trigger. Foods that cannot be told apart share their group's probability. */
  probability: number;
  /** The part of `probability` that does not come from a parent class. */
  ownProbability: number;
  evidenceGrade: EvidenceGrade;
};

/** A food that is not a learned trigger is ranked from this probability. */
const MIN_SUSPECT_PROBABILITY = 0.3;

/** Counts the attacks that first followed one of `meals`. */
export function countSeparateAttacks(meals: IndexedMeal[]): number {
  return new Set(meals.flatMap(({ attacks }) => attacks.slice(-1))).size;
}

type RankingKey = Pick<RankedTrigger, 'evidenceGrade' | 'ownProbability' | 'painfulMealCount'>;

/** Orders better evidence first, and a class before the members that only inherit its grade. */
export function compareEvidence(left: RankingKey, right: RankingKey): number {
  return (
    GRADE_RANKS[left.evidenceGrade] - GRADE_RANKS[right.evidenceGrade] ||
    right.ownProbability - left.ownProbability ||
    right.painfulMealCount - left.painfulMealCount
  );
}

/** Returns the learned triggers and the other suspects, best evidence first. */
export function rankTriggers(
  index: DiaryIndex,
  evidence: Evidence,
  learnedTriggers: LearnedTrigger[],
): RankedTrigger[] {
  const learnedNames = new Set(learnedTriggers.map(({ name }) => name));
  const ranking: RankedTrigger[] = [];
  for (const food of index.foods.values()) {
    const { name, meals, painfulMealCount, mealCount } = food;
    const { ownProbability = 0, inheritedProbability = 0, groupProbability = 0 } = evidence.foods.get(food.id) ?? {};
    const isLearned = learnedNames.has(name);
    const isSuspect = groupProbability >= MIN_SUSPECT_PROBABILITY && painfulMealCount >= MIN_PAINFUL_MEAL_COUNT;
    if (!isLearned && !isSuspect) continue;
    const probability = Math.min(1, ownProbability + inheritedProbability);
    const evidenceGrade = getEvidenceGrade(probability, countSeparateAttacks(meals));
    ranking.push({
      name,
      weight: getPainfulRatio(food),
      isLearned,
      painfulMealCount,
      mealCount,
      probability,
      ownProbability,
      evidenceGrade,
    });
  }
  return ranking.sort(compareEvidence);
}
