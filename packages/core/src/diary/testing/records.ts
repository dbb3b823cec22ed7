import { randomUUID } from 'node:crypto';
import { millisecondsInHour } from 'date-fns/constants';

const START_TIME_MS = Date.UTC(2027, 0, 1);

/** Returns the UTC timestamp `hour` hours into day `dayIndex` of the test diary. */
export function getTimestamp(dayIndex, hour = 0) {
  return new Date(START_TIME_MS + Math.round((dayIndex * 24 + hour) * millisecondsInHour)).toISOString();
}

export function createMeal(eatenAt, ingredientNames, overrides = {}) {
  return {
    id: randomUUID(),
    kind: 'typed',
    title: ingredientNames.join(' and '),
    portionCount: 1,
    ingredients: ingredientNames.map((name) => ({ name, fatLevel: 'low', flagged: false })),
    score: 90,
    band: 'safe',
    fatGrams: 5,
    eatenAt,
    createdAt: eatenAt ?? getTimestamp(0),
    ...overrides,
  };
}

export function createAttack(startedAt, overrides = {}) {
  return {
    id: randomUUID(),
    startedAt,
    isOngoing: false,
    pain: 6,
    location: 'upperRight',
    symptoms: [],
    impacts: [],
    createdAt: startedAt,
    ...overrides,
  };
}

/** Builds a diary with one dinner a day from rows of [ingredient names, is painful, meal overrides]. Newest first. */
export function createDinnerDiary(rows) {
  return {
    meals: rows.map(([names, , overrides], day) => createMeal(getTimestamp(day, 19), names, overrides)).reverse(),
    attacks: rows.flatMap(([, isPainful], day) => (isPainful ? [createAttack(getTimestamp(day, 22))] : [])).reverse(),
    currentTime: getTimestamp(rows.length + 1),
  };
}

export function repeatRow(count, row) {
  return Array.from({ length: count }, () => row);
}
