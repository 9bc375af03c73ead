import IconX from '@tabler/icons-react-native/IconX';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../lib/i18n';
import { RADIUS, SPACE, themedStyles, useIsWide } from '../../lib/theme';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { ToastLayer } from './ToastLayer';

interface Props {
  title: string;
  onClose: () => void;
  /** Full height and not scrolling, for a list that scrolls itself. */
  tall?: boolean;
  children: ReactNode;
}

const HoldSheet = createContext<((isHeld: boolean) => void) | null>(null);

/** Keeps a stray tap beside the sheet, such as one meant for the keyboard, from losing what was typed. */
export function useHoldSheet(hasInput: boolean): void {
  const hold = use(HoldSheet);
  useEffect(() => hold?.(hasInput), [hold, hasInput]);
}

/** Open while it is rendered. */
export function Sheet({ title, onClose, tall, children }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const [isHeld, setHeld] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.centred, { paddingTop: top + 24 }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={isHeld ? Keyboard.dismiss : onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            isWide && styles.floating,
            tall && styles.tall,
            { paddingBottom: bottom },
          ]}
        >
          <Row style={styles.heading}>
            <Text variant="title" tone="green" role="heading" style={styles.tall}>
              {title}
            </Text>
            <IconButton label={t('close')} icon={IconX} onPress={onClose} />
          </Row>
          {tall ? (
            <View style={[styles.content, styles.tall]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <HoldSheet value={setHeld}>{children}</HoldSheet>
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
      <ToastLayer />
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  floating: { borderRadius: RADIUS.sheet, marginBottom: 24 },
  tall: { flex: 1 },
  heading: {
    paddingLeft: SPACE.page,
    paddingRight: 4,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: { padding: SPACE.page, gap: SPACE.between },
}));
