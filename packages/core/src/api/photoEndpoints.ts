import { z } from 'zod';
import {
  flagSourceSchema,
  foodSchema,
  idSchema,
  ingredientNameSchema,
  photoKeySchema,
  reasonSchema,
  usageSchema,
} from '../schemas';
import { meteredRequestSchema, triggerListSchema } from './common';

export const MAX_PHOTO_BYTE_COUNT = 4 * 1024 * 1024;

const photoReferenceSchema = z.object({ photoKey: photoKeySchema });

export const photoEndpoints = {
  issueUploadTarget: {
    request: z.object({ photoId: idSchema, byteCount: z.int().positive().max(MAX_PHOTO_BYTE_COUNT) }),
    /** The client sends the JPEG to `uploadUrl` with PUT and `headers`. */
    response: photoReferenceSchema.extend({ uploadUrl: z.string(), headers: z.record(z.string(), z.string()) }),
  },
  getPhotoUrl: { request: photoReferenceSchema, response: z.object({ url: z.string() }) },
  /** `isDeleted` is false while a synced meal still refers to the photo. */
  deletePhoto: { request: photoReferenceSchema, response: z.object({ isDeleted: z.boolean() }) },
  analyzePhoto: {
    request: meteredRequestSchema.extend(photoReferenceSchema.shape),
    response: z.discriminatedUnion('status', [
      foodSchema
        .pick({ title: true, ingredients: true })
        .extend({ status: z.literal('recognized'), usage: usageSchema }),
      z.object({ status: z.literal('empty'), usage: usageSchema }),
    ]),
  },
  explainFlags: {
    request: foodSchema.pick({ title: true, ingredients: true }).extend({ triggers: triggerListSchema }),
    response: z.object({
      reasons: z.array(z.object({ name: ingredientNameSchema, reason: reasonSchema, flagSource: flagSourceSchema })),
    }),
  },
};
