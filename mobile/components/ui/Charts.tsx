import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { RADIUS, themedStyles, useColors } from '../../lib/theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

export function Meter({
  label,
  value,
  max,
}: {
  label: string;
  value: number;
  max: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View
        style={[styles.filled, { width: `${max ? (100 * Math.min(value, max)) / max : 0}%` }]}
      />
    </View>
  );
}

export interface Bar {
  label: string;
  value: number;
  /** Drawn pale behind the bar, such as what was billed behind what was paid. */
  outOf?: number;
  /** Above the bar; by default its value. */
  caption?: string;
}

const CHART_HEIGHT = 72;
const MOST_LABELS = 6;

export function BarChart({ label, bars }: { label: string; bars: Bar[] }): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const highest = Math.max(1, ...bars.map(({ value, outOf }) => Math.max(value, outOf ?? 0)));
  const spoken = bars.map((bar) => `${bar.label}: ${bar.caption ?? bar.value}`).join(', ');
  const isCrowded = bars.length > MOST_LABELS;
  const rect = (value: number, fill: string): ReactElement => {
    const height = Math.max(2, (CHART_HEIGHT * value) / highest);
    return <Rect y={CHART_HEIGHT - height} width={12} height={height} rx={3} fill={fill} />;
  };
  return (
    <Column gap={2} accessible role="img" aria-label={`${label}. ${spoken}`}>
      <Row gap={0}>
        {bars.map((bar) => (
          <Column key={bar.label} grow gap={2} style={styles.bar}>
            <Text
              variant="small"
              tone="grey"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.caption}
            >
              {bar.caption ?? (bar.value || ' ')}
            </Text>
            <Svg width={12} height={CHART_HEIGHT}>
              {rect(bar.outOf ?? 0, bar.outOf ? colors.fill : colors.divider)}
              {bar.value > 0 && rect(bar.value, colors.primary)}
            </Svg>
          </Column>
        ))}
      </Row>
      <Row spread gap={0}>
        {(isCrowded ? [bars[0]!, bars[bars.length - 1]!] : bars).map((bar) => (
          <Text
            key={bar.label}
            variant="small"
            tone="grey"
            centred
            style={!isCrowded && styles.label}
          >
            {bar.label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  filled: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  bar: { alignItems: 'center' },
  caption: { fontSize: 12 },
  label: { flex: 1 },
}));
