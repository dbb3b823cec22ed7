import {
  AppStoreServerAPIClient,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { createAppleVerifier } from './appleVerifier';
import { createAppleSigner } from './testing/appleSigner';

const BUNDLE_ID = 'test.gallwise';
const EXPIRY_MS = Date.parse('2027-07-10T12:00Z');
const TRANSACTION = {
  bundleId: BUNDLE_ID,
  environment: 'Production',
  productId: 'premium_monthly',
  type: 'Auto-Renewable Subscription',
  originalTransactionId: '1000',
  transactionId: '1002',
  appAccountToken: '7E3FB20B-4CDB-47CC-936D-99D65F608138',
  expiresDate: EXPIRY_MS,
  signedDate: EXPIRY_MS - 1000,
};

const signer = createAppleSigner();
const signTransaction = (changes = {}) => signer.signPayload({ ...TRANSACTION, ...changes });
const forgedTransaction = createAppleSigner().signPayload(TRANSACTION);

/** Returns a reply of Get All Subscription Statuses. */
function createStatusReply({ status = 1, environment = 'Production', transaction = {}, renewal = {}, item = {} } = {}) {
  const latest = {
    originalTransactionId: '1000',
    status,
    signedTransactionInfo: signTransaction({ environment, ...transaction }),
    signedRenewalInfo: signer.signPayload({ environment, autoRenewStatus: 1, signedDate: EXPIRY_MS, ...renewal }),
    ...item,
  };
  return Response.json({
    environment,
    bundleId: BUNDLE_ID,
    data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [latest] }],
  });
}

/** Uses Apple's client and signature checks, without their network calls. */
function setUpVerifier(reply = createStatusReply()) {
  const requests = [];
  const environments = ['Production', 'Sandbox'].map((name) => {
    class OfflineClient extends AppStoreServerAPIClient {
      async makeFetchRequest(path) {
        requests.push(`${name} ${path}`);
        return reply.clone();
      }
    }
    return {
      name,
      client: new OfflineClient(signer.privateKey, 'key', 'issuer', BUNDLE_ID, name),
      dataVerifier: new SignedDataVerifier([signer.rootCertificate], false, name, BUNDLE_ID, 1),
    };
  });
  return { ...createAppleVerifier(environments), requests, environments };
}

test('reads an active subscription from the store, not from the receipt', async () => {
  const { verifyReceipt, requests } = setUpVerifier();
  expect(await verifyReceipt(signTransaction({ expiresDate: 1 }))).toEqual({
    store: 'apple',
    reference: 'Production:1000',
    planId: 'premium_monthly',
    status: 'active',
    expiresAtMs: EXPIRY_MS,
    willRenew: true,
    accountToken: '7e3fb20b-4cdb-47cc-936d-99d65f608138',
    replacedReference: null,
  });
  expect(requests).toEqual(['Production /inApps/v1/subscriptions/1000']);
});

test.each([
  ['cancelled', { renewal: { autoRenewStatus: 0 } }, { status: 'active', willRenew: false }],
  ['expired', { status: 2 }, { status: 'expired' }],
  ['in billing retry', { status: 3 }, { status: 'onHold' }],
  [
    'in its grace period',
    { status: 4, renewal: { gracePeriodExpiresDate: EXPIRY_MS + 5 } },
    { status: 'gracePeriod', expiresAtMs: EXPIRY_MS + 5 },
  ],
  [
    'refunded',
    { status: 5, transaction: { revocationDate: 9, revocationReason: 0 } },
    { status: 'refunded', expiresAtMs: 9 },
  ],
  ['now paid by another account', { transaction: { appAccountToken: 'other' } }, { accountToken: 'other' }],
])('reads a subscription that is %s', async (_description, reply, expected) => {
  expect(await setUpVerifier(createStatusReply(reply)).verifyReceipt(signTransaction())).toMatchObject(expected);
});

test('asks the sandbox only about a transaction that the sandbox signed', async () => {
  const { verifyReceipt, recheckSubscription, requests } = setUpVerifier(createStatusReply({ environment: 'Sandbox' }));
  const subscription = await verifyReceipt(signTransaction({ environment: 'Sandbox' }));
  expect(await recheckSubscription(subscription.reference)).toEqual(subscription);
  expect(requests).toEqual(Array(2).fill('Sandbox /inApps/v1/subscriptions/1000'));
});

test.each([
  ['signed under another root', forgedTransaction],
  ['altered after signing', signTransaction().replace(/\..*\./, /\..*\./.exec(signTransaction({ expiresDate: 2 }))[0])],
  ['without a signature', signTransaction().replace(/[^.]*$/, '')],
  ['of another app', signTransaction({ bundleId: 'test.other' })],
  ['of local StoreKit testing', signTransaction({ environment: 'LocalTesting' })],
  ['that is not a JWS', '1000'],
])('refuses a receipt %s without asking the store', async (_description, token) => {
  const { verifyReceipt, requests } = setUpVerifier();
  expect(await verifyReceipt(token)).toBeNull();
  expect(requests).toEqual([]);
});

test.each([
  ['another product', createStatusReply({ transaction: { productId: 'tip' } })],
  ['an unknown transaction', Response.json({ errorCode: 4040010 }, { status: 404 })],
])('grants nothing for %s', async (_description, reply) => {
  expect(await setUpVerifier(reply).verifyReceipt(signTransaction())).toBeNull();
});

test.each([
  ['a refused key', new Response(null, { status: 401 })],
  ['a rate limit', Response.json({ errorCode: 4290000 }, { status: 429 })],
  ['an outage', Response.json({ errorCode: 5000001 }, { status: 500 })],
  ['a reply with a bad signature', createStatusReply({ item: { signedTransactionInfo: forgedTransaction } })],
])('rejects on %s, which must not end a subscription', async (_description, reply) => {
  await expect(setUpVerifier(reply).recheckSubscription('Production:1000')).rejects.toThrow();
});

test('rejects when certificate revocation cannot be checked', async () => {
  const { verifyReceipt, environments } = setUpVerifier();
  const error = new VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE);
  jest.spyOn(environments[0].dataVerifier, 'verifyAndDecodeTransaction').mockRejectedValue(error);
  await expect(verifyReceipt(signTransaction())).rejects.toBe(error);
});
