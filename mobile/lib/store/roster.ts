import {
  api,
  compareClasses,
  MINUTE_MS,
  type Bookmark,
  type Roster,
  type RosterEntry,
} from '@pondok/core';
import { useMemo } from 'react';
import { create } from 'zustand';
import { request } from '../http';
import { useSession } from './account';
import { CACHE, forget, readAllUnder, store } from './storage';

export type Enrolled = RosterEntry & { classGroup: string };

interface RosterState {
  userId: string | null;
  classes: ReadonlyMap<string, Roster>;
  /** Whether the list of classes is known, from the device or the server. */
  isKnown: boolean;
}

/** Every class, kept on a staff member's device so that any student can be heard with no signal. */
export const useRosters = create<RosterState>(() => ({
  userId: null,
  classes: new Map(),
  isKnown: false,
}));

// Counts local changes, so that a reply which set out before one does not undo it.
let localChanges = 0;
const fetchedAt = new Map<string, number>();

function prefixOf(userId: string): string {
  return `${CACHE}${userId}:roster:`;
}

export async function loadRosters(userId: string): Promise<void> {
  const stored = await readAllUnder<Roster>(prefixOf(userId));
  const classes = new Map(stored.map((roster) => [roster.classGroup, roster]));
  useRosters.setState({ userId, classes, isKnown: classes.size > 0 });
}

/** One row a class, since Android allows only 2 MB a row. */
async function keep(roster: Roster): Promise<void> {
  const { userId, classes } = useRosters.getState();
  if (!userId || userId !== useSession.getState().account?.user.id) return;
  const changed = new Map(classes).set(roster.classGroup, roster);
  if (roster.items.length === 0) changed.delete(roster.classGroup);
  useRosters.setState({ classes: changed });
  const key = prefixOf(userId) + roster.classGroup;
  // A full device costs only the offline copy.
  await (roster.items.length ? store(key, roster) : forget(key)).catch(() => {});
}

export async function refreshClass(classGroup: string): Promise<void> {
  const changesBefore = localChanges;
  const roster = await request(api.getRoster, { query: { classGroup } });
  fetchedAt.set(classGroup, Date.now());
  const known = useRosters.getState().classes.get(classGroup);
  const isOvertaken = known?.revision === '' && localChanges !== changesBefore;
  if (!isOvertaken && roster.revision !== known?.revision) await keep(roster);
}

// At dawn every class changes by the minute, and a weak signal is better spent on deposits.
const BACKGROUND_REFRESH_MS = 10 * MINUTE_MS;

async function sync(maxAgeMs: number): Promise<void> {
  const { items } = await request(api.listClasses);
  const { classes } = useRosters.getState();
  const gone = [...classes.keys()].filter(
    (name) => !items.some(({ classGroup }) => classGroup === name),
  );
  const changed = items.filter(({ classGroup, revision, students }) => {
    const known = classes.get(classGroup);
    const isDue = Date.now() - (fetchedAt.get(classGroup) ?? 0) >= maxAgeMs;
    return known?.students !== students || (known.revision !== revision && isDue);
  });
  const names = [...gone, ...changed.map(({ classGroup }) => classGroup)];
  while (names.length) await Promise.all(names.splice(0, 4).map(refreshClass));
  useRosters.setState({ isKnown: true });
}

let lastSync: Promise<void> = Promise.resolve();

/** Fetches the classes that have changed, a few at a time. A failure is left to the next call. */
export function syncRosters(when: 'now' | 'when due'): Promise<void> {
  lastSync = lastSync.then(() => sync(when === 'now' ? 0 : BACKGROUND_REFRESH_MS)).catch(() => {});
  return lastSync;
}

function findEntry(
  classes: RosterState['classes'],
  studentId: string | undefined,
): [Roster, RosterEntry] | [] {
  for (const roster of studentId ? classes.values() : []) {
    const entry = roster.items.find(({ id }) => id === studentId);
    if (entry) return [roster, entry];
  }
  return [];
}

/** Keeps what the server has just accepted, in case the signal is gone before the next fetch. */
export async function amendBookmark(
  studentId: string,
  amend: (bookmark: Bookmark) => Bookmark,
): Promise<void> {
  const [roster, entry] = findEntry(useRosters.getState().classes, studentId);
  if (!roster) return;
  localChanges += 1;
  const items = roster.items.map((each) =>
    each === entry ? { ...each, bookmark: amend(each.bookmark) } : each,
  );
  await keep({ ...roster, items, revision: '' });
}

export function useClassNames(): string[] {
  const classes = useRosters((state) => state.classes);
  return useMemo(() => [...classes.keys()].sort(compareClasses), [classes]);
}

export function useEnrolled(): Enrolled[] {
  const classes = useRosters((state) => state.classes);
  const names = useClassNames();
  return useMemo(
    () =>
      names.flatMap((classGroup) =>
        classes.get(classGroup)!.items.map((entry) => ({ ...entry, classGroup })),
      ),
    [classes, names],
  );
}

export function useRosterEntry(studentId: string | undefined): Enrolled | undefined {
  const classes = useRosters((state) => state.classes);
  return useMemo(() => {
    const [roster, entry] = findEntry(classes, studentId);
    return roster && { ...entry!, classGroup: roster.classGroup };
  }, [classes, studentId]);
}

export function enrolledName(studentId: string): string | undefined {
  return findEntry(useRosters.getState().classes, studentId)[1]?.fullName;
}
