import type { RecapStudent } from '@pondok/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../../lib/i18n';
import { themedStyles } from '../../../lib/theme';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export interface RecapColumn<Item> {
  name: string;
  /** A letter or two for the table's head; the key above the table spells it out. */
  short: string;
  cellOf: (item: Item) => string | number;
  wide?: boolean;
}

/** Draws every row, not only those on screen, so that a picture of it is whole. */
export function RecapTable<Item extends RecapStudent>({
  columns,
  items,
}: {
  columns: RecapColumn<Item>[];
  items: Item[];
}): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <>
      <Text variant="small" tone="grey">
        {columns
          .map(({ name, short }) => `${short} = ${name}`.replaceAll(' ', '\u00a0'))
          .join(' · ')}
      </Text>
      <View role="table">
        <Row role="row" gap={0} style={styles.row}>
          <Text role="columnheader" variant="label" tone="grey" style={styles.name}>
            {t('student')}
          </Text>
          {columns.map(({ name, short, wide }) => (
            <Text
              key={name}
              role="columnheader"
              aria-label={name}
              variant="label"
              tone="grey"
              maxFontSizeMultiplier={1.2}
              style={wide ? styles.wide : styles.count}
            >
              {short}
            </Text>
          ))}
        </Row>
        {items.map((item) => (
          <Row key={item.studentId} role="row" gap={0} style={styles.row}>
            <Text role="rowheader" variant="small" maxFontSizeMultiplier={1.2} style={styles.name}>
              {item.studentName}
            </Text>
            {columns.map(({ name, cellOf, wide }) => (
              <Text
                key={name}
                role="cell"
                variant="small"
                maxFontSizeMultiplier={1.2}
                style={wide ? styles.wide : styles.count}
              >
                {cellOf(item)}
              </Text>
            ))}
          </Row>
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: 5, borderBottomWidth: 1, borderBottomColor: colors.divider },
  name: { flex: 1, minWidth: 0 },
  count: { width: 30, flexShrink: 0, textAlign: 'right' },
  wide: { width: 44, flexShrink: 0, textAlign: 'right' },
}));
