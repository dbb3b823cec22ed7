import { planIdSchema, type SubscriptionStatus } from '@gallwise/core';
import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { logFailure } from '../http/logFailure';
import type { PurchaseVerifier, Subscription } from './PurchaseVerifier';

type PlayClient = androidpublisher_v3.Androidpublisher;
type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

/** A cancelled subscription runs until its expiry. Google reports a revoked one as expired. */
const STATUSES: Record<string, SubscriptionStatus> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'gracePeriod',
  SUBSCRIPTION_STATE_ON_HOLD: 'onHold',
  SUBSCRIPTION_STATE_PAUSED: 'onHold',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

/** A malformed or another app's token, an unknown one, and one that ended long ago. */
const UNKNOWN_TOKEN_STATUSES: unknown[] = [400, 404, 410];
/** The token becomes a URL path segment. */
const TOKEN_PATTERN = /^\w[\w.-]*$/;
const REQUEST_TIMEOUT_MS = 10_000;

/** Authenticates as the functions' service account. */
export function createPlayClient(): PlayClient {
  return androidpublisher({
    version: 'v3',
    auth: new auth.GoogleAuth({ scopes: ['https://www.googleapis.com/auth/androidpublisher'] }),
    timeout: REQUEST_TIMEOUT_MS,
  });
}

function parseSubscription(token: string, purchase: PlayPurchase | null): Subscription | null {
  const [latest] = (purchase?.lineItems ?? [])
    .map((item) => ({ ...item, expiresAtMs: item.expiryTime ? Date.parse(item.expiryTime) : 0 }))
    .sort((first, second) => second.expiresAtMs - first.expiresAtMs);
  const planId = planIdSchema.safeParse(latest?.productId).data;
  if (!purchase || !latest || !planId) return null;
  return {
    store: 'google',
    reference: token,
    planId,
    status: STATUSES[purchase.subscriptionState ?? ''] ?? 'expired',
    expiresAtMs: latest.expiresAtMs,
    willRenew: latest.autoRenewingPlan?.autoRenewEnabled === true,
    accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    replacedReference: purchase.linkedPurchaseToken ?? null,
  };
}

export function createGoogleVerifier({ purchases }: PlayClient, packageName: string): PurchaseVerifier {
  async function fetchPurchase(token: string): Promise<PlayPurchase | null> {
    if (!TOKEN_PATTERN.test(token)) return null;
    try {
      return (await purchases.subscriptionsv2.get({ packageName, token })).data;
    } catch (error) {
      if (UNKNOWN_TOKEN_STATUSES.includes((error as { status?: number }).status)) return null;
      throw error;
    }
  }

  return {
    verifyReceipt: async (token) => parseSubscription(token, await fetchPurchase(token)),

    recheckSubscription: async (token) => {
      const purchase = await fetchPurchase(token);
      const subscription = parseSubscription(token, purchase);
      // The app acknowledges a purchase, unless it is closed when a pending payment clears. Google refunds after 3 days.
      if (subscription?.status === 'active' && purchase?.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
        await purchases.subscriptions
          .acknowledge({ packageName, subscriptionId: subscription.planId, token })
          .catch((error: unknown) => logFailure('acknowledgePurchase', error));
      }
      return subscription;
    },
  };
}
