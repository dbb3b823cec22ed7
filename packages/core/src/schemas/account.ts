import { z } from 'zod';
import { timestampSchema } from './primitives';

export const quotaKindSchema = z.enum(['photoScans', 'barcodeScans', 'modifications']);
export type QuotaKind = z.infer<typeof quotaKindSchema>;

export const quotaUsageSchema = z.object({
  /** Day key (`2027-01-31`) or month key (`2027-01`) in the user's time zone. */
  period: z.string(),
  usedCount: z.int().min(0),
  resetsAt: timestampSchema,
});
export type QuotaUsage = z.infer<typeof quotaUsageSchema>;

export const usageSchema = z.record(quotaKindSchema, quotaUsageSchema);
export type Usage = z.infer<typeof usageSchema>;

export const entitlementSchema = z.object({
  premium: z.boolean(),
  expiresAt: timestampSchema.optional(),
  checkedAt: timestampSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;
