import { api, type Student } from '@pondok/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Args } from '../http';
import { useReply, usePages, type Pages } from './hooks';

export function useStudents(query: Args<typeof api.listStudents>['query']): Pages<Student> {
  return usePages(api.listStudents, { query }, { keepPrevious: true, fleeting: Boolean(query?.q) });
}

export function useStudent(id: string | undefined): UseQueryResult<Student> {
  return useReply(
    api.getStudent,
    { params: { id: id ?? '' } },
    { enabled: Boolean(id), pollMs: false },
  );
}
