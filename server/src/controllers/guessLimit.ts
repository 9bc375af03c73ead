import { MINUTE_MS, shiftInstant } from '@pondok/core';
import { ipKeyGenerator } from 'express-rate-limit';
import { Refusal } from '../lib/refusal';
import { fingerprint } from '../lib/secrets';
import type { Store } from '../models/store';

const MAX_FAILURES = 10;
export const FAILURE_WINDOW_MS = 15 * MINUTE_MS;

// Guesses at one account take turns, so that a burst cannot outrun the count.
const turns = new Map<string, Promise<unknown>>();

async function inTurn<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
  const turn = (turns.get(key) ?? Promise.resolve()).then(work, work);
  turns.set(key, turn);
  try {
    return await turn;
  } finally {
    if (turns.get(key) === turn) turns.delete(key);
  }
}

/** Only failures count, since a whole school shares one address. */
export function limitGuesses(
  { store, address, now }: { store: Store; address: string; now: string },
  account: string,
  isRight: () => Promise<boolean>,
): Promise<boolean> {
  const attemptKey = fingerprint(`${ipKeyGenerator(address)} ${account}`);
  return inTurn(attemptKey, async () => {
    const failures = await store.db
      .selectFrom('failedSignIns')
      .select('failedAt')
      .where('attemptKey', '=', attemptKey)
      .where('failedAt', '>', shiftInstant(now, -FAILURE_WINDOW_MS))
      .execute();
    if (failures.length >= MAX_FAILURES) throw new Refusal('too_many_tries');
    if (await isRight()) return true;
    await store.write((tx) =>
      tx.insertInto('failedSignIns').values({ attemptKey, failedAt: now }).execute(),
    );
    return false;
  });
}
