import { api, may, MINUTE_MS } from '@pondok/core';
import type { QueryClient } from '@tanstack/react-query';
import { startDepositSender } from './depositSender';
import { keepAppOnDevice } from './device/appFiles';
import { startBackgroundCheck } from './device/background';
import { askToNotify } from './device/notifications';
import { request } from './http';
import { t } from './i18n';
import { checkInbox, pushGateway, useUnread } from './inbox';
import { keepOnDevice } from './queries/cache';
import { POLL_MS, showChange } from './queries/hooks';
import { absorbDeposit } from './queries/memorisation';
import { useSession, type Account } from './store/account';
import { useConnection } from './store/connection';
import { loadQueue } from './store/depositQueue';
import { loadRosters, syncRosters } from './store/roster';
import { refreshProfile } from './store/session';
import { repeatWhileActive } from './whileActive';

async function registerForPush({ token, user }: Account): Promise<void> {
  const pushToken = await pushGateway.register();
  if (pushToken !== user.pushToken) await request(api.editMe, { token, body: { pushToken } });
}

/** Loads what the device holds for an account, then starts all that runs behind its screens. */
export async function startAccountServices(
  account: Account,
  client: QueryClient,
): Promise<() => void> {
  const { token, user } = account;
  const isStaff = may(user.role, api.getRoster);
  const [stopSaving] = await Promise.all([
    keepOnDevice(client, user.id),
    loadQueue(user.id),
    loadRosters(user.id),
  ]);
  const keepRosters = async (when: 'now' | 'when due' = 'when due'): Promise<unknown> =>
    isStaff && syncRosters(when);
  // None of these may hold up the first screen, and each is tried again at the next start.
  void Promise.allSettled([
    registerForPush(account),
    askToNotify(t('inbox.title')),
    startBackgroundCheck(),
    keepAppOnDevice(),
  ]);
  const stops = [
    stopSaving,
    repeatWhileActive(() => checkInbox(account), POLL_MS),
    repeatWhileActive(() => Promise.all([refreshProfile(), keepRosters()]), MINUTE_MS),
    pushGateway.onReceive(() => showChange(client)),
    useConnection.subscribe(({ online }) => {
      if (!online) return;
      showChange(client);
      void keepRosters();
    }),
    // Any write about students or deposits may have changed a roster.
    client.getMutationCache().subscribe(({ type, mutation }) => {
      if (type === 'updated' && mutation.state.status === 'success' && mutation.meta?.movesRoster)
        void keepRosters('now');
    }),
    startDepositSender({
      token,
      userId: user.id,
      onAccepted: (entry, stored) =>
        absorbDeposit(
          client,
          (useSession.getState().account ?? account).school.juzTable,
          entry,
          stored,
        ),
    }),
    () => useUnread.setState({ count: 0 }),
    () => client.clear(),
  ];
  return () => stops.forEach((stop) => stop());
}
