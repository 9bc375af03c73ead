import { api, formatRupiah, MINUTE_MS } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import { ClassFilter } from '../../components/domain/ClassFilter';
import { ListScreen } from '../../components/layout/ListScreen';
import { Figure, Figures } from '../../components/ui/Figure';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { usePages } from '../../lib/queries/hooks';
import { useGo } from '../../lib/routes';

export function ArrearsScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const [classGroup, setClassGroup] = useState<string>();
  const pages = usePages(api.listArrears, { query: { classGroup } }, { pollMs: MINUTE_MS });
  return (
    <ListScreen
      pages={pages}
      keyOf={({ studentId }) => studentId}
      empty={t('arrears.none')}
      header={
        <>
          <ClassFilter value={classGroup} onChange={setClassGroup} />
          <Figures>
            {pages.first?.ages.map(({ fromDays, amount }, index, ages) => {
              const older = ages[index + 1];
              const label = older
                ? t('arrears.between', { from: fromDays, to: older.fromDays - 1 })
                : t('arrears.over', { n: fromDays - 1 });
              return (
                <Figure
                  key={fromDays}
                  tone={amount === 0 ? 'grey' : index === 0 ? 'gold' : 'red'}
                  label={label}
                  value={formatRupiah(amount)}
                />
              );
            })}
          </Figures>
        </>
      }
      renderItem={(row) => (
        <ListRow
          title={row.studentName}
          lines={[
            `${row.classGroup} · ${t('bill.count', { n: row.bills })}`,
            !row.active && t('students.inactive'),
          ]}
          trailing={
            <>
              <Text variant="strong">{formatRupiah(row.amount)}</Text>
              <Pill tone="red" label={t('arrears.days', { n: row.daysOverdue })} />
            </>
          }
          onPress={() => go.to('StudentBills', { studentId: row.studentId })}
        />
      )}
    />
  );
}
