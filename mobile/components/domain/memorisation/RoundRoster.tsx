import IconCircle from '@tabler/icons-react-native/IconCircle';
import IconCircleCheckFilled from '@tabler/icons-react-native/IconCircleCheckFilled';
import {
  memo,
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  type ReactElement,
} from 'react';
import type { Round } from '../../../lib/classRound';
import { useT } from '../../../lib/i18n';
import { useDepositQueue } from '../../../lib/store/depositQueue';
import { useColors } from '../../../lib/theme';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { Column } from '../../ui/Stack';

const STANDINGS = {
  waiting: { tone: 'gold', label: 'queue.waiting', isHeard: true },
  recited: { tone: 'green', label: 'round.recited', isHeard: true },
  away: { tone: 'blue', label: 'round.away', isHeard: false },
  notYet: { tone: 'grey', label: 'round.notYet', isHeard: false },
} as const;

interface RowProps {
  id: string;
  name: string;
  standing: keyof typeof STANDINGS;
  onTake: (id: string) => void;
}

// Memoised, or each tap on a grade would redraw the whole class.
const RosterRow = memo(function RosterRow({ id, name, standing, onTake }: RowProps): ReactElement {
  const t = useT();
  const colors = useColors();
  const { tone, label, isHeard } = STANDINGS[standing];
  return (
    <ListRow
      flat
      title={name}
      leading={
        isHeard ? (
          <IconCircleCheckFilled size={22} color={colors.primary} />
        ) : (
          <IconCircle size={22} color={colors.inputBorder} />
        )
      }
      trailing={<Pill tone={tone} label={t(label)} />}
      onPress={() => onTake(id)}
    />
  );
});

/** Who has and has not recited today. A tap takes that student next. */
export function RoundRoster({
  round,
  onTaken,
}: {
  round: Round;
  onTaken: () => void;
}): ReactElement {
  const latest = useRef({ round, onTaken });
  useLayoutEffect(() => {
    latest.current = { round, onTaken };
  });
  const take = useCallback((id: string) => {
    const { round: now } = latest.current;
    now.take(now.roster.find((student) => student.id === id)!);
    latest.current.onTaken();
  }, []);
  // The roster is below the fold, so it follows a save by a frame.
  const entries = useDeferredValue(useDepositQueue((queue) => queue.entries));
  const { roster, isAway, hasRecited } = useDeferredValue(round);
  const waiting = new Set(
    entries
      .filter(({ undo, refusal }) => !undo && !refusal)
      .map(({ deposit }) => deposit.studentId),
  );
  return (
    <Card>
      <Column gap={0}>
        {roster.map((student) => {
          const heard = waiting.has(student.id) ? 'waiting' : 'recited';
          const unheard = isAway(student) ? 'away' : 'notYet';
          return (
            <RosterRow
              key={student.id}
              id={student.id}
              name={student.fullName}
              standing={hasRecited(student) ? heard : unheard}
              onTake={take}
            />
          );
        })}
      </Column>
    </Card>
  );
}
