import { raiseNotification } from './device/notifications';
import { checkInbox, pushGateway } from './inbox';
import { describeMessage } from './notices';
import { readStoredAccount } from './store/session';

const raising = new Set<Promise<void>>();

// One handler for the whole process, so that news rings once whether or not a screen is up.
pushGateway.onReceive((message) => {
  const raised = raiseNotification(describeMessage(message), message)
    .catch(() => {})
    .finally(() => raising.delete(raised));
  raising.add(raised);
});

export async function checkInboxInBackground(): Promise<void> {
  const account = await readStoredAccount();
  if (account) await checkInbox(account);
  await Promise.all(raising);
}
