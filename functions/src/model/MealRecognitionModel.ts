import type { z } from 'zod';
import type { Caller } from '../http/handler';

export type ModelTask<Reply> = {
  /** Identifier of the task, in letters only. */
  name: string;
  /** The system prompt. It must hold no text from a user. */
  instructions: string;
  /** Sent as JSON in a message of its own, and declared to be data. */
  input?: unknown;
  jpeg?: Uint8Array;
  /** Describes the reply to the model and validates it. */
  replySchema: z.ZodType<Reply>;
};

export type MealRecognitionModel = {
  /** Rejects with an `HttpError`: `timeout` when `caller.signal` aborts, otherwise `upstreamFailure`. */
  generateJson: <Reply>(task: ModelTask<Reply>, caller: Pick<Caller, 'userId' | 'signal'>) => Promise<Reply>;
};
