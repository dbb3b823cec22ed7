import type { Task } from '../diary/task';
import { sumValues } from '../numbers';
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
const MAX_TRIGGER_COUNT = 16;
/** Mean of the Poisson prior on the number of triggers. */
const EXPECTED_TRIGGER_COUNT = 2;

/** Sweeps times exposures. Short diaries, whose posterior is widest, get the most sweeps. */
const SAMPLING_BUDGET = 12_000;
const MIN_SWEEP_COUNT = 24;
const MAX_SWEEP_COUNT = 150;
const BURN_IN_SWEEP_COUNT = 6;
/** Fixed, so that one diary always gives one result. */
const SEED = 1;
const NEGLIGIBLE_LOG_RATIO = -12;
/** Hypotheses or candidates evaluated between two yields. */
const YIELD_INTERVAL = 16;

/** Sampling error can carry an estimate past 1, and half of it must stay below one half. */
const MAX_PROBABILITY = 0.999;

type Trigger = { candidateIndex: number; odds: number };

/** Index 0 of a slot's distribution leaves the slot empty; the others enumerate candidates, then strengths. */
function decodeTrigger(index: number): Trigger | null {
  if (index === 0) return null;
  const { odds } = TRIGGER_STRENGTHS[(index - 1) % TRIGGER_STRENGTHS.length]!;
  return { candidateIndex: Math.floor((index - 1) / TRIGGER_STRENGTHS.length), odds };
}

/** Returns the sum of `log(offset + scale * value)`, with one logarithm per run of factors that cannot overflow. */
function sumLogarithms(values: number[], offset: number, scale: number): number {
  let sum = 0;
  let product = 1;
  for (let index = 0; index < values.length; index++) {
    product *= offset + scale * values[index]!;
    if (product > 1e-150 && product < 1e150) continue;
    sum += Math.log(product);
    product = 1;
  }
  return sum + Math.log(product);
}

function normalizeLogWeights(logWeights: number[]): number[] {
  const maxLogWeight = logWeights.reduce((max, logWeight) => (logWeight > max ? logWeight : max));
  const weights = logWeights.map((logWeight) => Math.exp(logWeight - maxLogWeight));
  const totalWeight = sumValues(weights);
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

  function computeEpisodeRates(triggerFactors: number[]): number[] {
    const { delay, background, fatResponse } = state;
    const rates = background.values.slice();
    const fatFactors = fatResponse.values;
    const densities = delay.values;
    for (let index = 0; index < episodeIndexes.length; index++) {
      rates[episodeIndexes[index]!]! += (fatFactors[index]! * triggerFactors[index]! - 1) * densities[index]!;
    }
    return rates;
  }

  /** Redraws `parameter` and returns its conditional distribution. */
  function* updateParameter(parameter: keyof typeof state, hypotheses: Hypothesis[]): Task<number[]> {
    const triggerFactors = computeTriggerFactors();
    const logWeights: number[] = [];
    for (const hypothesis of hypotheses) {
      state[parameter] = hypothesis;
      logWeights.push(
        Math.log(hypothesis.prior) - hypothesis.totalHazard + sumLogarithms(computeEpisodeRates(triggerFactors), 0, 1),
      );
      if (logWeights.length % YIELD_INTERVAL === 0) yield;
    }
    const probabilities = normalizeLogWeights(logWeights);
    state[parameter] = hypotheses[sampleIndex(probabilities, getRandom())]!;
    return probabilities;
  }

  function sumByEpisode(exposureIndexes: number[], values: number[]): number[] {
    const sums: number[] = [];
    let episodeIndex = -1;
    for (let position = 0; position < exposureIndexes.length; position++) {
      const index = exposureIndexes[position]!;
      if (episodeIndexes[index] === episodeIndex) sums[sums.length - 1]! += values[index]!;
      else sums.push(values[index]!);
      episodeIndex = episodeIndexes[index]!;
    }
    return sums;
  }

  /** Returns the distribution of an empty slot over (candidate, strength) pairs; see `decodeTrigger`. */
  function* computeSlotDistribution(): Task<number[]> {
    const triggerFactors = computeTriggerFactors();
    const rates = computeEpisodeRates(triggerFactors);
    const gains = triggerFactors.map(
      (factor, index) =>
        (factor * state.fatResponse.values[index]! * state.delay.values[index]!) / rates[episodeIndexes[index]!]!,
    );
    const activeIndexes = slots.flatMap((trigger) => (trigger ? [trigger.candidateIndex] : []));
    const slotOdds = EXPECTED_TRIGGER_COUNT / (MAX_TRIGGER_COUNT - activeIndexes.length);

    const logWeights = [0];
    for (let candidateIndex = 0; candidateIndex < candidates.length; candidateIndex++) {
      const { priorWeight, mealCount } = candidates[candidateIndex]!;
      const episodeGains = sumByEpisode(candidateExposures[candidateIndex]!, gains);
      const logPrior = Math.log((slotOdds * priorWeight) / TRIGGER_STRENGTHS.length);
      let logRatio = activeIndexes.includes(candidateIndex) ? -Infinity : 0;
      for (const { hazard, odds } of TRIGGER_STRENGTHS) {
        // Once a strength is ruled out by the meals without pain, so is every greater one.
        logRatio =
          logRatio < NEGLIGIBLE_LOG_RATIO ? -Infinity : sumLogarithms(episodeGains, 1, odds) - hazard * mealCount;
        logWeights.push(logPrior + logRatio);
      }
      if (candidateIndex % YIELD_INTERVAL === 0) yield;
    }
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
    const fatDistribution = yield* updateParameter('fatResponse', model.fatResponses);
    fatDistribution.forEach((probability, index) => {
      fatResponseProbabilities[index]! += sweepWeight * probability;
    });
    yield* updateParameter('background', model.backgrounds);
    yield* updateParameter('delay', model.delays);

    for (let slotIndex = 0; slotIndex < MAX_TRIGGER_COUNT;) {
      slots[slotIndex] = null;
      const distribution = yield* computeSlotDistribution();
      const firstSlotIndex = slotIndex;
      // Consecutive empty slots share one conditional distribution.
      do slots[slotIndex++] = decodeTrigger(sampleIndex(distribution, getRandom()));
      while (slots[slotIndex - 1] === null && slots[slotIndex] === null);
      const weight = sweepWeight * (slotIndex - firstSlotIndex);
      for (let index = 1; index < distribution.length; index++) {
        triggerProbabilities[decodeTrigger(index)!.candidateIndex]! += weight * distribution[index]!;
      }
    }
  }
  return {
    triggerProbabilities: triggerProbabilities.map((probability) => Math.min(MAX_PROBABILITY, probability)),
    fatResponseProbabilities,
  };
}
