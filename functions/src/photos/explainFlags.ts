import { assessFood, type EndpointRequest, type EndpointResponse } from '@gallwise/core';
import { z } from 'zod';
import type { Caller } from '../http/handler';
import { isAcceptableReason } from '../model/isAcceptableReason';
import type { MealRecognitionModel } from '../model/MealRecognitionModel';

const MAX_EXPLAINED_FLAG_COUNT = 12;

const INSTRUCTIONS = `An app has flagged ingredients of a meal as possible triggers for a person with gallstones. For each entry of flags, write why, in one or two plain, kind English sentences of at most 200 characters in all, and return it with the entry's index.

- Start from the entry's fact and relate it to this meal. Add no figure, study or personal history of your own.
- Never say or imply that a food or an amount is safe, healthy or unlikely to hurt. Give no diagnosis, treatment or advice.`;

const replySchema = z.object({ reasons: z.array(z.object({ index: z.int(), reason: z.string() })) });
export type FlagExplanationReply = z.infer<typeof replySchema>;
export type FlagExplanationInput = { meal: string; flags: { index: number; ingredient: string; fact: string }[] };

/**
 * Returns a reason for each flagged ingredient. The scoring rules decide what is flagged; the model only words the
 * general flags. Personal flags keep the rules' reason, so the user's triggers and history never reach the model.
 */
export async function explainFlags(
  model: MealRecognitionModel,
  { title, ingredients, triggers }: EndpointRequest<'explainFlags'>,
  caller: Caller,
): Promise<EndpointResponse<'explainFlags'>> {
  const reasons = assessFood({ title, ingredients, portionCount: 1 }, triggers).ingredients.flatMap(
    ({ name, reason, flagSource }) => (reason && flagSource ? [{ name, reason, flagSource }] : []),
  );
  const flags = reasons
    .flatMap(({ name, reason, flagSource }, index) =>
      flagSource === 'general' ? [{ index, ingredient: name, fact: reason }] : [],
    )
    .slice(0, MAX_EXPLAINED_FLAG_COUNT);
  if (flags.length === 0) return { reasons };

  const input: FlagExplanationInput = { meal: title, flags };
  const reply = await model.generateJson(
    { name: 'explainFlags', instructions: INSTRUCTIONS, input, replySchema },
    caller,
  );
  for (const { index, reason } of reply.reasons) {
    const entry = reasons[index];
    if (entry?.flagSource === 'general' && isAcceptableReason(reason)) {
      entry.reason = reason.trim();
    }
  }
  return { reasons };
}
