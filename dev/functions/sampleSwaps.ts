/** Returns the fake model's reply to the `suggestSwaps` task. */
export const createSampleSwapReply: (input: unknown) => unknown = () => ({ swaps: [] });
