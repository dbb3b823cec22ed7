import { resolveIngredient } from '../../ingredients';
import { PLAIN_FOOD } from '../rule';
import { SWAP_RULES } from '.';

const substituteNames = new Set(
  SWAP_RULES.flatMap(({ options }) => options.flatMap(({ use, add }) => Object.keys({ ...use, ...add }))),
);

/** Fat per 100 g of the substitutes that are a lighter version of a rich food, from USDA Standard Reference 28. */
const REFERENCE_FAT = {
  'extra-lean ground beef': 5,
  'extra-lean ground turkey': 2,
  'fat-free evaporated milk': 0.2,
  'fat-free frozen yogurt': 0.8,
  'fat-free Greek yogurt': 0.4,
  'lean ham': 4,
  'light cream cheese': 15.3,
  'light mayonnaise': 22.2,
  'low-fat cottage cheese': 1,
  'low-fat evaporated milk': 2,
  'low-fat Greek yogurt': 1.9,
  'reduced-fat cheese': 20.4,
  'turkey sausage': 8.1,
};

test('every food that a rule names is a lexicon id', () => {
  expect(SWAP_RULES.flatMap(({ foods = [] }) => foods).filter((id) => resolveIngredient(id)?.id !== id)).toEqual([]);
});

test('every substitute resolves in the lexicon', () => {
  expect([...substituteNames].filter((name) => !resolveIngredient(name.replace(PLAIN_FOOD, 'cod')))).toEqual([]);
});

test.each(Object.entries(REFERENCE_FAT))('%s is scored close to %d g of fat, and not much below', (name, expected) => {
  expect(substituteNames).toContain(name);
  expect(resolveIngredient(name).fatPer100g).toBeGreaterThan(expected - 1);
  expect(resolveIngredient(name).fatPer100g).toBeLessThan(expected * 1.25 + 1);
});

test('a fat claim in a substitute lowers its fat, and only foods used by the spoonful are high in fat', () => {
  const fatByName = [...substituteNames]
    .filter((name) => !name.includes(PLAIN_FOOD))
    .map((name) => [name, resolveIngredient(name).fatPer100g]);
  expect(fatByName.filter(([name, fat]) => name.startsWith('fat-free') && fat > 1.5)).toEqual([]);
  expect(fatByName.filter(([name, fat]) => name.startsWith('low-fat') && fat > 3)).toEqual([]);
  const richNames = fatByName.filter(([name, fat]) => fat > 17.5 && !(name in REFERENCE_FAT)).map(([name]) => name);
  expect(richNames.sort()).toEqual(['canola oil', 'cooking spray', 'cumin']);
});
