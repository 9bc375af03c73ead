import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE, useIsCramped } from '../../lib/theme';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

export function Column({ gap = SPACE.tight, grow, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[{ gap }, grow && styles.grow, style]} />;
}

interface RowProps extends Props {
  wrap?: boolean;
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
  /** Aligns the children's tops, as fields with errors need. */
  top?: boolean;
}

export function Row({ wrap, spread, top, style, ...rest }: RowProps): ReactElement {
  return (
    <Column
      {...rest}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
    />
  );
}

/** Two controls side by side, or one above the other under large text. */
export function Pair({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}): ReactElement {
  const isSideBySide = !useIsCramped();
  return (
    <Column style={isSideBySide && [styles.row, styles.top]}>
      <Column grow={isSideBySide}>{first}</Column>
      <Column grow={isSideBySide}>{second}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
