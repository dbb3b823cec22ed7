import { FREE_HISTORY_DAY_COUNT } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState, ListGroup, ListRow, LoadingState, Notice } from '@/components/kit';
import { formatDate } from '@/locales/formatters';
import { useDiary } from '@/stores/hooks';
import { createStyles } from '@/theme';
import type { Timeline } from '../timeline';

type TimelineFooterProps = {
  timeline: Timeline;
  /** Present while a search or filter is active. */
  onClearCriteria?: () => void;
};

function EmptyTimeline({ timeline, onClearCriteria }: TimelineFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (onClearCriteria) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('history.noMatches.title')}
        message={t('history.noMatches.message')}
        testID="history-no-matches"
      >
        <Button variant="secondary" label={t('history.noMatches.action')} onPress={onClearCriteria} />
      </EmptyState>
    );
  }
  const title = t(`history.empty.${timeline.olderRecords ? 'recentTitle' : 'title'}`, {
    dayCount: FREE_HISTORY_DAY_COUNT,
  });
  return (
    <EmptyState icon={CalendarDays} title={title} message={t('history.empty.message')} testID="history-empty">
      <Button label={t('history.empty.action')} onPress={() => navigation.navigate('TypeMeal')} />
    </EmptyState>
  );
}

/** Says why the list ends: more is loading, loading failed, or there is nothing to list. */
function TimelineStatus(props: TimelineFooterProps): ReactNode {
  const { t } = useTranslation();
  const loadState = useDiary((state) => state.loadState);
  const restoreProgress = useDiary((state) => state.syncStatus.restoreProgress);
  const syncNow = useDiary((state) => state.syncNow);
  if (loadState === 'failed') {
    return (
      <Notice kind="warning" message={t('history.loadFailed')}>
        <Button variant="secondary" isCompact label={t('common.retry')} onPress={syncNow} />
      </Notice>
    );
  }
  if (restoreProgress?.totalCount) return <LoadingState message={t('home.sync.restoring', restoreProgress)} />;
  if (props.timeline.hasMore || loadState !== 'complete') return <LoadingState message={t('history.loadingOlder')} />;
  return props.timeline.items.length === 0 && <EmptyTimeline {...props} />;
}

export function TimelineFooter(props: TimelineFooterProps): ReactNode {
  const { olderRecords, hasMore } = props.timeline;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Column style={styles.footer}>
      <TimelineStatus {...props} />
      {olderRecords && !hasMore && (
        <ListGroup>
          <ListRow
            icon={Lock}
            title={t('history.older.title', { count: olderRecords.count })}
            hint={t('history.older.hint', {
              dayCount: FREE_HISTORY_DAY_COUNT,
              date: formatDate(olderRecords.firstTimestamp),
            })}
            onPress={() => navigation.navigate('Paywall', { reason: 'history' })}
            testID="older-history"
          />
        </ListGroup>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.xl },
}));
