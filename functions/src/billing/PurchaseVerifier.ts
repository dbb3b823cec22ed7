import type { PlanId, StoreName, SubscriptionStatus } from '@gallwise/core';

/** A subscription as its store reports it now. */
export type Subscription = {
  store: StoreName;
  /** Identifies the subscription at its store, across renewals. */
  reference: string;
  planId: PlanId;
  status: SubscriptionStatus;
  /** End of the paid or grace period; 0 if there has been none. */
  expiresAtMs: number;
  willRenew: boolean;
  /** The token from `preparePurchase`; null for a purchase made outside the app. */
  accountToken: string | null;
  /** The subscription that this one supersedes. */
  replacedReference: string | null;
};

/** Both methods reject when the store cannot be reached. */
export type PurchaseVerifier = {
  /** Resolves with null unless `token` proves a purchase of one of this app's plans. */
  verifyReceipt: (token: string) => Promise<Subscription | null>;
  /** Resolves with null if the store no longer knows the recorded subscription `reference`. */
  recheckSubscription: (reference: string) => Promise<Subscription | null>;
};
