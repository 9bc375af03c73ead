import type { Permit, PermitStatus, PermitType } from '@pondok/core';
import IconHome from '@tabler/icons-react-native/IconHome';
import IconStethoscope from '@tabler/icons-react-native/IconStethoscope';
import IconWalk from '@tabler/icons-react-native/IconWalk';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { dotted, usePermitText } from '../../../lib/i18n/permitText';
import { useGo, type Icon } from '../../../lib/routes';
import { TOUCH, type Tone } from '../../../lib/theme';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export const PERMIT_TONES: Record<PermitStatus, Tone> = {
  pending: 'gold',
  approved: 'blue',
  late: 'red',
  returned: 'green',
  rejected: 'red',
  cancelled: 'grey',
};

export const PERMIT_ICONS: Record<PermitType, Icon> = {
  leave: IconWalk,
  home: IconHome,
  sick: IconStethoscope,
};

export function PermitPill({ status }: { status: PermitStatus }): ReactElement {
  return <Pill tone={PERMIT_TONES[status]} label={useT()(`permit.status.${status}`)} />;
}

export function PermitLateness({
  permit,
  now,
}: {
  permit: Permit;
  now: string;
}): ReactElement | null {
  const lateness = usePermitText().lateness(permit, now);
  return lateness ? (
    <Text variant="strong" tone="red">
      {lateness}
    </Text>
  ) : null;
}

/** Warns whoever decides a request that has waited past its own deadline. */
export function PermitExpiry({
  permit,
  now,
}: {
  permit: Permit;
  now: string;
}): ReactElement | null {
  const t = useT();
  return permit.expectedReturnAt < now ? (
    <Text variant="small" tone="red">
      {t('permit.expired')}
    </Text>
  ) : null;
}

/** A line of a history: the whole school's when `named`, else one student's. */
export function PermitRow({
  permit,
  now,
  named,
}: {
  permit: Permit;
  now: string;
  named?: boolean;
}): ReactElement {
  const t = useT();
  const go = useGo();
  const words = usePermitText();
  const type = t(`permit.type.${permit.type}`);
  const remark = permit.status === 'rejected' ? permit.lastNote : words.lateness(permit, now);
  return (
    <ListRow
      title={named ? dotted(permit.studentName, permit.classGroup) : type}
      onPress={() => go.to('Permit', { id: permit.id })}
    >
      <Text variant="small" tone="grey" numberOfLines={2}>
        {dotted(named && type, permit.reason)}
      </Text>
      <Text variant="small" tone="grey">
        {words.period(permit)}
      </Text>
      <Row wrap style={{ paddingTop: 4 }}>
        <PermitPill status={permit.status} />
        {Boolean(remark) && (
          <Text variant="small" tone="red">
            {remark}
          </Text>
        )}
      </Row>
    </ListRow>
  );
}

/** Takes the place of a row's buttons once it has been dealt with, at the same height. */
export function PermitOutcome({ permit }: { permit: Permit }): ReactElement {
  return (
    <Row role="status" style={{ minHeight: TOUCH }}>
      <Column>
        <PermitPill status={permit.status} />
      </Column>
      <Text variant="small" tone="grey" numberOfLines={2}>
        {permit.lastNote}
      </Text>
    </Row>
  );
}
