import { z } from 'zod';
import { foodLabelSchema, titleSchema } from './food';
import { barcodeSchema, idSchema, timestampSchema } from './primitives';

export const productSchema = foodLabelSchema.extend({
  barcode: barcodeSchema,
  name: titleSchema,
  /** Lexicon id of the catalog's most specific category for the product. */
  category: z.string().max(60).optional(),
  source: z.enum(['catalog', 'userLabel']),
});
export type Product = z.infer<typeof productSchema>;

/** A product from the user's own label photo. Among records with one barcode, the newest applies. */
export const userProductSchema = productSchema.omit({ category: true }).extend({
  id: idSchema,
  source: z.literal('userLabel'),
  createdAt: timestampSchema,
});
export type UserProduct = z.infer<typeof userProductSchema>;
