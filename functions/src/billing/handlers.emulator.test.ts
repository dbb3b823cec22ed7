import { createTestAccount } from '../../../dev/scripts/testAccounts';
import { SCHEDULED_JOBS } from '../scheduledJobs';
import { startTestBackend } from '../testing/testBackend';
import { readEntitlement } from './entitlement';

jest.mock('firebase-functions/logger');

let backend, account;
beforeEach(async () => {
  [backend, account] = await Promise.all([startTestBackend(), createTestAccount()]);
  backend.setTime('2027-06-10T12:00Z');
});
afterEach(() => backend.stop());

const token = 'store-account';
const verifyPurchase = (caller, receiptToken = token) =>
  backend.callEndpoint(caller, 'verifyPurchase', { store: 'apple', token: receiptToken });
const hasStoredPremium = async ({ userId }) => (await readEntitlement(backend.dependencies, userId)).premium;

function sellOutsideApp(reference = token) {
  backend.store.sellPlan(reference, { planId: 'premium_monthly', accountToken: null, status: 'active' });
}

async function runRecheckAfter(hourCount) {
  backend.advanceHours(hourCount);
  await SCHEDULED_JOBS.recheckDuePurchases.run(backend.dependencies);
}

test.each([
  ['active', true],
  ['gracePeriod', true],
  ['pending', false],
  ['onHold', false],
  ['expired', false],
  ['refunded', false],
])('a subscription that is %s gives premium: %s', async (status, premium) => {
  expect(await backend.buyPlan(account, { status })).toMatchObject({
    result: status,
    entitlement: { premium, subscription: { status } },
  });
  expect((await backend.getStatus(account)).entitlement.premium).toBe(premium);
});

test('a receipt that the store does not know grants nothing', async () => {
  expect(await verifyPurchase(account)).toMatchObject({ result: 'invalid', entitlement: { premium: false } });
});

test('a purchase goes to the account that made it, whoever sends the receipt first', async () => {
  const { accountToken } = await backend.callEndpoint(account, 'preparePurchase');
  backend.store.sellPlan(token, { planId: 'premium_yearly', accountToken, status: 'active' });
  expect(await verifyPurchase(await createTestAccount())).toMatchObject({
    result: 'otherAccount',
    entitlement: { premium: false },
  });
  expect(await hasStoredPremium(account)).toBe(true);
});

test('of three accounts that send one receipt at once, one gets Premium', async () => {
  sellOutsideApp();
  const accounts = [account, await createTestAccount(), await createTestAccount()];
  const replies = await Promise.all(accounts.map((caller) => verifyPurchase(caller)));
  expect(replies.map(({ result }) => result).sort()).toEqual(['active', 'otherAccount', 'otherAccount']);
  expect((await Promise.all(accounts.map(hasStoredPremium))).filter(Boolean)).toHaveLength(1);
});

test('a subscription that is paid for again from a second account moves to it', async () => {
  await backend.buyPlan(account, { token });
  expect((await backend.buyPlan(await createTestAccount(), { token, planId: 'premium_yearly' })).result).toBe('active');
  expect(await hasStoredPremium(account)).toBe(false);
  expect((await verifyPurchase(account)).result).toBe('otherAccount');
});

test('a replacement subscription stays with the account of the one that it replaces', async () => {
  await backend.buyPlan(account, { token });
  sellOutsideApp('replacement');
  backend.store.changeSubscription('replacement', { replacedReference: token });
  expect((await verifyPurchase(await createTestAccount(), 'replacement')).result).toBe('otherAccount');
  expect(await hasStoredPremium(account)).toBe(true);
  expect((await backend.dependencies.firestore.collection('purchases').get()).size).toBe(1);
});

test('after an account is deleted, one new account can restore its purchase', async () => {
  await backend.buyPlan(account, { token });
  backend.setTime(new Date().toISOString());
  await backend.callEndpoint(account, 'deleteAccount');
  backend.setTime('2027-06-11T12:00Z');
  expect((await verifyPurchase(await createTestAccount())).result).toBe('active');
  expect((await verifyPurchase(await createTestAccount())).result).toBe('otherAccount');
});

test('an ended subscription does not hide an active one', async () => {
  await backend.buyPlan(account, { token });
  expect(await backend.buyPlan(account, { token: 'old', status: 'expired' })).toMatchObject({
    result: 'expired',
    entitlement: { premium: true },
  });
});

test('a status request finds a renewal, and asks the store only when a check is due', async () => {
  const { entitlement } = await backend.buyPlan(account, { token });
  const recheckSubscription = jest.spyOn(backend.store, 'recheckSubscription');
  await backend.getStatus(account);
  expect(recheckSubscription).not.toHaveBeenCalled();

  backend.setTime(entitlement.expiresAt);
  backend.store.changeSubscription(token, { status: 'active' });
  expect((await backend.getStatus(account)).entitlement).toMatchObject({
    premium: true,
    expiresAt: expect.stringMatching(/^2027-08-10/),
  });
});

test('the scheduled job finds an approval, a late renewal and a refund without the app', async () => {
  await backend.buyPlan(account, { token, status: 'pending' });
  backend.store.changeSubscription(token, { status: 'active' });
  await runRecheckAfter(12);
  expect(await hasStoredPremium(account)).toBe(true);

  await runRecheckAfter(31 * 24);
  expect(await hasStoredPremium(account)).toBe(false);
  backend.store.changeSubscription(token, { status: 'active' });
  await runRecheckAfter(1);
  expect(await hasStoredPremium(account)).toBe(true);

  backend.store.changeSubscription(token, { status: 'refunded' });
  await runRecheckAfter(12);
  expect(await hasStoredPremium(account)).toBe(false);
});

test('during a store outage the last entitlement holds', async () => {
  const { entitlement } = await backend.buyPlan(account, { token });
  jest.spyOn(backend.store, 'recheckSubscription').mockRejectedValue(new Error('Unavailable.'));
  await expect(runRecheckAfter(12)).rejects.toThrow('failed');
  expect((await backend.callEndpoint(account, 'refreshEntitlement')).httpStatus).toBe(502);
  expect((await backend.getStatus(account)).entitlement).toEqual(entitlement);
});
