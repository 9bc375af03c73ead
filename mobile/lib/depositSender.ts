import { api, isProblemCode, type Deposit, type ProblemCode } from '@pondok/core';
import { ApiError, request } from './http';
import { useConnection } from './store/connection';
import { changeEntry, useDepositQueue, type QueueEntry } from './store/depositQueue';

const RETRY_MS = 5000;
const SETTLE_MS = 300;

interface Sender {
  userId: string;
  /** Fixed for the sender's life, so a deposit is never sent as another account's. */
  token: string;
  /** Called before the entry leaves the queue, so that screens never lose sight of it. */
  onAccepted: (entry: QueueEntry, stored: Deposit | undefined) => Promise<void>;
}

/** The reason, where the server has judged the deposit itself and trying again cannot help. */
function refusalIn(error: unknown): ProblemCode | undefined {
  if (!(error instanceof ApiError) || !isProblemCode(error.code)) return undefined;
  const isFinal = [400, 409, 413, 422].includes(error.status) || error.code === 'forbidden';
  return isFinal ? error.code : undefined;
}

/** An entry never changes between tries, so a stored copy that differs is only the server's spelling of it. */
function storedCopyIn(error: unknown): Deposit {
  if (error instanceof ApiError && error.code === 'saved_differently')
    return error.details.stored as Deposit;
  throw error;
}

async function sendDeposit(
  { token, onAccepted }: Sender,
  id: string,
): Promise<QueueEntry | undefined> {
  const entry = await changeEntry(id, (now) =>
    now?.stage === 'new' ? { ...now, stage: 'tried' } : now,
  );
  if (entry?.stage !== 'tried') return entry;
  try {
    const stored = await request(api.recordDeposit, { token, body: entry.deposit }).catch(
      storedCopyIn,
    );
    await onAccepted({ ...entry, undo: undefined }, stored);
    return await changeEntry(id, (now) => now?.undo && { ...now, stage: 'stored' });
  } catch (error) {
    const refusal = refusalIn(error);
    if (!refusal) throw error;
    await changeEntry(id, (now) => (now && !now.undo ? { ...now, refusal } : undefined));
    return undefined;
  }
}

async function sendEntry(sender: Sender, id: string): Promise<void> {
  const entry = await sendDeposit(sender, id);
  if (!entry?.undo) return;
  const voiding = { token: sender.token, params: { id }, body: { reason: entry.undo.reason } };
  const voided = await request(api.voidDeposit, voiding).catch((error) => {
    // The reply to an earlier try was lost.
    if (error instanceof ApiError && error.code === 'already_voided') return undefined;
    throw error;
  });
  await sender.onAccepted(entry, voided);
  await changeEntry(id, () => undefined);
}

/** Sends the queue in order whenever there is a signal, until told to stop. */
export function startDepositSender(sender: Sender): () => void {
  let stopped = false;
  let busy = false;

  function nextEntry(failed: Set<string>): QueueEntry | undefined {
    const { userId, entries } = useDepositQueue.getState();
    if (stopped || userId !== sender.userId || !useConnection.getState().online) return undefined;
    return entries.find(({ deposit, refusal }) => !refusal && !failed.has(deposit.id));
  }

  async function drain(): Promise<void> {
    if (busy || !nextEntry(new Set())) return;
    busy = true;
    // The screen shows the save before any time goes to sending it.
    await new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
    // One that fails waits for the next round, and holds up none of the rest.
    const failed = new Set<string>();
    for (let entry = nextEntry(failed); entry; entry = nextEntry(failed)) {
      const { id } = entry.deposit;
      await sendEntry(sender, id).catch(() => failed.add(id));
    }
    busy = false;
  }

  const timer = setInterval(drain, RETRY_MS);
  const unsubscribes = [useDepositQueue.subscribe(drain), useConnection.subscribe(drain)];
  void drain();
  return () => {
    stopped = true;
    clearInterval(timer);
    unsubscribes.forEach((unsubscribe) => unsubscribe());
  };
}
