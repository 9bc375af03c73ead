import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { FONTS, useColors, type Tone } from '../../lib/theme';

const variants = StyleSheet.create({
  figure: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 26 },
  strong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 23 },
  body: { fontFamily: FONTS.body, fontSize: 15, lineHeight: 23 },
  small: { fontFamily: FONTS.body, fontSize: 13, lineHeight: 20 },
  label: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 18 },
  arabic: { fontFamily: FONTS.arabic, fontSize: 24, lineHeight: 44 },
});

const modifiers = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  centred: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
});

interface Props extends TextProps {
  variant?: keyof typeof variants;
  /** `grey` is the secondary text. */
  tone?: Tone;
  /** A colour of the theme, for text on a coloured ground. */
  color?: string;
  centred?: boolean;
  struck?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  color,
  centred,
  struck,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  const ink = { color: color ?? (tone ? colors.accent[tone] : colors.text) };
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...rest}
      style={[
        variants[variant],
        modifiers.shrinks,
        ink,
        centred && modifiers.centred,
        struck && modifiers.struck,
        style,
      ]}
    />
  );
}
