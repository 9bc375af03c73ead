import { api } from '@pondok/core';
import IconReceipt from '@tabler/icons-react-native/IconReceipt';
import { useState, type ReactElement } from 'react';
import { BillRow } from '../../components/domain/bills/BillRows';
import { FinanceSummary, PeriodFilter } from '../../components/domain/bills/FinanceSummary';
import { ListScreen } from '../../components/layout/ListScreen';
import { useT } from '../../lib/i18n';
import { usePages, useReply } from '../../lib/queries/hooks';
import { useParams, useTitle } from '../../lib/routes';

export function StudentFinanceScreen(): ReactElement {
  const t = useT();
  const params = useParams<'StudentFinance'>();
  const [month, setMonth] = useState(params.month);
  const query = { studentId: params.studentId, month };
  const recap = useReply(api.getFinanceRecap, { query }, { keepPrevious: true }).data;
  useTitle(recap?.items[0]?.studentName);
  return (
    <ListScreen
      pages={usePages(api.listBills, { query })}
      keyOf={({ id }) => id}
      empty={t('bill.none')}
      emptyIcon={IconReceipt}
      header={
        <>
          <PeriodFilter month={month} onChange={setMonth} />
          {recap && <FinanceSummary totals={recap.totals} scope={query} />}
        </>
      }
      renderItem={(bill) => <BillRow bill={bill} />}
    />
  );
}
