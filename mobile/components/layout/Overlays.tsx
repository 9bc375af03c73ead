import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../lib/i18n';
import { useOverlays } from '../../lib/store/overlays';
import { RADIUS, themedStyles, TOUCH, useColors } from '../../lib/theme';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

function dismissToast(): void {
  useOverlays.setState({ toast: null });
}

/** Draws what `toast` and `ask` were given. A toast lies over the header's title, clear of every button. */
export function Overlays(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const colors = useColors();
  const { toast, question } = useOverlays();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(dismissToast, toast.isError || toast.onPress ? 7000 : 2500);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <>
      <View role="status" style={[styles.toasts, { top: top + 2 }]}>
        {toast && (
          <Touch
            onPress={() => {
              dismissToast();
              toast.onPress?.();
            }}
            style={[styles.toast, toast.isError && styles.error]}
          >
            <Text variant="small" color={colors.card} centred>
              {toast.text}
            </Text>
          </Touch>
        )}
      </View>
      {question && (
        <Sheet title={question.title} onClose={() => question.answer(false)}>
          {question.message && <Text>{question.message}</Text>}
          <Row>
            <Button
              grow
              kind="outline"
              label={t('cancel')}
              onPress={() => question.answer(false)}
            />
            <Button
              grow
              kind={question.danger ? 'danger' : 'primary'}
              label={question.action}
              onPress={() => question.answer(true)}
            />
          </Row>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  toasts: {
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
