import { createIngredientInput } from '@gallwise/core';
import { rejectOnAbort } from '../http/rejectOnAbort';
import { findSuggestions } from './findSuggestions';

jest.mock('firebase-functions/logger');

const PROPOSAL = { from: 'ackee', to: 'egg whites', reason: 'They have no fat.', hint: 'Scramble them softly.' };
const TABLE_ANSWER = ['Half as much', '½ teaspoon a portion'];

afterEach(() => jest.restoreAllMocks());

async function listSubstitutes(
  generateJson,
  { grams = { ackee: 150, cod: 80, butter: 10 }, hasConsent = true, triggers = [] } = {},
) {
  const ingredients = Object.entries(grams).map(([name, portionGrams]) => createIngredientInput(name, portionGrams));
  const query = {
    food: { title: 'Breakfast', ingredients, portionCount: 1 },
    triggers,
    canUseModel: async () => hasConsent,
  };
  const { swaps } = await findSuggestions({ model: { generateJson } }, query, {
    userId: 'user',
    signal: new AbortController().signal,
  });
  return swaps.map(({ to }) => to);
}

test('the model is asked only for what the table lacks, and gets no triggers', async () => {
  const generateJson = jest.fn().mockResolvedValue({ swaps: [PROPOSAL] });
  const triggers = [{ name: 'rhubarb', weight: 1 }];
  expect(await listSubstitutes(generateJson, { triggers })).toEqual(['Egg whites', '½ teaspoon a portion']);
  const [task] = generateJson.mock.calls[0];
  expect(task.input).toEqual({ dish: 'Breakfast', ingredients: ['ackee', 'cod', 'butter'], replace: ['ackee'] });
  expect(task.instructions).not.toMatch(/rhubarb|ackee/);
});

test('the model is not asked without consent, or when the table answers everything', async () => {
  const generateJson = jest.fn();
  expect(await listSubstitutes(generateJson, { hasConsent: false })).toEqual(TABLE_ANSWER);
  expect(await listSubstitutes(generateJson, { grams: { cod: 80, butter: 10 } })).toHaveLength(1);
  expect(generateJson).not.toHaveBeenCalled();
});

test.each([
  ['promises safety', { reason: 'This is completely safe.' }],
  ['holds a link', { hint: 'See https://example.test' }],
  ['names an unknown food', { to: 'zorvath' }],
  ['adds fat', { to: 'lard' }],
  ['replaces a food that it was not asked about', { from: 'cod' }],
])('an answer that %s is dropped', async (_fault, fields) => {
  expect(await listSubstitutes(async () => ({ swaps: [{ ...PROPOSAL, ...fields }] }))).toEqual(TABLE_ANSWER);
});

test("a failed or timed-out model call leaves the table's answer", async () => {
  expect(await listSubstitutes(() => Promise.reject(new Error('upstream')))).toEqual(TABLE_ANSWER);
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());
  expect(await listSubstitutes((_task, { signal }) => rejectOnAbort(new Promise(() => {}), signal))).toEqual(
    TABLE_ANSWER,
  );
});
