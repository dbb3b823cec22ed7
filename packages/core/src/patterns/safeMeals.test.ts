import { indexDiary, runTask } from '../diary';
import { createDinnerDiary, createMeal, repeatRow } from '../diary/testing/records';
import { findSafeMeals } from './safeMeals';

test('lists meals by frequency, without those that are too recent or were painful before the range', () => {
  const diary = createDinnerDiary([
    [['Egg'], true],
    [['egg'], false],
    ...repeatRow(2, [['rice'], false]),
    [['oats'], false],
  ]);
  diary.meals.push(createMeal(diary.currentTime, ['okra']));
  const index = runTask(indexDiary(diary));
  expect(runTask(findSafeMeals(index, index.meals.slice(0, -1)))).toMatchObject([
    { meal: { title: 'rice' }, mealCount: 2 },
    { meal: { title: 'oats' }, mealCount: 1 },
  ]);
});
