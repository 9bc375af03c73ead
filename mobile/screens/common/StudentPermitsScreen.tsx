import { api } from '@pondok/core';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconDoorExit from '@tabler/icons-react-native/IconDoorExit';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import type { ReactElement } from 'react';
import { ChildSwitcher, WithStudent } from '../../components/domain/WithStudent';
import { PermitRow } from '../../components/domain/permits/PermitRow';
import { OpenPermitCard, PermitTallyCard } from '../../components/domain/permits/PermitStanding';
import { ListScreen } from '../../components/layout/ListScreen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { dotted } from '../../lib/i18n/permitText';
import { usePages } from '../../lib/queries/hooks';
import { useStudent } from '../../lib/queries/students';
import { usePermitSummary } from '../../lib/queries/permits';
import { useGo } from '../../lib/routes';
import { useMay, useUser } from '../../lib/store/account';
import { useNow } from '../../lib/useNow';

function StudentPermits({ studentId }: { studentId: string }): ReactElement {
  const t = useT();
  const go = useGo();
  const now = useNow();
  const mayRequest = useMay(api.requestPermit);
  const pages = usePages(api.listPermits, { query: { studentId } });
  const { data: summary } = usePermitSummary(studentId);
  const { students } = useUser();
  const own = students.find(({ id }) => id === studentId);
  const student = useStudent(own ? undefined : studentId).data ?? own;
  const isOwnOfSeveral = students.length > 1;
  return (
    <ListScreen
      pages={pages}
      keyOf={({ id }) => id}
      empty={t('permit.empty')}
      emptyIcon={IconDoorExit}
      renderItem={(permit) => <PermitRow permit={permit} now={now} />}
      header={
        <>
          <ChildSwitcher />
          {student && !isOwnOfSeveral && (
            <Text variant="title">{dotted(student.fullName, student.classGroup)}</Text>
          )}
          {summary?.open && (
            <OpenPermitCard
              key={summary.open.status + summary.open.expectedReturnAt}
              permit={summary.open}
              now={now}
            />
          )}
          {summary?.open === null && (
            <Banner tone="green" icon={IconCircleCheck} text={t('permit.noneOpen')} />
          )}
          {summary && Boolean(pages.items?.length) && <PermitTallyCard tally={summary} />}
        </>
      }
      footer={
        mayRequest && (
          <Button
            needsSignal
            icon={IconPlus}
            label={t('permit.new')}
            onPress={() => go.to('PermitRequest', { studentId })}
          />
        )
      }
    />
  );
}

export function StudentPermitsScreen(): ReactElement {
  return <WithStudent>{(studentId) => <StudentPermits studentId={studentId} />}</WithStudent>;
}
