import {
  api,
  formatRupiah,
  MINUTE_MS,
  monthAt,
  shiftDate,
  shiftMonth,
  type FinanceScope,
} from '@pondok/core';
import IconClockExclamation from '@tabler/icons-react-native/IconClockExclamation';
import IconFileSpreadsheet from '@tabler/icons-react-native/IconFileSpreadsheet';
import { useState, type ReactElement } from 'react';
import { BillPill } from '../../components/domain/bills/BillRows';
import { FinanceSummary, PeriodFilter } from '../../components/domain/bills/FinanceSummary';
import { useStudentFilters } from '../../components/domain/useStudentFilters';
import { ListScreen } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useLanguage, useT } from '../../lib/i18n';
import { download, POLL_MS, usePages } from '../../lib/queries/hooks';
import { useGo } from '../../lib/routes';
import { useSchool } from '../../lib/store/account';
import { useNow } from '../../lib/useNow';

function Exports({ month, classGroup }: FinanceScope): ReactElement {
  const t = useT();
  const language = useLanguage();
  const days = month && { from: `${month}-01`, to: shiftDate(`${shiftMonth(month, 1)}-01`, -1) };
  return (
    <Card title={t('finance.export')} icon={IconFileSpreadsheet}>
      <Row>
        <Button
          grow
          needsSignal
          kind="outline"
          label={t('finance.exportRecap')}
          onPress={() =>
            download(api.exportFinanceRecap, { query: { month, classGroup, language } })
          }
        />
        <Button
          grow
          needsSignal
          kind="outline"
          label={t('finance.exportPayments')}
          onPress={() =>
            download(api.exportPayments, { query: { ...(days || {}), classGroup, language } })
          }
        />
      </Row>
    </Card>
  );
}

export function FinanceScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const [month, setMonth] = useState<string | undefined>(monthAt(useSchool(), useNow()));
  const [{ q, classGroup }, studentFilters] = useStudentFilters();
  const scope = { month, classGroup };
  const pages = usePages(
    api.getFinanceRecap,
    { query: { ...scope, q } },
    { keepPrevious: true, fleeting: Boolean(q), pollMs: month ? POLL_MS : MINUTE_MS },
  );
  return (
    <ListScreen
      pages={pages}
      keyOf={({ studentId }) => studentId}
      empty={t(q ? 'noMatches' : 'students.empty')}
      header={
        <>
          <PeriodFilter month={month} onChange={setMonth} />
          {studentFilters}
          {/* A search's results come right under its box, clear of the keyboard. */}
          {!q && (
            <>
              {pages.first && <FinanceSummary totals={pages.first.totals} scope={scope} />}
              <Button
                kind="outline"
                icon={IconClockExclamation}
                label={t('arrears.byAge')}
                onPress={() => go.to('Arrears')}
              />
              <Exports {...scope} />
            </>
          )}
        </>
      }
      renderItem={({ studentId, studentName, billed, paid, outstanding, ...student }) => (
        <ListRow
          title={`${studentName} · ${student.classGroup}`}
          lines={[
            `${t('finance.billed')} ${formatRupiah(billed)}`,
            `${t('finance.paid')} ${formatRupiah(paid)}`,
            !student.active && t('students.inactive'),
          ]}
          trailing={
            outstanding > 0 ? (
              <Text variant="strong" tone="red">
                {formatRupiah(outstanding)}
              </Text>
            ) : (
              billed > 0 && <BillPill status="paid" />
            )
          }
          onPress={() => go.to('StudentFinance', { studentId, ...(month && { month }) })}
        />
      )}
    />
  );
}
