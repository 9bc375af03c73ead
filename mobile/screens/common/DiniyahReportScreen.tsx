import { api, type AttendanceTally, type TermReport } from '@pondok/core';
import IconCalendarCheck from '@tabler/icons-react-native/IconCalendarCheck';
import IconCertificate from '@tabler/icons-react-native/IconCertificate';
import type { ReactElement } from 'react';
import { MarkCounts } from '../../components/domain/diniyah/MarkCounts';
import { ChildSwitcher, WithStudent } from '../../components/domain/WithStudent';
import { Screen } from '../../components/layout/Screen';
import { Card, Fact } from '../../components/ui/Card';
import { Pill } from '../../components/ui/Pill';
import { Empty, Loaded } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { useDecimal } from '../../lib/i18n/decimal';
import { useReply } from '../../lib/queries/hooks';

function AttendanceCard({ tally }: { tally: AttendanceTally }): ReactElement {
  const t = useT();
  const decimal = useDecimal();
  return (
    <Card title={t('diniyah.attendance')} icon={IconCalendarCheck}>
      {tally.sessions === 0 ? (
        <Text tone="grey">{t('diniyah.noAttendance')}</Text>
      ) : (
        <>
          <Text variant="figure" tone="green">
            {decimal(tally.percent, '%')}
          </Text>
          <MarkCounts countOf={(mark) => tally[mark]} />
          <Text variant="small" tone="grey">
            {t('diniyah.ofSessions', { n: tally.sessions })}
          </Text>
        </>
      )}
    </Card>
  );
}

function TermCard({ term, average, grades }: TermReport): ReactElement {
  const t = useT();
  const decimal = useDecimal();
  return (
    <Card title={term} icon={IconCertificate}>
      {grades.map(({ id, subject, score }) => (
        <Fact key={id} label={subject}>
          {score}
        </Fact>
      ))}
      <Fact label={t('diniyah.average')}>
        <Pill tone="green" label={decimal(average)} />
      </Fact>
    </Card>
  );
}

function ReportOf({ studentId }: { studentId: string }): ReactElement {
  const t = useT();
  return (
    <Screen>
      <ChildSwitcher />
      <Loaded query={useReply(api.getDiniyahReport, { params: { id: studentId } })}>
        {({ studentName, classGroup, attendance, terms }) => (
          <>
            <Text variant="title">{`${studentName} · ${classGroup}`}</Text>
            <AttendanceCard tally={attendance} />
            {terms.map((report) => (
              <TermCard key={report.term} {...report} />
            ))}
            {terms.length === 0 && <Empty icon={IconCertificate} text={t('diniyah.noGrades')} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function DiniyahReportScreen(): ReactElement {
  return <WithStudent>{(studentId) => <ReportOf studentId={studentId} />}</WithStudent>;
}
