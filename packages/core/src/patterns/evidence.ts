import { getParentIds, MIN_PAINFUL_MEAL_COUNT } from '../diary/foodIndex';
import type { Task } from '../diary/task';
import type { DiaryIndex, IndexedFood } from '../diary/types';
import { createAttackModel } from './attackModel';
import { findCandidates, type Candidate } from './candidates';
import { samplePosterior } from './posterior';

export type EvidenceGrade = 'strong' | 'moderate' | 'weak';

export type FoodEvidence = {
  food: IndexedFood;
  /** Probability that the food itself is a trigger. */
  ownProbability: number;
  /** Probability that a parent class of the food is a trigger. */
  inheritedProbability: number;
  /** Shared by the foods that occur in exactly the same meals. */
  groupId: string;
  /** Probability that the food or another in its group is a trigger. */
  groupProbability: number;
};

export type Evidence = {
  /** By id, for the foods with a painful meal. */
  foods: Map<string, FoodEvidence>;
  /** Probability that fat above a threshold starts attacks, by threshold in ascending order. */
  fatThresholds: { thresholdGrams: number; probability: number }[];
};

export const GRADE_RANKS: Record<EvidenceGrade, number> = { strong: 0, moderate: 1, weak: 2 };

const STRONG_PROBABILITY = 0.9;
const MODERATE_PROBABILITY = 0.5;

/** `attackCount` counts separate attacks, so that two meals before one attack are not a repetition. */
export function getEvidenceGrade(probability: number, attackCount: number): EvidenceGrade {
  if (attackCount < MIN_PAINFUL_MEAL_COUNT) return 'weak';
  if (probability >= STRONG_PROBABILITY) return 'strong';
  return probability >= MODERATE_PROBABILITY ? 'moderate' : 'weak';
}

function getFoodEvidence(candidates: Candidate[], probabilities: number[]): Evidence['foods'] {
  const foods: Evidence['foods'] = new Map();
  const classProbabilities = new Map<string, number>();
  candidates.forEach(({ members, mealCount }, index) => {
    const probability = probabilities[index]!;
    for (const { food, priorShare } of members) {
      const evidence = foods.get(food.id) ?? {
        food,
        ownProbability: 0,
        inheritedProbability: 0,
        groupId: food.id,
        groupProbability: 0,
      };
      foods.set(food.id, evidence);
      evidence.ownProbability += probability * priorShare;
      evidence.groupProbability += probability;
      if (mealCount === food.mealSets[0]!.mealCount) classProbabilities.set(food.id, probability * priorShare);
      if (mealCount === food.mealCount) evidence.groupId = `#${index}`;
    }
  });
  for (const evidence of foods.values()) {
    for (const id of getParentIds(evidence.food)) evidence.inheritedProbability += classProbabilities.get(id) ?? 0;
  }
  return foods;
}

/** Weighs each food against the rival causes of the attacks. See docs/patterns.md for the model. */
export function* weighEvidence(index: DiaryIndex): Task<Evidence> {
  if (!index.attacks.some(({ meals }) => meals.length > 0)) return { foods: new Map(), fatThresholds: [] };
  const candidates = yield* findCandidates(index);
  const model = yield* createAttackModel(index);
  const posterior = yield* samplePosterior(model, candidates);
  return {
    foods: getFoodEvidence(candidates, posterior.triggerProbabilities),
    fatThresholds: model.fatResponses
      .flatMap(({ thresholdGrams }, responseIndex) =>
        thresholdGrams === null
          ? []
          : [{ thresholdGrams, probability: posterior.fatResponseProbabilities[responseIndex]! }],
      )
      .sort((left, right) => left.thresholdGrams - right.thresholdGrams),
  };
}
