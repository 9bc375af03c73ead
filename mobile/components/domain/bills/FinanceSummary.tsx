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
import { BarChart, type Bar } from '../../ui/Charts';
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

/** In whole percent, rounded down so that 100 means nothing is owed. */
function sharePaid({ billed, outstanding }: FinanceFigures): Omit<Bar, 'label'> {
  if (!billed) return { value: 0, caption: '–' };
  const value = Math.floor((100 * (billed - outstanding)) / billed);
  return { value, outOf: 100, caption: `${value}%` };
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
          tone={totals.outstanding ? 'red' : 'grey'}
          label={t('finance.outstanding')}
          value={formatRupiah(totals.outstanding)}
        />
        <Figure
          tone={totals.overpaid ? 'gold' : 'grey'}
          label={t('finance.overpaid')}
          value={formatRupiah(totals.overpaid)}
        />
      </Figures>
      {months?.items.some(({ billed }) => billed > 0) && (
        <Card title={t('finance.chart')} icon={IconChartBar}>
          <BarChart
            label={t('finance.chart')}
            bars={months.items.map((each) => ({
              label: date(`${each.month}-01`, 'MMM'),
              ...sharePaid(each),
            }))}
          />
        </Card>
      )}
    </>
  );
}
