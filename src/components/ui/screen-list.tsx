import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useScrollToTop } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useScreenScroll } from '@/hooks/use-screen-scroll';
import { useServices } from '@/providers/services-context';

import { Divider } from './card';
import { useKeyboardClearance } from './screen-scroll-view';

const ESTIMATED_ROW_HEIGHT = 120;

/** One row's part of the card that a grouped list draws. */
function GroupedRow({ isFirst, isLast, children }: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  return (
    <View className={twJoin(isLast && 'pb-3')}>
      <View className={twJoin('bg-surface px-4', isFirst && 'rounded-t-card', isLast && 'rounded-b-card')}>
        {!isFirst && <Divider />}
        {children}
      </View>
    </View>
  );
}

export interface ScreenListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Rows render again only when their item or this value changes. */
  extraData?: unknown;
  /** The list scrolls to the top when this value changes, such as the search text. */
  scrollResetKey?: string;
  /** Joins the rows into one card with dividers, as RowGroup does. */
  isGrouped?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** A virtualized list of cards that fills a Screen. It keeps the focused field above the keyboard. */
export function ScreenList<Item>({
  items,
  getKey,
  renderItem,
  extraData,
  scrollResetKey,
  isGrouped,
  header,
  footer,
  onRefresh,
  onEndReached,
}: ScreenListProps<Item>) {
  const { ListScrollView } = useServices();
  const listRef = useRef<LegendListRef>(null);
  const scrollProps = useScreenScroll();
  const refreshProps = usePullToRefresh(onRefresh);
  const keyboardClearance = useKeyboardClearance();
  const footerContent = <View className="gap-3">{footer}</View>;
  // A grouped row's corners depend on its index, which changes when a row is added or removed.
  const groupedRowCount = isGrouped ? items.length : 0;
  const rowDependencies = useMemo(() => [extraData, groupedRowCount], [extraData, groupedRowCount]);
  useScrollToTop(listRef);

  useEffect(() => {
    if (listRef.current?.getState().scroll)
      void listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    if (!isGrouped) return <View className="pb-3">{renderItem(item)}</View>;
    return (
      <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item)}
      </GroupedRow>
    );
  }

  return (
    <LegendList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      extraData={rowDependencies}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems={false}
      maintainVisibleContentPosition={false}
      ListHeaderComponent={
        // The empty last child adds the gap below the header only when the header renders something.
        <View className="gap-3">
          {header}
          <View />
        </View>
      }
      // Without an empty component, an emptied list keeps the height of its last rows above the footer.
      ListEmptyComponent={footerContent}
      ListFooterComponent={items.length > 0 ? footerContent : null}
      onEndReached={onEndReached}
      renderScrollComponent={
        ListScrollView &&
        ((props) => (
          <ListScrollView
            {...props}
            bottomOffset={keyboardClearance}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
          />
        ))
      }
      style={{ flex: 1 }}
      {...scrollProps}
      {...(onRefresh && refreshProps)}
    />
  );
}
