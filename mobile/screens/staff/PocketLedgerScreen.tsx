import { api } from '@pondok/core';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconWallet from '@tabler/icons-react-native/IconWallet';
import { useState, type ReactElement } from 'react';
import { PocketRow } from '../../components/domain/pocket/PocketRow';
import { StudentSheet } from '../../components/forms/StudentField';
import { ListScreen } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { usePages } from '../../lib/queries/hooks';
import { useGo } from '../../lib/routes';

export function PocketLedgerScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const [isChoosing, setChoosing] = useState(false);
  const open = (studentId: string): void => go.to('Pocket', { studentId });
  return (
    <>
      <ListScreen
        pages={usePages(api.listPocketTransactions)}
        keyOf={({ id }) => id}
        empty={t('pocket.empty')}
        emptyIcon={IconWallet}
        renderItem={(entry) => (
          <PocketRow named entry={entry} onPress={() => open(entry.studentId)} />
        )}
        header={
          <Text variant="title" role="heading">
            {t('pocket.latest')}
          </Text>
        }
        footer={
          <Button icon={IconSearch} label={t('pocket.find')} onPress={() => setChoosing(true)} />
        }
      />
      {isChoosing && (
        <StudentSheet onPick={({ id }) => open(id)} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
