import { isProblemCode, type RosterImportResult } from '@pondok/core';
import type { ReactElement } from 'react';
import { problemText, useT } from '../../../lib/i18n';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Figure, Figures } from '../../ui/Figure';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';

const FIELD_LABELS = {
  nis: 'students.nis',
  fullName: 'fullName',
  gender: 'students.gender',
  classGroup: 'class',
} as const;

function AndMore({ n }: { n: number }): ReactElement | null {
  const t = useT();
  return n > 0 ? <Text tone="grey">{t('import.more', { n })}</Text> : null;
}

export function ImportErrors({
  result: { errors, errorCount },
}: {
  result: RosterImportResult;
}): ReactElement {
  const t = useT();
  return (
    <>
      <Banner tone="red" text={t('import.errors', { n: errorCount })} />
      <Card>
        {errors.map(({ sheet, row, field, value, code, message }, index) => (
          <ListRow
            flat
            key={index}
            title={[sheet, t('import.row', { row }), field && t(FIELD_LABELS[field])]
              .filter(Boolean)
              .join(' · ')}
            lines={[value && `“${value}”`, isProblemCode(code) ? problemText(code) : message]}
          />
        ))}
        <AndMore n={errorCount - errors.length} />
      </Card>
    </>
  );
}

export function changeCount({ created, updated, unchanged }: RosterImportResult): number {
  return created + updated - unchanged;
}

function ChangeRow({
  change: { before, ...after },
}: {
  change: RosterImportResult['changes'][number];
}): ReactElement {
  const t = useT();
  const shown = (read: (student: typeof after) => string): string =>
    before && read(before) !== read(after) ? `${read(before)} → ${read(after)}` : read(after);
  const facts = [
    after.nis,
    shown(({ gender }) => t(`students.${gender}`)),
    shown(({ classGroup }) => classGroup),
  ];
  return (
    <ListRow
      flat
      title={shown(({ fullName }) => fullName)}
      lines={[facts.join(' · ')]}
      trailing={
        <Pill
          tone={before ? 'gold' : 'green'}
          label={t(before ? 'import.changed' : 'import.new')}
        />
      }
    />
  );
}

export function ImportChanges({
  result,
  isSaved,
}: {
  result: RosterImportResult;
  isSaved: boolean;
}): ReactElement {
  const t = useT();
  const { created, updated, unchanged, unlisted, changes } = result;
  const unsaved = changes.length ? 'import.notSaved' : 'import.nothingNew';
  return (
    <>
      <Banner tone={isSaved ? 'green' : 'blue'} text={t(isSaved ? 'import.saved' : unsaved)} />
      <Figures>
        <Figure narrow label={t('import.new')} value={created} />
        <Figure narrow tone="gold" label={t('import.changed')} value={updated - unchanged} />
        <Figure narrow tone="grey" label={t('import.unchanged')} value={unchanged} />
      </Figures>
      {unlisted > 0 && <Text tone="grey">{t('import.unlisted', { n: unlisted })}</Text>}
      {changes.length > 0 && (
        <Card>
          {changes.map((change) => (
            <ChangeRow key={change.nis} change={change} />
          ))}
          <AndMore n={changeCount(result) - changes.length} />
        </Card>
      )}
    </>
  );
}
