import {
  closingOf,
  describePassage,
  juzAt,
  openingOf,
  pageAt,
  strayAyahOf,
  surahNumbered,
  type Passage,
} from '@pondok/core';
import IconBook2 from '@tabler/icons-react-native/IconBook2';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../../lib/i18n';
import { useSchool } from '../../../lib/store/account';
import { RADIUS, themedStyles, useColors, useIsCramped } from '../../../lib/theme';
import { Pill } from '../../ui/Pill';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function isWhole(passage: Partial<Passage> | undefined): passage is Passage {
  const numbers = [passage?.surah, passage?.ayahStart, passage?.ayahEnd];
  return numbers.every(Number.isInteger) && !strayAyahOf(passage as Passage);
}

export function PassageStrip({
  passage,
  struck,
}: {
  passage: Passage;
  struck?: boolean;
}): ReactElement {
  const t = useT();
  const styles = useStyles();
  const colors = useColors();
  const isCramped = useIsCramped();
  const { juzTable } = useSchool();
  const rangeOf = (numberAt: (ordinal: number) => number): string =>
    [...new Set([openingOf(passage), closingOf(passage)].map(numberAt))].join('–');
  return (
    <LinearGradient
      colors={[colors.primaryTint, colors.goldTint]}
      start={[0, 0]}
      end={[1, 0]}
      style={styles.strip}
    >
      {!isCramped && (
        <View style={styles.disc}>
          <IconBook2 size={20} color={colors.goldFill} />
        </View>
      )}
      <Column grow gap={2}>
        <Text variant="title" struck={struck}>
          {describePassage(passage)}
        </Text>
        <Row wrap gap={4}>
          <Pill
            tone="green"
            label={t('juzNumber', { juz: rangeOf((ordinal) => juzAt(juzTable, ordinal)) })}
          />
          <Pill tone="gold" label={t('pageNumber', { page: rangeOf(pageAt) })} />
        </Row>
      </Column>
      <Text
        variant="arabic"
        tone="green"
        aria-hidden
        maxFontSizeMultiplier={1}
        style={styles.arabic}
      >
        {surahNumbered(passage.surah).arabicName}
      </Text>
    </LinearGradient>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 8,
    borderRadius: RADIUS.card,
  },
  disc: { padding: 7, borderRadius: RADIUS.pill, backgroundColor: colors.card },
  arabic: { flexShrink: 0, fontSize: 20 },
}));
