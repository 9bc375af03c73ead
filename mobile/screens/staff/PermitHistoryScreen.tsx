import {
  api,
  PERMIT_STATUSES,
  PERMIT_TYPES,
  type PermitStatus,
  type PermitType,
} from '@pondok/core';
import IconFilter from '@tabler/icons-react-native/IconFilter';
import { useState, type ReactElement } from 'react';
import { PermitRow } from '../../components/domain/permits/PermitRow';
import { useStudentFilters } from '../../components/domain/useStudentFilters';
import { DateRangeFilter, type DateRange } from '../../components/forms/DateFields';
import { ListScreen } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { Select } from '../../components/ui/Input';
import { Column, Pair, Row } from '../../components/ui/Stack';
import { useLanguage, useT } from '../../lib/i18n';
import { download, usePages } from '../../lib/queries/hooks';
import { useNow } from '../../lib/useNow';

export function PermitHistoryScreen(): ReactElement {
  const t = useT();
  const now = useNow();
  const language = useLanguage();
  const [students, studentControls] = useStudentFilters();
  const [type, setType] = useState<PermitType | ''>('');
  const [status, setStatus] = useState<PermitStatus | ''>('');
  const [range, setRange] = useState<DateRange>({});
  const [isNarrowing, setNarrowing] = useState(false);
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
  function toggleFilters(): void {
    setNarrowing(!isNarrowing);
    setType('');
    setStatus('');
    setRange({});
  }
  return (
    <ListScreen
      pages={pages}
      keyOf={({ id }) => id}
      empty={t(isFiltered ? 'noMatches' : 'permit.empty')}
      renderItem={(permit) => <PermitRow named permit={permit} now={now} />}
      header={
        <Column>
          {studentControls}
          {isNarrowing && (
            <>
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
            </>
          )}
          <Row>
            <Button
              grow
              kind="outline"
              icon={isNarrowing ? undefined : IconFilter}
              label={t(isNarrowing ? 'permit.clearFilters' : 'filters')}
              onPress={toggleFilters}
            />
            <Button
              grow
              needsSignal
              kind="outline"
              label={t('permit.export')}
              disabled={!pages.items?.length}
              onPress={() => download(api.exportPermits, { query: { ...query, language } })}
            />
          </Row>
        </Column>
      }
    />
  );
}
