import { PROFILE_ID, type Food, type swapEndpoints } from '@gallwise/core';
import type { Firestore } from 'firebase-admin/firestore';
import { getUserReference } from '../account/userDocument';
import type { Dependencies } from '../dependencies';
import type { Handlers } from '../http/handler';
import { runMetered } from '../quota';
import { findSuggestions } from './findSuggestions';

async function hasAiConsent(firestore: Firestore, userId: string): Promise<boolean> {
  const profile = await getUserReference(firestore, userId).collection('profile').doc(PROFILE_ID).get();
  return typeof profile.get('record.aiConsentAt') === 'string';
}

/** Omits fat levels and triggers, so that a food stays paid for after it is saved or a trigger is learned. */
function getChargedInput({ title, ingredients, portionCount, label }: Food): unknown {
  return [title, portionCount, label, ingredients.map(({ name, portionGrams }) => [name, portionGrams])];
}

export function createSwapHandlers(dependencies: Dependencies): Handlers<keyof typeof swapEndpoints> {
  return {
    suggestSwaps: async (request, caller) => {
      const { requestId, timeZone, triggers, barcode, isModelAllowed = true } = request;
      const { title = '', ingredients, portionCount = 1, label } = request;
      const food: Food = { title, ingredients, portionCount, label };
      const canUseModel = async (): Promise<boolean> =>
        isModelAllowed && hasAiConsent(dependencies.firestore, caller.userId);
      const { result, usage } = await runMetered(dependencies, caller, {
        kind: 'modifications',
        requestId,
        timeZone,
        input: getChargedInput(food),
        run: () => findSuggestions(dependencies, { food, triggers, barcode, canUseModel }, caller),
        isChargeable: ({ swaps, alternatives }) => swaps.length + alternatives.length > 0,
      });
      return { ...result, usage };
    },
  };
}
