import type { EndpointResponse } from '@gallwise/core';
import { useEffect, useState } from 'react';
import type { MealDraft } from '@/navigation/routes';
import { getApiFailureCode, type ApiFailureCode } from '@/services/api/ApiClient';
import { getDeviceTimeZone } from '@/services/api/getDeviceTimeZone';
import { useAnalysis, useSession } from '@/stores/hooks';

export type Suggestions = Omit<EndpointResponse<'suggestSwaps'>, 'usage'>;

type RequestState =
  { status: 'loading' } | { status: 'failed'; code: ApiFailureCode } | ({ status: 'ready' } & Suggestions);

/** Requests swaps for `draft` once the user's triggers are known. */
export function useSuggestions({ id, food, barcode }: MealDraft): RequestState {
  const { api, signal, accountStore, analysisStore, diaryStore } = useSession();
  const isReady = useAnalysis((state) => state.isReady);
  const [state, setState] = useState<RequestState>({ status: 'loading' });

  useEffect(() => {
    if (!isReady) return;
    const request = {
      ...food,
      barcode,
      // The server charges one id with one food once, so reopening the screen is free, also on a used-up quota.
      requestId: id,
      timeZone: getDeviceTimeZone(),
      triggers: analysisStore.getState().scoringTriggers,
      isModelAllowed: diaryStore.getState().profile?.aiConsentAt !== undefined,
    };
    // Leaving the screen does not cancel the request, so that the mirrored count follows the server's.
    api.call('suggestSwaps', request, { signal }).then(
      ({ usage, ...suggestions }) => {
        accountStore.getState().applyStatus({ usage });
        setState({ status: 'ready', ...suggestions });
      },
      (error: unknown) => {
        const code = getApiFailureCode(error);
        if (code === 'quotaExceeded') void accountStore.getState().refresh();
        setState({ status: 'failed', code });
      },
    );
  }, [accountStore, analysisStore, api, barcode, diaryStore, food, id, isReady, signal]);

  return state;
}
