import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useRoute } from '@react-navigation/native';
import IconUserQuestion from '@tabler/icons-react-native/IconUserQuestion';
import { useT } from '../../lib/i18n';
import { useUser } from '../../lib/store/account';
import { usePreferences } from '../../lib/store/preferences';
import { useIsCramped } from '../../lib/theme';
import { Screen } from '../layout/Screen';
import { Chips } from '../ui/Chips';
import { Empty } from '../ui/States';

/** The student a screen is about: its `studentId` parameter, or else the guardian's chosen child. */
export function useSubjectId(): string | undefined {
  const { studentIds } = useUser();
  const asked = (useRoute().params as { studentId?: string } | undefined)?.studentId;
  const chosen = usePreferences(({ childId }) => childId);
  return asked ?? studentIds.find((id) => id === chosen) ?? studentIds[0];
}

/** Shown only to an account with several children, on a screen not opened for one of them. */
export function ChildSwitcher(): ReactElement | null {
  const t = useT();
  const { students } = useUser();
  const value = useSubjectId();
  const isFixed = 'studentId' in (useRoute().params ?? {});
  // Siblings' names often start alike, so one cut short would not tell them apart.
  const longestInHalf = useIsCramped() ? 16 : 26;
  if (students.length < 2 || isFixed) return null;
  return (
    <Chips
      label={t('student')}
      fill={
        students.length === 2 && students.every(({ fullName }) => fullName.length <= longestInHalf)
      }
      options={students.map(({ id, fullName }) => ({ value: id, label: fullName }))}
      value={value}
      onChange={(childId) => usePreferences.setState({ childId })}
    />
  );
}

/** Draws a screen for its student, afresh for each, or says that the account has none. */
export function WithStudent({
  children,
}: {
  children: (studentId: string) => ReactNode;
}): ReactElement {
  const t = useT();
  const studentId = useSubjectId();
  if (studentId) return <Fragment key={studentId}>{children(studentId)}</Fragment>;
  return (
    <Screen>
      <Empty icon={IconUserQuestion} text={t('students.noneLinked')} />
    </Screen>
  );
}
