import { HttpError } from '../../functions/src/http/HttpError';
import { rejectOnAbort } from '../../functions/src/http/rejectOnAbort';
import type { MealRecognitionModel } from '../../functions/src/model/MealRecognitionModel';
import type { FlagExplanationInput, FlagExplanationReply } from '../../functions/src/photos/explainFlags';
import type { ModelAnswer } from '../controls';
import { SAMPLE_MEALS } from './sampleMeals';
import { createSampleSwapReply } from './sampleSwaps';

function createSampleExplanations({ flags }: FlagExplanationInput): FlagExplanationReply {
  return { reasons: flags.map(({ index, fact }) => ({ index, reason: fact })) };
}

/** Ignores the photo and gives the answer chosen for the user. `slow` never answers. */
export function createFakeModel(getAnswer: (userId: string) => ModelAnswer): MealRecognitionModel {
  return {
    generateJson: async ({ name, input, replySchema }, { userId, signal }) => {
      const answer = getAnswer(userId);
      if (answer === 'error') throw new HttpError('upstreamFailure', 'The fake model is set to fail.');
      if (answer === 'slow') return rejectOnAbort(new Promise<never>(() => {}), signal);
      if (name === 'recognizeMeal') return replySchema.parse(SAMPLE_MEALS[answer]);
      if (name === 'explainFlags') return replySchema.parse(createSampleExplanations(input as FlagExplanationInput));
      return replySchema.parse(createSampleSwapReply(input));
    },
  };
}
