import { api, type PushGateway, type PushMessage } from '@pondok/core';
import { create } from 'zustand';
import { newId } from './device/ids';
import { request } from './http';
import type { Account } from './store/account';
import { CACHE, readStored, store } from './store/storage';

export const useUnread = create(() => ({ count: 0 }));

const handlers = new Set<(message: PushMessage) => void>();

/** The local gateway, fed by polling the stored inbox. A vendor's version would take its place. */
export const pushGateway: PushGateway = {
  async register() {
    const token = (await readStored<string>('push-token')) ?? `local:${newId()}`;
    await store('push-token', token);
    return token;
  },
  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

/** Passes on what arrived since this device last asked. What was there at sign-in does not ring. */
export async function checkInbox({ token, user }: Pick<Account, 'token' | 'user'>): Promise<void> {
  const key = `${CACHE}${user.id}:inbox`;
  const after = (await readStored<number>(key)) ?? undefined;
  const { unread, position, messages } = await request(api.getInboxNews, {
    token,
    query: { after },
  });
  useUnread.setState({ count: unread });
  // Another check may have told this news while ours was on its way.
  if (position === after || ((await readStored<number>(key)) ?? undefined) !== after) return;
  await store(key, position);
  for (const message of messages) handlers.forEach((handler) => handler(message));
}
