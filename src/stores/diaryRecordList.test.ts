import { createMeal } from '@gallwise/core/src/sync/testing/records';
import fc from 'fast-check';
import { DiaryRecordList } from './diaryRecordList';

const changeArbitrary = fc.record({
  index: fc.nat(40),
  eatenAt: fc.option(
    fc
      .tuple(fc.nat(9), fc.constantFrom('Z', '+08:00', '-05:00'))
      .map(([hour, offset]) => `2027-01-05T0${hour}:00:00${offset}`),
  ),
});

test('any batches of changes give the records ordered by instant, newest first', () => {
  fc.assert(
    fc.property(fc.array(fc.array(changeArbitrary)), (batches) => {
      const list = new DiaryRecordList();
      const mealsByIndex = new Map();
      for (const batch of batches) {
        for (const { index, eatenAt } of batch) {
          const meal = eatenAt && createMeal(index, { eatenAt });
          list.replaceRecord(mealsByIndex.get(index) ?? null, meal);
          mealsByIndex.set(index, meal);
        }
        const expected = [...mealsByIndex.values()]
          .filter(Boolean)
          .sort((left, right) => Date.parse(right.eatenAt) - Date.parse(left.eatenAt) || (left.id < right.id ? 1 : -1));
        expect(list.getRecords()).toEqual(expected);
      }
    }),
    { seed: 1 },
  );
});
