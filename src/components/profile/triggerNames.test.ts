import { selectNewTriggerNames, splitTriggerNames } from './triggerNames';

test('a typed list becomes one name per food', () => {
  expect(splitTriggerNames(' Shrimp,crème  fraîche ;\r\n, - ,fish and chips')).toEqual([
    'Shrimp',
    'crème fraîche',
    'fish and chips',
  ]);
});

test('a name is added once, in any letter case', () => {
  expect(selectNewTriggerNames(['Cheese', 'shrimp', 'SHRIMP'], ['cheese'])).toEqual(['shrimp']);
});
