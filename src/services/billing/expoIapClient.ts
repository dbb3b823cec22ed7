import { planIdSchema, type PlanId, type StoreName } from '@gallwise/core';
import * as iap from 'expo-iap';
import { Linking } from 'react-native';
import type { Offer } from './BillingService';
import type { StoreClient, StorePurchase } from './StoreClient';

type PurchaseResult = Awaited<ReturnType<StoreClient['requestPurchase']>>;
type StoreOffer = Offer & { offerToken?: string | null };

const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

const RESULTS_BY_ERROR_CODE: Partial<Record<string, PurchaseResult>> = {
  [iap.ErrorCode.UserCancelled]: 'cancelled',
  [iap.ErrorCode.DeferredPayment]: 'pending',
  [iap.ErrorCode.Pending]: 'pending',
  [iap.ErrorCode.AlreadyOwned]: 'alreadyOwned',
  [iap.ErrorCode.DuplicatePurchase]: 'alreadyOwned',
};

function classifyError(error: unknown): PurchaseResult | undefined {
  return RESULTS_BY_ERROR_CODE[(error as { code?: string }).code ?? ''];
}

function parseOffer(planId: PlanId, product: iap.ProductSubscription): StoreOffer | undefined {
  if (product.platform === 'ios') return { planId, displayPrice: product.displayPrice, price: product.price ?? null };
  // Only the base plan has a single phase. A trial's `displayPrice` is not the price at which it renews.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!basePlan) return undefined;
  return { planId, displayPrice: basePlan.displayPrice, price: basePlan.price, offerToken: basePlan.offerTokenAndroid };
}

export function createExpoIapClient(store: StoreName): StoreClient {
  let connection: Promise<boolean> | undefined;

  /** Connects before each operation: Google Play drops its connection, and connecting again is otherwise a no-op. */
  async function connectToStore(): Promise<void> {
    connection ??= iap.initConnection().finally(() => (connection = undefined));
    if (!(await connection)) throw new Error('initConnection returned false.');
  }

  async function fetchOffers(): Promise<StoreOffer[]> {
    await connectToStore();
    const products = await iap.fetchProducts({ skus: planIdSchema.options, type: 'subs' });
    return planIdSchema.options.flatMap((planId) => {
      const product = products?.find(({ id }) => id === planId);
      return (product?.type === 'subs' && parseOffer(planId, product)) || [];
    });
  }

  function wrapPurchases(purchases: iap.Purchase[]): StorePurchase[] {
    return purchases.flatMap((purchase) => {
      if (!purchase.purchaseToken || !planIdSchema.safeParse(purchase.productId).success) return [];
      return {
        receipt: { store, token: purchase.purchaseToken },
        isPending: purchase.purchaseState === 'pending',
        finish: () => iap.finishTransaction({ purchase, isConsumable: false }),
      };
    });
  }

  async function listOwnedPurchases(): Promise<StorePurchase[]> {
    return wrapPurchases(await iap.getAvailablePurchases({ includeSuspendedAndroid: true }));
  }

  /** The result comes through the listeners, except that on iOS they skip a transaction they have delivered before. */
  function awaitPurchase(planId: PlanId, request: iap.RequestSubscriptionPropsByPlatforms): Promise<StorePurchase> {
    const subscriptions: { remove: () => void }[] = [];
    return new Promise<StorePurchase>((resolve, reject) => {
      function resolveWithFirst(purchases: iap.Purchase[]): void {
        const [purchase] = wrapPurchases(purchases);
        if (purchase) resolve(purchase);
      }
      subscriptions.push(
        iap.purchaseUpdatedListener((purchase) => resolveWithFirst(purchase.productId === planId ? [purchase] : [])),
        iap.purchaseErrorListener(reject),
      );
      iap.requestPurchase({ type: 'subs', request }).then((result) => resolveWithFirst([result ?? []].flat()), reject);
    }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
  }

  return {
    store,
    fetchOffers,

    requestPurchase: async (planId, accountToken) => {
      const offer = (await fetchOffers()).find((candidate) => candidate.planId === planId);
      if (!offer) throw new Error(`The store does not offer ${planId}.`);
      // Google Play has no subscription groups, so it would bill a second plan alongside the first.
      if (store === 'google' && (await listOwnedPurchases()).length > 0) return 'alreadyOwned';
      const subscriptionOffers = offer.offerToken ? [{ sku: planId, offerToken: offer.offerToken }] : [];
      try {
        return await awaitPurchase(planId, {
          apple: { sku: planId, appAccountToken: accountToken },
          google: { skus: [planId], obfuscatedAccountId: accountToken, subscriptionOffers },
        });
      } catch (error) {
        const result = classifyError(error);
        if (!result) throw error;
        return result;
      }
    },

    restorePurchases: async () => {
      await connectToStore();
      try {
        await iap.restorePurchases();
      } catch (error) {
        if (classifyError(error) !== 'cancelled') throw error;
        return 'cancelled';
      }
      return listOwnedPurchases();
    },

    listUnfinishedPurchases: async () => {
      await connectToStore();
      if (store === 'apple') return wrapPurchases(await iap.getPendingTransactionsIOS());
      const purchases: iap.PurchaseAndroid[] = await iap.getAvailablePurchases();
      return wrapPurchases(purchases.filter((purchase) => !purchase.isAcknowledgedAndroid));
    },

    addPurchaseListener: (listener) => {
      const subscription = iap.purchaseUpdatedListener((purchase) => wrapPurchases([purchase]).forEach(listener));
      return () => subscription.remove();
    },

    openManagement: async () => {
      // On Android the library's link needs a product id, which the list of all subscriptions does not.
      if (store === 'google') await Linking.openURL(PLAY_SUBSCRIPTIONS_URL);
      else await connectToStore().then(() => iap.deepLinkToSubscriptions());
    },
  };
}
