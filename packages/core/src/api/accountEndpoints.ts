import { z } from 'zod';
import { entitlementSchema, usageSchema } from '../schemas';
import { timeZoneSchema } from './common';

export const accountEndpoints = {
  getAccountStatus: {
    request: z.object({ timeZone: timeZoneSchema }),
    response: z.object({ usage: usageSchema, entitlement: entitlementSchema }),
  },
  deleteAccount: { request: z.object({}), response: z.object({}) },
};
