import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, ProgressBar } from '@/components/kit';
import { useDiary } from '@/stores/hooks';

/** Shows nothing while sync is healthy. */
export function SyncNotice(): ReactNode {
  const { t } = useTranslation();
  const { phase, pendingCount, rejectedCount, restoreProgress } = useDiary((state) => state.syncStatus);
  const syncNow = useDiary((state) => state.syncNow);
  const isBlocked = phase === 'offline' || phase === 'failed';
  const retryButton = isBlocked && <Button variant="secondary" isCompact label={t('common.retry')} onPress={syncNow} />;

  if (restoreProgress && restoreProgress.totalCount > 0) {
    const message = t('home.sync.restoring', restoreProgress);
    return (
      <Notice kind="info" icon={CloudDownload} message={message} testID="restore-notice">
        <ProgressBar
          accessibilityLabel={message}
          tone="info"
          fraction={restoreProgress.loadedCount / restoreProgress.totalCount}
        />
        {retryButton}
      </Notice>
    );
  }
  if (rejectedCount > 0)
    return <Notice kind="warning" message={t('home.sync.rejected', { count: rejectedCount })} testID="sync-notice" />;
  if (!isBlocked || pendingCount === 0) return null;
  return (
    <Notice
      kind="warning"
      icon={CloudOff}
      message={t('home.sync.unsent', { count: pendingCount })}
      testID="sync-notice"
    >
      {retryButton}
    </Notice>
  );
}
