import { api, PAYMENT_STATUSES } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import { TransferRow } from '../../components/domain/bills/BillRows';
import { ListScreen } from '../../components/layout/ListScreen';
import { Chips } from '../../components/ui/Chips';
import { useT } from '../../lib/i18n';
import { usePages } from '../../lib/queries/hooks';
import { useParams } from '../../lib/routes';

export function PaymentHistoryScreen(): ReactElement {
  const t = useT();
  const [status, setStatus] = useState(useParams<'PaymentHistory'>().status ?? 'confirmed');
  const options = PAYMENT_STATUSES.map((value) => ({ value, label: t(`payment.${value}`) }));
  return (
    <ListScreen
      pages={usePages(api.listTransfers, { query: { status } })}
      keyOf={({ id }) => id}
      empty={t('payment.none')}
      header={
        <Chips
          fill
          label={t('bill.status')}
          options={options}
          value={status}
          onChange={setStatus}
        />
      }
      renderItem={(transfer) => <TransferRow transfer={transfer} />}
    />
  );
}
