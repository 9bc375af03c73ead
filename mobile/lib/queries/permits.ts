import { api, MAX_PAGE_SIZE, type PermitSummary } from '@pondok/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAction, usePages, useReply } from './hooks';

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
