import type { PlanId } from '@gallwise/core';
import { addMonths } from 'date-fns/addMonths';
import type { PurchaseVerifier, Subscription } from '../../functions/src/billing/PurchaseVerifier';
import { openJsonDirectory } from './jsonDirectory';

export type FakeStore = PurchaseVerifier & {
  sellPlan: (storeAccountId: string, sale: Pick<Subscription, 'planId' | 'accountToken' | 'status'>) => void;
  changeSubscription: (storeAccountId: string, change: Partial<Subscription>) => void;
};

const MONTH_COUNTS: Record<PlanId, number> = { premium_monthly: 1, premium_yearly: 12 };

/** The server side of a store with one subscription per store account. A receipt's token is that account's id. */
export function createFakeStore(directory: string, getCurrentTimeMs: () => number): FakeStore {
  const subscriptions = openJsonDirectory<Subscription>(directory);
  const findSubscription = (id: string): Promise<Subscription | null> =>
    Promise.resolve(subscriptions.read(id) ?? null);

  function getExpiryMs({ status, planId }: Pick<Subscription, 'status' | 'planId'>): number {
    if (status === 'pending') return 0;
    const isPaid = status === 'active' || status === 'gracePeriod';
    return addMonths(getCurrentTimeMs(), isPaid ? MONTH_COUNTS[planId] : 0).getTime();
  }

  return {
    verifyReceipt: findSubscription,
    recheckSubscription: findSubscription,
    sellPlan: (reference, sale) => {
      const expiresAtMs = getExpiryMs(sale);
      subscriptions.write(reference, {
        ...sale,
        store: 'apple',
        reference,
        expiresAtMs,
        willRenew: true,
        replacedReference: null,
      });
    },
    changeSubscription: (reference, change) => {
      const current = subscriptions.read(reference);
      if (current)
        subscriptions.write(reference, { ...current, expiresAtMs: getExpiryMs({ ...current, ...change }), ...change });
    },
  };
}
