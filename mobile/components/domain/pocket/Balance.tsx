import { formatRupiah } from '@pondok/core';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function Balance({ amount }: { amount: number }): ReactElement {
  const t = useT();
  return (
    <Row spread wrap>
      <Text tone="grey">{t('pocket.balance')}</Text>
      <Text variant="figure" tone="green">
        {formatRupiah(amount)}
      </Text>
    </Row>
  );
}
