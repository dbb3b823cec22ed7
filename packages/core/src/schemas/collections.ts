import { z } from 'zod';
import { attackSchema } from './attack';
import { mealSchema } from './meal';
import { userProductSchema } from './product';
import { profileSchema } from './profile';
import { savedRecipeSchema } from './savedRecipe';
import { declaredTriggerSchema, triggerDismissalSchema } from './trigger';

/** The schema of each synced collection. */
export const recordSchemas = {
  profile: profileSchema,
  triggers: declaredTriggerSchema,
  dismissals: triggerDismissalSchema,
  meals: mealSchema,
  attacks: attackSchema,
  products: userProductSchema,
  recipes: savedRecipeSchema,
};

export const collectionNameSchema = z.object(recordSchemas).keyof();
export type CollectionName = z.infer<typeof collectionNameSchema>;
export type DiaryRecord<Name extends CollectionName = CollectionName> = z.infer<(typeof recordSchemas)[Name]>;
