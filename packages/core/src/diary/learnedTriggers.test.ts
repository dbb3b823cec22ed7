import { triggerWeightSchema } from '../schemas';
import { indexDiary } from './diaryIndex';
import { findLearnedTriggers, isTriggerDismissed } from './learnedTriggers';
import { runTask } from './task';
import { createAttack, createDinnerDiary, createMeal, getTimestamp, repeatRow } from './testing/records';

function getLearnedWeights(diary) {
  return findLearnedTriggers(runTask(indexDiary(diary))).map(({ name, weight }) => [name, weight]);
}

test.each([
  [1, 0, []],
  [2, 0, [['shrimp', 1]]],
  [2, 2, [['shrimp', 0.5]]],
  [2, 3, []],
  [3, 1, [['shrimp', 0.75]]],
])('%i painful and %i safe meals give %j', (painfulCount, safeCount, expected) => {
  const rows = [...repeatRow(painfulCount, [['shrimp'], true]), ...repeatRow(safeCount, [['shrimp'], false])];
  expect(getLearnedWeights(createDinnerDiary(rows))).toEqual(expected);
});

test('meals with an unknown outcome and uneaten meals stay out of the ratio', () => {
  const diary = createDinnerDiary(repeatRow(2, [['shrimp'], true]));
  diary.meals.push(createMeal(getTimestamp(2, 19), ['shrimp']), createMeal(undefined, ['shrimp']));
  expect(getLearnedWeights(diary)).toEqual([['shrimp', 1]]);
});

test('synonyms are one food, counted once per meal', () => {
  expect(getLearnedWeights(createDinnerDiary([[['Prawns', 'shrimp'], true]]))).toEqual([]);
  const diary = createDinnerDiary([
    [['Prawns'], true],
    [['shrimp'], true],
  ]);
  expect(getLearnedWeights(diary)).toEqual([['shrimp', 1]]);
});

test('a meal before two attacks is one painful meal', () => {
  const diary = createDinnerDiary([[['shrimp'], true]]);
  diary.attacks.push(createAttack(getTimestamp(1, 4)));
  expect(getLearnedWeights(diary)).toEqual([]);
});

test('a parent class is learned from different members, but not from one', () => {
  const diary = createDinnerDiary([
    [['cheddar'], true],
    [['brie'], true],
  ]);
  expect(getLearnedWeights(diary)).toEqual([['cheese', 1]]);
  expect(getLearnedWeights(createDinnerDiary(repeatRow(2, [['cheddar'], true])))).toEqual([['cheddar', 1]]);
});

test('a food keeps the one word that the diary uses for it', () => {
  expect(getLearnedWeights(createDinnerDiary(repeatRow(2, [['Prawns'], true])))).toEqual([['prawns', 1]]);
});

test('tolerated members of a class do not hide the food itself', () => {
  const diary = createDinnerDiary([...repeatRow(2, [['cream'], true]), ...repeatRow(5, [['sour cream'], false])]);
  expect(getLearnedWeights(diary)).toEqual([['cream', 1]]);
});

test('a cooking method is learned across foods', () => {
  const diary = createDinnerDiary([
    [['fried chicken'], true],
    [['deep-fried cod'], true],
  ]);
  expect(getLearnedWeights(diary)).toEqual([['fried food', 1]]);
});

test('a packaged food counts as its kind, which its label does not list', () => {
  const label = { ingredientsText: 'Milk, salt' };
  const diary = createDinnerDiary([
    ...['Mature Cheddar', 'French Brie'].map((title) => [['milk', 'salt'], true, { title, label }]),
    ...repeatRow(5, [['milk'], false]),
  ]);
  expect(getLearnedWeights(diary)).toEqual([['cheese', 1]]);
});

test('water and salt are never learned', () => {
  const diary = createDinnerDiary(repeatRow(2, [['Water', 'shrimp', 'sea salt'], true]));
  expect(getLearnedWeights(diary)).toEqual([['shrimp', 1]]);
});

test.each(['constructor', 'zorblax quux '.repeat(12)])('the unrecognized name %s gives a valid trigger', (name) => {
  const triggers = findLearnedTriggers(runTask(indexDiary(createDinnerDiary(repeatRow(2, [[name], true])))));
  expect(triggers).toHaveLength(1);
  expect(triggerWeightSchema.safeParse(triggers[0]).success).toBe(true);
});

describe('a dismissal', () => {
  const dismissals = [{ name: 'shrimp', createdAt: getTimestamp(5) }];
  const isDismissedWith = (meals, attacks) => {
    const diary = createDinnerDiary(repeatRow(2, [['shrimp'], true]));
    diary.meals.push(...meals);
    diary.attacks.push(...attacks);
    return isTriggerDismissed(runTask(indexDiary({ ...diary, currentTime: getTimestamp(9) })), 'shrimp', dismissals);
  };

  test('holds through a safe meal with the food and a painful meal without it', () => {
    const meals = [createMeal(getTimestamp(6, 19), ['shrimp']), createMeal(getTimestamp(7, 19), ['rice'])];
    expect(isDismissedWith(meals, [createAttack(getTimestamp(7, 22))])).toBe(true);
  });

  test('lapses at the next painful meal with the food', () => {
    expect(isDismissedWith([createMeal(getTimestamp(6, 19), ['prawns'])], [createAttack(getTimestamp(6, 22))])).toBe(
      false,
    );
  });

  test('lapses at a painful meal that is logged afterwards with an earlier date', () => {
    const attack = createAttack(getTimestamp(4, 22), { createdAt: getTimestamp(6) });
    expect(isDismissedWith([createMeal(getTimestamp(4, 19), ['shrimp'])], [attack])).toBe(false);
  });
});
