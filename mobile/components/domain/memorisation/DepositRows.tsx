import { describePassage, type Deposit, type DepositGrade } from '@pondok/core';
import type { ReactElement } from 'react';
import { problemText, useT } from '../../../lib/i18n';
import { useFormats } from '../../../lib/i18n/format';
import { useGo } from '../../../lib/routes';
import type { QueueEntry } from '../../../lib/store/depositQueue';
import type { Tone } from '../../../lib/theme';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';

const GRADE_TONES: Record<DepositGrade, Tone> = { A: 'green', B: 'green', C: 'gold', D: 'red' };

export function GradePill({ grade }: { grade: DepositGrade }): ReactElement {
  const t = useT();
  return <Pill tone={GRADE_TONES[grade]} label={`${grade} · ${t(`deposit.${grade}`)}`} />;
}

export function useVoidLine(): (deposit: Deposit) => string | null {
  const t = useT();
  const { moment } = useFormats();
  return ({ voidedAt, voidedByName: name, voidReason: reason }) =>
    voidedAt && t('deposit.voidedBy', { name, reason, when: moment(voidedAt) });
}

interface Props {
  deposit: Deposit;
  /** The row above; a new day gets a heading. */
  previous: Deposit | undefined;
  /** In a list of many students. */
  named?: boolean;
  flat?: boolean;
}

export function DepositRow({ deposit, previous, named, flat }: Props): ReactElement {
  const t = useT();
  const go = useGo();
  const { day, time } = useFormats();
  const voidLine = useVoidLine();
  const dayOf = ({ recordedAt }: Deposit): string => day(recordedAt, 'EEEE, d MMM yyyy');
  return (
    <>
      {(!previous || dayOf(previous) !== dayOf(deposit)) && (
        <Text variant="label" tone="green">
          {dayOf(deposit)}
        </Text>
      )}
      <ListRow
        flat={flat}
        title={describePassage(deposit)}
        struck={Boolean(deposit.voidedAt)}
        lines={[
          named && deposit.studentName,
          `${t(`deposit.${deposit.type}`)} · ${time(deposit.recordedAt)}`,
          voidLine(deposit),
        ]}
        trailing={
          deposit.voidedAt ? (
            <Pill tone="grey" label={t('deposit.voided')} />
          ) : (
            <GradePill grade={deposit.grade} />
          )
        }
        onPress={() => go.to('Deposit', { id: deposit.id })}
      >
        {deposit.note ? (
          <Text variant="small" numberOfLines={3}>
            {deposit.note}
          </Text>
        ) : null}
      </ListRow>
    </>
  );
}

export function WaitingRow({
  entry,
  ...row
}: { entry: QueueEntry } & Pick<
  React.ComponentProps<typeof ListRow>,
  'flat' | 'actions' | 'onPress'
>): ReactElement {
  const t = useT();
  const { moment } = useFormats();
  const { deposit, refusal, undo, studentName } = entry;
  const state = refusal ? 'queue.refused' : undo ? 'queue.undoing' : 'queue.waiting';
  return (
    <ListRow
      {...row}
      title={describePassage(deposit)}
      struck={Boolean(undo)}
      lines={[
        !row.flat && studentName,
        `${t(`deposit.${deposit.type}`)} · ${deposit.grade} · ${moment(deposit.recordedAt)}`,
      ]}
      trailing={<Pill tone={refusal ? 'red' : 'gold'} label={t(state)} />}
    >
      {refusal && (
        <Text variant="small" tone="red">
          {problemText(refusal)}
        </Text>
      )}
    </ListRow>
  );
}
