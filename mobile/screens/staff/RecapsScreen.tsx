import { monthAt } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import { useClassOptions } from '../../components/domain/ClassFilter';
import { NoClasses } from '../../components/domain/NoClasses';
import {
  AttendanceRecap,
  RECAP_KINDS,
  RecitationRecap,
  type RecapKind,
} from '../../components/domain/recaps/ClassRecap';
import { Screen } from '../../components/layout/Screen';
import { Chips } from '../../components/ui/Chips';
import { Select } from '../../components/ui/Input';
import { MonthStepper } from '../../components/ui/MonthStepper';
import { useT } from '../../lib/i18n';
import { useSchool } from '../../lib/store/account';
import { useNow } from '../../lib/useNow';

export function RecapsScreen(): ReactElement {
  const t = useT();
  const classes = useClassOptions();
  const [kind, setKind] = useState<RecapKind>('recitation');
  const [month, setMonth] = useState(monthAt(useSchool(), useNow()));
  const [chosenClass, setClass] = useState<string>();
  const classGroup = chosenClass ?? classes[0]?.value;
  const kinds = RECAP_KINDS.map((value) => ({ value, label: t(`recaps.${value}`) }));
  const Recap = kind === 'recitation' ? RecitationRecap : AttendanceRecap;
  if (!classGroup)
    return (
      <Screen>
        <NoClasses />
      </Screen>
    );
  return (
    <Screen>
      <Chips fill label={t('type')} options={kinds} value={kind} onChange={setKind} />
      <Select label={t('class')} options={classes} value={classGroup} onChange={setClass} />
      <MonthStepper value={month} onChange={setMonth} />
      <Recap classGroup={classGroup} month={month} />
    </Screen>
  );
}
