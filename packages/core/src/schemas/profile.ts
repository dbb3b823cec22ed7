import { z } from 'zod';
import { timestampSchema } from './primitives';

/** Each account has one profile record, under this id. */
export const PROFILE_ID = 'profile';

export const diagnosisStatusSchema = z.enum(['new', 'awaitingSurgery', 'dietManaged']);
export type DiagnosisStatus = z.infer<typeof diagnosisStatusSchema>;

export const profileSchema = z.object({
  id: z.literal(PROFILE_ID),
  diagnosisStatus: diagnosisStatusSchema,
  disclaimerAcceptedAt: timestampSchema,
  /** When the user agreed to sending data to an AI model. Absent until then and after a withdrawal. */
  aiConsentAt: timestampSchema.optional(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;
