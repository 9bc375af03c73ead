import IconCloudCheck from '@tabler/icons-react-native/IconCloudCheck';
import type { ReactElement } from 'react';
import { WaitingRow } from '../../components/domain/memorisation/DepositRows';
import { ListScreen, wholeList } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { useT } from '../../lib/i18n';
import { useGo } from '../../lib/routes';
import { changeEntry, useDepositQueue } from '../../lib/store/depositQueue';
import { ask } from '../../lib/store/overlays';

export function QueueScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const entries = useDepositQueue((queue) => queue.entries);
  async function discard(id: string): Promise<void> {
    const question = {
      title: t('queue.discardTitle'),
      message: t('queue.discardMessage'),
      action: t('form.discard'),
      danger: true,
    };
    if (await ask(question)) await changeEntry(id, () => undefined);
  }
  return (
    <ListScreen
      pages={wholeList(
        [...entries].sort((left, right) => Number(!left.refusal) - Number(!right.refusal)),
      )}
      keyOf={({ deposit }) => deposit.id}
      empty={t('queue.empty')}
      emptyIcon={IconCloudCheck}
      renderItem={(entry) => (
        <WaitingRow
          entry={entry}
          actions={
            entry.refusal && (
              <>
                <Button
                  grow
                  kind="danger"
                  label={t('form.discard')}
                  onPress={() => discard(entry.deposit.id)}
                />
                <Button
                  grow
                  label={t('queue.fix')}
                  onPress={() => go.to('DepositEntry', { fixes: entry.deposit.id })}
                />
              </>
            )
          }
        />
      )}
    />
  );
}
