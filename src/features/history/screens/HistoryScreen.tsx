import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CareBanner, useOpenAttack } from '@/components/attack';
import { Button, Screen, TabHeader } from '@/components/kit';
import { TimelineControls } from '../components/TimelineControls';
import { TimelineFooter } from '../components/TimelineFooter';
import { TimelineRow } from '../components/TimelineRow';
import { useNewestAttackTime } from '../hooks/useNewestAttackTime';
import { useTimeline } from '../hooks/useTimeline';
import type { TimelineFilter } from '../timeline';
import type { TimelineItem } from '../timelineItems';

const renderItem: ListRenderItem<TimelineItem> = ({ item }) => <TimelineRow item={item} />;
const getItemKey = ({ key }: TimelineItem): string => key;
const getItemType = ({ type }: TimelineItem): string => type;
/** By default FlashList holds the visible rows in place, which would hide a new entry above them. */
const CONTENT_POSITION_OPTIONS = { disabled: true };

function TimelineList(): ReactNode {
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<TimelineFilter>('all');
  const appliedSearchText = useDeferredValue(searchText.trim());
  const timeline = useTimeline(filter, appliedSearchText);
  useScrollToTop(listRef);

  function clearCriteria(): void {
    setSearchText('');
    setFilter('all');
  }

  return (
    <FlashList
      ref={listRef}
      data={timeline.items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      onEndReached={timeline.loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <TimelineControls
          searchText={searchText}
          onSearchTextChange={setSearchText}
          filter={filter}
          onFilterChange={setFilter}
        />
      }
      ListFooterComponent={
        <TimelineFooter
          timeline={timeline}
          onClearCriteria={appliedSearchText || filter !== 'all' ? clearCriteria : undefined}
        />
      }
      testID="history-list"
    />
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openAttack = useOpenAttack();
  const newestAttackTimeMs = useNewestAttackTime();
  return (
    <Screen
      testID="history-screen"
      isScrollable={false}
      header={
        <TabHeader
          title={t('history.title')}
          trailing={
            <Button
              variant="secondary"
              isCompact
              icon={Plus}
              label={t('attack.name')}
              accessibilityLabel={t('attack.logAttack')}
              onPress={() => navigation.navigate('LogAttack')}
            />
          }
        />
      }
      banner={openAttack && <CareBanner warningSigns={openAttack.warningSigns} mayHaveEnded={openAttack.isStale} />}
    >
      {/* The key clears the search, filter and scroll position, any of which could hide an attack that was just saved. */}
      <TimelineList key={newestAttackTimeMs} />
    </Screen>
  );
}
