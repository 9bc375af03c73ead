import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { errorText } from '../../lib/i18n';
import type { Icon } from '../../lib/routes';
import { useIsOnline } from '../../lib/store/connection';
import { toast } from '../../lib/store/overlays';
import { RADIUS, TOUCH, useColors, useIsCramped, type Colors } from '../../lib/theme';
import { Text } from './Text';
import { Touch } from './Touch';

/** What ends sooner needs no spinner, and drawing one would only hold up its result. */
const SPINNER_DELAY_MS = 100;

type Kind = 'primary' | 'gold' | 'outline' | 'danger' | 'plain';

function paintOf(colors: Colors, kind: Kind): { ground: string; ink: string; edge?: string } {
  return {
    primary: { ground: colors.primary, ink: colors.onPrimary },
    gold: { ground: colors.goldFill, ink: colors.onGold },
    outline: { ground: colors.card, ink: colors.primary, edge: colors.inputBorder },
    danger: { ground: colors.card, ink: colors.accent.red, edge: colors.accent.red },
    plain: { ground: 'transparent', ink: colors.primary },
  }[kind];
}

interface Props {
  label: string;
  /** While a returned promise is pending the button is busy; if it rejects, the error is shown. */
  onPress: () => unknown;
  kind?: Kind;
  icon?: Icon;
  disabled?: boolean;
  /** Disabled while offline. */
  needsSignal?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  /** For a screen reader, where the label alone does not say what it acts on. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon: Icon,
  disabled,
  needsSignal,
  grow,
  spokenLabel,
}: Props): ReactElement {
  const { ground, ink, edge } = paintOf(useColors(), kind);
  const isOnline = useIsOnline();
  const hasRoomForIcon = !useIsCramped() || !grow;
  const [busy, setBusy] = useState(false);
  const pending = useRef(false);
  async function press(): Promise<void> {
    if (pending.current) return;
    let spinner: ReturnType<typeof setTimeout> | undefined;
    try {
      const outcome = onPress();
      if (!(outcome instanceof Promise)) return;
      pending.current = true;
      spinner = setTimeout(() => setBusy(true), SPINNER_DELAY_MS);
      await outcome;
    } catch (error) {
      toast(errorText(error), { isError: true });
    } finally {
      clearTimeout(spinner);
      setBusy((pending.current = false));
    }
  }
  return (
    <Touch
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || (needsSignal && !isOnline)}
      onPress={press}
      style={[
        styles.button,
        { backgroundColor: ground, borderColor: edge ?? ground },
        grow && styles.grow,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        Icon &&
        hasRoomForIcon && (
          <View>
            <Icon size={20} color={ink} />
          </View>
        )
      )}
      <Text variant="strong" color={ink} centred>
        {label}
      </Text>
    </Touch>
  );
}

interface IconButtonProps {
  label: string;
  icon: Icon;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  color,
  disabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touch aria-label={label} onPress={onPress} disabled={disabled} style={styles.square}>
      <Icon size={24} color={color ?? colors.primary} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  grow: { flex: 1, alignSelf: 'stretch' },
  square: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
