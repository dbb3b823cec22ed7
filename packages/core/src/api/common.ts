import { z } from 'zod';
import { idSchema, triggerWeightSchema } from '../schemas';

export const REQUEST_TIMEOUT_MS = 30_000;

/** IANA time zone name of the device. */
export const timeZoneSchema = z.string().min(1).max(64);

/** A request that counts against a quota. A retry repeats `requestId` and is charged once. */
export const meteredRequestSchema = z.object({ requestId: idSchema, timeZone: timeZoneSchema });

export const triggerListSchema = z.array(triggerWeightSchema).max(1000);
