import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles, TOUCH } from '../../lib/theme';
import { Column } from './Stack';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, hint, value, onChange, disabled }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column grow gap={0}>
        <Text variant="strong">{label}</Text>
        {hint && (
          <Text variant="small" tone="grey">
            {hint}
          </Text>
        )}
      </Column>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH },
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.inputBorder },
  on: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.card },
}));
