import type { ReceiptResult } from '@gallwise/core';
import { getApiFailureCode } from '../api/ApiClient';
import type { BillingOutcome, BillingService, BillingSession } from './BillingService';
import type { StoreClient, StorePurchase } from './StoreClient';

/** Returns the best outcome of `results`, or undefined if every purchase is invalid or has ended. */
function summarizeResults(results: ReceiptResult[]): BillingOutcome | undefined {
  if (results.includes('gracePeriod')) return 'active';
  return (['active', 'pending', 'onHold', 'otherAccount'] as const).find((result) => results.includes(result));
}

function classifyFailure(error: unknown): BillingOutcome {
  return getApiFailureCode(error) === 'offline' ? 'offline' : 'error';
}

export function createBillingService(
  client: StoreClient,
  { api, signal, onEntitlement }: BillingSession,
): BillingService {
  // A new purchase arrives both as the result of its request and through the listener.
  const verificationsByToken = new Map<string, Promise<ReceiptResult>>();

  async function verifyAndFinish({ receipt, finish }: StorePurchase): Promise<ReceiptResult> {
    const { result, entitlement } = await api.call('verifyPurchase', receipt, { signal });
    onEntitlement(entitlement);
    // If finishing fails, the purchase stays unfinished and `resumePurchases` repeats it.
    if (result !== 'pending' && result !== 'invalid') await finish().catch(() => undefined);
    return result;
  }

  function redeemPurchase(purchase: StorePurchase): Promise<ReceiptResult> {
    const { token } = purchase.receipt;
    const verification =
      verificationsByToken.get(token) ?? verifyAndFinish(purchase).finally(() => verificationsByToken.delete(token));
    verificationsByToken.set(token, verification);
    return verification;
  }

  async function restorePurchases(): Promise<BillingOutcome> {
    const purchases = await client.restorePurchases();
    if (purchases === 'cancelled') return purchases;
    return summarizeResults(await Promise.all(purchases.map(redeemPurchase))) ?? 'nothingToRestore';
  }

  const purchasePlan: BillingService['purchase'] = async (planId) => {
    const { accountToken } = await api.call('preparePurchase', {}, { signal });
    const purchase = await client.requestPurchase(planId, accountToken);
    if (purchase === 'alreadyOwned') return restorePurchases();
    if (typeof purchase === 'string') return purchase;
    const result = await redeemPurchase(purchase).catch(() => 'invalid' as const);
    if (result === 'invalid') return purchase.isPending ? 'pending' : 'unconfirmed';
    return summarizeResults([result]) ?? 'error';
  };

  const removeListener = client.addPurchaseListener((purchase) => void redeemPurchase(purchase).catch(() => undefined));
  signal.addEventListener('abort', removeListener);

  return {
    store: client.store,
    getOffers: client.fetchOffers,
    purchase: (planId) => purchasePlan(planId).catch(classifyFailure),
    restore: () => restorePurchases().catch(classifyFailure),
    getEntitlement: async () => {
      const { entitlement } = await api.call('refreshEntitlement', {}, { signal });
      onEntitlement(entitlement);
      return entitlement;
    },
    resumePurchases: async () => {
      const purchases = await client.listUnfinishedPurchases().catch(() => []);
      await Promise.allSettled(purchases.map(redeemPurchase));
    },
    openManagement: client.openManagement,
  };
}
