import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CareBanner, useOpenAttack } from '@/components/attack';
import { Button, Screen, TabHeader } from '@/components/kit';
import { TimelineControls } from '../components/TimelineControls';
import { TimelineFooter } from '../components/TimelineFooter';
import { TimelineList } from '../components/TimelineList';
import { useNewestAttackTime } from '../hooks/useNewestAttackTime';
import { useTimeline } from '../hooks/useTimeline';
import type { TimelineFilter } from '../timeline';

function SearchableTimeline(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<TimelineFilter>('all');
  const appliedSearchText = useDeferredValue(searchText.trim());
  const timeline = useTimeline(filter, appliedSearchText);

  function clearCriteria(): void {
    setSearchText('');
    setFilter('all');
  }

  return (
    <TimelineList
      items={timeline.items}
      onEndReached={timeline.loadMore}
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
      <SearchableTimeline key={newestAttackTimeMs} />
    </Screen>
  );
}
