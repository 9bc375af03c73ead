import {
  api,
  formatRupiah,
  MINUTE_MS,
  monthAt,
  type FinanceFigures,
  type FinanceScope,
} from '@pondok/core';
import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useFormats } from '../../../lib/i18n/format';
import { useReply } from '../../../lib/queries/hooks';
import { useSchool } from '../../../lib/store/account';
import { useNow } from '../../../lib/useNow';
import { Card } from '../../ui/Card';
import { BarChart } from '../../ui/Charts';
import { Chips } from '../../ui/Chips';
import { Figure, Figures } from '../../ui/Figure';
import { MonthStepper } from '../../ui/MonthStepper';
import { Column } from '../../ui/Stack';

/** Undefined is every month. */
export function PeriodFilter({
  month,
  onChange,
}: {
  month: string | undefined;
  onChange: (month: string | undefined) => void;
}): ReactElement {
  const t = useT();
  const thisMonth = monthAt(useSchool(), useNow());
  return (
    <Column gap={4}>
      <Chips
        fill
        label={t('finance.period')}
        options={[
          { value: true, label: t('finance.byMonth') },
          { value: false, label: t('finance.allMonths') },
        ]}
        value={month !== undefined}
        onChange={(isMonthly) => onChange(isMonthly ? (month ?? thisMonth) : undefined)}
      />
      {month && <MonthStepper value={month} onChange={onChange} />}
    </Column>
  );
}

function sharePaid({ billed, outstanding }: FinanceFigures): string {
  return billed ? `${Math.floor((100 * (billed - outstanding)) / billed)}%` : '–';
}

export function FinanceSummary({
  totals,
  scope,
}: {
  totals: FinanceFigures;
  scope: FinanceScope;
}): ReactElement {
  const t = useT();
  const { date } = useFormats();
  const months = useReply(
    api.getFinanceMonths,
    { query: scope },
    { pollMs: MINUTE_MS, keepPrevious: true },
  ).data;
  return (
    <>
      <Figures>
        <Figure tone="blue" label={t('finance.billed')} value={formatRupiah(totals.billed)} />
        <Figure label={t('finance.paid')} value={formatRupiah(totals.paid)} />
        <Figure
          tone="red"
          label={t('finance.outstanding')}
          value={formatRupiah(totals.outstanding)}
        />
        <Figure tone="gold" label={t('finance.overpaid')} value={formatRupiah(totals.overpaid)} />
      </Figures>
      {months && (
        <Card title={t('finance.chart')} icon={IconChartBar}>
          <BarChart
            label={t('finance.chart')}
            bars={months.items.map((each) => ({
              label: date(`${each.month}-01`, 'MMM'),
              value: each.billed - each.outstanding,
              outOf: each.billed,
              caption: sharePaid(each),
            }))}
          />
        </Card>
      )}
    </>
  );
}
