import {
  moveBookmark,
  type Bookmark,
  type JuzTable,
  type NewDeposit,
  type ProblemCode,
} from '@pondok/core';
import { create } from 'zustand';
import { forget, readAllUnder, store } from './storage';

export type HeardDeposit = NewDeposit & { id: string; recordedAt: string };

/** One row of the device's storage. A release must go on reading what earlier ones wrote. */
export interface QueueEntry {
  userId: string;
  /** The order of sending. */
  position: number;
  deposit: HeardDeposit;
  studentName: string;
  /** From `tried` on the server may have it; at `stored` only its undoing is left to send. */
  stage: 'new' | 'tried' | 'stored';
  refusal?: ProblemCode;
  /** A void to send behind the deposit, and where the student stood before it. */
  undo?: { reason: string; bookmark: Bookmark };
}

/** The signed-in account's deposits that have not reached the server. Sign-out leaves them on the device. */
export const useDepositQueue = create<{ userId: string | null; entries: QueueEntry[] }>(() => ({
  userId: null,
  entries: [],
}));

function keyOf({ userId, deposit }: QueueEntry): string {
  return `deposit-queue:${userId}:${deposit.id}`;
}

function show(userId: string, change: (entries: QueueEntry[]) => QueueEntry[]): void {
  const state = useDepositQueue.getState();
  if (state.userId !== userId) return;
  useDepositQueue.setState({
    entries: change(state.entries).sort((left, right) => left.position - right.position),
  });
}

export async function loadQueue(userId: string): Promise<void> {
  useDepositQueue.setState({ userId, entries: [] });
  const stored = await readAllUnder<QueueEntry>(`deposit-queue:${userId}:`);
  show(userId, () => stored);
}

export function entryFor(depositId: string | undefined): QueueEntry | undefined {
  return useDepositQueue.getState().entries.find(({ deposit }) => deposit.id === depositId);
}

// Changes take turns, so that an undo and a reply arriving together each see the other's result.
let lastChange: Promise<unknown> = Promise.resolve();

/**
 * Replaces, adds or (given undefined) removes an entry: on the device first, then on the screen.
 * What `onShown` changes is drawn in the same pass.
 */
export function changeEntry(
  depositId: string,
  change: (entry: QueueEntry | undefined) => QueueEntry | undefined,
  onShown?: () => void,
): Promise<QueueEntry | undefined> {
  const turn = lastChange.then(async () => {
    const before = entryFor(depositId);
    const after = change(before);
    const subject = after ?? before;
    if (!subject || after === before) return after;
    await (after ? store(keyOf(after), after) : forget(keyOf(subject)));
    show(subject.userId, (entries) => [
      ...entries.filter(({ deposit }) => deposit.id !== depositId),
      ...(after ? [after] : []),
    ]);
    onShown?.();
    return after;
  });
  lastChange = turn.catch(() => {});
  return turn;
}

function newEntry(
  deposit: HeardDeposit,
  studentName: string,
  stage: QueueEntry['stage'],
): QueueEntry {
  const { userId, entries } = useDepositQueue.getState();
  return {
    userId: userId!,
    position: (entries[entries.length - 1]?.position ?? 0) + 1,
    deposit,
    studentName,
    stage,
  };
}

export async function enqueueDeposit(
  deposit: HeardDeposit,
  studentName: string,
  onShown?: () => void,
): Promise<void> {
  await changeEntry(deposit.id, () => newEntry(deposit, studentName, 'new'), onShown);
}

/** Drops a deposit that never left the phone; behind any other it queues a void. */
export async function undoDeposit(
  deposit: HeardDeposit,
  studentName: string,
  undo: NonNullable<QueueEntry['undo']>,
): Promise<void> {
  await changeEntry(deposit.id, (entry) => {
    if (entry?.stage === 'new' || entry?.refusal) return undefined;
    return { ...(entry ?? newEntry(deposit, studentName, 'stored')), undo };
  });
}

/** Where a student stands once their waiting deposits are counted. */
export function withWaiting(
  table: JuzTable,
  studentId: string,
  bookmark: Bookmark,
  entries: QueueEntry[],
): Bookmark {
  return entries
    .filter(({ deposit, refusal }) => deposit.studentId === studentId && !refusal)
    .reduce(
      (before, { deposit, undo }) => undo?.bookmark ?? moveBookmark(table, before, deposit),
      bookmark,
    );
}
