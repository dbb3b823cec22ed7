import { z } from 'zod';

export const modelAnswerSchema = z.enum([
  'fettuccineAlfredo',
  'grilledChicken',
  'shrimpAndRice',
  'fishAndChips',
  'unfamiliarDish',
  'nonFood',
  'error',
  'slow',
]);
export type ModelAnswer = z.infer<typeof modelAnswerSchema>;

/** Body of the `devControl` function, which sets how the fakes treat one user. Omitted fields keep their values. */
export const controlRequestSchema = z.object({
  userId: z.string().regex(/^[\w-]+$/),
  modelAnswer: modelAnswerSchema.optional(),
  entitlement: z.object({ premium: z.boolean(), expiresAt: z.string().optional() }).optional(),
});
export type ControlRequest = z.infer<typeof controlRequestSchema>;

export type ControlReply = { modelAnswer: ModelAnswer; isModelFake: boolean; photoKeys: string[] };

export async function sendControlRequest(functionsUrl: string, request: ControlRequest): Promise<ControlReply> {
  const response = await fetch(`${functionsUrl}/devControl`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(request),
  });
  if (!response.ok) throw new Error(`devControl returned ${response.status}: ${await response.text()}`);
  return (await response.json()) as ControlReply;
}
