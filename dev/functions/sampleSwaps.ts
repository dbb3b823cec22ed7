import type { SwapModelInput, SwapModelReply } from '../../functions/src/swaps/proposeSwaps';

/** Returns the fake model's reply to the `suggestSwaps` task: the same substitute for every ingredient. */
export function createSampleSwapReply(input: unknown): SwapModelReply {
  return {
    swaps: (input as SwapModelInput).replace.map((from) => ({
      from,
      to: 'mushrooms',
      reason: 'Mushrooms have almost no fat (sample).',
      hint: 'Brown them in a dry pan.',
    })),
  };
}
