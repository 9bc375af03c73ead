import IconAward from '@tabler/icons-react-native/IconAward';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { useT } from '../../../lib/i18n';
import { useFormats } from '../../../lib/i18n/format';
import { useSchool } from '../../../lib/store/account';
import { RADIUS, themedStyles, useColors } from '../../../lib/theme';
import { Shareable } from '../../ui/Shareable';
import { Text } from '../../ui/Text';

interface Props {
  name: string;
  juz: number;
  completedAt: string;
}

/** The card for a completed juz, which a family can pass on. */
export function JuzCelebration({ name, juz, completedAt }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { gradient, onBrand, onGold } = useColors();
  const [scale] = useState(() => new Animated.Value(1));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced) return;
      scale.setValue(0.2);
      Animated.spring(scale, {
        toValue: 1,
        friction: 3,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
  }, [scale]);
  return (
    <Shareable fileName={`juz-${juz}`}>
      <LinearGradient colors={gradient} style={styles.card}>
        <View style={styles.frame}>
          <Animated.View style={[styles.medal, { transform: [{ scale }] }]}>
            <IconAward size={36} color={onGold} />
          </Animated.View>
          <Text variant="figure" color={onBrand} centred>
            {t('juz.celebrate')}
          </Text>
          <Text variant="title" color={onBrand} centred>
            {name}
          </Text>
          <Text color={onBrand} centred>
            {t('juz.hasCompleted', { juz })}
          </Text>
          <Text variant="small" color={onBrand} centred>
            {useSchool().name} · {useFormats().day(completedAt, 'd MMMM yyyy')}
          </Text>
        </View>
      </LinearGradient>
    </Shareable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 8, borderRadius: RADIUS.card },
  frame: {
    alignItems: 'center',
    gap: 4,
    padding: 16,
    borderWidth: 1,
    borderColor: colors.goldFill,
    borderRadius: RADIUS.control,
  },
  medal: { padding: 12, borderRadius: RADIUS.pill, backgroundColor: colors.goldFill },
}));
