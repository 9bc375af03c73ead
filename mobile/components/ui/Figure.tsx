import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles, useColors, useIsCramped, type Tone } from '../../lib/theme';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  value: string | number;
  tone?: Tone;
  onPress?: () => void;
  /** Three across, for short figures. */
  narrow?: boolean;
}

export function Figure({ label, value, tone = 'green', onPress, narrow }: Props): ReactElement {
  const styles = useStyles();
  const edge = { borderTopColor: useColors().accent[tone] };
  const Frame = onPress ? Touch : View;
  const length = String(value).length;
  const isAlone = useIsCramped() && length > 10;
  return (
    <Frame
      style={[styles.figure, narrow && styles.narrow, isAlone && styles.alone, edge]}
      {...(onPress && { onPress })}
    >
      <Text
        variant={length > 7 || String(value).startsWith('Rp') ? 'title' : 'figure'}
        tone={tone}
        // Three across, a larger figure would break in two.
        {...(narrow && { maxFontSizeMultiplier: 1.2 })}
        centred
        style={[styles.value, length > 13 && styles.long]}
      >
        {value}
      </Text>
      <Text variant="small" tone="grey" centred>
        {label}
      </Text>
    </Frame>
  );
}

/** Lays figures out two across, so that rupiah fit. */
export function Figures({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().figures}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  figure: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingVertical: 10,
    paddingHorizontal: 6,
    borderTopWidth: 3,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
  narrow: { flexBasis: '28%' },
  alone: { flexBasis: '100%' },
  value: { lineHeight: 38 },
  long: { fontSize: 15 },
}));
