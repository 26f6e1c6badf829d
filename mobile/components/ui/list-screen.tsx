import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stack } from './layout';
import { pullToRefresh, ScreenEnd, ScreenFrame, type ScreenProps, ScreenTop, sheetStyles } from './screen';
import { EmptyState, type EmptyStateProps } from './states';

interface Props<Item> extends ScreenProps {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they keep no state of their own. */
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  onEndReached?: () => void;
}

/** A screen whose body is a list of any length. Its children stand above the list. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  empty,
  onEndReached,
  ...screen
}: Props<Item>): ReactElement {
  const { read, footer, children } = screen;
  return (
    <ScreenFrame footer={footer}>
      <FlashList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => <View style={sheetStyles.content}>{renderItem(item)}</View>}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={pullToRefresh(read)}
        onEndReached={onEndReached}
        ListHeaderComponent={
          <>
            <ScreenTop {...screen} />
            {children && <Stack style={sheetStyles.content}>{children}</Stack>}
          </>
        }
        ListFooterComponent={
          <Stack style={sheetStyles.content}>
            {items.length === 0 && (read?.state ?? 'ready') === 'ready' && <EmptyState {...empty} />}
            <ScreenEnd read={read} />
          </Stack>
        }
      />
    </ScreenFrame>
  );
}
