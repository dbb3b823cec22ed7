import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';

export const MAX_TRIGGER_NAME_LENGTH = 60;
export const DEFAULT_DECLARED_TRIGGER_WEIGHT = 0.8;

export const triggerNameSchema = z.string().trim().min(1).max(MAX_TRIGGER_NAME_LENGTH);
const weightSchema = z.number().min(0).max(1);

/** A trigger that the user declared. Learned triggers are derived and never stored. */
export const declaredTriggerSchema = z.object({
  id: idSchema,
  name: triggerNameSchema,
  weight: weightSchema,
  createdAt: timestampSchema,
});
export type DeclaredTrigger = z.infer<typeof declaredTriggerSchema>;

/** Hides the learned trigger `name` until the next painful meal that contains it. */
export const triggerDismissalSchema = z.object({
  id: idSchema,
  name: triggerNameSchema,
  createdAt: timestampSchema,
});
export type TriggerDismissal = z.infer<typeof triggerDismissalSchema>;

/** A personal trigger as scoring receives it. A food may appear twice: declared and learned. */
export const triggerWeightSchema = z.object({
  name: triggerNameSchema,
  weight: weightSchema,
  /** Defaults to `user`. */
  source: z.enum(['user', 'learned']).optional(),
  painfulMealCount: z.int().min(0).optional(),
  mealCount: z.int().min(0).optional(),
});
export type TriggerWeight = z.infer<typeof triggerWeightSchema>;
