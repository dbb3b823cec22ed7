import type { PlanId, Receipt, StoreName } from '@gallwise/core';
import type { Offer } from './BillingService';

/** Until `finish` is called the store delivers the purchase again, and Google refunds it after 3 days. */
export type StorePurchase = { receipt: Receipt; isPending: boolean; finish: () => Promise<void> };

/** The phone's app store. */
export type StoreClient = {
  store: StoreName;
  fetchOffers: () => Promise<Offer[]>;
  requestPurchase: (
    planId: PlanId,
    accountToken: string,
  ) => Promise<StorePurchase | 'cancelled' | 'pending' | 'alreadyOwned'>;
  restorePurchases: () => Promise<StorePurchase[] | 'cancelled'>;
  listUnfinishedPurchases: () => Promise<StorePurchase[]>;
  /** Reports every purchase, renewals and approvals included. Returns a function that removes `listener`. */
  addPurchaseListener: (listener: (purchase: StorePurchase) => void) => () => void;
  openManagement: () => Promise<void>;
};
