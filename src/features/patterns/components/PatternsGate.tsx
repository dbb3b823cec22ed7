import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, LoadingState, Notice } from '@/components/kit';
import { useAnalysis, useDiary } from '@/stores/hooks';

/** Renders `children` once the diary has been analysed. */
export function PatternsGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const hasPatterns = useAnalysis((state) => state.patterns !== null);
  const hasLoadFailed = useDiary((state) => state.loadState === 'failed');
  const syncNow = useDiary((state) => state.syncNow);
  if (hasPatterns) return children;
  if (!hasLoadFailed) return <LoadingState message={t('patterns.loading')} />;
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('patterns.loadFailed.title')}
      message={t('patterns.loadFailed.message')}
    >
      <Button label={t('common.retry')} variant="secondary" onPress={syncNow} />
    </EmptyState>
  );
}

export function RestoreNotice(): ReactNode {
  const { t } = useTranslation();
  const isRestoring = useDiary((state) => state.syncStatus.restoreProgress !== null);
  return isRestoring && <Notice kind="warning" message={t('patterns.restoring')} />;
}
