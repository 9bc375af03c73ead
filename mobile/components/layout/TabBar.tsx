import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../lib/i18n';
import type { Icon } from '../../lib/routes';
import { RADIUS, themedStyles, TOUCH, useColors } from '../../lib/theme';
import { CountDot } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

export interface TabButton {
  label: string;
  icon: Icon;
  count: number;
  active: boolean;
  onPress: () => void;
}

/** The bar at the bottom, or with a `sideTitle` the green side bar of a wide screen. */
export function TabBar({
  tabs,
  sideTitle,
}: {
  tabs: TabButton[];
  sideTitle?: string;
}): ReactElement {
  const t = useT();
  const styles = useStyles();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const isSide = sideTitle !== undefined;
  return (
    <View
      role="navigation"
      style={
        isSide ? [styles.side, { paddingTop: top }] : [styles.bottom, { paddingBottom: bottom }]
      }
    >
      {isSide && (
        <Text variant="title" color={colors.onBrand} style={styles.sideTitle}>
          {sideTitle}
        </Text>
      )}
      <View role="tablist" style={!isSide && styles.across}>
        {tabs.map(({ label, icon: Icon, count, active, onPress }) => {
          const ink = isSide ? colors.onBrand : active ? colors.primary : colors.muted;
          return (
            <Touch
              key={label}
              role="tab"
              aria-selected={active}
              aria-label={count ? t('tab.withCount', { label, n: count }) : label}
              onPress={onPress}
              style={
                isSide
                  ? [styles.sideTab, active && styles.sideActive]
                  : [styles.tab, active && styles.active]
              }
            >
              <View>
                <Icon size={24} color={ink} strokeWidth={active ? 2.2 : 1.7} />
                <CountDot count={count} />
              </View>
              <Text
                variant={isSide ? 'strong' : 'label'}
                color={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {label}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bottom: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
  across: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: 56,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 2,
    borderTopColor: 'transparent',
  },
  active: { borderTopColor: colors.primary },
  side: { width: 240, paddingHorizontal: 12, backgroundColor: colors.gradient[0] },
  sideTitle: { padding: 14, flexShrink: 0 },
  sideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    minHeight: TOUCH,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
  sideActive: { backgroundColor: colors.brandVeil },
}));
