import { findLinkedMeals, runTask } from '@gallwise/core';
import { createAttack, createMeal, createMealSeries } from '@gallwise/core/src/sync/testing/records';
import fc from 'fast-check';
import { buildTimeline, PAGE_MEAL_COUNT } from './timeline';

const DEFAULT_QUERY = {
  meals: [],
  attacks: [],
  startMs: -Infinity,
  filter: 'all',
  searchText: '',
  minMealCount: PAGE_MEAL_COUNT,
};
const getTimeline = (query) => runTask(buildTimeline({ ...DEFAULT_QUERY, ...query }));
const getItemName = (item) => (item.type === 'day' ? item.key : (item.meal?.title ?? 'attack'));
const listNames = (query) => getTimeline(query).items.map(getItemName);
const listEntryNames = (query) => listNames(query).filter((name) => !/^\d{4}-/.test(name));
const createIngredients = (...names) => names.map((name) => ({ name, fatLevel: 'low', flagged: false }));

const diary = {
  meals: [
    createMeal(1, { title: 'Porridge', eatenAt: '2027-01-05T08:00:00Z' }),
    createMeal(2, {
      title: 'Shepherd’s pie',
      eatenAt: undefined,
      createdAt: '2027-01-04T20:00:00Z',
      band: 'caution',
      fatGrams: 20,
    }),
    createMeal(3, {
      title: 'Crème brûlée',
      eatenAt: '2027-01-04T19:00:00Z',
      band: 'risky',
      fatGrams: 30,
      ingredients: createIngredients('cream', 'sugar'),
    }),
    createMeal(4, {
      title: 'Smørrebrød',
      eatenAt: '2027-01-04T12:00:00Z',
      fatGrams: 5,
      ingredients: createIngredients('shrimp', 'cheddar'),
    }),
  ],
  attacks: [
    createAttack(5, { startedAt: '2027-01-05T03:00:00Z', symptoms: ['fever'], note: 'Woke at the CAFÉ (again)' }),
  ],
};

test('entries are grouped by day, and a meal that is saved for later stays out of the totals', () => {
  expect(listNames(diary)).toEqual([
    '2027-01-05',
    'Porridge',
    'attack',
    '2027-01-04',
    'Shepherd’s pie',
    'Crème brûlée',
    'Smørrebrød',
  ]);
  expect(getTimeline(diary).items.filter(({ type }) => type === 'day')).toMatchObject([
    { mealCount: 1, attackCount: 1, fatGrams: 1 },
    { mealCount: 2, attackCount: 0, fatGrams: 35 },
  ]);
});

test('a line joins an attack to its meals across midnight, past an uneaten meal', () => {
  const listWithField = (field) =>
    getTimeline(diary)
      .items.filter((item) => item[field])
      .map(getItemName);
  expect(listWithField('isLinked')).toEqual(['attack', 'Crème brûlée']);
  expect(listWithField('hasLineBelow')).toEqual(['attack', '2027-01-04', 'Shepherd’s pie']);
  expect(listWithField('hasLineAbove')).toEqual(['2027-01-04', 'Shepherd’s pie', 'Crème brûlée']);
});

test.each([
  ['painful', ['attack', 'Crème brûlée']],
  ['risky', ['Crème brûlée']],
  ['caution', ['Shepherd’s pie']],
  ['safe', ['Porridge', 'Smørrebrød']],
  ['savedForLater', ['Shepherd’s pie']],
])('the filter %s lists %j', (filter, expectedNames) => {
  expect(listEntryNames({ ...diary, filter })).toEqual(expectedNames);
});

test.each([
  ['CREME', ['Crème brûlée']],
  ['cre\u0300me', ['Crème brûlée']],
  ['  sugar,  brul ', ['Crème brûlée']],
  ['pörridge', ['Porridge']],
  ["shepherd's", ['Shepherd’s pie']],
  ['shepherds', ['Shepherd’s pie']],
  ['smorrebrod', ['Smørrebrød']],
  ['prawns', ['Smørrebrød']],
  ['cheese', ['Smørrebrød']],
  ['cafe fever', ['attack']],
  ['upper right attack', ['attack']],
  ['(again', ['attack']],
  ['sugar porridge', []],
  ['.*', []],
  ['constructor', []],
])('the search %j finds %j', (searchText, expectedNames) => {
  expect(listEntryNames({ ...diary, searchText })).toEqual(expectedNames);
});

test('records before startMs are counted, and neither listed nor found', () => {
  const query = { ...diary, startMs: Date.parse('2027-01-04T19:00:00Z') };
  expect(listEntryNames(query)).toEqual(['Porridge', 'attack', 'Shepherd’s pie', 'Crème brûlée']);
  expect(getTimeline({ ...query, searchText: 'shrimp' })).toEqual({
    items: [],
    hasMore: false,
    olderRecords: { count: 1, firstTimestamp: '2027-01-04T12:00:00Z' },
  });
  expect(getTimeline(diary).olderRecords).toBeNull();
});

test('a meal at 00:30 in UTC+8 is listed on that day, also if a later one was logged on the day before', () => {
  const meals = [
    createMeal(1, { title: 'Breakfast', eatenAt: '2027-01-05T08:00:00Z' }),
    createMeal(2, { title: 'Dinner', eatenAt: '2027-01-04T23:00:00Z' }),
    createMeal(3, { title: 'Congee', eatenAt: '2027-01-05T00:30:00+08:00' }),
  ];
  expect(listNames({ meals })).toEqual(['2027-01-05', 'Breakfast', 'Congee', '2027-01-04', 'Dinner']);
});

test('the first page of ten years takes one step and reads under 100 meals', () => {
  const readKeys = new Set();
  const meals = new Proxy(createMealSeries(15_000), { get: (target, key) => readKeys.add(key) && target[key] });
  expect(buildTimeline({ ...DEFAULT_QUERY, meals }).next()).toMatchObject({ done: true, value: { hasMore: true } });
  expect(readKeys.size).toBeLessThan(100);
});

test('in any time zones, a page is a prefix of whole days of the full timeline', () => {
  const createTimestamp = ([hour, offsetHours]) =>
    new Date(Date.UTC(2027, 0, 1, hour + offsetHours))
      .toISOString()
      .replace('.000Z', `${offsetHours < 0 ? '-' : '+'}${String(Math.abs(offsetHours)).padStart(2, '0')}:00`);
  const timestamps = fc
    .array(fc.tuple(fc.nat(200), fc.integer({ min: -12, max: 14 })), { maxLength: 40, size: 'max' })
    .map((times) => times.sort(([first], [second]) => second - first).map(createTimestamp));

  fc.assert(
    fc.property(timestamps, timestamps, fc.integer({ min: 1, max: 20 }), (mealTimes, attackTimes, minMealCount) => {
      const meals = mealTimes.map((eatenAt, index) => createMeal(index, { eatenAt }));
      const attacks = attackTimes.map((startedAt, index) => createAttack(100 + index, { startedAt }));
      const allItems = getTimeline({ meals, attacks, minMealCount: Infinity }).items;
      const { items, hasMore } = getTimeline({ meals, attacks, minMealCount });

      expect(allItems.filter(({ type }) => type !== 'day')).toHaveLength(meals.length + attacks.length);
      expect(items.map(({ key }) => key)).toEqual(allItems.slice(0, items.length).map(({ key }) => key));
      expect(allItems[items.length]?.type).toBe(hasMore ? 'day' : undefined);
      expect(
        new Set(allItems.filter(({ type, isLinked }) => type === 'meal' && isLinked).map(({ key }) => key)),
      ).toEqual(new Set(attacks.flatMap((attack) => findLinkedMeals(attack, meals).map(({ meal }) => meal.id))));
    }),
    { seed: 1, numRuns: 100 },
  );
});
