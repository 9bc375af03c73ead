import { api, billTermsOf, hasLivePayments, monthSetApart, type Bill } from '@pondok/core';
import type { ReactElement } from 'react';
import { BillTermsFields } from '../../components/domain/bills/BillTermsFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { StudentField } from '../../components/forms/StudentField';
import { Screen } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { Pending } from '../../components/ui/States';
import { useCheckedForm } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { useAction, useReply } from '../../lib/queries/hooks';
import { useGo, useParams } from '../../lib/routes';

function BillForm({ bill }: { bill: Bill }): ReactElement {
  const t = useT();
  const go = useGo();
  const edit = useAction(api.editBill);
  const isFixed = hasLivePayments(bill);
  const form = useCheckedForm(api.addBill.body, {
    defaults: { ...billTermsOf(bill), studentId: bill.studentId, month: monthSetApart(bill) },
    async onSubmit(body) {
      await edit.mutateAsync({ params: { id: bill.id }, body });
      go.back();
    },
  });
  return (
    <FormScreen form={form}>
      {isFixed ? (
        <Banner tone="blue" text={t('bill.fixed')} />
      ) : (
        <StudentField form={form} name="studentId" label={t('student')} />
      )}
      <BillTermsFields form={form} isAmountFixed={isFixed} />
    </FormScreen>
  );
}

export function BillEditorScreen(): ReactElement {
  const query = useReply(api.getBill, { params: useParams<'BillEditor'>() }, { pollMs: false });
  return query.data ? (
    <BillForm bill={query.data} />
  ) : (
    <Screen>
      <Pending {...query} />
    </Screen>
  );
}
