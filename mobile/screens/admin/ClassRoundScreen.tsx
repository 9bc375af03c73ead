import { check, newDepositSchema, suggestPassage } from '@pondok/core';
import IconAward from '@tabler/icons-react-native/IconAward';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { JuzCelebration } from '../../components/domain/memorisation/JuzCelebration';
import { NoClasses } from '../../components/domain/NoClasses';
import { QueueBanner } from '../../components/domain/memorisation/QueueBanner';
import { RoundRoster } from '../../components/domain/memorisation/RoundRoster';
import { TurnButtons, TurnCard, type Turn } from '../../components/domain/memorisation/RoundTurn';
import { Screen } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { Sheet } from '../../components/ui/Sheet';
import { Column } from '../../components/ui/Stack';
import { Empty } from '../../components/ui/States';
import { useClassOptions } from '../../components/domain/ClassFilter';
import { useClassRound, type Round } from '../../lib/classRound';
import { newId } from '../../lib/device/ids';
import { ApiError } from '../../lib/http';
import { useT } from '../../lib/i18n';
import { useRememberedClass } from '../../lib/queries/memorisation';
import { useTitle } from '../../lib/routes';
import { useSchool } from '../../lib/store/account';
import { usePreferences } from '../../lib/store/preferences';

function LastSaved({ round: { lastSaved, undo } }: { round: Round }): ReactElement | null {
  const t = useT();
  const [isCelebrating, setCelebrating] = useState(false);
  if (!lastSaved) return null;
  const {
    student: { fullName: name },
    deposit,
    completedJuz: juz,
  } = lastSaved;
  return (
    <Column gap={4}>
      <Banner
        tone="green"
        icon={IconCheck}
        text={t('round.saved', { name, grade: deposit.grade })}
        action={{ label: t('round.undo'), onPress: undo }}
      />
      {juz && (
        <Banner
          icon={IconAward}
          text={t('notice.juzCompleted', { name, juz })}
          action={{ label: t('juz.celebrate'), onPress: () => setCelebrating(true) }}
        />
      )}
      {juz && isCelebrating && (
        <Sheet title={t('juzNumber', { juz })} onClose={() => setCelebrating(false)}>
          <JuzCelebration name={name} juz={juz} completedAt={deposit.recordedAt} />
        </Sheet>
      )}
    </Column>
  );
}

/** Drawn after the saved line and the next student, which the teacher is waiting for. */
function RoundTitle({ classGroup, round }: { classGroup: string; round: Round }): null {
  const t = useT();
  const { roster, hasRecited } = round;
  const tally = t('round.tally', { done: roster.filter(hasRecited).length, total: roster.length });
  // The header cuts off the end of a long title, and the tally matters more than the class.
  const title = classGroup.length > 6 ? `${tally} · ${classGroup}` : `${classGroup} · ${tally}`;
  useTitle(useDeferredValue(title));
  return null;
}

function RoundOfClass({
  classGroup,
  onChangeClass,
}: {
  classGroup: string;
  onChangeClass: () => void;
}): ReactElement {
  const t = useT();
  const { juzTable } = useSchool();
  const round = useClassRound(classGroup);
  const { current: student, type } = round;
  const scroll = useRef<ScrollView>(null);
  // What was set for one student and type never carries over to the next.
  const turnKey = `${student?.id} ${type} ${round.saves}`;
  const [edits, setEdits] = useState<Partial<Turn> & { key?: string }>({});
  const edited = edits.key === turnKey ? edits : {};
  const suggested = student && suggestPassage(juzTable, student.bookmark, student.currentJuz, type);
  const turn: Turn = { passage: suggested ?? {}, note: '', ...edited };
  const props = student && {
    round,
    student,
    turn,
    onChange: (changes: Partial<Turn>) => setEdits({ ...turn, ...changes, key: turnKey }),
  };

  const changeClass = { label: t('round.changeClass'), onPress: onChangeClass };

  async function save(): Promise<void> {
    const heard = { id: newId(), recordedAt: new Date().toISOString() };
    const checked = check(newDepositSchema, {
      ...turn.passage,
      studentId: student!.id,
      type,
      grade: turn.grade,
      note: turn.note,
    });
    if (!checked.ok) throw new ApiError(422, Object.values(checked.fields)[0]!);
    await round.save({ ...checked.value, ...heard });
  }

  return (
    <Screen scrollRef={scroll} footer={props && <TurnButtons {...props} onSave={save} />}>
      <RoundTitle classGroup={classGroup} round={round} />
      {round.lastSaved ? (
        <LastSaved round={round} />
      ) : (
        <Banner
          tone="grey"
          icon={IconUsers}
          text={`${t('class')} ${classGroup}`}
          action={changeClass}
        />
      )}
      {props ? (
        <TurnCard {...props} />
      ) : (
        <Card>
          <Empty icon={IconCheck} text={t('round.finished')} />
        </Card>
      )}
      <QueueBanner />
      <RoundRoster
        round={round}
        onTaken={() => scroll.current?.scrollTo({ y: 0, animated: false })}
      />
      {round.lastSaved && <Button kind="outline" {...changeClass} />}
    </Screen>
  );
}

function ClassChoice({
  value,
  onChosen,
}: {
  value: string | undefined;
  onChosen: () => void;
}): ReactElement {
  const t = useT();
  const options = useClassOptions();
  useTitle(t('round.title'));
  function choose(classGroup: string): void {
    usePreferences.setState({ classGroup });
    onChosen();
  }
  return (
    <Screen>
      {options.length ? (
        <Card title={t('round.chooseClass')}>
          <Chips label={t('class')} options={options} value={value} onChange={choose} />
        </Card>
      ) : (
        <NoClasses />
      )}
    </Screen>
  );
}

export function ClassRoundScreen(): ReactElement {
  const classGroup = useRememberedClass();
  const [isChoosing, setChoosing] = useState(false);
  if (!classGroup || isChoosing)
    return <ClassChoice value={classGroup} onChosen={() => setChoosing(false)} />;
  return (
    <RoundOfClass
      key={classGroup}
      classGroup={classGroup}
      onChangeClass={() => setChoosing(true)}
    />
  );
}
