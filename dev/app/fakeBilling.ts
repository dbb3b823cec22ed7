import type { BillingService, BillingSession, Offer } from '@/services/billing/BillingService';
import { createBillingService } from '@/services/billing/createBillingService';
import type { StoreClient, StorePurchase } from '@/services/billing/StoreClient';
import { sendControlRequest, type ControlReply, type ControlRequest } from '../controls';
import { currentStack } from './currentStack';

const SAMPLE_OFFERS: Offer[] = [
  { planId: 'premium_yearly', displayPrice: '$39.99', price: 39.99 },
  { planId: 'premium_monthly', displayPrice: '$5.99', price: 5.99 },
];

function createFakeStoreClient(userId: string): StoreClient {
  const unfinishedPurchases = new Set<StorePurchase>();

  async function callStore(request: Omit<ControlRequest, 'userId'> = {}): Promise<ControlReply> {
    const reply = await sendControlRequest(currentStack.functionsUrl, { ...request, userId });
    if (reply.storeAnswer === 'error') throw new Error('The fake store is set to fail.');
    return reply;
  }

  function deliverPurchase({ storeAccountId, subscriptionStatus }: ControlReply): StorePurchase {
    const purchase: StorePurchase = {
      receipt: { store: 'apple', token: storeAccountId },
      isPending: subscriptionStatus === 'pending',
      finish: () => Promise.resolve(void unfinishedPurchases.delete(purchase)),
    };
    unfinishedPurchases.add(purchase);
    return purchase;
  }

  return {
    store: 'apple',
    // Like a real store, it has no prices while offline.
    fetchOffers: () => sendControlRequest(currentStack.functionsUrl, { userId }).then(() => SAMPLE_OFFERS),
    requestPurchase: async (planId, accountToken) => {
      const { storeAnswer, subscriptionStatus } = await callStore();
      if (storeAnswer === 'cancelled') return 'cancelled';
      if (subscriptionStatus === 'active') return 'alreadyOwned';
      return deliverPurchase(await callStore({ purchase: { planId, accountToken } }));
    },
    restorePurchases: async () => {
      const reply = await callStore();
      return reply.subscriptionStatus ? [deliverPurchase(reply)] : [];
    },
    listUnfinishedPurchases: () => Promise.resolve([...unfinishedPurchases]),
    addPurchaseListener: () => () => {},
    // Stands for a user who cancels the renewal on the store's page.
    openManagement: async () => {
      await callStore({ subscription: { willRenew: false } });
    },
  };
}

/** The real purchase flow and server verification, on a store whose answers the dev menu sets. */
export function createFakeBilling(session: BillingSession): BillingService {
  return createBillingService(createFakeStoreClient(session.userId), session);
}
