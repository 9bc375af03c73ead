import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

/**
 * Keeps a row that has been dealt with where it was until the screen is left or searched anew.
 * If it vanished, the next row would slide under the thumb, and a double tap act on another.
 */
export function useSettledInPlace<
  Item extends { id: string } & Record<Key, string>,
  Key extends string,
>(
  items: Item[] | undefined,
  orderedBy: Key,
  search = '',
): [shown: Item[] | undefined, keep: (item: Item) => void] {
  const [settled, setSettled] = useState<Record<string, Item>>({});
  const [searched, setSearched] = useState(search);
  if (searched !== search) {
    setSearched(search);
    setSettled({});
  }
  useFocusEffect(useCallback(() => () => setSettled({}), []));
  const shown = useMemo(() => {
    const place = (item: Item): string => item[orderedBy] + item.id;
    return items
      ?.filter(({ id }) => !settled[id])
      .concat(Object.values(settled))
      .sort((left, right) => (place(left) < place(right) ? -1 : 1));
  }, [items, settled, orderedBy]);
  return [shown, (item) => setSettled((others) => ({ ...others, [item.id]: item }))];
}
