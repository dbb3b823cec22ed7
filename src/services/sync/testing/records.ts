import type { Attack, DeclaredTrigger, Meal, Profile } from '@gallwise/core';

const CREATED_AT = '2027-01-05T12:00:00+01:00';

export function createId(index: number) {
  return `00000000-0000-4000-8000-${index.toString(16).padStart(12, '0')}`;
}

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'profile',
    diagnosisStatus: 'new',
    disclaimerAcceptedAt: CREATED_AT,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createTrigger(index: number, overrides: Partial<DeclaredTrigger> = {}): DeclaredTrigger {
  return { id: createId(index), name: 'cheese', weight: 0.8, createdAt: CREATED_AT, ...overrides };
}

export function createMeal(index: number, overrides: Partial<Meal> = {}): Meal {
  return {
    id: createId(index),
    kind: 'typed',
    title: `Meal ${index}`,
    ingredients: [{ name: 'rice', fatLevel: 'low', flagged: false }],
    portionCount: 1,
    score: 100,
    band: 'safe',
    fatGrams: 1,
    eatenAt: CREATED_AT,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createAttack(index: number, overrides: Partial<Attack> = {}): Attack {
  return {
    id: createId(index),
    startedAt: CREATED_AT,
    isOngoing: true,
    pain: 5,
    location: 'upperRight',
    symptoms: [],
    impacts: [],
    createdAt: CREATED_AT,
    ...overrides,
  };
}
