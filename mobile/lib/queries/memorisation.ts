import {
  api,
  currentJuzOf,
  moveBookmark,
  type Bookmark,
  type Deposit,
  type JuzTable,
  type Memorisation,
  type RosterEntry,
} from '@pondok/core';
import { useIsFocused } from '@react-navigation/native';
import type { QueryClient, UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useSchool } from '../store/account';
import { useDepositQueue, withWaiting, type QueueEntry } from '../store/depositQueue';
import { usePreferences } from '../store/preferences';
import {
  amendBookmark,
  refreshClass,
  useClassNames,
  useRosterEntry,
  useRosters,
} from '../store/roster';
import { repeatWhileActive } from '../whileActive';
import { keyOf, POLL_MS, showChange, useReply } from './hooks';

/** Where a student stands on this device: the server's word, with the waiting deposits counted. */
export interface Place {
  fullName: string;
  classGroup: string;
  currentJuz: number;
  bookmark: Bookmark;
}

function counted<Student extends Omit<RosterEntry, 'nis'>>(
  table: JuzTable,
  student: Student,
  entries: QueueEntry[],
): Student {
  const bookmark = withWaiting(table, student.id, student.bookmark, entries);
  if (bookmark === student.bookmark) return student;
  return { ...student, bookmark, currentJuz: currentJuzOf(table, bookmark, student.currentJuz) };
}

export function useMemorisation(id: string): {
  query: UseQueryResult<Memorisation>;
  place: Place | undefined;
} {
  const { juzTable } = useSchool();
  const query = useReply(api.getMemorisation, { params: { id } });
  const enrolled = useRosterEntry(id);
  const entries = useDepositQueue((queue) => queue.entries);
  // With no signal the roster is the fresher copy: it is kept current for students never opened.
  const known =
    query.data && !(query.error && enrolled)
      ? { ...query.data, id, fullName: query.data.studentName }
      : enrolled;
  return { query, place: known && counted(juzTable, known, entries) };
}

/** The class that was open last, if it still exists; a school of one class needs no choosing. */
export function useRememberedClass(): string | undefined {
  const names = useClassNames();
  const remembered = usePreferences(({ classGroup }) => classGroup);
  return names.length === 1 ? names[0] : names.find((name) => name === remembered);
}

export function useClassRoster(classGroup: string | undefined): RosterEntry[] | undefined {
  const isFocused = useIsFocused();
  const { juzTable } = useSchool();
  const entries = useDepositQueue((queue) => queue.entries);
  const roster = useRosters(({ classes }) => (classGroup ? classes.get(classGroup) : undefined));
  useEffect(() => {
    if (isFocused && classGroup) return repeatWhileActive(() => refreshClass(classGroup), POLL_MS);
  }, [isFocused, classGroup]);
  return useMemo(
    () => roster?.items.map((student) => counted(juzTable, student, entries)),
    [roster, juzTable, entries],
  );
}

/** Moves a deposit that the server has accepted, or voided, from the queue into the cached copies. */
export async function absorbDeposit(
  client: QueryClient,
  table: JuzTable,
  { deposit, undo }: QueueEntry,
  stored: Deposit | undefined,
): Promise<void> {
  const amend = (bookmark: Bookmark): Bookmark =>
    undo?.bookmark ?? moveBookmark(table, bookmark, deposit);
  const key = keyOf(api.getMemorisation, { params: { id: deposit.studentId } });
  await client.cancelQueries({ queryKey: key });
  client.setQueryData<Memorisation>(key, (cached) => {
    if (!cached) return undefined;
    const others = cached.recent.filter(({ id }) => id !== stored?.id);
    const recent = [...(stored ? [stored] : []), ...others].sort((left, right) =>
      right.recordedAt.localeCompare(left.recordedAt),
    );
    return { ...cached, recent, bookmark: amend(cached.bookmark) };
  });
  await amendBookmark(deposit.studentId, amend);
  // A long queue refreshes the screens once, at its end.
  if (useDepositQueue.getState().entries.filter(({ refusal }) => !refusal).length <= 1)
    showChange(client);
}
