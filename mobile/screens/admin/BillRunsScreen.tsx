import { api, formatRupiah, shiftMonth, type BillRun, type BillRunOutcome } from '@pondok/core';
import IconRepeat from '@tabler/icons-react-native/IconRepeat';
import { useState, type ReactElement } from 'react';
import { BillPill } from '../../components/domain/bills/BillRows';
import { RunPreviewSheet } from '../../components/domain/bills/RunPreviewSheet';
import { ReasonSheet } from '../../components/forms/ReasonSheet';
import { ListScreen } from '../../components/layout/ListScreen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { request } from '../../lib/http';
import { useT } from '../../lib/i18n';
import { useFormats } from '../../lib/i18n/format';
import { useAction, usePages, useReply } from '../../lib/queries/hooks';
import { useGo } from '../../lib/routes';
import { toast } from '../../lib/store/overlays';

function RepeatCard({ lastMonth }: { lastMonth: string }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const repeat = useAction(api.repeatTuition);
  const [preview, setPreview] = useState<BillRunOutcome>();
  const month = shiftMonth(lastMonth, 1);
  return (
    <Card title={t('run.tuitionOf', { month: formats.month(month) })} icon={IconRepeat}>
      <Text tone="grey">{t('run.repeatHint', { month: formats.month(lastMonth) })}</Text>
      <Button
        needsSignal
        label={t('run.repeat')}
        onPress={async () =>
          setPreview(await request(api.repeatTuition, { body: { month, preview: true } }))
        }
      />
      {preview && (
        <RunPreviewSheet
          preview={preview}
          onIssue={() => repeat.mutateAsync({ body: { month: preview.month } })}
          onClose={() => setPreview(undefined)}
        />
      )}
    </Card>
  );
}

export function BillRunsScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const { moment } = useFormats();
  const pages = usePages(api.listBillRuns);
  const school = useReply(api.getSchool).data;
  const voidRun = useAction(api.voidBillRun);
  const [mistaken, setMistaken] = useState<BillRun>();
  const lastMonth = pages.items
    ?.filter(
      ({ category, studentId, voidedAt }) => category === 'tuition' && !studentId && !voidedAt,
    )
    .map(({ month }) => month)
    .sort()
    .pop();
  return (
    <ListScreen
      pages={pages}
      keyOf={({ id }) => id}
      empty={t('run.none')}
      header={
        <>
          {school?.bankAccounts.length === 0 && <Banner text={t('bank.missing')} />}
          {lastMonth && <RepeatCard lastMonth={lastMonth} />}
          <Row>
            <Button
              grow
              kind="outline"
              label={t('discount.title')}
              onPress={() => go.to('Discounts')}
            />
            <Button
              grow
              kind="outline"
              label={t('bank.title')}
              onPress={() => go.to('BankAccounts')}
            />
          </Row>
          {mistaken && (
            <ReasonSheet
              title={mistaken.title}
              message={t('run.voidHint')}
              submitLabel={t('run.void')}
              onSubmit={async (reason) =>
                toast(
                  t(
                    'run.voided',
                    await voidRun.mutateAsync({ params: { id: mistaken.id }, body: { reason } }),
                  ),
                )
              }
              onClose={() => setMistaken(undefined)}
            />
          )}
        </>
      }
      renderItem={(run) => (
        <ListRow
          title={run.title}
          struck={Boolean(run.voidedAt)}
          lines={[
            `${run.studentName ?? run.classGroup ?? t('run.everyone')} · ${t('bill.count', { n: run.created })}`,
            t('bill.issuedBy', { name: run.createdByName, when: moment(run.createdAt) }),
          ]}
        >
          <Row spread wrap>
            <Text variant="strong">{formatRupiah(run.total)}</Text>
            {run.voidedAt ? (
              <BillPill status="void" />
            ) : (
              <Button
                needsSignal
                kind="plain"
                label={t('run.voidShort')}
                spokenLabel={`${t('run.void')}: ${run.title}`}
                onPress={() => setMistaken(run)}
              />
            )}
          </Row>
        </ListRow>
      )}
      footer={<Button needsSignal label={t('run.new')} onPress={() => go.to('NewBills')} />}
    />
  );
}
