import type { Assessment, EndpointResponse, Food } from '@gallwise/core';
import { useEffect, useMemo, useState } from 'react';
import { useAssessment } from '@/hooks/useAssessment';
import type { MealDraft } from '@/navigation/routes';
import { useAnalysis, useSession } from '@/stores/hooks';

/**
 * Returns the on-device assessment of `food` at once. For a photo, the server's reasons replace the on-device ones
 * when they arrive, for as long as the food is the one they describe.
 */
export function useExplainedAssessment(draft: MealDraft, food: Food): Assessment | null {
  const { api, analysisStore } = useSession();
  const assessment = useAssessment(food);
  const isReady = useAnalysis((state) => state.isReady);
  const [reasons, setReasons] = useState<EndpointResponse<'explainFlags'>['reasons']>([]);

  useEffect(() => {
    if (!draft.photoKey || !isReady) return;
    const controller = new AbortController();
    const { title, ingredients } = draft.food;
    api
      .call(
        'explainFlags',
        { title, ingredients, triggers: analysisStore.getState().scoringTriggers },
        { signal: controller.signal },
      )
      .then((response) => setReasons(response.reasons))
      // The on-device reasons stay.
      .catch(() => undefined);
    return () => controller.abort();
  }, [api, analysisStore, draft, isReady]);

  return useMemo(() => {
    if (!assessment || food !== draft.food) return assessment;
    const ingredients = assessment.ingredients.map((ingredient) => ({
      ...ingredient,
      ...reasons.find(({ name, flagSource }) => name === ingredient.name && flagSource === ingredient.flagSource),
    }));
    return { ...assessment, ingredients };
  }, [assessment, draft.food, food, reasons]);
}
