import { api } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import { GradePill, useVoidLine } from '../../components/domain/memorisation/DepositRows';
import { PassageStrip } from '../../components/domain/memorisation/PassageStrip';
import { ReasonSheet } from '../../components/forms/ReasonSheet';
import { Screen } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card, Fact } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Stack';
import { Loaded } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { useFormats } from '../../lib/i18n/format';
import { useAction, useReply } from '../../lib/queries/hooks';
import { useGo, useParams } from '../../lib/routes';
import { useMay } from '../../lib/store/account';

export function DepositScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const { moment } = useFormats();
  const voidLine = useVoidLine();
  const params = useParams<'Deposit'>();
  const query = useReply(api.getDeposit, { params });
  const strikeOut = useAction(api.voidDeposit);
  const [isVoiding, setVoiding] = useState(false);
  const footer = useMay(api.voidDeposit) && query.data && !query.data.voidedAt && (
    <Row>
      <Button
        grow
        needsSignal
        kind="danger"
        label={t('deposit.void')}
        onPress={() => setVoiding(true)}
      />
      <Button
        grow
        needsSignal
        label={t('deposit.correct')}
        onPress={() => go.to('DepositEntry', { corrects: params.id })}
      />
    </Row>
  );
  return (
    <Screen footer={footer}>
      <Loaded query={query}>
        {(deposit) => (
          <Card title={deposit.studentName} aside={<GradePill grade={deposit.grade} />}>
            {deposit.voidedAt && <Banner tone="grey" text={voidLine(deposit)!} />}
            <PassageStrip passage={deposit} struck={Boolean(deposit.voidedAt)} />
            <Fact label={t('type')}>{t(`deposit.${deposit.type}`)}</Fact>
            <Fact label={t('deposit.heardAt')}>{moment(deposit.recordedAt)}</Fact>
            <Fact label={t('deposit.heardBy')}>{deposit.recordedByName}</Fact>
            {deposit.note ? (
              <Column gap={0}>
                <Text tone="grey">{t('note')}</Text>
                <Text>{deposit.note}</Text>
              </Column>
            ) : null}
            {deposit.replacesId && (
              <Button
                kind="plain"
                label={t('deposit.replaces')}
                onPress={() => go.to('Deposit', { id: deposit.replacesId! })}
              />
            )}
          </Card>
        )}
      </Loaded>
      {isVoiding && (
        <ReasonSheet
          title={t('deposit.voidTitle')}
          submitLabel={t('deposit.voidSubmit')}
          presets={[t('deposit.voidTwice'), t('deposit.voidMistake')]}
          onSubmit={(reason) => strikeOut.mutateAsync({ params, body: { reason } })}
          onClose={() => setVoiding(false)}
        />
      )}
    </Screen>
  );
}
