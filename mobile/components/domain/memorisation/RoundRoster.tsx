import IconCircle from '@tabler/icons-react-native/IconCircle';
import IconCircleCheckFilled from '@tabler/icons-react-native/IconCircleCheckFilled';
import type { ReactElement } from 'react';
import type { Round } from '../../../lib/classRound';
import { useT } from '../../../lib/i18n';
import { useDepositQueue } from '../../../lib/store/depositQueue';
import { useColors } from '../../../lib/theme';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { Column } from '../../ui/Stack';

/** Who has and has not recited today. A tap takes that student next. */
export function RoundRoster({
  round,
  onTaken,
}: {
  round: Round;
  onTaken: () => void;
}): ReactElement {
  const t = useT();
  const colors = useColors();
  const entries = useDepositQueue((queue) => queue.entries);
  const waiting = new Set(
    entries
      .filter(({ undo, refusal }) => !undo && !refusal)
      .map(({ deposit }) => deposit.studentId),
  );
  return (
    <Card>
      <Column gap={0}>
        {round.roster.map((student) => {
          const hasRecited = round.hasRecited(student);
          const heard = waiting.has(student.id)
            ? (['gold', 'queue.waiting'] as const)
            : (['green', 'round.recited'] as const);
          const unheard = round.isAway(student)
            ? (['blue', 'round.away'] as const)
            : (['grey', 'round.notYet'] as const);
          const [tone, label] = hasRecited ? heard : unheard;
          return (
            <ListRow
              flat
              key={student.id}
              title={student.fullName}
              leading={
                hasRecited ? (
                  <IconCircleCheckFilled size={22} color={colors.primary} />
                ) : (
                  <IconCircle size={22} color={colors.inputBorder} />
                )
              }
              trailing={<Pill tone={tone} label={t(label)} />}
              onPress={() => {
                round.take(student);
                onTaken();
              }}
            />
          );
        })}
      </Column>
    </Card>
  );
}
