import {
  api,
  DAY_MS,
  groupDigits,
  JUZ_NUMBERS,
  juzFill,
  pagesMemorised,
  shiftInstant,
  sizeOf,
  suggestPassage,
  type Memorisation,
} from '@pondok/core';
import IconBook from '@tabler/icons-react-native/IconBook';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import IconLayoutGrid from '@tabler/icons-react-native/IconLayoutGrid';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import type { ReactElement } from 'react';
import { DepositRow, WaitingRow } from '../../components/domain/memorisation/DepositRows';
import { JuzCelebration } from '../../components/domain/memorisation/JuzCelebration';
import { JuzGrid, JuzMeter } from '../../components/domain/memorisation/JuzGrid';
import { PassageStrip } from '../../components/domain/memorisation/PassageStrip';
import { CompletedCard, WeeklyCard } from '../../components/domain/memorisation/ProgressCards';
import { ChildSwitcher, WithStudent } from '../../components/domain/WithStudent';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Figure, Figures } from '../../components/ui/Figure';
import { Pill } from '../../components/ui/Pill';
import { Column } from '../../components/ui/Stack';
import { Empty, isWithdrawn, Pending } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { useMemorisation, type Place } from '../../lib/queries/memorisation';
import { useGo } from '../../lib/routes';
import { useMay, useSchool } from '../../lib/store/account';
import { useDepositQueue } from '../../lib/store/depositQueue';
import { useNow } from '../../lib/useNow';

const DEPOSITS_SHOWN = 10;
const CELEBRATED_MS = 3 * DAY_MS;

function Progress({
  studentId,
  place: { fullName, classGroup, currentJuz, bookmark },
}: {
  studentId: string;
  place: Place;
}): ReactElement {
  const t = useT();
  const go = useGo();
  const { juzTable } = useSchool();
  const { memorised } = bookmark;
  const next = suggestPassage(juzTable, bookmark, currentJuz, 'ghaib');
  const completed = JUZ_NUMBERS.filter(
    (juz) => juzFill(juzTable, memorised, juz).status === 'completed',
  );
  return (
    <>
      <Card title={fullName} icon={IconBook} aside={<Pill tone="grey" label={classGroup} />}>
        <JuzMeter {...juzFill(juzTable, memorised, currentJuz)} />
        {next && (
          <Column gap={2}>
            <Text variant="small" tone="grey">
              {t('passage.next')}
            </Text>
            <PassageStrip passage={next} />
          </Column>
        )}
      </Card>
      <Figures>
        <Figure narrow label={t('progress.juz')} value={completed.length} />
        <Figure narrow tone="gold" label={t('progress.pages')} value={pagesMemorised(memorised)} />
        <Figure
          narrow
          tone="blue"
          label={t('progress.ayahs')}
          value={groupDigits(sizeOf(memorised))}
        />
      </Figures>
      <Card title={t('juz.grid')} icon={IconLayoutGrid}>
        <JuzGrid
          memorised={memorised}
          currentJuz={currentJuz}
          onPress={(juz) => go.to('Juz', { studentId, juz: String(juz) })}
        />
      </Card>
    </>
  );
}

function RecentDeposits({
  studentId,
  recent,
}: {
  studentId: string;
  recent: Memorisation['recent'] | undefined;
}): ReactElement {
  const t = useT();
  const go = useGo();
  const waiting = useDepositQueue(({ entries }) => entries)
    .filter(({ deposit }) => deposit.studentId === studentId)
    .reverse();
  const stored = recent
    ?.filter(({ id }) => !waiting.some(({ deposit }) => deposit.id === id))
    .slice(0, DEPOSITS_SHOWN);
  return (
    <Card title={t('progress.recent')} icon={IconHistory}>
      <Column gap={2}>
        {waiting.map((entry) => (
          <WaitingRow flat key={entry.deposit.id} entry={entry} onPress={() => go.to('Queue')} />
        ))}
        {stored?.map((deposit, index) => (
          <DepositRow flat key={deposit.id} deposit={deposit} previous={stored[index - 1]} />
        ))}
      </Column>
      {!stored && <Text tone="grey">{t('progress.noHistory')}</Text>}
      {stored?.length === 0 && waiting.length === 0 && <Empty text={t('deposit.empty')} />}
      {Boolean(stored?.length) && (
        <Button
          kind="outline"
          label={t('deposit.history')}
          onPress={() => go.to('DepositHistory', { studentId })}
        />
      )}
    </Card>
  );
}

function StudentMemorisation({ studentId }: { studentId: string }): ReactElement {
  const t = useT();
  const go = useGo();
  const { query, place } = useMemorisation(studentId);
  const { data } = query;
  const since = shiftInstant(useNow(), -CELEBRATED_MS);
  const fresh = data?.juz.find(
    ({ completedAt, broughtIn }) => completedAt && completedAt > since && !broughtIn,
  );
  const record = (
    <Button
      icon={IconPlus}
      label={t('deposit.record')}
      onPress={() => go.to('DepositEntry', { studentId })}
    />
  );
  return (
    <Screen footer={useMay(api.recordDeposit) && record}>
      <ChildSwitcher />
      {!place || isWithdrawn(query.error) ? (
        <Pending {...query} />
      ) : (
        <>
          {fresh && (
            <JuzCelebration
              name={place.fullName}
              juz={fresh.juz}
              completedAt={fresh.completedAt!}
            />
          )}
          <Progress studentId={studentId} place={place} />
          {data || query.error ? (
            <RecentDeposits studentId={studentId} recent={data?.recent} />
          ) : (
            <Pending {...query} />
          )}
          {data && <WeeklyCard weeks={data.weeks} />}
          {data && <CompletedCard juz={data.juz} />}
        </>
      )}
    </Screen>
  );
}

export function MemorisationScreen(): ReactElement {
  return <WithStudent>{(studentId) => <StudentMemorisation studentId={studentId} />}</WithStudent>;
}
