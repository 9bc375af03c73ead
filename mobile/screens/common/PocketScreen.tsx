import {
  api,
  formatRupiah,
  isUndoable,
  POCKET_DIRECTIONS,
  type PocketTransaction,
} from '@pondok/core';
import IconWallet from '@tabler/icons-react-native/IconWallet';
import { useState, type ReactElement } from 'react';
import { BalanceCard } from '../../components/domain/pocket/BalanceCard';
import { PocketRow } from '../../components/domain/pocket/PocketRow';
import { ChildSwitcher, WithStudent } from '../../components/domain/WithStudent';
import { ReasonSheet } from '../../components/forms/ReasonSheet';
import { ListScreen } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { useAction, usePages } from '../../lib/queries/hooks';
import { useGo } from '../../lib/routes';
import { useMay } from '../../lib/store/account';

function PocketOf({ studentId }: { studentId: string }): ReactElement {
  const t = useT();
  const go = useGo();
  const mayPost = useMay(api.addPocketTransaction);
  const undo = useAction(api.undoPocketTransaction);
  const [mistaken, setMistaken] = useState<PocketTransaction>();
  const pages = usePages(api.listPocketTransactions, { query: { studentId } });
  return (
    <>
      <ListScreen
        pages={pages}
        keyOf={({ id }) => id}
        empty={t('pocket.empty')}
        emptyIcon={IconWallet}
        renderItem={(entry) => (
          <PocketRow
            entry={entry}
            onPress={mayPost && isUndoable(entry) ? () => setMistaken(entry) : undefined}
          />
        )}
        header={
          <>
            <ChildSwitcher />
            {/* Where nothing could be loaded, the list says so for both. */}
            {(pages.items || !pages.error) && <BalanceCard studentId={studentId} />}
            {mayPost && Boolean(pages.items?.length) && (
              <Text variant="small" tone="grey">
                {t('pocket.undoHint')}
              </Text>
            )}
          </>
        }
        footer={
          mayPost && (
            <Row>
              {POCKET_DIRECTIONS.map((direction) => (
                <Button
                  grow
                  needsSignal
                  key={direction}
                  kind={direction === 'in' ? 'outline' : 'primary'}
                  label={t(`pocket.add.${direction}`)}
                  onPress={() => go.to('PocketEntry', { studentId, direction })}
                />
              ))}
            </Row>
          )
        }
      />
      {mistaken && (
        <ReasonSheet
          title={t('pocket.undo')}
          message={t('pocket.undoMessage', { amount: formatRupiah(mistaken.amount) })}
          submitLabel={t('pocket.undo')}
          onSubmit={(reason) => undo.mutateAsync({ params: { id: mistaken.id }, body: { reason } })}
          onClose={() => setMistaken(undefined)}
        />
      )}
    </>
  );
}

export function PocketScreen(): ReactElement {
  return <WithStudent>{(studentId) => <PocketOf studentId={studentId} />}</WithStudent>;
}
