import {
  api,
  PERMIT_STATUSES,
  PERMIT_TYPES,
  type PermitStatus,
  type PermitType,
} from '@pondok/core';
import IconFileSpreadsheet from '@tabler/icons-react-native/IconFileSpreadsheet';
import { useState, type ReactElement } from 'react';
import { PermitRow } from '../../components/domain/permits/PermitRow';
import { usePermitStudentFilters } from '../../components/domain/permits/usePermitStudentFilters';
import { DateRangeFilter, type DateRange } from '../../components/forms/DateFields';
import { ListScreen } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { Select } from '../../components/ui/Input';
import { Column, Pair } from '../../components/ui/Stack';
import { useLanguage, useT } from '../../lib/i18n';
import { download, usePages } from '../../lib/queries/hooks';
import { useNow } from '../../lib/useNow';

export function PermitHistoryScreen(): ReactElement {
  const t = useT();
  const now = useNow();
  const language = useLanguage();
  const [students, studentControls] = usePermitStudentFilters();
  const [type, setType] = useState<PermitType | ''>('');
  const [status, setStatus] = useState<PermitStatus | ''>('');
  const [range, setRange] = useState<DateRange>({});
  const query = { ...students, ...range, type: type || undefined, status: status || undefined };
  const isFiltered = Object.values(query).some(Boolean);
  const pages = usePages(api.listPermits, { query }, { fleeting: isFiltered, keepPrevious: true });
  const types = [
    { value: '' as const, label: t('permit.allTypes') },
    ...PERMIT_TYPES.map((value) => ({ value, label: t(`permit.type.${value}`) })),
  ];
  const statuses = [
    { value: '' as const, label: t('permit.allStatuses') },
    ...PERMIT_STATUSES.map((value) => ({ value, label: t(`permit.status.${value}`) })),
  ];
  return (
    <ListScreen
      pages={pages}
      keyOf={({ id }) => id}
      empty={t(isFiltered ? 'noMatches' : 'permit.empty')}
      renderItem={(permit) => <PermitRow named permit={permit} now={now} />}
      header={
        <Column>
          {studentControls}
          <Pair>
            <Select label={t('type')} options={types} value={type} onChange={setType} />

            <Select
              label={t('permit.status')}
              options={statuses}
              value={status}
              onChange={setStatus}
            />
          </Pair>
          <DateRangeFilter value={range} onChange={setRange} />
          <Button
            needsSignal
            kind="outline"
            icon={IconFileSpreadsheet}
            label={t('permit.export')}
            disabled={!pages.items?.length}
            onPress={() => download(api.exportPermits, { query: { ...query, language } })}
          />
        </Column>
      }
    />
  );
}
