import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useOverlays } from '../../lib/store/overlays';
import { RADIUS, themedStyles, TOUCH, useColors } from '../../lib/theme';
import { Text } from './Text';
import { Touch } from './Touch';

// A sheet covers the page, so each has a layer, and the topmost shows the toast.
const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

function dismiss(): void {
  useOverlays.setState({ toast: null });
}

/** A toast lies over the header's title, clear of every button. */
export function ToastLayer(): ReactElement {
  const id = useId();
  const styles = useStyles();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const isTopmost = useLayers(({ ids }) => ids[ids.length - 1] === id);
  const toast = useOverlays((overlays) => (isTopmost ? overlays.toast : null));
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(dismiss, toast.isError || toast.onPress ? 7000 : 2500);
    return () => clearTimeout(timer);
  }, [toast]);
  function press(): void {
    dismiss();
    toast?.onPress?.();
  }
  return (
    <View role="status" style={[styles.layer, { top: top + 2 }]}>
      {toast && (
        <Touch onPress={press} style={[styles.toast, toast.isError && styles.error]}>
          <Text variant="small" color={colors.card} centred>
            {toast.text}
          </Text>
        </Touch>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: {
    position: 'absolute',
    left: 58,
    right: 58,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 440,
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.accent.red },
}));
