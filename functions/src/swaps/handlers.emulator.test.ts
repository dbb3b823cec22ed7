import { randomUUID } from 'node:crypto';
import { createIngredientInput, endpoints } from '@gallwise/core';
import { seedRecords } from '../../../dev/scripts/seedRecords';
import { callFunction, createTestAccount, postToFunction } from '../../../dev/scripts/testAccounts';

function createRequest(name, fields = {}) {
  const ingredients = [createIngredientInput('rice', 150), createIngredientInput(name, 100)];
  return { requestId: randomUUID(), timeZone: 'Europe/London', ingredients, triggers: [], ...fields };
}

test('a result is counted once, a replay is free, and the fourth is refused', async () => {
  const account = await createTestAccount();
  const getUsedCount = async (request) =>
    (await callFunction(account, 'suggestSwaps', request)).usage.modifications.usedCount;
  const firstRequest = createRequest('cream');

  expect(await getUsedCount(createRequest('carrot'))).toBe(0);
  expect(await getUsedCount(firstRequest)).toBe(1);
  expect(await getUsedCount(createRequest('bacon', { requestId: firstRequest.requestId }))).toBe(2);
  expect(await getUsedCount(createRequest('cream'))).toBe(3);

  const response = await postToFunction('suggestSwaps', createRequest('cream'), account.idToken);
  expect([response.status, (await response.json()).error.code]).toEqual([429, 'quotaExceeded']);
  expect(await getUsedCount({ ...firstRequest, triggers: [{ name: 'onion', weight: 1 }] })).toBe(3);
});

test('the model answers only while the profile and the device both allow it', async () => {
  const account = await createTestAccount();
  const getSubstitute = async (fields?) =>
    endpoints.suggestSwaps.response.parse(await callFunction(account, 'suggestSwaps', createRequest('ackee', fields)))
      .swaps[0].to;
  expect(await getSubstitute({ isModelAllowed: true })).toBe('Half as much');

  const time = '2026-01-01T12:00:00+00:00';
  const profile = {
    id: 'profile',
    diagnosisStatus: 'new',
    disclaimerAcceptedAt: time,
    aiConsentAt: time,
    createdAt: time,
  };
  await seedRecords(account, { profile: [profile] });
  expect(await getSubstitute()).toBe('Mushrooms');
  expect(await getSubstitute({ isModelAllowed: false })).toBe('Half as much');
});
