import { findWarningSigns, getAttackDurationMinutes, WARNING_SIGNS, type WarningSign } from '../attacks';
import { getNearestMealDelays } from '../diary/delays';
import { countMeals } from '../diary/foodIndex';
import { countRangeDays, selectAttacksInRange, selectMealsInRange, type DayRange } from '../diary/period';
import { summarizeDistribution, type Distribution } from '../diary/statistics';
import type { Task } from '../diary/task';
import type { StoredDiaryIndex } from '../diary/types';
import {
  attackImpactSchema,
  painLocationSchema,
  symptomSchema,
  type Attack,
  type AttackImpact,
  type PainLocation,
  type Symptom,
} from '../schemas';
import { getDayKey } from '../time';

/** The totals of a range of days. The Patterns tab and the report both show this value. */
export type PeriodSummary = {
  range: DayRange;
  dayCount: number;
  /** Days with an eaten meal. */
  loggedDayCount: number;
  /** Newest first, as are `attacks`. */
  meals: StoredDiaryIndex['meals'];
  attacks: StoredDiaryIndex['attacks'];
  painfulMealCount: number;
  pain: Distribution | null;
  /** Of the attacks with a recorded end. */
  durationMinutes: Distribution | null;
  /** From each attack's nearest earlier meal. */
  delayMinutes: Distribution | null;
  /** Attacks per value. */
  warningSignCounts: Record<WarningSign, number>;
  symptomCounts: Record<Symptom, number>;
  impactCounts: Record<AttackImpact, number>;
  locationCounts: Record<PainLocation, number>;
};

function countOptions<Option extends string>(options: readonly Option[], lists: Option[][]): Record<Option, number> {
  const entries = options.map((option) => [option, lists.filter((list) => list.includes(option)).length]);
  return Object.fromEntries(entries) as Record<Option, number>;
}

/** An attack without a recorded end has no known duration, so it does not count as prolonged. */
export function findRecordedWarningSigns(attack: Attack): WarningSign[] {
  return findWarningSigns(attack, Date.parse(attack.startedAt));
}

export function* summarizePeriod(index: StoredDiaryIndex, range: DayRange): Task<PeriodSummary> {
  const meals = selectMealsInRange(index.meals, range);
  yield;
  const loggedDayCount = new Set(meals.map(({ record }) => getDayKey(record.eatenAt!))).size;
  yield;
  const attacks = selectAttacksInRange(index.attacks, range);
  const records = attacks.map(({ record }) => record);
  const durations = records.flatMap((attack) =>
    attack.endedAt ? [getAttackDurationMinutes(attack, index.currentTimeMs)!] : [],
  );
  return {
    range,
    dayCount: countRangeDays(range),
    loggedDayCount,
    meals,
    attacks,
    painfulMealCount: countMeals(meals).painfulMealCount,
    pain: summarizeDistribution(records.map(({ pain }) => pain)),
    durationMinutes: summarizeDistribution(durations),
    delayMinutes: summarizeDistribution(getNearestMealDelays(attacks)),
    warningSignCounts: countOptions(WARNING_SIGNS, records.map(findRecordedWarningSigns)),
    symptomCounts: countOptions(
      symptomSchema.options,
      records.map(({ symptoms }) => symptoms),
    ),
    impactCounts: countOptions(
      attackImpactSchema.options,
      records.map(({ impacts }) => impacts),
    ),
    locationCounts: countOptions(
      painLocationSchema.options,
      records.map(({ location }) => [location]),
    ),
  };
}
