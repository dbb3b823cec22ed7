import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';

export const MAX_NOTE_LENGTH = 500;
export const MAX_MEDICINE_LENGTH = 200;

export const painLocationSchema = z.enum(['upperRight', 'upperMiddle', 'back', 'shoulder']);
export type PainLocation = z.infer<typeof painLocationSchema>;

export const symptomSchema = z.enum([
  'nausea',
  'vomiting',
  'bloating',
  'fever',
  'yellowingSkin',
  'chestPainOrBreathlessness',
  'shivering',
  'persistentVomiting',
  'darkUrineOrPaleStool',
]);
export type Symptom = z.infer<typeof symptomSchema>;

export const attackImpactSchema = z.enum(['lostSleep', 'missedWork', 'urgentCareVisit']);
export type AttackImpact = z.infer<typeof attackImpactSchema>;

export const attackSchema = z
  .object({
    id: idSchema,
    startedAt: timestampSchema,
    endedAt: timestampSchema.optional(),
    /** False without `endedAt` means that the attack is over and its end was not recorded. */
    isOngoing: z.boolean(),
    pain: z.int().min(1).max(10),
    location: painLocationSchema,
    symptoms: z.array(symptomSchema).max(symptomSchema.options.length),
    note: z.string().max(MAX_NOTE_LENGTH).optional(),
    medicine: z.string().max(MAX_MEDICINE_LENGTH).optional(),
    impacts: z.array(attackImpactSchema).max(attackImpactSchema.options.length),
    createdAt: timestampSchema,
  })
  .refine(({ startedAt, endedAt }) => endedAt === undefined || Date.parse(endedAt) >= Date.parse(startedAt), {
    path: ['endedAt'],
    error: 'endedAt must not precede startedAt',
  });
export type Attack = z.infer<typeof attackSchema>;
