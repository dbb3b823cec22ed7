import type { DiaryIndex, IndexedFood } from '../diary/diaryIndex';
import { getParentNames, MIN_PAINFUL_MEAL_COUNT } from '../diary/learnedTriggers';
import type { Task } from '../diary/task';
import { createAttackModel } from './attackModel';
import { findCandidates, type Candidate } from './candidates';
import { samplePosterior } from './posterior';

export type EvidenceGrade = 'strong' | 'moderate' | 'weak';

export type FoodEvidence = {
  /** The foods that occur in exactly the same meals, this one included. */
  group: IndexedFood[];
  /** Probability that the group itself holds a trigger. */
  ownProbability: number;
  /** Probability that a parent class of the food is a trigger. */
  inheritedProbability: number;
};

export type Evidence = {
  /** Has an entry for each food with a painful meal. */
  foods: Map<string, FoodEvidence>;
  /** Probability that fat above a threshold starts attacks, by threshold in ascending order. */
  fatThresholds: { thresholdGrams: number; probability: number }[];
};

const STRONG_PROBABILITY = 0.9;
const MODERATE_PROBABILITY = 0.5;

/** `attackCount` counts separate attacks, so that two meals before one attack are not a repetition. */
export function getEvidenceGrade(probability: number, attackCount: number): EvidenceGrade {
  if (attackCount < MIN_PAINFUL_MEAL_COUNT || probability < MODERATE_PROBABILITY) return 'weak';
  return probability < STRONG_PROBABILITY ? 'moderate' : 'strong';
}

function getFoodEvidence(candidates: Candidate[], probabilities: number[]): Evidence['foods'] {
  const foods: Evidence['foods'] = new Map();
  candidates.forEach(({ foods: group }, index) => {
    const ownProbability = Math.min(1, probabilities[index]!);
    for (const { name } of group) foods.set(name, { group, ownProbability, inheritedProbability: 0 });
  });
  for (const [name, evidence] of foods) {
    for (const parentName of getParentNames(name)) {
      const parent = foods.get(parentName);
      if (parent) evidence.inheritedProbability += parent.ownProbability / parent.group.length;
    }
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
    fatThresholds: model.fatResponses.flatMap(({ thresholdGrams }, responseIndex) =>
      thresholdGrams === null
        ? []
        : [{ thresholdGrams, probability: posterior.fatResponseProbabilities[responseIndex]! }],
    ),
  };
}
