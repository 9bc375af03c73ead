import { NavigationContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READABLE_WIDTH, SPACE, themedStyles } from '../../lib/theme';
import { HEADER_HEIGHT } from './Header';

/** Pull to refresh, for whatever the screen has asked the server. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const client = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  function refresh(): void {
    setRefreshing(true);
    void client.refetchQueries({ type: 'active' }).finally(() => setRefreshing(false));
  }
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}

interface FrameProps {
  /** The main buttons: within thumb reach, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenFrame({ footer, children }: FrameProps): ReactElement {
  const styles = usePageStyles();
  const { top, bottom } = useSafeAreaInsets();
  // Under a tab, the tab bar already clears the home bar.
  const isTab = use(NavigationContext)?.getState().type === 'tab';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={top + HEADER_HEIGHT}
      style={styles.page}
    >
      <View role="main" style={[styles.page, { paddingBottom: isTab ? 0 : bottom }]}>
        {children}
        {footer ? (
          <View style={styles.footerBar}>
            <View style={[styles.readable, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A scrolling page of cards. */
export function Screen({
  footer,
  children,
  scrollRef,
}: FrameProps & { scrollRef?: Ref<ScrollView> }): ReactElement {
  const styles = usePageStyles();
  return (
    <ScreenFrame footer={footer}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl()}
        contentContainerStyle={[styles.readable, styles.content]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

export const usePageStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  readable: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.page,
  },
  content: { paddingVertical: SPACE.page, gap: SPACE.between },
  top: { paddingTop: SPACE.page },
  row: { paddingBottom: SPACE.tight },
  footerBar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
  footer: { paddingVertical: 10, gap: SPACE.tight },
}));
