import type { Task } from '../diary/task';
import type { AttackModel, Hypothesis } from './attackModel';
import type { Candidate } from './candidates';
import { createRandom } from './random';

export type Posterior = {
  /** By candidate index: the probability that the candidate is a trigger. */
  triggerProbabilities: number[];
  /** By index in `AttackModel.fatResponses`. */
  fatResponseProbabilities: number[];
};

/** Probability that a meal with a trigger food starts an attack. */
const TRIGGER_STRENGTHS = [0.2, 0.4, 0.6, 0.85].map((probability) => ({
  hazard: -Math.log(1 - probability),
  odds: probability / (1 - probability),
}));
const MAX_TRIGGER_COUNT = 8;
/** Mean of the Poisson prior on the number of triggers. */
const EXPECTED_TRIGGER_COUNT = 2;

/** Sweeps times exposures. Short diaries, whose posterior is widest, get the most sweeps. */
const SAMPLING_BUDGET = 40_000;
const MIN_SWEEP_COUNT = 60;
const MAX_SWEEP_COUNT = 200;
const BURN_IN_SWEEP_COUNT = 10;
/** Fixed, so that one diary always gives one result. */
const SEED = 1;

/** Sampling error can carry an estimate past 1, and half of it must stay below one half. */
const MAX_PROBABILITY = 0.999;

type Trigger = { candidateIndex: number; odds: number };

function normalizeLogWeights(logWeights: number[]): number[] {
  const maxLogWeight = logWeights.reduce((max, logWeight) => (logWeight > max ? logWeight : max));
  const weights = logWeights.map((logWeight) => Math.exp(logWeight - maxLogWeight));
  const totalWeight = weights.reduce((total, weight) => total + weight);
  return weights.map((weight) => weight / totalWeight);
}

function sampleIndex(probabilities: number[], uniformSample: number): number {
  let remainder = uniformSample;
  return Math.max(
    0,
    probabilities.findIndex((probability) => (remainder -= probability) < 0),
  );
}

/**
 * Gibbs sampler over the trigger set, the fat response, the delay and the background. The log-likelihood is
 * `sum over episodes of log(background + sum over exposures of (exp(hazard) - 1) * delay density) - total hazard`.
 * Each trigger slot is redrawn from all candidates at once, so the chain moves freely between correlated foods.
 */
export function* samplePosterior(model: AttackModel, candidates: Candidate[]): Task<Posterior> {
  const { exposures } = model;
  const episodeIndexes = exposures.map(({ episodeIndex }) => episodeIndex);
  const exposureIndexByMeal = new Map(exposures.map(({ meal }, index) => [meal, index]));
  const candidateExposures = candidates.map(({ painfulMeals }) =>
    painfulMeals.map((meal) => exposureIndexByMeal.get(meal)!),
  );

  const getRandom = createRandom(SEED);
  const slots = new Array<Trigger | null>(MAX_TRIGGER_COUNT).fill(null);
  const state = {
    delay: model.delays[0]!,
    background: model.backgrounds.at(-1)!,
    fatResponse: model.fatResponses[0] as Hypothesis,
  };

  /** Returns `exp(hazard)` of each exposure's trigger foods. */
  function computeTriggerFactors(): number[] {
    const factors = new Array<number>(exposures.length).fill(1);
    for (const trigger of slots) {
      if (trigger) for (const index of candidateExposures[trigger.candidateIndex]!) factors[index]! *= 1 + trigger.odds;
    }
    return factors;
  }

  function computeEpisodeRates({ delay, background, fatResponse }: typeof state, triggerFactors: number[]): number[] {
    const rates = background.values.slice();
    const fatFactors = fatResponse.values;
    const densities = delay.values;
    for (let index = 0; index < episodeIndexes.length; index++) {
      rates[episodeIndexes[index]!]! += (fatFactors[index]! * triggerFactors[index]! - 1) * densities[index]!;
    }
    return rates;
  }

  /** Redraws `parameter` and returns its conditional distribution. */
  function updateParameter(parameter: keyof typeof state, hypotheses: Hypothesis[]): number[] {
    const triggerFactors = computeTriggerFactors();
    const probabilities = normalizeLogWeights(
      hypotheses.map((hypothesis) => {
        let logWeight = Math.log(hypothesis.prior) - hypothesis.totalHazard;
        for (const rate of computeEpisodeRates({ ...state, [parameter]: hypothesis }, triggerFactors))
          logWeight += Math.log(rate);
        return logWeight;
      }),
    );
    state[parameter] = hypotheses[sampleIndex(probabilities, getRandom())]!;
    return probabilities;
  }

  /** Returns the distribution of an empty slot over (candidate, strength) pairs; the last entry leaves it empty. */
  function computeSlotDistribution(): number[] {
    const triggerFactors = computeTriggerFactors();
    const rates = computeEpisodeRates(state, triggerFactors);
    const gains = triggerFactors.map(
      (factor, index) =>
        (factor * state.fatResponse.values[index]! * state.delay.values[index]!) / rates[episodeIndexes[index]!]!,
    );
    const activeIndexes = slots.flatMap((trigger) => (trigger ? [trigger.candidateIndex] : []));
    const slotOdds = EXPECTED_TRIGGER_COUNT / (MAX_TRIGGER_COUNT - activeIndexes.length);

    const logWeights: number[] = [];
    candidates.forEach(({ priorWeight, mealCount }, candidateIndex) => {
      const indexes = candidateExposures[candidateIndex]!;
      const logPrior = activeIndexes.includes(candidateIndex)
        ? -Infinity
        : Math.log((slotOdds * priorWeight) / TRIGGER_STRENGTHS.length);
      for (const { hazard, odds } of TRIGGER_STRENGTHS) {
        let logWeight = logPrior - hazard * mealCount;
        let episodeGain = 0;
        for (let position = 0; position < indexes.length; position++) {
          const index = indexes[position]!;
          episodeGain += gains[index]!;
          if (position + 1 < indexes.length && episodeIndexes[indexes[position + 1]!] === episodeIndexes[index])
            continue;
          logWeight += Math.log(1 + odds * episodeGain);
          episodeGain = 0;
        }
        logWeights.push(logWeight);
      }
    });
    logWeights.push(0);
    return normalizeLogWeights(logWeights);
  }

  const sweepCount = Math.max(
    MIN_SWEEP_COUNT,
    Math.min(MAX_SWEEP_COUNT, Math.round(SAMPLING_BUDGET / exposures.length)),
  );
  const triggerProbabilities = candidates.map(() => 0);
  const fatResponseProbabilities = model.fatResponses.map(() => 0);
  for (let sweep = -BURN_IN_SWEEP_COUNT; sweep < sweepCount; sweep++) {
    // Averaging conditional distributions has less variance than counting samples.
    const sweepWeight = sweep < 0 ? 0 : 1 / sweepCount;
    updateParameter('fatResponse', model.fatResponses).forEach((probability, index) => {
      fatResponseProbabilities[index]! += sweepWeight * probability;
    });
    yield;
    updateParameter('background', model.backgrounds);
    updateParameter('delay', model.delays);

    let distribution: number[] | null = null;
    for (let slotIndex = 0; slotIndex < MAX_TRIGGER_COUNT; slotIndex++) {
      yield;
      // Consecutive empty slots share one conditional distribution.
      if (slots[slotIndex]) distribution = null;
      slots[slotIndex] = null;
      distribution ??= computeSlotDistribution();
      const emptyIndex = distribution.length - 1;
      for (let index = 0; index < emptyIndex; index++) {
        triggerProbabilities[Math.floor(index / TRIGGER_STRENGTHS.length)]! += sweepWeight * distribution[index]!;
      }
      const index = sampleIndex(distribution, getRandom());
      if (index === emptyIndex) continue;
      const { odds } = TRIGGER_STRENGTHS[index % TRIGGER_STRENGTHS.length]!;
      slots[slotIndex] = { candidateIndex: Math.floor(index / TRIGGER_STRENGTHS.length), odds };
      distribution = null;
    }
  }
  return {
    triggerProbabilities: triggerProbabilities.map((probability) => Math.min(MAX_PROBABILITY, probability)),
    fatResponseProbabilities,
  };
}
