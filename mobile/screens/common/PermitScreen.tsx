import { api, isAwayOn, permitAllows, type Permit } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import { PermitAmendments } from '../../components/domain/permits/PermitAmendments';
import {
  CallButton,
  DecisionButtons,
  ReturnedButton,
} from '../../components/domain/permits/PermitButtons';
import { PermitPass } from '../../components/domain/permits/PermitPass';
import {
  PERMIT_ICONS,
  PermitExpiry,
  PermitLateness,
  PermitOutcome,
  PermitPill,
} from '../../components/domain/permits/PermitRow';
import { PermitTimeline } from '../../components/domain/permits/PermitTimeline';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card, Fact } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Stack';
import { Loaded } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { dotted, usePermitText } from '../../lib/i18n/permitText';
import { useReply } from '../../lib/queries/hooks';
import { usePermitSummary } from '../../lib/queries/permits';
import { useGo, useParams } from '../../lib/routes';
import { useMay, useUser } from '../../lib/store/account';
import { useNow } from '../../lib/useNow';

function PermitFacts({ permit, now }: { permit: Permit; now: string }): ReactElement {
  const t = useT();
  const words = usePermitText();
  const collector = dotted(permit.collectorName, permit.collectorPhone);
  return (
    <Card
      title={t(`permit.type.${permit.type}`)}
      icon={PERMIT_ICONS[permit.type]}
      aside={<PermitPill status={permit.status} />}
    >
      <Column gap={0}>
        <Text variant="title">{dotted(permit.studentName, permit.classGroup)}</Text>
        <Text>{permit.reason}</Text>
        <PermitLateness permit={permit} now={now} />
        {permit.status === 'pending' && <PermitExpiry permit={permit} now={now} />}
        {permit.status === 'rejected' && Boolean(permit.lastNote) && (
          <Text
            variant="strong"
            tone="red"
          >{`${t('permit.status.rejected')}: ${permit.lastNote}`}</Text>
        )}
      </Column>
      <Fact label={t('permit.start')}>{words.when(permit.startAt)}</Fact>
      <Fact label={t('permit.deadline')}>{words.when(permit.expectedReturnAt)}</Fact>
      {permit.returnedAt !== null && (
        <Fact label={t('permit.returnedAt')}>{words.when(permit.returnedAt)}</Fact>
      )}
      {collector !== '' && <Fact label={t('permit.collector')}>{collector}</Fact>}
    </Card>
  );
}

function StaffButtons({ permit, now }: { permit: Permit; now: string }): ReactElement {
  const t = useT();
  const { role } = useUser();
  const mayReturn = permitAllows(permit, 'return', role, now);
  const { data: summary } = usePermitSummary(permit.studentId);
  const [isDecidedHere, setDecidedHere] = useState(false);
  const contact = permit.collectorPhone
    ? { name: permit.collectorName, phone: permit.collectorPhone }
    : summary?.contact;
  // "Mark returned" must not appear under the thumb that has just tapped "Approve".
  if (isDecidedHere) return <PermitOutcome permit={permit} />;
  if (permitAllows(permit, 'approve', role, now))
    return (
      <Row>
        <DecisionButtons permit={permit} onDone={() => setDecidedHere(true)} />
      </Row>
    );
  return (
    <Row>
      {contact ? (
        <CallButton contact={contact} />
      ) : (
        !mayReturn && <Text tone="grey">{t('permit.noPhone')}</Text>
      )}
      {mayReturn && <ReturnedButton permit={permit} />}
    </Row>
  );
}

export function PermitScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const now = useNow();
  const isStaff = useMay(api.listAway);
  const query = useReply(api.getPermit, { params: { id: useParams<'Permit'>().id } });
  const known = query.data;
  const needsStaff = known && (known.status === 'pending' || isAwayOn(known, now));
  return (
    <Screen footer={isStaff && needsStaff && <StaffButtons permit={known} now={now} />}>
      <Loaded query={query}>
        {(permit) => (
          <>
            {permit.status === 'approved' && !isStaff ? (
              <>
                <PermitPass permit={permit} />
                <Card title={t('reason')} icon={PERMIT_ICONS[permit.type]}>
                  <Text>{permit.reason}</Text>
                </Card>
              </>
            ) : (
              <PermitFacts permit={permit} now={now} />
            )}
            <PermitAmendments permit={permit} now={now} />
            <PermitTimeline permit={permit} />
            {permit.status === 'approved' && isStaff && <PermitPass permit={permit} />}
            {isStaff && (
              <Button
                kind="plain"
                label={t('permit.ofStudent')}
                onPress={() => go.to('StudentPermits', { studentId: permit.studentId })}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
