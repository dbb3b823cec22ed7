import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { TimelineItem } from '../timelineItems';
import { TimelineRow } from './TimelineRow';

const renderItem: ListRenderItem<TimelineItem> = ({ item }) => <TimelineRow item={item} />;
const getItemKey = ({ key }: TimelineItem): string => key;
const getItemType = ({ type }: TimelineItem): string => type;
/** By default FlashList holds the visible rows in place, which would hide a new entry above them. */
const CONTENT_POSITION_OPTIONS = { disabled: true };

type TimelineListProps = { items: TimelineItem[] } & Pick<
  FlashListProps<TimelineItem>,
  'onEndReached' | 'ListHeaderComponent' | 'ListFooterComponent'
>;

/**
 * A navigator may hide an unfocused screen with `display: none`. FlashList then measures every row as 0 high and
 * mounts them all, so the list is unmounted for that time and returns to the same row.
 */
export function TimelineList({ items, ...listProps }: TimelineListProps): ReactNode {
  const frameRef = useRef<View>(null);
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const firstVisibleIndexRef = useRef(0);
  const isFocused = useIsFocused();
  const [{ hasSize, scrollIndex }, setLayout] = useState({ hasSize: isFocused, scrollIndex: 0 });
  useScrollToTop(listRef);

  useLayoutEffect(() => {
    const isHidden = !isFocused && frameRef.current?.offsetHeight === 0;
    const hiddenLayout = { hasSize: false, scrollIndex: firstVisibleIndexRef.current };
    // A mounted list keeps its `scrollIndex`, since FlashList scrolls to an `initialScrollIndex` that is set late.
    setLayout((layout) => (isHidden ? hiddenLayout : { ...layout, hasSize: true }));
  }, [isFocused]);

  return (
    <View ref={frameRef} style={{ flex: 1 }}>
      {hasSize && (
        <FlashList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          initialScrollIndex={scrollIndex > 0 && scrollIndex < items.length ? scrollIndex : undefined}
          onScroll={() => {
            if (isFocused) firstVisibleIndexRef.current = listRef.current?.getFirstVisibleIndex() ?? 0;
          }}
          onEndReachedThreshold={2}
          maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          testID="history-list"
          {...listProps}
        />
      )}
    </View>
  );
}
