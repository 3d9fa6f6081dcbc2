import { FlashList } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useCallback, useRef } from 'react';
import { View } from 'react-native';
import { ListCell } from './ListCell';
import { FOOTER_OVERLAP, ScreenFrame } from './ScreenFrame';
import { CONTENT_COLUMN_CLASS, useScreenInsets } from './screenInsets';
import { useRefreshControl } from './useRefreshControl';

// FlashList would otherwise scroll to keep a row in view when a filter changes the rows above it.
const NO_SCROLL_ANCHORING = { disabled: true };

/**
 * A screen around a virtualized list. `header` scrolls above the rows and `trailer` below them;
 * `emptyState` replaces them when there are none. Other props go to FlashList.
 */
export function ListScreen({
  topBar,
  header,
  emptyState,
  trailer,
  footer,
  renderItem,
  onRefresh,
  ...listProps
}) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const { bottom } = useScreenInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const renderRow = useCallback(
    (info) => <View className={CONTENT_COLUMN_CLASS}>{renderItem(info)}</View>,
    [renderItem],
  );

  return (
    <ScreenFrame topBar={topBar} footer={footer}>
      <FlashList
        ref={listRef}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        ListHeaderComponent={<View className={`gap-3 pb-3 ${CONTENT_COLUMN_CLASS}`}>{header}</View>}
        ListEmptyComponent={<View className={CONTENT_COLUMN_CLASS}>{emptyState}</View>}
        ListFooterComponent={
          <View className={`gap-3 py-3 ${CONTENT_COLUMN_CLASS}`}>{trailer}</View>
        }
        contentContainerStyle={{ paddingBottom: footer ? FOOTER_OVERLAP : bottom }}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        {...listProps}
      />
    </ScreenFrame>
  );
}
