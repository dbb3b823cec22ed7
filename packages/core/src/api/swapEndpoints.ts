import { z } from 'zod';
import { barcodeSchema, foodSchema, productSchema, suggestedSwapSchema, usageSchema } from '../schemas';
import { meteredRequestSchema, triggerListSchema } from './common';

export const swapEndpoints = {
  suggestSwaps: {
    /** The fields of a `Food`, of which only `ingredients` is required. `barcode` identifies a packaged food. */
    request: meteredRequestSchema.extend({
      ...foodSchema.partial({ title: true, portionCount: true }).shape,
      barcode: barcodeSchema.optional(),
      triggers: triggerListSchema,
      /** False keeps the request from the model, also while a withdrawal of consent has not been synced. */
      isModelAllowed: z.boolean().optional(),
    }),
    /** A reply with no swap and no alternative is not counted. */
    response: z.object({
      swaps: z.array(suggestedSwapSchema),
      alternatives: z.array(productSchema),
      usage: usageSchema,
    }),
  },
};
