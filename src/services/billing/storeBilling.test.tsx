import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { ApiError } from '../api/ApiClient';
import { createStoreBilling } from './storeBilling';

const isApple = Platform.OS === 'ios';
const store = isApple ? 'apple' : 'google';
const BASE_PLAN = {
  displayPrice: '£4.99',
  price: 4.99,
  offerTokenAndroid: 'base',
  pricingPhasesAndroid: { pricingPhaseList: [{}] },
};
const TRIAL = {
  displayPrice: 'Free',
  price: 0,
  offerTokenAndroid: 'trial',
  pricingPhasesAndroid: { pricingPhaseList: [{}, {}] },
};
const PRODUCT = {
  id: 'premium_monthly',
  type: 'subs',
  platform: Platform.OS,
  ...(isApple ? BASE_PLAN : { ...TRIAL, subscriptionOffers: [TRIAL, BASE_PLAN] }),
};

// Only the native module is replaced, so expo-iap's own validation, error mapping and listeners run.
const native = {};
const expoModules = require('expo-modules-core');
const { requireNativeModule } = expoModules;
jest
  .spyOn(expoModules, 'requireNativeModule')
  .mockImplementation((name) => (name === 'ExpoIap' ? native : requireNativeModule(name)));

let billing, controller, events, server, finishPurchase, onEntitlement, storedPurchases;
let purchaseCount = 0;

function createPurchase(overrides = {}) {
  const id = String(++purchaseCount);
  return {
    id,
    transactionId: id,
    store,
    productId: PRODUCT.id,
    purchaseToken: 'token',
    purchaseState: 'purchased',
    transactionDate: 1,
    quantity: 1,
    isAutoRenewing: true,
    ...overrides,
  };
}

function completeNextPurchase(purchase = createPurchase()) {
  native.requestPurchase.mockImplementationOnce(async () => {
    storedPurchases.push(purchase);
    events.emit('purchase-updated', purchase);
    return isApple ? purchase : [];
  });
}

function setServerResult(result) {
  server.verifyPurchase.mockResolvedValue({ result, entitlement: { premium: result === 'active' } });
}

beforeEach(() => {
  controller = new AbortController();
  events = new EventEmitter();
  finishPurchase = jest.fn();
  onEntitlement = jest.fn();
  storedPurchases = [];
  Object.assign(native, {
    addListener: (name, listener) => {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    initConnection: jest.fn(async () => true),
    fetchProducts: async () => [PRODUCT],
    requestPurchase: jest.fn(),
    finishTransaction: finishPurchase,
    acknowledgePurchaseAndroid: finishPurchase,
    syncIOS: jest.fn(async () => true),
    getAvailableItems: async () => storedPurchases,
    getPendingTransactionsIOS: async () => storedPurchases,
  });
  server = { preparePurchase: jest.fn(async () => ({ accountToken: 'account' })), verifyPurchase: jest.fn() };
  setServerResult('active');
  const api = {
    call: (name, request) => new Promise((resolve) => setTimeout(resolve)).then(() => server[name](request)),
  };
  billing = createStoreBilling({ userId: 'alice', api, signal: controller.signal, onEntitlement });
});

test('offers the price at which a plan renews, also after a failed connection', async () => {
  native.initConnection.mockRejectedValueOnce(new Error('Disconnected.'));
  await expect(billing.getOffers()).rejects.toThrow();
  expect(await billing.getOffers()).toMatchObject([{ planId: PRODUCT.id, displayPrice: '£4.99', price: 4.99 }]);
});

test('ties a purchase to the account, verifies it once, then finishes it', async () => {
  completeNextPurchase();
  expect(await billing.purchase(PRODUCT.id)).toBe('active');
  expect(native.requestPurchase.mock.calls[0][0]).toMatchObject(
    isApple
      ? { type: 'subs', request: { apple: { sku: PRODUCT.id, appAccountToken: 'account' } } }
      : { type: 'subs', obfuscatedAccountId: 'account', subscriptionOffers: [{ sku: PRODUCT.id, offerToken: 'base' }] },
  );
  expect(server.verifyPurchase.mock.calls).toEqual([[{ store, token: 'token' }]]);
  expect(onEntitlement).toHaveBeenCalledWith({ premium: true });
  expect(finishPurchase).toHaveBeenCalledTimes(1);
});

test.each([
  ['gracePeriod', 'active', 1],
  ['pending', 'pending', 0],
  ['onHold', 'onHold', 1],
  ['otherAccount', 'otherAccount', 1],
  ['expired', 'nothingToRestore', 1],
  ['refunded', 'nothingToRestore', 1],
  ['invalid', 'nothingToRestore', 0],
])('restoring a purchase that the server calls %s gives %s', async (result, outcome, finishCount) => {
  storedPurchases = [createPurchase(), createPurchase({ productId: 'tip', purchaseToken: 'other' })];
  setServerResult(result);
  expect(await billing.restore()).toBe(outcome);
  expect(finishPurchase).toHaveBeenCalledTimes(finishCount);
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['service-error', 'error'],
])('the store error %s gives %s, as an event or as a rejection', async (code, outcome) => {
  native.requestPurchase.mockImplementationOnce(async () => void events.emit('purchase-error', { code }));
  native.requestPurchase.mockRejectedValueOnce(Object.assign(new Error('Failed.'), { code }));
  expect([await billing.purchase(PRODUCT.id), await billing.purchase(PRODUCT.id)]).toEqual([outcome, outcome]);
  expect(onEntitlement).not.toHaveBeenCalled();
});

test('a plan that is already owned is restored', async () => {
  storedPurchases = [createPurchase()];
  native.requestPurchase.mockRejectedValueOnce(Object.assign(new Error('Owned.'), { code: 'already-owned' }));
  expect(await billing.purchase(PRODUCT.id)).toBe('active');
});

test('a second plan is requested only from the App Store, where it replaces the first', async () => {
  storedPurchases = [createPurchase({ productId: 'premium_yearly' })];
  completeNextPurchase();
  expect(await billing.purchase(PRODUCT.id)).toBe('active');
  expect(native.requestPurchase).toHaveBeenCalledTimes(isApple ? 1 : 0);
});

test('a transaction that the store returns a second time still completes the purchase', async () => {
  const purchase = createPurchase();
  completeNextPurchase(purchase);
  completeNextPurchase(purchase);
  expect([await billing.purchase(PRODUCT.id), await billing.purchase(PRODUCT.id)]).toEqual(['active', 'active']);
});

test('a pending purchase is finished when its approval arrives', async () => {
  setServerResult('pending');
  completeNextPurchase(createPurchase({ purchaseState: 'pending' }));
  expect(await billing.purchase(PRODUCT.id)).toBe('pending');
  expect(finishPurchase).not.toHaveBeenCalled();

  setServerResult('active');
  events.emit('purchase-updated', createPurchase());
  await new Promise((resolve) => finishPurchase.mockImplementation(resolve));
  expect(onEntitlement).toHaveBeenLastCalledWith({ premium: true });
});

test('nothing is charged while the server is unreachable', async () => {
  server.preparePurchase.mockRejectedValueOnce(new ApiError('offline', 'Offline.'));
  expect(await billing.purchase(PRODUCT.id)).toBe('offline');
  expect(native.requestPurchase).not.toHaveBeenCalled();
});

test('a purchase that could not be verified stays unfinished and resumes without a password prompt', async () => {
  server.verifyPurchase.mockRejectedValue(new ApiError('offline', 'Offline.'));
  completeNextPurchase();
  expect(await billing.purchase(PRODUCT.id)).toBe('unconfirmed');
  expect(finishPurchase).not.toHaveBeenCalled();

  setServerResult('active');
  await billing.resumePurchases();
  expect(finishPurchase).toHaveBeenCalledTimes(1);
  expect(native.syncIOS).not.toHaveBeenCalled();
});

test('no listener outlives the session', async () => {
  completeNextPurchase();
  await billing.purchase(PRODUCT.id);
  controller.abort();
  expect(events.eventNames()).toEqual([]);
});
