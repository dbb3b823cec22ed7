import { z } from 'zod';
import { timestampSchema } from './primitives';

export const quotaKindSchema = z.enum(['photoScans', 'barcodeScans', 'modifications']);
export type QuotaKind = z.infer<typeof quotaKindSchema>;

const quotaUsageSchema = z.object({
  /** Day key (`2027-01-31`) or month key (`2027-01`) in the user's time zone. */
  period: z.string(),
  usedCount: z.int().min(0),
  resetsAt: timestampSchema,
});
export type QuotaUsage = z.infer<typeof quotaUsageSchema>;

export const usageSchema = z.record(quotaKindSchema, quotaUsageSchema);
export type Usage = z.infer<typeof usageSchema>;

/** Product ids of the subscriptions, the same in both stores. */
export const planIdSchema = z.enum(['premium_yearly', 'premium_monthly']);
export type PlanId = z.infer<typeof planIdSchema>;

export const storeNameSchema = z.enum(['apple', 'google']);
export type StoreName = z.infer<typeof storeNameSchema>;

/** After a failed payment, `gracePeriod` still grants Premium and `onHold` does not. */
export const subscriptionStatusSchema = z.enum(['active', 'gracePeriod', 'pending', 'onHold', 'expired', 'refunded']);
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

export const entitlementSchema = z.object({
  premium: z.boolean(),
  expiresAt: timestampSchema.optional(),
  checkedAt: timestampSchema,
  /** The purchase that determines the entitlement. */
  subscription: z
    .object({ store: storeNameSchema, planId: planIdSchema, status: subscriptionStatusSchema, willRenew: z.boolean() })
    .optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
