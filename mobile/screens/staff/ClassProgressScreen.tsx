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
import { Avatar } from '../../components/domain/Avatar';
import { useClassOptions } from '../../components/domain/ClassFilter';
import { QueueBanner } from '../../components/domain/memorisation/QueueBanner';
import { Labelled } from '../../components/forms/Labelled';
import { ListScreen, wholeList } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { Meter } from '../../components/ui/Charts';
import { Select } from '../../components/ui/Input';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Stack';
import { useT } from '../../lib/i18n';
import { useClassRoster, useRememberedClass } from '../../lib/queries/memorisation';
import { useGo } from '../../lib/routes';
import { useMay, useSchool } from '../../lib/store/account';
import { useIsOnline } from '../../lib/store/connection';
import { usePreferences } from '../../lib/store/preferences';
import { useRosters } from '../../lib/store/roster';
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
  const hasLapsed = lastAt < instantOf(school, shiftDate(today, 1 - LAPSE_DAYS));
  const recited = lastAt >= instantOf(school, today) && <Pill tone="green" label={t('today')} />;
  return (
    <ListRow
      title={fullName}
      leading={<Avatar name={fullName} />}
      lines={[t('class.summary', { juz, ayahs: groupDigits(sizeOf(bookmark.memorised)) })]}
      trailing={hasLapsed ? <Pill tone="red" label={t('class.lapsed')} /> : recited}
      onPress={() => go.to('Memorisation', { studentId: id })}
    >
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
  const isOnline = useIsOnline();
  const isKnown = useRosters((state) => state.isKnown) || !isOnline;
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
  return (
    <ListScreen
      pages={wholeList(ranked ?? (isKnown ? [] : undefined))}
      keyOf={({ id }) => id}
      empty={t('class.noRoster')}
      renderItem={(student) => <ProgressRow student={student} today={today} />}
      footer={useMay(api.recordDeposit) && classGroup && buttons}
      header={
        classGroup && (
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
        )
      }
    />
  );
}
