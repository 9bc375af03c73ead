import { api } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ProofViewer } from '../../components/domain/bills/ProofViewer';
import { ReverseButton, ReviewActions } from '../../components/domain/bills/ReviewActions';
import { TransferFacts } from '../../components/domain/bills/TransferFacts';
import { Screen, ScreenFrame, usePageStyles } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Pending } from '../../components/ui/States';
import { useT } from '../../lib/i18n';
import { usePages, useReply } from '../../lib/queries/hooks';
import { useStoredImage } from '../../lib/queries/images';
import { useGo, useParams, useTitle } from '../../lib/routes';
import { useMay } from '../../lib/store/account';
import { toast } from '../../lib/store/overlays';

/** One transfer. For an admin with proofs waiting, each decision brings up the next. */
export function TransferScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const page = usePageStyles();
  const mayDecide = useMay(api.confirmPayment);
  const [id, setId] = useState(useParams<'Transfer'>().id);
  const [decided, setDecided] = useState<string[]>([]);
  const queue = usePages(
    api.listTransfers,
    { query: { status: 'pending' } },
    { enabled: mayDecide },
  );
  const query = useReply(api.getTransfer, { params: { id } }, { fleeting: true });

  const waiting = queue.items?.filter((each) => !decided.includes(each.id)) ?? [];
  const place = waiting.findIndex((each) => each.id === id);
  const next = [...waiting.slice(place + 1), ...waiting].find((each) => each.id !== id);
  const transfer = query.data ?? waiting[place];
  const first = transfer?.parts[0];
  useStoredImage(first?.status === 'pending' ? next?.parts[0]!.proofUrl : undefined);
  const done = decided.filter((each) => !queue.items?.some((listed) => listed.id === each)).length;
  const position = { at: decided.length + place + 1, of: done + (queue.first?.waiting ?? 0) };
  useTitle(place < 0 ? t('payment.heading') : t('review.position', position));

  function moveOn(): void {
    setDecided([...decided, id]);
    toast(t(next ? 'review.saved' : 'review.allDone', { name: first?.studentName }));
    if (next) setId(next.id);
    else go.back();
  }

  if (!transfer || !first)
    return (
      <Screen>
        <Pending {...query} />
      </Screen>
    );
  const footer =
    mayDecide &&
    (first.status === 'pending' ? (
      <ReviewActions key={id} transfer={transfer} onDecided={moveOn} />
    ) : (
      (first.status === 'confirmed' || next) && (
        <>
          {first.status === 'confirmed' && <ReverseButton id={id} />}
          {next && (
            <Button kind="outline" label={t('review.next')} onPress={() => setId(next.id)} />
          )}
        </>
      )
    ));
  if (!first.proofUrl)
    return (
      <Screen footer={footer}>
        <Card>
          <TransferFacts transfer={transfer} />
        </Card>
      </Screen>
    );
  return (
    <ScreenFrame footer={footer}>
      <ProofViewer key={id} url={first.proofUrl} />
      <ScrollView
        tabIndex={0}
        style={styles.facts}
        contentContainerStyle={[page.readable, page.footer]}
      >
        <TransferFacts transfer={transfer} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ facts: { flexGrow: 0, maxHeight: '45%' } });
