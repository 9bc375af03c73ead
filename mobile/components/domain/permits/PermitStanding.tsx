import { api, isAwayOn, PERMIT_TYPES, type Permit, type PermitTally } from '@pondok/core';
import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useDecimal } from '../../../lib/i18n/decimal';
import { dotted, usePermitText } from '../../../lib/i18n/permitText';
import { useReply } from '../../../lib/queries/hooks';
import { useGo } from '../../../lib/routes';
import type { Tone } from '../../../lib/theme';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PERMIT_ICONS, PermitLateness } from './PermitRow';

function whereabouts(permit: Permit, now: string): 'pending' | 'late' | 'away' | 'upcoming' {
  if (permit.status === 'pending' || permit.status === 'late') return permit.status;
  return isAwayOn(permit, now) ? 'away' : 'upcoming';
}

/** Where a student is now: what a far-away parent opens the tab to learn. */
export function OpenPermitCard({ permit, now }: { permit: Permit; now: string }): ReactElement {
  const t = useT();
  const go = useGo();
  const words = usePermitText();
  // Fetched ahead, so that the pass opens at a gate with no signal.
  useReply(api.getPermit, { params: { id: permit.id } }, { pollMs: false, fresh: true });
  return (
    <Card title={t(`permit.now.${whereabouts(permit, now)}`)} icon={PERMIT_ICONS[permit.type]}>
      <Column gap={0}>
        <Text variant="strong" numberOfLines={3}>
          {dotted(t(`permit.type.${permit.type}`), permit.reason)}
        </Text>
        <Text>{words.period(permit)}</Text>
        <PermitLateness permit={permit} now={now} />
      </Column>
      <Button
        kind="outline"
        label={t(permit.status === 'approved' ? 'permit.showPass' : 'permit.showDetails')}
        onPress={() => go.to('Permit', { id: permit.id })}
      />
    </Card>
  );
}

export function PermitTallyCard({ tally }: { tally: PermitTally }): ReactElement {
  const t = useT();
  const daysAway = useDecimal()(tally.daysAway);
  const figure = (label: string, value: string | number, tone?: Tone): ReactElement => (
    <Column grow gap={0} key={label}>
      <Text variant="title" tone={tone} centred>
        {value}
      </Text>
      <Text variant="small" tone="grey" centred>
        {label}
      </Text>
    </Column>
  );
  return (
    <Card title={t('permit.record')} icon={IconChartBar}>
      <Row top gap={4}>
        {PERMIT_TYPES.map((type) => figure(t(`permit.type.${type}`), tally[type]))}
      </Row>
      <Row top gap={4}>
        {figure(t('permit.daysAway'), daysAway)}
        {figure(t('permit.timesLate'), tally.timesLate, tally.timesLate ? 'red' : undefined)}
      </Row>
    </Card>
  );
}
