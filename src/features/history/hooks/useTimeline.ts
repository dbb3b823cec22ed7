import { useEffect, useMemo, useState } from 'react';
import { useHistoryStartMs } from '@/hooks/usePlan';
import { useVisibleRecords } from '@/hooks/useVisibleRecords';
import { runTaskInSlices } from '@/stores/analysisScheduler';
import { buildTimeline, PAGE_MEAL_COUNT, type Timeline, type TimelineFilter } from '../timeline';

const PENDING_TIMELINE: Timeline = { items: [], hasMore: true, olderRecords: null };

/** A timeline that takes one step is built during the render. A longer one is built in time slices, while the last one stays on screen. */
export function useTimeline(filter: TimelineFilter, searchText: string): Timeline & { loadMore: () => void } {
  const meals = useVisibleRecords('meals');
  const attacks = useVisibleRecords('attacks');
  const startMs = useHistoryStartMs();
  const [page, setPage] = useState({ filter, searchText, minMealCount: PAGE_MEAL_COUNT });
  if (page.filter !== filter || page.searchText !== searchText)
    setPage({ filter, searchText, minMealCount: PAGE_MEAL_COUNT });
  const query = useMemo(() => ({ meals, attacks, startMs, ...page }), [meals, attacks, startMs, page]);

  const firstStep = useMemo(() => buildTimeline(query).next(), [query]);
  const [timeline, setTimeline] = useState(firstStep.done ? firstStep.value : PENDING_TIMELINE);
  if (firstStep.done && timeline !== firstStep.value) setTimeline(firstStep.value);

  useEffect(() => {
    if (firstStep.done) return;
    const controller = new AbortController();
    void runTaskInSlices(buildTimeline(query), controller.signal).then((result) => result && setTimeline(result));
    return () => controller.abort();
  }, [firstStep, query]);

  return {
    ...timeline,
    // Doubling keeps the total work of a long scroll linear.
    loadMore: () => timeline.hasMore && setPage({ ...page, minMealCount: 2 * page.minMealCount }),
  };
}
