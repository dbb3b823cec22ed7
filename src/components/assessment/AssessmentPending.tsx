import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiary } from '@/stores/hooks';
import { Button, EmptyState, LoadingState } from '../kit';

/** Takes the place of a score while the history that it depends on is not analysed. */
export function AssessmentPending(): ReactNode {
  const { t } = useTranslation();
  const hasLoadFailed = useDiary((state) => state.loadState === 'failed');
  const syncNow = useDiary((state) => state.syncNow);
  if (!hasLoadFailed) return <LoadingState message={t('assessment.checkingHistory')} />;
  return (
    <EmptyState
      icon={CircleAlert}
      tone="warning"
      title={t('onboarding.loadFailed.title')}
      message={t('onboarding.loadFailed.device')}
    >
      <Button label={t('common.retry')} onPress={syncNow} />
    </EmptyState>
  );
}
