import { randomUUID } from 'node:crypto';
import type { billingEndpoints, Receipt, ReceiptResult } from '@gallwise/core';
import { getUserReference, runUserTransaction } from '../account/userDocument';
import type { Dependencies } from '../dependencies';
import type { Handlers } from '../http/handler';
import { enforceRequestLimit } from '../quota';
import { readEntitlement } from './entitlement';
import { queryStore } from './queryStore';
import { recheckUserPurchases } from './recheckPurchases';
import { recordSubscription } from './recordSubscription';

export function createBillingHandlers(dependencies: Dependencies): Handlers<keyof typeof billingEndpoints> {
  async function redeemReceipt(userId: string, { store, token }: Receipt): Promise<ReceiptResult> {
    const subscription = await queryStore(dependencies, store, (verifier) => verifier.verifyReceipt(token));
    if (!subscription) return 'invalid';
    const claim = await recordSubscription(dependencies, userId, subscription);
    return claim.userId === userId ? claim.status : 'otherAccount';
  }

  return {
    preparePurchase: (_request, { userId }) => {
      const user = getUserReference(dependencies.firestore, userId);
      return runUserTransaction(dependencies, userId, [user], (transaction, [snapshot]) => {
        const storedToken = snapshot?.get('purchaseAccountToken') as string | undefined;
        const accountToken = storedToken ?? randomUUID();
        if (!storedToken) transaction.set(user, { purchaseAccountToken: accountToken }, { merge: true });
        return { accountToken };
      });
    },

    verifyPurchase: async (receipt, { userId }) => {
      await enforceRequestLimit(dependencies, userId, 'verifyPurchase');
      const result = await redeemReceipt(userId, receipt);
      return { result, entitlement: await readEntitlement(dependencies, userId) };
    },

    refreshEntitlement: async (_request, { userId }) => {
      await enforceRequestLimit(dependencies, userId, 'refreshEntitlement');
      await recheckUserPurchases(dependencies, userId);
      return { entitlement: await readEntitlement(dependencies, userId) };
    },
  };
}
