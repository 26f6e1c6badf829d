import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useVisible } from '@/hooks/use-visible';
import { Stack } from './layout';
import { pullToRefresh, ScreenEnd, ScreenFrame, type ScreenProps, ScreenTop, sheetStyles } from './screen';
import { EmptyState, type EmptyStateProps } from './states';

/** The library's own figure for phones. In a browser it would draw twice as far. */
const DRAWN_AHEAD = 250;

interface Props<Item> extends ScreenProps {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they keep no state of their own. */
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  onEndReached?: () => void;
}

/**
 * A hidden screen's rows measure 0, and FlashList's estimate for new rows can then round to below 0, after which
 * it draws none. So a list whose length changed while it was hidden starts afresh.
 */
function useListKey(length: number): number {
  const [shown, setShown] = useState({ key: 0, length, changedUnseen: false });
  const hasChanged = length !== shown.length || shown.changedUnseen;
  const visible = useVisible({ matters: hasChanged });
  if (!visible && !shown.changedUnseen) setShown({ ...shown, changedUnseen: true });
  if (visible && hasChanged)
    setShown({ key: shown.key + Number(shown.changedUnseen), length, changedUnseen: false });
  return shown.key;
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
  const listKey = useListKey(items.length);
  return (
    <ScreenFrame footer={footer}>
      <FlashList
        key={listKey}
        data={items}
        keyExtractor={keyOf}
        drawDistance={DRAWN_AHEAD}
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
