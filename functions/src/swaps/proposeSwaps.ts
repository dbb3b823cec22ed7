import type { Food, SwapProposal } from '@gallwise/core';
import { z } from 'zod';
import type { Caller } from '../http/handler';
import { isAcceptableReason } from '../model/isAcceptableReason';
import type { MealRecognitionModel } from '../model/MealRecognitionModel';

const MAX_NAME_COUNT = 6;
const MAX_PROPOSAL_COUNT = 3 * MAX_NAME_COUNT;
const MAX_SUBSTITUTE_LENGTH = 60;

const INSTRUCTIONS = `A person with gallstones wants a lower-fat version of a dish. For each name in replace, propose up to three substitutes, best first, that do the same job in this dish when used in the same weight.

- from: the name exactly as given.
- to: one common supermarket food in plain English, with no amount, brand or alternatives.
- reason: one plain sentence on why it has less fat. hint: one plain sentence on how to cook with it.
- Propose no nuts, peanuts, sesame or shellfish. If nothing would work in this dish, propose nothing.
- Never say or imply that a food is safe or healthy. Give no figures and no medical advice.`;

const replySchema = z.object({
  swaps: z.array(z.object({ from: z.string(), to: z.string(), reason: z.string(), hint: z.string() })),
});
export type SwapModelReply = z.infer<typeof replySchema>;
export type SwapModelInput = { dish: string; ingredients: string[]; replace: string[] };

/** Asks the model for substitutes for `names`. It gets no triggers; `planSwaps` checks and scores what it proposes. */
export async function proposeSwaps(
  model: MealRecognitionModel,
  food: Food,
  names: readonly string[],
  caller: Pick<Caller, 'userId' | 'signal'>,
): Promise<SwapProposal[]> {
  const input: SwapModelInput = {
    dish: food.title,
    ingredients: food.ingredients.map(({ name }) => name),
    replace: names.slice(0, MAX_NAME_COUNT),
  };
  const reply = await model.generateJson(
    { name: 'suggestSwaps', instructions: INSTRUCTIONS, input, replySchema },
    caller,
  );
  return reply.swaps
    .slice(0, MAX_PROPOSAL_COUNT)
    .filter(
      ({ to, reason, hint }) => to.length <= MAX_SUBSTITUTE_LENGTH && [to, reason, hint].every(isAcceptableReason),
    );
}
