import {
  dateAt,
  instantOf,
  juzFill,
  juzTouchedBy,
  lastRecitedAtOf,
  moveBookmark,
  type Bookmark,
  type DepositType,
  type RosterEntry,
} from '@pondok/core';
import { useState } from 'react';
import { buzzSuccess } from './device/haptics';
import { t } from './i18n';
import { useClassRoster } from './queries/memorisation';
import { useAwayStudents } from './queries/permits';
import { useSchool } from './store/account';
import { enqueueDeposit, undoDeposit, type HeardDeposit } from './store/depositQueue';
import { useNow } from './useNow';

interface Saved {
  student: RosterEntry;
  deposit: HeardDeposit;
  completedJuz: number | undefined;
}

export interface Round {
  roster: RosterEntry[];
  /** Undefined once everyone present has been heard. */
  current: RosterEntry | undefined;
  type: DepositType;
  lastSaved: Saved | undefined;
  /** Only ever goes up, so it tells one turn from the next. */
  saves: number;
  hasRecited: (student: RosterEntry) => boolean;
  isAway: (student: RosterEntry) => boolean;
  setType: (type: DepositType) => void;
  take: (student: RosterEntry) => void;
  skip: () => void;
  save: (deposit: HeardDeposit) => Promise<void>;
  undo: () => Promise<void>;
}

/** Whose turn it is in a class, and what was saved last. */
export function useClassRound(classGroup: string): Round {
  const school = useSchool();
  const midnight = instantOf(school, dateAt(school, useNow()));
  const roster = useClassRoster(classGroup) ?? [];
  const away = useAwayStudents(classGroup);
  const [type, setType] = useState<DepositType>('ghaib');
  const [currentId, setCurrentId] = useState<string>();
  // The round opens before the permits arrive, so its own first pick gives way if they are away.
  const [proposedId, setProposedId] = useState<string>();
  const [lastSaved, setLastSaved] = useState<Saved>();
  const [saves, setSaves] = useState(0);

  const isToday = (instant: string | null | undefined): boolean => (instant ?? '') >= midnight;
  const hasRecited = ({ bookmark }: RosterEntry): boolean => isToday(lastRecitedAtOf(bookmark));
  const isAway = ({ id }: RosterEntry): boolean => away.has(id);

  /** In a second round of the day, such as revision after Asr, it goes by the type being heard. */
  function nextAfter(student: RosterEntry | undefined): RosterEntry | undefined {
    const index = roster.findIndex(({ id }) => id === student?.id);
    const others = [...roster.slice(index + 1), ...roster.slice(0, Math.max(index, 0))].filter(
      (each) => !isAway(each),
    );
    const isSecondRound = student !== undefined && hasRecited(student);
    const unheard = others.find((each) => !hasRecited(each));
    return (
      unheard ??
      (isSecondRound
        ? others.find(({ bookmark }) => !isToday(bookmark.last[type]?.recordedAt))
        : undefined)
    );
  }

  const pinned = roster.find(({ id }) => id === currentId && !(id === proposedId && away.has(id)));
  const current = pinned ?? nextAfter(undefined);
  // Pinned, so that a colleague's deposit cannot change the student under a teacher's thumb.
  if (current && current.id !== currentId) {
    setCurrentId(current.id);
    setProposedId(current.id);
  }

  function juzCompletedBy(before: Bookmark, deposit: HeardDeposit): number | undefined {
    const isComplete = ({ memorised }: Bookmark, juz: number): boolean =>
      juzFill(school.juzTable, memorised, juz).status === 'completed';
    const after = moveBookmark(school.juzTable, before, deposit);
    return juzTouchedBy(school.juzTable, deposit).find(
      (juz) => isComplete(after, juz) && !isComplete(before, juz),
    );
  }

  return {
    roster,
    current,
    type,
    lastSaved,
    saves,
    hasRecited,
    isAway,
    setType,
    take({ id }) {
      setCurrentId(id);
      setProposedId(undefined);
    },
    skip: () => setCurrentId(nextAfter(current)?.id),
    save(deposit) {
      const student = current!;
      return enqueueDeposit(deposit, student.fullName, () => {
        buzzSuccess();
        setSaves((count) => count + 1);
        setLastSaved({ student, deposit, completedJuz: juzCompletedBy(student.bookmark, deposit) });
        setCurrentId(nextAfter(student)?.id);
      });
    },
    async undo() {
      const { student, deposit } = lastSaved!;
      await undoDeposit(deposit, student.fullName, {
        reason: t('deposit.undoReason'),
        bookmark: student.bookmark,
      });
      setLastSaved(undefined);
      setType(deposit.type);
      setCurrentId(student.id);
      setProposedId(undefined);
    },
  };
}
