import { api, BILL_STATUSES, type BillStatus } from '@pondok/core';
import IconReceipt from '@tabler/icons-react-native/IconReceipt';
import { useState, type ReactElement } from 'react';
import { ClassFilter } from '../../components/domain/ClassFilter';
import { BillRow } from '../../components/domain/bills/BillRows';
import { PeriodFilter } from '../../components/domain/bills/FinanceSummary';
import { ListScreen } from '../../components/layout/ListScreen';
import { SearchBox, Select } from '../../components/ui/Input';
import { Pair } from '../../components/ui/Stack';
import { useT } from '../../lib/i18n';
import { usePages } from '../../lib/queries/hooks';

export function AllBillsScreen(): ReactElement {
  const t = useT();
  const [q, setSearch] = useState('');
  const [status, setStatus] = useState<BillStatus | ''>('');
  const [classGroup, setClassGroup] = useState<string>();
  const [month, setMonth] = useState<string>();
  const query = { q, month, classGroup, status: status || undefined };
  const statuses = BILL_STATUSES.map((value) => ({ value, label: t(`bill.${value}`) }));
  return (
    <ListScreen
      pages={usePages(api.listBills, { query }, { keepPrevious: true, fleeting: Boolean(q) })}
      keyOf={({ id }) => id}
      empty={t('bill.none')}
      emptyIcon={IconReceipt}
      header={
        <>
          <SearchBox label={t('students.search')} onSearch={setSearch} />
          <Pair>
            <Select<BillStatus | ''>
              label={t('bill.status')}
              options={[{ value: '', label: t('bill.anyStatus') }, ...statuses]}
              value={status}
              onChange={setStatus}
            />

            <ClassFilter value={classGroup} onChange={setClassGroup} />
          </Pair>
          <PeriodFilter month={month} onChange={setMonth} />
        </>
      }
      renderItem={(bill) => <BillRow named bill={bill} />}
    />
  );
}
