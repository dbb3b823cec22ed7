import { z } from 'zod';

const apiErrorCodeSchema = z.enum([
  'invalidRequest',
  'unauthenticated',
  'recentSignInRequired',
  'accountDeleted',
  'notFound',
  'payloadTooLarge',
  'quotaExceeded',
  'rateLimited',
  'upstreamFailure',
  'timeout',
  'internal',
]);
export type ApiErrorCode = z.infer<typeof apiErrorCodeSchema>;

/** Body of every non-2xx reply. */
export const apiErrorBodySchema = z.object({
  error: z.object({ code: apiErrorCodeSchema, message: z.string() }),
});
