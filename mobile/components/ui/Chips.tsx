import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles, TOUCH, useColors, useIsWide } from '../../lib/theme';
import { Text } from './Text';
import { Touch } from './Touch';

export interface Option<Value> {
  value: Value;
  label: string;
}

// Any larger, and a word breaks in two.
const CROWDED_TEXT = { maxFontSizeMultiplier: 1.25 };

interface ChipProps {
  label: string;
  /** A second, smaller line. */
  caption?: string;
  onPress: () => void;
  /** Left out for a chip that acts in place of choosing. */
  chosen?: boolean;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  /** Shares its row equally. */
  grow?: boolean;
  /** In smaller type, to fit three or more across. */
  crowded?: boolean;
}

export function Chip({
  label,
  caption,
  onPress,
  chosen,
  role = 'radio',
  disabled,
  grow,
  crowded = grow,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const ink = chosen ? colors.onPrimary : colors.text;
  return (
    <Touch
      {...(chosen !== undefined && { role, 'aria-checked': chosen })}
      aria-label={caption ? `${label} ${caption}` : label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.chip, grow && styles.grow, crowded && styles.crowded, chosen && styles.chosen]}
    >
      <Text
        variant={crowded && !caption ? 'label' : 'strong'}
        color={ink}
        centred
        numberOfLines={grow && !crowded ? 2 : undefined}
        {...(crowded && CROWDED_TEXT)}
      >
        {label}
      </Text>
      {caption && (
        <Text
          variant="small"
          color={ink}
          centred
          style={styles.caption}
          {...(crowded && CROWDED_TEXT)}
        >
          {caption}
        </Text>
      )}
    </Touch>
  );
}

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly (Option<Value> & { caption?: string })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
  /** One row of equal chips, in place of wrapping. */
  fill?: boolean;
}

export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  fill,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View role="radiogroup" aria-label={label} style={fill ? styles.filled : styles.wrapping}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          caption={option.caption}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
          disabled={disabled}
          grow={fill}
          crowded={Boolean(fill) && options.length > 2 && !isWide}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  filled: { flexDirection: 'row', gap: 6 },
  chip: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  grow: { flex: 1, paddingHorizontal: 6 },
  crowded: { paddingHorizontal: 1 },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  caption: { fontSize: 12, lineHeight: 16 },
}));
