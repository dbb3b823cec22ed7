import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { LINK_WINDOW_MS } from '../diary/links';
import { getQuantile } from '../diary/statistics';
import { TASK_BATCH_SIZE, type Task } from '../diary/task';
import type { DiaryIndex, IndexedAttack, IndexedMeal } from '../diary/types';
import { sumValues } from '../numbers';
import type { FatLevel } from '../schemas';
import { getWallClockDate } from '../time';

/** One value of a model parameter. */
export type Hypothesis = {
  prior: number;
  /** The value per exposure or per episode; see `AttackModel`. */
  values: number[];
  /** Hazard summed over the whole diary. */
  totalHazard: number;
};

/** `thresholdGrams` is null when the hazard of a meal does not depend on its fat. */
export type FatHypothesis = Hypothesis & { thresholdGrams: number | null };

/**
 * The terms of the likelihood that do not depend on which foods are triggers. An episode is an attack that does not
 * merely continue the previous one; an exposure is a meal with the first episode that is linked to it.
 */
export type AttackModel = {
  episodeCount: number;
  /** Grouped by episode, newest first. */
  exposures: { meal: IndexedMeal; episodeIndex: number }[];
  /** Values: density per hour of each exposure's delay. */
  delays: Hypothesis[];
  /** Values: background attacks per hour at each episode's time of day. */
  backgrounds: Hypothesis[];
  /** Values: `exp(hazard)` of each exposure's meal, without trigger foods. */
  fatResponses: FatHypothesis[];
};

/** Rows of [parameter value, prior weight]. */
type Grid = readonly (readonly [number, number])[];

const MEDIAN_DELAY_HOURS: Grid = [
  [1, 1],
  [1.75, 2],
  [3, 3],
  [5, 1],
];
const DELAY_LOG_SIGMA = 0.65;
/** Share of delays spread evenly over the link window, for times that were logged wrongly. */
const DELAY_OUTLIER_SHARE = 0.05;

/** Concentration of background attacks around midnight (von Mises); 0 is uniform. */
const NIGHT_CONCENTRATIONS: Grid = [
  [0, 1],
  [1, 2],
  [2, 1],
];
/** Expected background attacks, as a multiple of the diary's episode count. */
const BACKGROUND_SHARES: Grid = [
  [0.05, 0.5],
  [0.15, 1],
  [0.3, 1],
  [0.45, 1],
  [0.6, 1],
  [0.8, 1],
  [1, 2],
  [1.4, 1],
];

/** Fat thresholds, as quantiles of the user's own meals. */
const FAT_THRESHOLD_QUANTILES = [0.3, 0.55, 0.72, 0.85, 0.94];
/** Total hazard from fat, as a multiple of the diary's episode count. */
const FAT_SHARES: Grid = [
  [0.3, 0.2],
  [0.55, 0.35],
  [0.9, 0.35],
  [1.8, 0.1],
];
/** This many of the fattiest meals get one hazard, so that a mistyped amount cannot dominate. */
const CAPPED_MEAL_COUNT = 2;
const FAT_RESPONSE_PRIOR = 0.45;
/** Prior that any meal can start an attack, as it appears when mostly the meals before attacks are logged. */
const UNIFORM_RESPONSE_PRIOR = 0.05;

/** Corresponds to an attack probability above 0.99. */
const MAX_MEAL_HAZARD = 5;

const BASE_FAT_GRAMS = 2;
const TYPICAL_FAT_GRAMS: Record<FatLevel, number> = { low: 0, medium: 4, high: 12 };

function getDelayDensity(delayHours: number, medianHours: number): number {
  const uniformDensity = millisecondsInHour / LINK_WINDOW_MS;
  if (delayHours === 0) return DELAY_OUTLIER_SHARE * uniformDensity;
  const standardScore = Math.log(delayHours / medianHours) / DELAY_LOG_SIGMA;
  const logNormalDensity =
    Math.exp(-(standardScore ** 2) / 2) / (delayHours * DELAY_LOG_SIGMA * Math.sqrt(2 * Math.PI));
  return (1 - DELAY_OUTLIER_SHARE) * logNormalDensity + DELAY_OUTLIER_SHARE * uniformDensity;
}

function createBackgrounds(index: DiaryIndex, episodes: IndexedAttack[]): Hypothesis[] {
  // Days without any record say nothing about the attack rate.
  const loggedDays = new Set<number>();
  for (const { eatenAtMs } of index.meals) loggedDays.add(Math.floor(eatenAtMs / millisecondsInDay));
  for (const { startedAtMs } of episodes) loggedDays.add(Math.floor(startedAtMs / millisecondsInDay));
  const onsetHours = episodes.map(({ record }) => getWallClockDate(record.startedAt).getUTCHours());

  return NIGHT_CONCENTRATIONS.flatMap(([concentration, concentrationPrior]) => {
    const hourWeights = Array.from({ length: 24 }, (_, hour) =>
      Math.exp(concentration * Math.cos(((hour + 0.5) * Math.PI) / 12)),
    );
    const totalWeight = loggedDays.size * sumValues(hourWeights);
    return BACKGROUND_SHARES.map(([share, sharePrior]) => ({
      prior: concentrationPrior * sharePrior,
      values: onsetHours.map((hour) => (share * episodes.length * hourWeights[hour]!) / totalWeight),
      totalHazard: share * episodes.length,
    }));
  });
}

/**
 * Returns two measures of fat, each by meal index: the logged grams, and their geometric mean with an estimate from
 * fat levels, which predicts better when portions are guessed badly. The estimate also replaces a missing figure.
 */
function* getFatMeasures(meals: IndexedMeal[]): Task<number[][]> {
  const estimates: number[] = [];
  let loggedTotal = TYPICAL_FAT_GRAMS.high;
  let estimatedTotal = TYPICAL_FAT_GRAMS.high;
  for (const { record, index } of meals) {
    const estimate = record.ingredients.reduce(
      (total, { fatLevel }) => total + TYPICAL_FAT_GRAMS[fatLevel],
      BASE_FAT_GRAMS,
    );
    estimates.push(estimate);
    if (typeof record.fatGrams === 'number') {
      loggedTotal += record.fatGrams;
      estimatedTotal += estimate;
    }
    if (index % TASK_BATCH_SIZE === 0) yield;
  }
  const scale = loggedTotal / estimatedTotal;
  const loggedGrams = meals.map(({ record, index }) => record.fatGrams ?? scale * estimates[index]!);
  return [loggedGrams, loggedGrams.map((grams, index) => Math.sqrt(grams * scale * estimates[index]!))];
}

function* createFatResponses(
  index: DiaryIndex,
  exposures: AttackModel['exposures'],
  episodeCount: number,
): Task<FatHypothesis[]> {
  const createResponses = (
    prior: number,
    thresholdGrams: number | null,
    doses: number[],
    totalDose: number,
  ): FatHypothesis[] =>
    FAT_SHARES.map(([share, sharePrior]) => {
      const totalHazard = share * episodeCount;
      const values = doses.map((dose) => Math.exp(Math.min(MAX_MEAL_HAZARD, (totalHazard * dose) / totalDose)));
      return { prior: prior * sharePrior, values, totalHazard, thresholdGrams };
    });

  const fatMeasures = yield* getFatMeasures(index.meals);
  const knownMeals = index.meals.filter(({ outcome }) => outcome !== 'unknown');
  const ones = exposures.map(() => 1);
  const responses = [
    { prior: 1 - FAT_RESPONSE_PRIOR - UNIFORM_RESPONSE_PRIOR, values: ones, totalHazard: 0, thresholdGrams: null },
    ...createResponses(UNIFORM_RESPONSE_PRIOR, null, ones, knownMeals.length),
  ];
  const prior = FAT_RESPONSE_PRIOR / (fatMeasures.length * FAT_THRESHOLD_QUANTILES.length);
  for (const fatGrams of fatMeasures) {
    yield;
    const sortedGrams = new Float64Array(knownMeals.map((meal) => fatGrams[meal.index]!)).sort();
    const capGrams = sortedGrams[Math.max(0, sortedGrams.length - CAPPED_MEAL_COUNT)]!;
    for (const quantile of FAT_THRESHOLD_QUANTILES) {
      yield;
      const thresholdGrams = getQuantile(sortedGrams, quantile);
      const getDose = (grams: number): number =>
        grams > thresholdGrams ? Math.min(grams, capGrams) - thresholdGrams : 0;
      const totalDose = sortedGrams.reduce((total, grams) => total + getDose(grams), 0);
      const doses = exposures.map(({ meal }) => getDose(fatGrams[meal.index]!));
      if (totalDose > 0) responses.push(...createResponses(prior, thresholdGrams, doses, totalDose));
    }
  }
  return responses;
}

/** `index` must contain a painful meal. */
export function* createAttackModel(index: DiaryIndex): Task<AttackModel> {
  const episodes: IndexedAttack[] = [];
  const exposures: AttackModel['exposures'] = [];
  index.attacks.forEach((attack, attackIndex) => {
    const meals = attack.meals.filter((meal) => meal.attacks.at(-1) === attack);
    const previousStartMs = index.attacks[attackIndex + 1]?.startedAtMs ?? -Infinity;
    if (meals.length === 0 && attack.startedAtMs - previousStartMs <= LINK_WINDOW_MS) return;
    exposures.push(...meals.map((meal) => ({ meal, episodeIndex: episodes.length })));
    episodes.push(attack);
  });
  const delays = MEDIAN_DELAY_HOURS.map(([medianHours, prior]) => ({
    prior,
    values: exposures.map(({ meal, episodeIndex }) =>
      getDelayDensity((episodes[episodeIndex]!.startedAtMs - meal.eatenAtMs) / millisecondsInHour, medianHours),
    ),
    totalHazard: 0,
  }));
  yield;
  const backgrounds = createBackgrounds(index, episodes);
  yield;
  const fatResponses = yield* createFatResponses(index, exposures, episodes.length);
  return { episodeCount: episodes.length, exposures, delays, backgrounds, fatResponses };
}
