import type { z } from 'zod';
import { accountEndpoints } from './accountEndpoints';
import { billingEndpoints } from './billingEndpoints';
import { catalogEndpoints } from './catalogEndpoints';
import { photoEndpoints } from './photoEndpoints';
import { swapEndpoints } from './swapEndpoints';
import { syncEndpoints } from './syncEndpoints';

/** Request and response schema of each Cloud Function, by function name. All use POST with JSON. */
export const endpoints = {
  ...accountEndpoints,
  ...billingEndpoints,
  ...catalogEndpoints,
  ...photoEndpoints,
  ...swapEndpoints,
  ...syncEndpoints,
};

export type EndpointName = keyof typeof endpoints;
export type EndpointRequest<Name extends EndpointName> = z.infer<(typeof endpoints)[Name]['request']>;
export type EndpointResponse<Name extends EndpointName> = z.infer<(typeof endpoints)[Name]['response']>;
