import { createRandom, createTimestamp, type Attack, type Meal } from '@gallwise/core';
import { addMinutes } from 'date-fns/addMinutes';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { v4 as createUuid } from 'uuid';
import { createDishMeal } from './dishMeal';
import { SAMPLE_MENU } from './sampleMenu';

export const TEN_YEAR_DAY_COUNT = 3650;
const MEALS_PER_DAY = 15_000 / TEN_YEAR_DAY_COUNT;
const ATTACKS_PER_DAY = 300 / TEN_YEAR_DAY_COUNT;
/** A short diary has one attack a week up to this count, so that its trigger can be learned. */
const MIN_ATTACK_COUNT = 5;

/** Latest first. */
const MEAL_SLOTS = [
  { course: 'dinner', hour: 18 },
  { course: 'snack', hour: 15 },
  { course: 'lunch', hour: 12 },
  { course: 'snack', hour: 10, isOccasional: true },
  { course: 'breakfast', hour: 7 },
] as const;
const NOTES = ['Woke me up.', 'Eased after a walk.', 'Ate out with friends.', 'A hot water bottle helped.'];

type Random = () => number;
export type SampleDiaryOptions = { dayCount: number; endTimeMs: number; /** A positive integer. */ seed?: number };
/** Both lists are newest first. */
export type SampleDiary = { meals: Meal[]; attacks: Attack[] };

/** Favours earlier items. */
function pickItem<Item>(items: readonly Item[], getRandom: Random): Item {
  return items[Math.floor(getRandom() ** 1.6 * items.length)]!;
}

function createId(getRandom: Random): string {
  return createUuid({ random: new Uint8Array(16).map(() => getRandom() * 256) });
}

function createAttack(dinnerTime: Date, getRandom: Random): Attack {
  const startTime = addMinutes(dinnerTime, 60 + 5 * Math.floor(getRandom() * 48));
  const pain = 4 + Math.floor(getRandom() * 5);
  return {
    id: createId(getRandom),
    startedAt: createTimestamp(startTime),
    endedAt: createTimestamp(addMinutes(startTime, 30 + 5 * Math.floor(getRandom() * 36))),
    isOngoing: false,
    pain,
    location: pickItem(['upperRight', 'upperMiddle', 'back', 'shoulder'] as const, getRandom),
    symptoms: (['nausea', 'vomiting', 'bloating'] as const).filter(() => getRandom() < 0.45),
    ...(getRandom() < 0.4 && { note: pickItem(NOTES, getRandom) }),
    ...(pain >= 6 && { medicine: 'Paracetamol, 2 tablets' }),
    impacts: pain >= 7 ? ['lostSleep'] : [],
    createdAt: createTimestamp(startTime),
  };
}

/** Returns the days with an attack, counted back from the last day, one in each equal part of the diary. */
function pickAttackDays(dayCount: number, getRandom: Random): number[] {
  const attackCount = Math.max(
    Math.min(MIN_ATTACK_COUNT, Math.floor(dayCount / 7)),
    Math.round(dayCount * ATTACKS_PER_DAY),
  );
  const partDayCount = (dayCount - 3) / attackCount;
  // An attack after yesterday's dinner might not have ended yet.
  return Array.from({ length: attackCount }, (_, index) => 2 + Math.floor((index + 0.6 * getRandom()) * partDayCount));
}

/**
 * Returns a diary of about `dayCount` days that ends at `endTimeMs`, in the local time zone. Equal options give an
 * equal diary. Four attacks in five follow a dinner with `SAMPLE_TRIGGER_NAME`, and the fifth follows a fatty one.
 */
export function createSampleDiary({ dayCount, endTimeMs, seed = 1 }: SampleDiaryOptions): SampleDiary {
  const getRandom = createRandom(seed);
  const mealCount = Math.round(dayCount * MEALS_PER_DAY);
  const attackDays = new Set(pickAttackDays(dayCount, getRandom));
  const meals: Meal[] = [];
  const attacks: Attack[] = [];

  function pickDinner(hasAttack: boolean): string {
    const { dinner, fattyDinner, triggerDinner } = SAMPLE_MENU;
    if (!hasAttack) return pickItem<string>(getRandom() < 0.015 ? triggerDinner : dinner, getRandom);
    return attacks.length % 5 === 3
      ? pickItem(fattyDinner, getRandom)
      : triggerDinner[attacks.length % triggerDinner.length]!;
  }

  for (let dayIndex = 0; meals.length < mealCount; dayIndex++) {
    const day = subDays(endTimeMs, dayIndex);
    for (const slot of MEAL_SLOTS) {
      if ('isOccasional' in slot && getRandom() > MEALS_PER_DAY % 1) continue;
      const time = set(day, {
        hours: slot.hour,
        minutes: 5 * Math.floor(getRandom() * 20),
        seconds: 0,
        milliseconds: 0,
      });
      if (time.getTime() > endTimeMs) continue;
      const hasAttack = slot.course === 'dinner' && attackDays.has(dayIndex);
      const dishName =
        slot.course === 'dinner' ? pickDinner(hasAttack) : pickItem<string>(SAMPLE_MENU[slot.course], getRandom);
      meals.push(createDishMeal(dishName, createTimestamp(time), createId(getRandom)));
      if (hasAttack) attacks.push(createAttack(time, getRandom));
    }
  }
  return { meals: meals.slice(0, mealCount), attacks };
}
