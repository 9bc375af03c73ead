import { PERMIT_TYPES, RECENT_PERMIT_DAYS, type QueuedPermit } from '@pondok/core';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useFormats } from '../../../lib/i18n/format';
import { dotted, usePermitText } from '../../../lib/i18n/permitText';
import { useGo } from '../../../lib/routes';
import { RADIUS, SPACE, themedStyles } from '../../../lib/theme';
import { ListRow } from '../../ui/ListRow';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { DecisionButtons } from './PermitButtons';
import { PermitExpiry, PermitOutcome } from './PermitRow';

function RecentRecord({ recent }: Pick<QueuedPermit, 'recent'>): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { day } = useFormats();
  const counts = PERMIT_TYPES.map(
    (type) => recent[type] > 0 && `${t(`permit.type.${type}`)} ${recent[type]}×`,
  );
  const taken = dotted(...counts) || t('permit.recentNone');
  return (
    <Column gap={0} style={styles.record}>
      <Text variant="small">{t('permit.recent', { days: RECENT_PERMIT_DAYS, taken })}</Text>
      <Row wrap>
        {recent.lastReturnedAt !== null && (
          <Text variant="small">{t('permit.lastBack', { day: day(recent.lastReturnedAt) })}</Text>
        )}
        {recent.timesLate > 0 && (
          <Text variant="label" tone="red">
            {t('permit.recentLate', { n: recent.timesLate })}
          </Text>
        )}
      </Row>
    </Column>
  );
}

export function QueuedPermitCard({
  permit,
  now,
  onDecided,
}: {
  permit: QueuedPermit;
  now: string;
  onDecided: (permit: QueuedPermit) => void;
}): ReactElement {
  const t = useT();
  const go = useGo();
  const words = usePermitText();
  const who = dotted(permit.collectorName, permit.collectorPhone);
  return (
    <ListRow
      title={dotted(permit.studentName, permit.classGroup)}
      onPress={() => go.to('Permit', { id: permit.id })}
      actions={
        permit.status === 'pending' ? (
          <DecisionButtons
            key={permit.id}
            permit={permit}
            onDone={(changed) => onDecided({ ...permit, ...changed })}
          />
        ) : (
          <PermitOutcome permit={permit} />
        )
      }
    >
      <Text numberOfLines={4}>{dotted(t(`permit.type.${permit.type}`), permit.reason)}</Text>
      <Text variant="small">{words.period(permit)}</Text>
      <PermitExpiry permit={permit} now={now} />
      {who !== '' && (
        <Text variant="small" tone="grey">
          {t('permit.collectedBy', { who })}
        </Text>
      )}
      <RecentRecord recent={permit.recent} />
    </ListRow>
  );
}

const useStyles = themedStyles((colors) => ({
  record: {
    marginTop: 6,
    padding: SPACE.tight,
    borderRadius: RADIUS.control,
    backgroundColor: colors.page,
  },
}));
