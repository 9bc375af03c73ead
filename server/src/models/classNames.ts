import { foldText } from '@pondok/core';
import type { Db } from './store';

/** "Ula 1" and "ULA 1" are one class, spelled as the school has it, or else as it first comes. */
export function classSpeller(known: { classGroup: string }[]): (typed: string) => string {
  const exact = new Set(known.map(({ classGroup }) => classGroup));
  const spellings = new Map([...exact].map((name) => [foldText(name), name]));
  return (typed) => {
    if (exact.has(typed)) return typed;
    const key = foldText(typed);
    if (!spellings.has(key)) spellings.set(key, typed);
    return spellings.get(key)!;
  };
}

/** Leaving out the student being edited lets the only one in a class respell it. */
export async function spellClass(db: Db, typed: string, apartFromId = ''): Promise<string> {
  const classes = db.selectFrom('students').select('classGroup').where('id', '<>', apartFromId);
  return classSpeller(await classes.distinct().execute())(typed);
}
