import {
  api,
  dateAt,
  groupDigits,
  instantOf,
  juzFill,
  LAPSE_DAYS,
  lastRecitedAtOf,
  shiftDate,
  sizeOf,
  type RosterEntry,
} from '@pondok/core';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/domain/Avatar';
import { useClassOptions } from '../../components/domain/ClassFilter';
import { NoClasses } from '../../components/domain/NoClasses';
import { QueueBanner } from '../../components/domain/memorisation/QueueBanner';
import { Labelled } from '../../components/forms/Labelled';
import { ListScreen, wholeList } from '../../components/layout/ListScreen';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Meter } from '../../components/ui/Charts';
import { Select } from '../../components/ui/Input';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { useClassRoster, useRememberedClass } from '../../lib/queries/memorisation';
import { useGo } from '../../lib/routes';
import { useMay, useSchool } from '../../lib/store/account';
import { usePreferences } from '../../lib/store/preferences';
import { useNow } from '../../lib/useNow';

function ProgressRow({
  student: { id, fullName, currentJuz: juz, bookmark },
  today,
}: {
  student: RosterEntry;
  today: string;
}): ReactElement {
  const t = useT();
  const go = useGo();
  const school = useSchool();
  const { ayahsMemorised, ayahsTotal } = juzFill(school.juzTable, bookmark.memorised, juz);
  const lastAt = lastRecitedAtOf(bookmark) ?? '';
  const hasLapsed = lastAt !== '' && lastAt < instantOf(school, shiftDate(today, 1 - LAPSE_DAYS));
  return (
    <ListRow
      title={fullName}
      leading={<Avatar name={fullName} />}
      onPress={() => go.to('Memorisation', { studentId: id })}
    >
      {/* The pill is not beside the bar, so that every student's bar is the same length. */}
      <Row spread wrap gap={2} style={styles.summary}>
        <Text variant="small" tone="grey">
          {t('class.summary', { juz, ayahs: groupDigits(sizeOf(bookmark.memorised)) })}
        </Text>
        {lastAt === '' && <Pill tone="grey" label={t('deposit.empty')} />}
        {hasLapsed && <Pill tone="red" label={t('class.lapsed')} />}
        {lastAt >= instantOf(school, today) && <Pill tone="green" label={t('today')} />}
      </Row>
      <Meter label={t('juzNumber', { juz })} value={ayahsMemorised} max={ayahsTotal} />
    </ListRow>
  );
}

export function ClassProgressScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const today = dateAt(useSchool(), useNow());
  const options = useClassOptions();
  const classGroup = useRememberedClass() ?? options[0]?.value;
  const roster = useClassRoster(classGroup);
  const ranked = useMemo(
    () =>
      roster &&
      [...roster].sort(
        (left, right) => sizeOf(right.bookmark.memorised) - sizeOf(left.bookmark.memorised),
      ),
    [roster],
  );
  function startRound(): void {
    usePreferences.setState({ classGroup });
    go.to('ClassRound');
  }
  const buttons = (
    <Row>
      <Button
        grow
        kind="outline"
        label={t('deposit.record')}
        onPress={() => go.to('DepositEntry')}
      />
      <Button grow icon={IconPlayerPlay} label={t('round.title')} onPress={startRound} />
    </Row>
  );
  const mayRecord = useMay(api.recordDeposit);
  if (!classGroup)
    return (
      <Screen>
        <NoClasses />
      </Screen>
    );
  return (
    <ListScreen
      pages={wholeList(ranked)}
      keyOf={({ id }) => id}
      empty={t('students.empty')}
      renderItem={(student) => <ProgressRow student={student} today={today} />}
      footer={mayRecord && buttons}
      header={
        <>
          <QueueBanner />
          <Labelled label={t('class.byProgress')}>
            <Select
              label={t('class')}
              options={options}
              value={classGroup}
              onChange={(picked) => usePreferences.setState({ classGroup: picked })}
            />
          </Labelled>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: 6 } });
