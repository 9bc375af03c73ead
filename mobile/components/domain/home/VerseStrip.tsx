import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../../lib/i18n';
import { RADIUS, useColors } from '../../../lib/theme';
import { Text } from '../../ui/Text';

export function VerseStrip(): ReactElement {
  const t = useT();
  const { gradient, onBrand } = useColors();
  return (
    <LinearGradient colors={gradient} start={[0, 0]} end={[1, 1]} style={styles.strip}>
      <Text variant="arabic" color={onBrand} centred accessibilityLanguage="ar">
        رَبِّ زِدْنِي عِلْمًا
      </Text>
      <Text variant="small" color={onBrand} centred>
        {t('home.verse')}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ strip: { padding: 10, borderRadius: RADIUS.card } });
