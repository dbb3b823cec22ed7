import { millisecondsInHour } from 'date-fns/constants';
import type { Attack, DeclaredTrigger, Meal, Profile } from '../../schemas';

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

/** Returns four meals a day up to 2027-01-05, newest first. */
export function createMealSeries(count: number): Meal[] {
  const intervalMs = 6 * millisecondsInHour;
  return Array.from({ length: count }, (_, index) =>
    createMeal(index, { eatenAt: new Date(Date.parse(CREATED_AT) - index * intervalMs).toISOString() }),
  );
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

/** Returns one record per collection in which every optional field is set. */
export function createCompleteRecords(userId: string) {
  const label = { ingredientsText: 'Crème fraîche 28%, salt', fatPer100g: 12.5, servingGrams: 150 };
  const ingredient = {
    name: 'crème fraîche',
    fatLevel: 'high',
    portionGrams: 42,
    isFatLevelDerived: true,
    sharePercent: 28,
    isLabelTrace: false,
  } as const;
  return {
    profile: createProfile({ aiConsentAt: CREATED_AT }),
    triggers: createTrigger(1),
    dismissals: { id: createId(2), name: 'onion', createdAt: CREATED_AT },
    meals: createMeal(3, {
      kind: 'barcode',
      ingredients: [{ ...ingredient, flagged: true, reason: 'High in fat.', flagSource: 'general' }],
      label,
      photoKey: `${userId}/${createId(3)}.jpg`,
      barcode: '9520000000011',
    }),
    attacks: createAttack(4, {
      startedAt: '2027-01-05T15:30:00+01:00',
      endedAt: '2027-01-05T17:00:00+01:00',
      isOngoing: false,
      symptoms: ['nausea', 'fever'],
      note: 'First line\n"Second" line',
      medicine: 'Ibuprofen',
      impacts: ['lostSleep'],
    }),
    products: {
      ...label,
      id: createId(5),
      barcode: '9520000000011',
      name: 'Dip',
      source: 'userLabel',
      createdAt: CREATED_AT,
    },
    recipes: {
      id: createId(6),
      mealId: createId(3),
      food: { title: 'Lighter dip', ingredients: [ingredient], portionCount: 1, label },
      swaps: [
        { from: 'cream', to: 'yogurt', reason: 'Less fat.', hint: 'Stir it in last.', orderingHint: 'Ask for yogurt.' },
      ],
      newScore: 80,
      createdAt: CREATED_AT,
    },
  };
}
