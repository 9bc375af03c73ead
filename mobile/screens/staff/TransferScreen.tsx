import { api, type Payment } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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
import { useIsWide } from '../../lib/theme';

/** One transfer. For an admin with proofs waiting, each decision brings up the next. */
export function TransferScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const page = usePageStyles();
  const isWide = useIsWide();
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
  // Whoever came to a proof that was waiting may go on, even if a colleague decided it first.
  const [isReviewing, setReviewing] = useState(false);
  if (!isReviewing && first?.status === 'pending') setReviewing(true);
  const onward = isReviewing && next;
  const done = decided.filter((each) => !queue.items?.some((listed) => listed.id === each)).length;
  const position = { at: decided.length + place + 1, of: done + (queue.first?.waiting ?? 0) };
  useTitle(place < 0 ? t('payment.heading') : t('review.position', position));

  function moveOn({ status, studentName }: Payment): void {
    setDecided([...decided, id]);
    toast(next ? `${t(`payment.${status}`)}: ${studentName}` : t('review.allDone'));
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
      (first.status === 'confirmed' || onward) && (
        <>
          {first.status === 'confirmed' && <ReverseButton id={id} />}
          {onward && (
            <Button kind="outline" label={t('review.next')} onPress={() => setId(onward.id)} />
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
      <View key={id} style={[styles.whole, isWide && styles.sideBySide]}>
        <ProofViewer url={first.proofUrl} />
        <ScrollView
          tabIndex={0}
          style={isWide ? styles.beside : styles.beneath}
          contentContainerStyle={[page.readable, page.footer]}
        >
          <TransferFacts transfer={transfer} />
        </ScrollView>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  beneath: { flexGrow: 0, maxHeight: '50%' },
  beside: { flexGrow: 0, width: '40%' },
});
