import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useT } from '../../lib/i18n';
import { SearchBox } from './Input';
import { Sheet } from './Sheet';
import { Empty } from './States';

interface Props<Item> {
  title: string;
  searchLabel: string;
  search: string;
  onSearch: (search: string) => void;
  items: readonly Item[];
  /** Stands in for items that have not arrived. */
  placeholder?: ReactElement | false;
  renderItem: (item: Item) => ReactElement;
  onClose: () => void;
}

export function SearchSheet<Item>({
  title,
  searchLabel,
  search,
  onSearch,
  items,
  placeholder,
  renderItem,
  onClose,
}: Props<Item>): ReactElement {
  const t = useT();
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchBox label={searchLabel} onSearch={onSearch} />
      <FlashList
        key={search}
        data={items}
        renderItem={({ item }) => renderItem(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={placeholder || <Empty text={t('noMatches')} />}
      />
    </Sheet>
  );
}
