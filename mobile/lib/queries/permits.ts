import {
  api,
  MAX_PAGE_SIZE,
  searchTest,
  studentSearchText,
  type AwayPermit,
  type PermitFilters,
  type PermitSummary,
} from '@pondok/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAction, usePages, useReply, type Pages } from './hooks';

/** The students of a class who are away now. */
export function useAwayStudents(classGroup: string): ReadonlySet<string> {
  const { items, hasMore, loadMore, error } = usePages(
    api.listAway,
    { query: { classGroup, limit: MAX_PAGE_SIZE } },
    { enabled: classGroup !== '' },
  );
  useEffect(() => {
    if (hasMore && !error) loadMore();
  });
  return useMemo(() => new Set(items?.map(({ studentId }) => studentId)), [items]);
}

/**
 * Who is away. A search narrows the loaded board on the device, so it needs no signal. Where the
 * board is longer than what has loaded, the server's answer takes over once it comes.
 */
export function useAwayBoard(filters: Pick<PermitFilters, 'q' | 'classGroup'>): Pages<AwayPermit> {
  const { q = '', classGroup } = filters;
  const board = usePages(api.listAway);
  const isFiltered = Boolean(q || classGroup);
  const asksServer = isFiltered && board.hasMore;
  const found = usePages(
    api.listAway,
    { query: filters },
    { enabled: asksServer, fleeting: isFiltered },
  );
  const narrowed = useMemo(() => {
    const isWanted = searchTest(q);
    return board.items?.filter(
      (permit) =>
        (!classGroup || permit.classGroup === classGroup) &&
        isWanted(studentSearchText(permit.studentName, permit.nis)),
    );
  }, [board.items, q, classGroup]);
  if (!asksServer) return { ...board, items: narrowed };
  return found.items ? found : { ...found, items: narrowed, hasMore: true };
}

export function usePermitSummary(studentId: string | undefined): UseQueryResult<PermitSummary> {
  return useReply(
    api.getPermitSummary,
    { params: { id: studentId ?? '' } },
    { enabled: Boolean(studentId) },
  );
}

/** Records any number of returns, and gives how many went through. */
export function useBulkReturn(): (ids: string[], returnedAt: string | null) => Promise<number> {
  const { mutateAsync } = useAction(api.returnPermits);
  return async (ids, returnedAt) => {
    let returned = 0;
    for (let start = 0; start < ids.length; start += MAX_PAGE_SIZE) {
      const body = { ids: ids.slice(start, start + MAX_PAGE_SIZE), returnedAt };
      returned += (await mutateAsync({ body })).returned.length;
    }
    return returned;
  };
}
