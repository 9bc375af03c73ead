import { JUZ_NUMBERS, juzFill, type JuzProgress, type Span } from '@pondok/core';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../../lib/i18n';
import { useSchool } from '../../../lib/store/account';
import { RADIUS, themedStyles, useColors, type Tone } from '../../../lib/theme';
import { Meter } from '../../ui/Charts';
import { Pill } from '../../ui/Pill';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';

const STATUS_TONES: Record<JuzProgress['status'], Tone> = {
  not_started: 'grey',
  in_progress: 'gold',
  completed: 'green',
};

export function JuzMeter({
  juz,
  ayahsMemorised: done,
  ayahsTotal: total,
  status,
}: ReturnType<typeof juzFill>): ReactElement {
  const t = useT();
  return (
    <Column gap={6}>
      <Row spread wrap>
        <Text variant="title">
          {t('juzNumber', { juz })} · {t('juz.fraction', { done, total })}
        </Text>
        <Pill tone={STATUS_TONES[status]} label={t(`juz.${status}`)} />
      </Row>
      <Meter label={t('juzNumber', { juz })} value={done} max={total} />
    </Column>
  );
}

interface Props {
  memorised: Span[];
  currentJuz?: number;
  onPress: (juz: number) => void;
  /** Makes the cells checkboxes. */
  ticked?: number[];
}

/** Each cell fills by the fraction memorised. */
export function JuzGrid({ memorised, currentJuz, onPress, ticked }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const colors = useColors();
  const { juzTable } = useSchool();
  return (
    <View style={styles.grid}>
      {JUZ_NUMBERS.map((juz) => {
        const {
          ayahsMemorised: done,
          ayahsTotal: total,
          status,
        } = juzFill(juzTable, memorised, juz);
        const isFull = ticked ? ticked.includes(juz) : status === 'completed';
        const percent = Math.max(1, Math.floor((100 * done) / total));
        const label = t('juz.cell', { juz, status: t(`juz.${status}`), done, total });
        return (
          <View key={juz} style={styles.slot}>
            <Touch
              {...(ticked && { role: 'checkbox', 'aria-checked': isFull })}
              aria-label={ticked ? t('juzNumber', { juz }) : label}
              onPress={() => onPress(juz)}
              style={[styles.cell, isFull && styles.full, juz === currentJuz && styles.current]}
            >
              {!isFull && done > 0 && <View style={[styles.fill, { height: `${percent}%` }]} />}
              <Text
                variant="strong"
                color={isFull ? colors.onPrimary : colors.text}
                maxFontSizeMultiplier={1.2}
              >
                {juz}
              </Text>
              {isFull && <IconCheck size={14} color={colors.onPrimary} strokeWidth={3} />}
              {!isFull && done > 0 && (
                <Text variant="small" maxFontSizeMultiplier={1} style={styles.percent}>
                  {percent}%
                </Text>
              )}
            </Touch>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  slot: { width: '16.66%', padding: 2 },
  cell: {
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.pill.grey.fill,
    overflow: 'hidden',
  },
  full: { backgroundColor: colors.primary },
  current: { borderWidth: 2, borderColor: colors.goldFill },
  fill: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.fill },
  percent: { fontSize: 12, lineHeight: 14 },
}));
