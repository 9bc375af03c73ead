import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../../lib/i18n';
import { usePreferences } from '../../lib/store/preferences';
import { RADIUS, SPACE, themedStyles, TOUCH, useColors } from '../../lib/theme';
import { FaultyFields, useRevealErrors } from '../forms/revealErrors';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

/** The green ground of the screens that come before the app: sign-in, set-up and the like. */
export function Gate({
  subtitle,
  failure,
  children,
}: {
  subtitle: string;
  /** That of the form inside, whose first error is then scrolled to. */
  failure?: object;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const { faulty, scroll, content } = useRevealErrors(failure);
  const other = useLanguage() === 'id' ? 'en' : 'id';
  return (
    <LinearGradient colors={colors.gradient} style={styles.ground}>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.ground}>
        <ScrollView
          ref={scroll}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingTop: top + SPACE.page, paddingBottom: bottom },
          ]}
        >
          <View ref={content} collapsable={false} style={styles.stack}>
            <View style={styles.brand}>
              <Image source={require('../../assets/mark.png')} alt="Pondok" style={styles.mark} />
              <Text variant="figure" role="heading" color={colors.onBrand}>
                Pondok
              </Text>
              <Text color={colors.onBrand} centred>
                {subtitle}
              </Text>
            </View>
            {children && (
              <View style={styles.veil}>
                <View style={styles.card}>
                  <FaultyFields value={faulty}>{children}</FaultyFields>
                </View>
              </View>
            )}
            <Touch
              onPress={() => usePreferences.setState({ language: other })}
              style={styles.language}
            >
              <Text variant="strong" color={colors.onBrand}>
                {other === 'id' ? 'Bahasa Indonesia' : 'English'}
              </Text>
            </Touch>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    paddingHorizontal: SPACE.page,
  },
  stack: { gap: SPACE.between },
  brand: { alignItems: 'center' },
  mark: { width: 80, height: 80 },
  veil: { padding: 6, borderRadius: RADIUS.sheet, backgroundColor: colors.brandVeil },
  card: {
    padding: SPACE.page,
    gap: SPACE.between,
    borderRadius: RADIUS.sheet - 5,
    backgroundColor: colors.card,
  },
  language: { minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
}));
