import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

export type Tone = 'green' | 'gold' | 'red' | 'blue' | 'grey';

const light = {
  primary: '#1B5E20',
  onPrimary: '#FFFFFF',
  primaryTint: '#F0FDF4',
  /** The header, side bar and other deep green grounds, and the text on them. */
  brand: '#1B5E20',
  gradient: ['#154716', '#2E7D32'] as [string, string],
  onBrand: '#FFFFFF',
  brandVeil: 'rgba(255,255,255,0.12)',
  goldFill: '#C9952A',
  onGold: '#1A1A1A',
  goldTint: '#FFF8E1',
  page: '#F5F5F0',
  card: '#FFFFFF',
  text: '#1A1A1A',
  muted: '#69707E',
  divider: '#E5E7EB',
  inputBorder: '#8D95A7',
  /** The part of a juz cell that is memorised; text stays readable on it. */
  fill: '#A7E3B4',
  scrim: 'rgba(0,0,0,0.5)',
  shadow: '0 1px 4px rgba(0,0,0,0.06)',
  accent: { green: '#1B5E20', gold: '#8A651C', red: '#B91C1C', blue: '#1D4ED8', grey: '#69707E' },
  pill: {
    green: { fill: '#DCFCE7', text: '#166534' },
    gold: { fill: '#FFF8E1', text: '#5D4037' },
    red: { fill: '#FEE2E2', text: '#991B1B' },
    blue: { fill: '#DBEAFE', text: '#1E40AF' },
    grey: { fill: '#F3F4F6', text: '#374151' },
  },
};

export type Colors = typeof light;

const dark: Colors = {
  primary: '#34D058',
  onPrimary: '#06120A',
  primaryTint: '#0D2117',
  brand: '#0D2117',
  gradient: ['#111A16', '#0D2117'],
  onBrand: '#FFFFFF',
  brandVeil: 'rgba(255,255,255,0.08)',
  goldFill: '#E0B840',
  onGold: '#1A1A1A',
  goldTint: '#1A1300',
  page: '#0E1512',
  card: '#19221E',
  text: '#DDEEE2',
  muted: '#7A9F87',
  divider: 'rgba(255,255,255,0.07)',
  inputBorder: '#5F6E66',
  fill: '#1D5A2E',
  scrim: 'rgba(0,0,0,0.65)',
  shadow: '0 1px 4px rgba(0,0,0,0.3)',
  accent: { green: '#34D058', gold: '#E0B840', red: '#F87171', blue: '#60A5FA', grey: '#7A9F87' },
  pill: {
    green: { fill: 'rgba(52,208,88,0.1)', text: '#34D058' },
    gold: { fill: 'rgba(224,184,64,0.1)', text: '#E0B840' },
    red: { fill: 'rgba(248,113,113,0.1)', text: '#F87171' },
    blue: { fill: 'rgba(96,165,250,0.1)', text: '#60A5FA' },
    grey: { fill: 'rgba(221,238,226,0.1)', text: '#DDEEE2' },
  },
};

export const FONTS = {
  body: 'Cairo_400Regular',
  bold: 'Cairo_700Bold',
  arabic: 'Amiri_400Regular',
};
export const RADIUS = { card: 12, control: 8, sheet: 20, pill: 999 };
export const SPACE = { page: 16, between: 14, tight: 8 };
export const TOUCH = 48;
export const READABLE_WIDTH = 720;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? dark : light;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= 900;
}

/** Large text on a narrow screen, where what sits side by side must stack. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 300;
}

/** A hook for a style sheet that follows the system's light or dark setting. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(build(colors)));
    return sheets.get(colors)!;
  };
}
