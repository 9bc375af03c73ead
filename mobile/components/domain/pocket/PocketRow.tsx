import { formatRupiah, signedAmountOf, type PocketTransaction } from '@pondok/core';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useFormats } from '../../../lib/i18n/format';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';

interface Props {
  entry: PocketTransaction;
  /** In a list of several students. */
  named?: boolean;
  onPress?: () => void;
}

export function PocketRow({ entry, named, onPress }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const isTopUp = entry.direction === 'in';
  const purpose = entry.note || t(`pocket.${entry.direction}`);
  return (
    <ListRow
      title={named ? entry.studentName : purpose}
      lines={[named && purpose, formats.moment(entry.createdAt), !named && entry.createdByName]}
      onPress={onPress}
      trailing={
        <>
          <Text variant="strong" tone={isTopUp ? 'green' : 'red'}>
            {(isTopUp ? '+' : '') + formatRupiah(signedAmountOf(entry))}
          </Text>
          {entry.reversedAt && <Pill tone="grey" label={t('pocket.undone')} />}
          {entry.reversesId && <Pill tone="gold" label={t('pocket.correction')} />}
        </>
      }
    />
  );
}
