import { api, formatRupiah, type Attention } from '@pondok/core';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useGo } from '../../../lib/routes';
import { useMay } from '../../../lib/store/account';
import { Figure } from '../../ui/Figure';

export function BillsFigures({ attention: { bills } }: { attention: Attention }): ReactElement {
  const t = useT();
  const go = useGo();
  const isReviewer = useMay(api.confirmPayment);
  return (
    <>
      <Figure
        tone="gold"
        label={t('review.waiting')}
        value={bills.proofsWaiting}
        onPress={() =>
          isReviewer
            ? go.to('Tabs', { screen: 'Money' })
            : go.to('PaymentHistory', { status: 'pending' })
        }
      />
      <Figure
        tone={bills.arrears ? 'red' : 'grey'}
        label={t('arrears.ofStudents', { n: bills.studentsInArrears })}
        value={formatRupiah(bills.arrears)}
        onPress={() => go.to('Arrears')}
      />
    </>
  );
}
