import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Pages } from '../../lib/queries/hooks';
import type { Icon } from '../../lib/routes';
import { Empty, isWithdrawn, Pending } from '../ui/States';
import { ScreenFrame, usePageStyles, useRefreshControl } from './Screen';

interface Props<Item> {
  /** From `usePages`, or `wholeList` for what is already at hand. */
  pages: Omit<Pages<Item>, 'first'>;
  renderItem: (item: Item, previous: Item | undefined) => ReactNode;
  keyOf: (item: Item) => string;
  empty: string;
  emptyIcon?: Icon;
  /** Scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
}

export function wholeList<Item>(
  items: Item[] | undefined,
  query?: { error: Error | null; refetch: () => Promise<unknown> },
): Omit<Pages<Item>, 'first'> {
  return {
    items,
    error: query?.error ?? null,
    refetch: query?.refetch ?? (async () => {}),
    hasMore: false,
    loadMore: () => {},
  };
}

/** A virtualised list that pages to its end, with its loading, empty and error states. */
export function ListScreen<Item>({
  pages,
  renderItem,
  keyOf,
  empty,
  emptyIcon,
  header,
  footer,
}: Props<Item>): ReactElement {
  const styles = usePageStyles();
  const items = isWithdrawn(pages.error) ? undefined : pages.items;
  const pending = <Pending error={pages.error} refetch={pages.refetch} />;
  return (
    <ScreenFrame footer={footer}>
      <FlashList
        data={items}
        tabIndex={0}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View style={[styles.readable, styles.row]}>{renderItem(item, items?.[index - 1])}</View>
        )}
        ListHeaderComponent={
          <View style={[styles.readable, header ? styles.content : styles.top]}>{header}</View>
        }
        ListFooterComponent={
          <View style={[styles.readable, styles.row]}>
            {(!items || pages.hasMore) && pending}
            {items?.length === 0 && !pages.hasMore && <Empty text={empty} icon={emptyIcon} />}
          </View>
        }
        onEndReached={pages.loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={useRefreshControl()}
        keyboardShouldPersistTaps="handled"
      />
    </ScreenFrame>
  );
}
