import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors, useIsCramped, type Tone } from '../../lib/theme';
import { Text } from './Text';

export function Pill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { fill, text } = useColors().pill[tone];
  const maxWidth = useIsCramped() ? 230 : 190;
  return (
    <View style={[styles.pill, { backgroundColor: fill, maxWidth }]}>
      <Text variant="label" color={text} centred>
        {label}
      </Text>
    </View>
  );
}

/** The number on a bell or a tab; its button's label speaks it. */
export function CountDot({ count }: { count: number }): ReactElement | null {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.dot, { backgroundColor: colors.goldFill }]}>
      <Text variant="label" color={colors.onGold} maxFontSizeMultiplier={1} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.pill, paddingHorizontal: 10, paddingVertical: 3 },
  dot: {
    position: 'absolute',
    top: -6,
    left: 14,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
  },
});
