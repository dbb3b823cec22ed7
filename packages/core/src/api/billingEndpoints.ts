import { z } from 'zod';
import { entitlementSchema, idSchema, storeNameSchema, subscriptionStatusSchema } from '../schemas';

/** `token` is the signed transaction on the App Store and the purchase token on Google Play. */
const receiptSchema = z.object({ store: storeNameSchema, token: z.string().min(1).max(20_000) });
export type Receipt = z.infer<typeof receiptSchema>;

const receiptResultSchema = z.enum([...subscriptionStatusSchema.options, 'otherAccount', 'invalid']);
export type ReceiptResult = z.infer<typeof receiptResultSchema>;

export const billingEndpoints = {
  /** The app hands `accountToken` to the store, which ties the purchase to this account. */
  preparePurchase: { request: z.object({}), response: z.object({ accountToken: idSchema }) },
  verifyPurchase: {
    request: receiptSchema,
    response: z.object({ result: receiptResultSchema, entitlement: entitlementSchema }),
  },
  /** Asks the stores again about the purchases that the account already has. */
  refreshEntitlement: { request: z.object({}), response: z.object({ entitlement: entitlementSchema }) },
};
