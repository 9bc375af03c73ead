import { PERMIT_STATUS_AFTER, type PermitDetail, type PermitEvent } from '@pondok/core';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../../lib/i18n';
import { dotted, usePermitText } from '../../../lib/i18n/permitText';
import { RADIUS, themedStyles, useColors } from '../../../lib/theme';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PERMIT_TONES } from './PermitRow';

export function PermitTimeline({ permit }: { permit: PermitDetail }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { accent } = useColors();
  const words = usePermitText();
  function timeConcerned({ action, at, expectedReturnAt }: PermitEvent): string | undefined {
    if (action === 'returned' && permit.returnedAt) {
      const verdict = words.lateness(permit, permit.returnedAt) ?? t('permit.onTime');
      const when = words.when(permit.returnedAt);
      return dotted(when !== words.when(at) && t('permit.backAt', { when }), verdict);
    }
    if (action === 'late' && words.when(at) === words.when(expectedReturnAt)) return undefined;
    const isAboutDeadline = ['requested', 'extended', 'late'].includes(action);
    return isAboutDeadline ? t('permit.dueAt', { when: words.when(expectedReturnAt) }) : undefined;
  }
  return (
    <Card title={t('permit.timeline')} icon={IconHistory}>
      <View role="list">
        {permit.events.map((event, index) => {
          const tone = PERMIT_TONES[PERMIT_STATUS_AFTER[event.action]];
          const isLast = index === permit.events.length - 1;
          return (
            <View key={index} role="listitem" style={styles.event}>
              <View style={styles.rail}>
                <View style={[styles.dot, { backgroundColor: accent[tone] }]} />
                {!isLast && <View style={styles.line} />}
              </View>
              <Column grow gap={0} style={!isLast && styles.spaced}>
                <Text variant="strong" tone={tone}>
                  {t(`permit.event.${event.action}`)}
                </Text>
                <Text variant="small" tone="grey">
                  {dotted(words.when(event.at), event.byName)}
                </Text>
                {[timeConcerned(event), event.note && `“${event.note}”`]
                  .filter(Boolean)
                  .map((line) => (
                    <Text key={line} variant="small">
                      {line}
                    </Text>
                  ))}
              </Column>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  event: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center', paddingTop: 6, gap: 4 },
  dot: { width: 12, height: 12, borderRadius: RADIUS.pill },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  spaced: { paddingBottom: 12 },
}));
