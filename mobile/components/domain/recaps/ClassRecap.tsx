import {
  api,
  ATTENDANCE_MARKS,
  DEPOSIT_TYPES,
  MAX_PAGE_SIZE,
  type AttendanceTally,
  type DepositType,
  type RecapStudent,
} from '@pondok/core';
import { useEffect, type ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useDecimal } from '../../../lib/i18n/decimal';
import { useFormats } from '../../../lib/i18n/format';
import { usePages, type Pages } from '../../../lib/queries/hooks';
import { useSchool } from '../../../lib/store/account';
import { SPACE, themedStyles } from '../../../lib/theme';
import { Shareable } from '../../ui/Shareable';
import { Column } from '../../ui/Stack';
import { Empty, Pending } from '../../ui/States';
import { Text } from '../../ui/Text';
import { RecapTable, type RecapColumn } from './RecapTable';

export const RECAP_KINDS = ['recitation', 'attendance'] as const;
export type RecapKind = (typeof RECAP_KINDS)[number];

interface Period {
  classGroup: string;
  month: string;
}

interface Props<Item> extends Period {
  kind: RecapKind;
  pages: Pages<Item>;
  columns: RecapColumn<Item>[];
}

/** Shown only once every page is in, so that a shared image never lacks a row. */
function WholeRecap<Item extends RecapStudent>({
  kind,
  classGroup,
  month,
  pages,
  columns,
}: Props<Item>): ReactElement {
  const t = useT();
  const styles = useStyles();
  const school = useSchool();
  const formats = useFormats();
  const { items, hasMore, error, loadMore } = pages;
  useEffect(() => {
    if (!error) loadMore();
  });
  if (!items || hasMore) return <Pending {...pages} />;
  if (items.length === 0) return <Empty text={t('diniyah.noStudents')} />;
  const title = t(`recaps.heading.${kind}`);
  return (
    <Shareable fileName={`${title} ${classGroup} ${month}`.replace(/\W+/g, '-')}>
      <Column style={styles.sheet}>
        <Text variant="title" tone="green" role="heading">
          {title}
        </Text>
        <Text variant="strong">{`${school.name}\n${t('class')} ${classGroup} · ${formats.month(month)}`}</Text>
        <RecapTable columns={columns} items={items} />
      </Column>
    </Shareable>
  );
}

export function RecitationRecap(period: Period): ReactElement {
  const t = useT();
  const pages = usePages(api.getRecitationRecap, { query: { ...period, limit: MAX_PAGE_SIZE } });
  return (
    <WholeRecap<RecapStudent & Record<DepositType, number>>
      {...period}
      kind="recitation"
      pages={pages}
      columns={DEPOSIT_TYPES.map((type) => ({
        name: t(`deposit.${type}`),
        short: t(`recaps.short.${type}`),
        cellOf: (row) => row[type],
      }))}
    />
  );
}

export function AttendanceRecap(period: Period): ReactElement {
  const t = useT();
  const decimal = useDecimal();
  const pages = usePages(api.getAttendanceRecap, { query: { ...period, limit: MAX_PAGE_SIZE } });
  const columns: RecapColumn<RecapStudent & AttendanceTally>[] = ATTENDANCE_MARKS.map((mark) => ({
    name: t(`mark.${mark}`),
    short: t(`recaps.short.${mark}`),
    cellOf: (row) => row[mark],
  }));
  columns.push({
    name: t('recaps.attendance'),
    short: '%',
    cellOf: ({ percent }) => decimal(percent),
    wide: true,
  });
  return <WholeRecap {...period} kind="attendance" pages={pages} columns={columns} />;
}

// Not a `Card`: the web's snapshot smears a shadow across the picture.
const useStyles = themedStyles((colors) => ({
  sheet: { padding: SPACE.page, backgroundColor: colors.card },
}));
