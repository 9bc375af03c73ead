import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePageStyles } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { Chips } from '../../components/ui/Chips';
import { Column } from '../../components/ui/Stack';
import { useT } from '../../lib/i18n';
import { useAttention } from '../../lib/queries/home';
import { SPACE } from '../../lib/theme';
import { AwayBoardScreen } from './AwayBoardScreen';
import { PermitHistoryScreen } from './PermitHistoryScreen';
import { PermitQueueScreen } from './PermitQueueScreen';

/** The staff's tab. It opens on the requests if any wait, and else on who is away. */
export function PermitDeskScreen(): ReactElement {
  const t = useT();
  const styles = usePageStyles();
  const permits = useAttention().data?.permits;
  const [view, setView] = useState<'requests' | 'away' | 'history'>();
  if (permits && !view) setView(permits.pending ? 'requests' : 'away');
  const shown = view ?? 'away';
  const counted = (label: string, count?: number): string =>
    count ? `${label} (${count})` : label;
  const lateBanner = Boolean(permits?.late) && (
    <Banner
      tone="red"
      text={t('permit.lateCount', { n: permits?.late })}
      action={{ label: t('seeAll'), onPress: () => setView('away') }}
    />
  );
  return (
    <View style={styles.page}>
      <Column style={[styles.readable, { paddingVertical: SPACE.tight }]}>
        <Chips
          fill
          label={t('permit.tab')}
          value={shown}
          onChange={setView}
          options={[
            { value: 'requests', label: counted(t('permit.requests'), permits?.pending) },
            { value: 'away', label: counted(t('permit.away'), permits?.away) },
            { value: 'history', label: t('permit.history') },
          ]}
        />
      </Column>
      {shown === 'requests' && <PermitQueueScreen header={lateBanner} />}
      {shown === 'away' && <AwayBoardScreen />}
      {shown === 'history' && <PermitHistoryScreen />}
    </View>
  );
}
