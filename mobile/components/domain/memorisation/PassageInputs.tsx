import {
  JUZ_NUMBERS,
  juzAt,
  juzSpan,
  openingOf,
  ordinalOf,
  portionFrom,
  stepPassage,
  surahNumbered,
  wholeJuz,
  type Passage,
} from '@pondok/core';
import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../../lib/i18n';
import { useSchool } from '../../../lib/store/account';
import { Labelled } from '../../forms/Labelled';
import { Button, IconButton } from '../../ui/Button';
import { Select } from '../../ui/Input';
import { NumberInput } from '../../ui/NumberInput';
import { Column, Pair, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { isWhole } from './PassageStrip';
import { SurahInput } from './SurahInput';

export interface PassageInputProps {
  /** Partial while it is being typed. */
  value: Partial<Passage>;
  onChange: (passage: Partial<Passage>) => void;
  errors?: Partial<Record<keyof Passage, string>>;
}

/** The start and end ayah, stepped or typed. */
export function AyahSteppers({
  value,
  onChange,
  errors = {},
  backward = false,
}: PassageInputProps & { backward?: boolean }): ReactElement {
  const t = useT();
  const error = errors.ayahStart ?? errors.ayahEnd;
  return (
    <Column gap={0}>
      <Row gap={4}>
        {(['ayahStart', 'ayahEnd'] as const).map((end) => {
          const label = t(`passage.${end}`);
          const stepper = (by: 1 | -1): { onPress: () => void; disabled: boolean } => {
            const stepped = isWhole(value) ? stepPassage(value, end, by, backward) : null;
            return { disabled: !stepped, onPress: () => onChange(stepped!) };
          };
          return (
            <Column key={end} grow gap={0}>
              <Text variant="label" centred>
                {label}
              </Text>
              <Row gap={0}>
                <IconButton
                  label={t('passage.less', { label })}
                  icon={IconMinus}
                  {...stepper(-1)}
                />
                <NumberInput
                  label={label}
                  value={value[end]}
                  onChange={(ayah) => onChange({ ...value, [end]: ayah ?? undefined })}
                  invalid={Boolean(errors[end])}
                  style={styles.ayah}
                />
                <IconButton label={t('passage.more', { label })} icon={IconPlus} {...stepper(1)} />
              </Row>
            </Column>
          );
        })}
      </Row>
      {error && (
        <Text variant="small" tone="red" role="alert" centred>
          {error}
        </Text>
      )}
    </Column>
  );
}

/** Where the passage lies: its juz, and its first and last surah. */
export function PassagePlace({ value, onChange, errors = {} }: PassageInputProps): ReactElement {
  const t = useT();
  const { juzTable } = useSchool();
  const opening = value.surah && (isWhole(value) ? openingOf(value) : ordinalOf(value.surah, 1));
  const juz = opening ? juzAt(juzTable, opening) : undefined;
  function endIn(endSurah: number): void {
    if (!value.surah) return onChange(portionFrom(ordinalOf(endSurah, 1)));
    onChange({ ...value, endSurah, ayahEnd: surahNumbered(endSurah).ayahs });
  }
  return (
    <>
      <Row style={styles.juz}>
        <Column grow>
          <Labelled label={t('juz')}>
            <Select
              label={t('juz')}
              options={JUZ_NUMBERS.map((number) => ({
                value: number,
                label: t('juzNumber', { juz: number }),
              }))}
              value={juz}
              onChange={(picked) => onChange(portionFrom(juzSpan(juzTable, picked)[0]))}
            />
          </Labelled>
        </Column>
        <Column grow>
          <Button
            kind="outline"
            label={t('passage.wholeJuz')}
            disabled={!juz}
            onPress={() => onChange(wholeJuz(juzTable, juz!))}
          />
        </Column>
      </Row>
      <Pair>
        <SurahInput
          label={t('surah')}
          value={value.surah}
          error={errors.surah}
          onChange={(surah) => onChange(portionFrom(ordinalOf(surah, 1)))}
        />

        <SurahInput
          label={t('passage.endSurah')}
          value={value.endSurah ?? value.surah}
          onChange={endIn}
        />
      </Pair>
    </>
  );
}

const styles = StyleSheet.create({
  ayah: { flex: 1, width: 0, paddingHorizontal: 0, textAlign: 'center' },
  juz: { alignItems: 'flex-end' },
});
