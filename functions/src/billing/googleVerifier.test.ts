import { androidpublisher } from '@googleapis/androidpublisher';
import { startHttpServer } from '../testing/startHttpServer';
import { createGoogleVerifier } from './googleVerifier';

const PURCHASES_PATH = '/androidpublisher/v3/applications/test.gallwise/purchases';

let server, answerRequest;
beforeAll(async () => {
  server = await startHttpServer((request, response) => answerRequest(request, response));
});
afterAll(() => server.close());

/** Directs Google's client to a local server that answers with a SubscriptionPurchaseV2. */
function setUpVerifier({ state = 'ACTIVE', item = {}, purchase = {}, status = 200 } = {}) {
  const requests = [];
  const reply = {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account' },
    lineItems: [
      {
        productId: 'premium_yearly',
        expiryTime: '2028-01-10T12:00:00.123456789Z',
        autoRenewingPlan: { autoRenewEnabled: true },
        ...item,
      },
    ],
    ...purchase,
  };
  answerRequest = (request, response) => {
    requests.push(`${request.method} ${request.url}`);
    response.writeHead(status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(status === 200 ? reply : { error: { code: status, message: 'Failed.' } }));
  };
  // The client's default transport is loaded by a dynamic import, which Jest does not support.
  const client = androidpublisher({ version: 'v3', rootUrl: server.url, retry: false, fetchImplementation: fetch });
  return { ...createGoogleVerifier(client, 'test.gallwise'), requests };
}

test('reads an active subscription', async () => {
  const { verifyReceipt, requests } = setUpVerifier();
  expect(await verifyReceipt('abc.AO-J1_x')).toEqual({
    store: 'google',
    reference: 'abc.AO-J1_x',
    planId: 'premium_yearly',
    status: 'active',
    expiresAtMs: Date.parse('2028-01-10T12:00:00.123Z'),
    willRenew: true,
    accountToken: 'account',
    replacedReference: null,
  });
  expect(requests).toEqual([`GET ${PURCHASES_PATH}/subscriptionsv2/tokens/abc.AO-J1_x`]);
});

test.each([
  ['cancelled', { state: 'CANCELED', item: { autoRenewingPlan: {} } }, { status: 'active', willRenew: false }],
  ['expired', { state: 'EXPIRED' }, { status: 'expired' }],
  [
    'refunded and revoked',
    { state: 'EXPIRED', purchase: { canceledStateContext: { developerInitiatedCancellation: {} } } },
    { status: 'expired' },
  ],
  ['in its grace period', { state: 'IN_GRACE_PERIOD' }, { status: 'gracePeriod' }],
  ['on hold', { state: 'ON_HOLD' }, { status: 'onHold' }],
  ['paused', { state: 'PAUSED' }, { status: 'onHold' }],
  ['pending', { state: 'PENDING', item: { expiryTime: undefined } }, { status: 'pending', expiresAtMs: 0 }],
  ['abandoned while pending', { state: 'PENDING_PURCHASE_CANCELED' }, { status: 'expired' }],
  ['a replacement', { purchase: { linkedPurchaseToken: 'old' } }, { replacedReference: 'old' }],
  [
    "another account's",
    { purchase: { externalAccountIdentifiers: { obfuscatedExternalAccountId: 'other' } } },
    { accountToken: 'other' },
  ],
])('reads a subscription that is %s', async (_description, reply, expected) => {
  expect(await setUpVerifier(reply).verifyReceipt('token')).toMatchObject(expected);
});

test.each([{ status: 400 }, { status: 404 }, { status: 410 }, { item: { productId: 'tip' } }])(
  'grants nothing for %j',
  async (reply) => {
    expect(await setUpVerifier(reply).verifyReceipt('token')).toBeNull();
  },
);

test.each(['..', '../../other', 'a?b'])('does not put the token "%s" in a URL', async (token) => {
  const { verifyReceipt, requests } = setUpVerifier();
  expect(await verifyReceipt(token)).toBeNull();
  expect(requests).toEqual([]);
});

test.each([401, 403, 429, 503])('rejects on status %d, which must not end a subscription', async (status) => {
  await expect(setUpVerifier({ status }).recheckSubscription('token')).rejects.toMatchObject({ status });
});

test.each([
  [{}, [`POST ${PURCHASES_PATH}/subscriptions/premium_yearly/tokens/token:acknowledge`]],
  [{ state: 'PENDING' }, []],
  [{ purchase: { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' } }, []],
])('a recheck acknowledges only a paid purchase that the app has not (%#)', async (reply, expected) => {
  const { recheckSubscription, requests } = setUpVerifier(reply);
  await recheckSubscription('token');
  expect(requests.slice(1)).toEqual(expected);
});
