import type { Entitlement, PlanId, StoreName } from '@gallwise/core';
import type { ApiClient } from '../api/ApiClient';

export type Offer = {
  planId: PlanId;
  /** The price of one period, as the store formats it. */
  displayPrice: string;
  /** The same price as a number; null if the store gives none. */
  price: number | null;
};

export type BillingOutcome =
  | 'active'
  | 'cancelled'
  | 'pending'
  | 'onHold'
  | 'otherAccount'
  | 'nothingToRestore'
  /** The store has taken the payment, but the server has not verified it yet. */
  | 'unconfirmed'
  | 'offline'
  | 'error';

/** The purchases of one signed-in user. Only the server grants an entitlement. */
export type BillingService = {
  store: StoreName;
  getOffers: () => Promise<Offer[]>;
  /** Never rejects. */
  purchase: (planId: PlanId) => Promise<BillingOutcome>;
  /** Never rejects. It can ask for the store password, so only a user's action may call it. */
  restore: () => Promise<BillingOutcome>;
  /** Has the server ask the store again. */
  getEntitlement: () => Promise<Entitlement>;
  /** Verifies the purchases that were interrupted or that completed while the app was closed. Never rejects. */
  resumePurchases: () => Promise<void>;
  openManagement: () => Promise<void>;
};

export type BillingSession = {
  userId: string;
  api: ApiClient;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  /** Receives each entitlement that the server returns. */
  onEntitlement: (entitlement: Entitlement) => void;
};
