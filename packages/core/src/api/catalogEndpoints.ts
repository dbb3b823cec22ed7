import { z } from 'zod';
import { barcodeSchema, productSchema, usageSchema } from '../schemas';
import { meteredRequestSchema } from './common';

export const catalogEndpoints = {
  /** Answers 404 for an unknown product. A product with too little information for a score is returned uncounted. */
  lookupBarcode: {
    request: meteredRequestSchema.extend({ code: z.string().max(40) }),
    response: z.object({ product: productSchema, usage: usageSchema }),
  },
  /** Counts a result from the user's own label as one barcode scan, unless a lookup with `requestId` was counted. */
  countLabelScan: {
    request: meteredRequestSchema.extend({ barcode: barcodeSchema }),
    response: z.object({ usage: usageSchema }),
  },
};
