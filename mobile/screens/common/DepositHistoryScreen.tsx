import { api, DEPOSIT_TYPES, JUZ_NUMBERS, type DepositType } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import { DepositRow } from '../../components/domain/memorisation/DepositRows';
import { DateRangeFilter, type DateRange } from '../../components/forms/DateFields';
import { Labelled } from '../../components/forms/Labelled';
import { ListScreen } from '../../components/layout/ListScreen';
import { Select } from '../../components/ui/Input';
import { Column, Pair } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { usePages } from '../../lib/queries/hooks';
import { useParams } from '../../lib/routes';
import { useUser } from '../../lib/store/account';
import { useRosterEntry } from '../../lib/store/roster';

export function DepositHistoryScreen(): ReactElement {
  const t = useT();
  const { studentId, ...params } = useParams<'DepositHistory'>();
  const [type, setType] = useState<DepositType | ''>('');
  const [juz, setJuz] = useState(Number(params.juz) || 0);
  const [range, setRange] = useState<DateRange>({});
  const isFiltered = Boolean(type || juz || range.from || range.to);
  const query = { studentId, type: type || undefined, juz: juz || undefined, ...range };
  const pages = usePages(api.listDeposits, { query }, { fleeting: isFiltered });
  const { students } = useUser();
  const enrolled = useRosterEntry(studentId);
  const name = (enrolled ?? students.find(({ id }) => id === studentId))?.fullName;
  const types = [
    { value: '' as const, label: t('all') },
    ...DEPOSIT_TYPES.map((value) => ({ value, label: t(`deposit.${value}`) })),
  ];
  const juzOptions = [
    { value: 0, label: t('all') },
    ...JUZ_NUMBERS.map((value) => ({ value, label: t('juzNumber', { juz: value }) })),
  ];
  return (
    <ListScreen
      pages={pages}
      keyOf={({ id }) => id}
      empty={t(isFiltered ? 'noMatches' : 'deposit.empty')}
      renderItem={(deposit, previous) => (
        <Column gap={4}>
          <DepositRow deposit={deposit} previous={previous} named={!studentId} />
        </Column>
      )}
      header={
        <>
          {name && <Text variant="title">{name}</Text>}
          <Pair>
            <Labelled label={t('type')}>
              <Select label={t('type')} options={types} value={type} onChange={setType} />
            </Labelled>

            <Labelled label={t('juz')}>
              <Select label={t('juz')} options={juzOptions} value={juz} onChange={setJuz} />
            </Labelled>
          </Pair>
          <DateRangeFilter value={range} onChange={setRange} />
        </>
      }
    />
  );
}
