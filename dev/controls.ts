import { planIdSchema, subscriptionStatusSchema, type SubscriptionStatus } from '@gallwise/core';
import { z } from 'zod';

export const modelAnswerSchema = z.enum([
  'fettuccineAlfredo',
  'grilledChicken',
  'shrimpAndRice',
  'fishAndChips',
  'unfamiliarDish',
  'nonFood',
  'error',
  'slow',
]);
export type ModelAnswer = z.infer<typeof modelAnswerSchema>;

const fakeSettingsSchema = z.object({
  modelAnswer: modelAnswerSchema,
  storeAnswer: z.enum(['success', 'cancelled', 'pending', 'error']),
  /** The store account on the user's phone. Two users with the same one share its subscription. */
  storeAccountId: z.string(),
});
export type FakeSettings = z.infer<typeof fakeSettingsSchema>;

/** Body of the `devControl` function, which sets how the fakes treat one user. Omitted fields keep their values. */
export const controlRequestSchema = fakeSettingsSchema.partial().extend({
  userId: z.string().regex(/^[\w-]+$/),
  /** Is written directly, without a purchase. */
  entitlement: z.object({ premium: z.boolean(), expiresAt: z.string().optional() }).optional(),
  /** Buys a plan in the fake store. */
  purchase: z.object({ planId: planIdSchema, accountToken: z.string() }).optional(),
  /** Changes the subscription in the fake store. The server learns of it at its next check. */
  subscription: z.object({ status: subscriptionStatusSchema, willRenew: z.boolean() }).partial().optional(),
});
export type ControlRequest = z.infer<typeof controlRequestSchema>;

export type ControlReply = FakeSettings & {
  isModelFake: boolean;
  photoKeys: string[];
  subscriptionStatus?: SubscriptionStatus;
};

export async function sendControlRequest(functionsUrl: string, request: ControlRequest): Promise<ControlReply> {
  const response = await fetch(`${functionsUrl}/devControl`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(request),
  });
  if (!response.ok) throw new Error(`devControl returned ${response.status}: ${await response.text()}`);
  return (await response.json()) as ControlReply;
}
