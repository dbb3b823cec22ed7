import { indexDiary, runTask } from '../diary';
import { createAttack, createDinnerDiary, getTimestamp, repeatRow } from '../diary/testing/records';
import { weighEvidence } from './evidence';
import { findMissingData } from './missingData';
import { createTriggerRows } from './triggerRows';

const ORDINARY_DAYS = repeatRow(40, [['rice', 'milk'], false]);

function getRows(diaryRows, triggerNames = [], dismissals = []) {
  const index = runTask(indexDiary(createDinnerDiary([...ORDINARY_DAYS, ...diaryRows])));
  const triggers = triggerNames.map((name) => ({ name, weight: 0.8 }));
  return runTask(createTriggerRows(index, runTask(weighEvidence(index)), { triggers, dismissals }));
}

test('foods that cannot be told apart share one row, which has their joint grade', () => {
  expect(getRows(repeatRow(5, [['okra', 'mango'], true])).rows).toMatchObject([
    { foods: [{ name: 'okra' }, { name: 'mango' }], evidenceGrade: 'strong', gap: null },
  ]);
});

test('a declared synonym and its learned trigger are one food with both weights', () => {
  expect(getRows(repeatRow(2, [['shrimp'], true]), ['Prawns']).rows).toMatchObject([
    { foods: [{ name: 'shrimp', declaredWeight: 0.8, learnedWeight: 1 }] },
  ]);
});

test('a declared trigger that is no single food counts the meals that it matches', () => {
  const { rows } = getRows(
    [
      [['fried shrimp'], true],
      [['shrimp'], false],
    ],
    ['fried shrimp'],
  );
  expect(rows).toMatchObject([{ painfulMealCount: 1, mealCount: 1 }]);
});

test('a dismissal removes the learned weight and keeps the declared one', () => {
  const dismissals = [{ name: 'shrimp', createdAt: getTimestamp(100) }];
  expect(getRows(repeatRow(2, [['shrimp'], true]), [], dismissals)).toEqual({ rows: [], dismissedNames: ['shrimp'] });
  expect(getRows(repeatRow(2, [['shrimp'], true]), ['Shrimp'], dismissals).rows).toMatchObject([
    { foods: [{ declaredWeight: 0.8, learnedWeight: null }], mealCount: 2 },
  ]);
});

test.each([
  [{ kind: 'noMeals' }, []],
  [{ kind: 'noPain' }, [[['cheese'], false]]],
  [{ kind: 'singleAttack' }, [[['cheese'], true]]],
  [{ kind: 'mostlyTolerated' }, [...repeatRow(2, [['cheese'], true]), ...repeatRow(30, [['cheese'], false])]],
  [
    { kind: 'rivalFood', rivalName: 'shrimp' },
    [...repeatRow(2, [['shrimp', 'cheese'], true]), ...repeatRow(3, [['shrimp'], true])],
  ],
  [
    { kind: 'classMember', rivalName: 'cheddar' },
    [...repeatRow(4, [['cheddar'], true]), ...repeatRow(5, [['feta'], false])],
  ],
  [
    { kind: 'highFat' },
    [
      ...repeatRow(2, [['cheese'], true, { fatGrams: 50 }]),
      ...repeatRow(5, [['rice', 'milk'], true, { fatGrams: 50 }]),
    ],
  ],
])('the gap of a weak suspect is %j', (gap, diaryRows) => {
  expect(getRows(diaryRows, ['cheese']).rows.find(({ foods }) => foods[0].name === 'cheese').gap).toEqual(gap);
});

test.each([
  ['attacks', createDinnerDiary(ORDINARY_DAYS)],
  ['linkedMeals', { ...createDinnerDiary(ORDINARY_DAYS), attacks: [createAttack(getTimestamp(3, 12))] }],
  ['secondAttack', createDinnerDiary([...ORDINARY_DAYS, [['egg'], true]])],
  ['painlessMeals', createDinnerDiary(repeatRow(2, [['egg'], true]))],
  ['repeatedFood', createDinnerDiary([...ORDINARY_DAYS, [['egg'], true], [['okra'], true]])],
])('findMissingData reports %s', (expected, diary) => {
  expect(findMissingData(runTask(indexDiary(diary)), [])).toBe(expected);
});
