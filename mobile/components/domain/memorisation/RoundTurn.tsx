import {
  DEPOSIT_GRADES,
  DEPOSIT_TYPES,
  describePassage,
  type DepositGrade,
  type DepositType,
  type Passage,
  type RosterEntry,
} from '@pondok/core';
import { memo, useState, type ReactElement } from 'react';
import type { Round } from '../../../lib/classRound';
import { problemText, useT } from '../../../lib/i18n';
import { Labelled } from '../../forms/Labelled';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { Input } from '../../ui/Input';
import { Pill } from '../../ui/Pill';
import { Sheet } from '../../ui/Sheet';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';
import { AyahSteppers, PassagePlace } from './PassageInputs';
import { isWhole, PassageStrip } from './PassageStrip';

/** What the teacher has set for the student whose turn it is. */
export interface Turn {
  passage: Partial<Passage>;
  grade?: DepositGrade;
  note: string;
}

interface Props {
  round: Round;
  student: RosterEntry;
  turn: Turn;
  onChange: (changes: Partial<Turn>) => void;
}

// Memoised, since the type stays the same from student to student.
const TypeChips = memo(function TypeChips(choice: {
  value: DepositType;
  onChange: (type: DepositType) => void;
}): ReactElement {
  const t = useT();
  const options = DEPOSIT_TYPES.map((value) => ({ value, label: t(`deposit.${value}`) }));
  return <Chips fill label={t('type')} options={options} {...choice} />;
});

export function TurnCard({ round, student, turn, onChange }: Props): ReactElement {
  const t = useT();
  const [isAdjusting, setAdjusting] = useState(false);
  const last = student.bookmark.last[round.type];
  const { passage } = turn;
  const inputs = {
    value: passage,
    onChange: (changed: Partial<Passage>) => onChange({ passage: changed }),
    errors: passage.surah && !isWhole(passage) ? { ayahEnd: problemText('ayah_out_of_range') } : {},
    backward: last?.heading === 'backward',
  };
  return (
    <Card>
      <Row top>
        <Column grow gap={0}>
          <Text variant="title" role="heading" aria-live="polite">
            {student.fullName}
          </Text>
          <Text variant="small" tone="grey">
            {student.nis} ·{' '}
            {last
              ? t('round.last', { passage: describePassage(last), grade: last.grade })
              : t('round.first')}
          </Text>
        </Column>
        {round.isAway(student) && <Pill tone="blue" label={t('round.away')} />}
      </Row>
      <TypeChips value={round.type} onChange={round.setType} />
      {isWhole(passage) && (
        <Touch
          aria-label={`${describePassage(passage)}. ${t('round.adjust')}`}
          onPress={() => setAdjusting(true)}
        >
          <PassageStrip passage={passage} />
        </Touch>
      )}
      <AyahSteppers {...inputs} />
      <Button
        kind="plain"
        label={turn.note || t('round.adjust')}
        onPress={() => setAdjusting(true)}
      />
      {isAdjusting && (
        <Sheet title={student.fullName} onClose={() => setAdjusting(false)}>
          <PassagePlace {...inputs} />
          <AyahSteppers {...inputs} />
          <Labelled label={t('note')}>
            <Input
              label={t('note')}
              value={turn.note}
              onChangeText={(note) => onChange({ note })}
              maxLength={500}
              multiline
            />
          </Labelled>
          <Button label={t('done')} onPress={() => setAdjusting(false)} />
        </Sheet>
      )}
    </Card>
  );
}

export function TurnButtons({
  round,
  turn,
  onChange,
  onSave,
}: Props & { onSave: () => Promise<void> }): ReactElement {
  const t = useT();
  return (
    <>
      <Chips
        fill
        label={t('deposit.grade')}
        options={DEPOSIT_GRADES.map((value) => ({
          value,
          label: value,
          caption: t(`deposit.${value}`),
        }))}
        value={turn.grade}
        onChange={(grade) => onChange({ grade })}
      />
      <Row>
        <Button kind="outline" label={t('round.skip')} onPress={round.skip} />
        <Button
          grow
          label={t('round.saveNext')}
          disabled={!turn.grade || !isWhole(turn.passage)}
          onPress={onSave}
        />
      </Row>
    </>
  );
}
