import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssessmentPending } from '@/components/assessment';
import { LoadingState, Screen, ScreenHeader } from '@/components/kit';
import { DisclaimerFooter } from '@/components/meal';
import { useAssessment } from '@/hooks/useAssessment';
import type { MealDraft, ScreenProps } from '@/navigation/routes';
import { ProductOptions } from '../components/ProductOptions';
import { SwapResult } from '../components/SwapResult';
import { NoSwapsState, SwapFailureState } from '../components/SwapUnavailable';
import { useSuggestions } from '../hooks/useSuggestions';

export function SwapScreen({ route }: ScreenProps<'Swap'>): ReactNode {
  const { draft } = route.params;
  const [attemptNumber, setAttemptNumber] = useState(1);
  return (
    <SwapAttempt
      key={`${draft.id} ${attemptNumber}`}
      draft={draft}
      onRetry={() => setAttemptNumber(attemptNumber + 1)}
    />
  );
}

function SwapAttempt({ draft, onRetry }: { draft: MealDraft; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const request = useSuggestions(draft);
  const assessment = useAssessment(draft.food);
  const original = assessment?.status === 'scored' ? assessment : null;

  if (request.status === 'ready' && original && request.swaps.length + request.alternatives.length > 0) {
    return <SwapResult draft={draft} original={original} swaps={request.swaps} alternatives={request.alternatives} />;
  }
  return (
    <Screen testID="swap-screen" header={<ScreenHeader title={t('swaps.title')} />}>
      {request.status === 'loading' &&
        (assessment ? <LoadingState message={t('swaps.loading')} /> : <AssessmentPending />)}
      {request.status === 'failed' && <SwapFailureState code={request.code} onRetry={onRetry} />}
      {request.status === 'ready' && <NoSwapsState isProduct={draft.food.label !== undefined} />}
      {request.status !== 'loading' && original?.label && (
        <>
          <ProductOptions original={original} />
          <DisclaimerFooter />
        </>
      )}
    </Screen>
  );
}
