import { api, type InboxItem } from '@pondok/core';
import IconBell from '@tabler/icons-react-native/IconBell';
import { use, type ReactElement } from 'react';
import { ListScreen } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { useT } from '../../lib/i18n';
import { useFormats } from '../../lib/i18n/format';
import { checkInbox, useUnread } from '../../lib/inbox';
import { wordingOf } from '../../lib/notices';
import { useAction, usePages } from '../../lib/queries/hooks';
import { useGo } from '../../lib/routes';
import { AccountContext } from '../../lib/store/account';

export function InboxScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const account = use(AccountContext)!;
  const { moment } = useFormats();
  const marking = useAction(api.markRead);
  const hasUnread = useUnread(({ count }) => count > 0);
  async function markRead(id?: string): Promise<void> {
    await marking.mutateAsync({ body: { id } });
    await checkInbox(account);
  }
  function open(item: InboxItem): void {
    if (!item.readAt) markRead(item.id).catch(() => {});
    go.to(...wordingOf(item).opens(item, account.user.role));
  }
  return (
    <ListScreen
      pages={usePages(api.listNotifications)}
      keyOf={({ id }) => id}
      empty={t('inbox.empty')}
      emptyIcon={IconBell}
      footer={
        hasUnread && (
          <Button
            kind="outline"
            needsSignal
            label={t('inbox.markAll')}
            onPress={() => markRead()}
          />
        )
      }
      renderItem={(item) => (
        <ListRow
          icon={wordingOf(item).icon}
          title={wordingOf(item).one(item)}
          lines={[moment(item.createdAt)]}
          trailing={!item.readAt && <Pill tone="gold" label={t('inbox.new')} />}
          onPress={() => open(item)}
        />
      )}
    />
  );
}
