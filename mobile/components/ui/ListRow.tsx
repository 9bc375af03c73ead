import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Icon } from '../../lib/routes';
import { RADIUS, themedStyles, TOUCH, useColors, useIsCramped } from '../../lib/theme';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  title: string;
  /** Lines of secondary text; empty ones are left out. */
  lines?: (string | null | undefined | false)[];
  icon?: Icon;
  leading?: ReactNode;
  /** Pills or figures on the right. Buttons go in `actions`. */
  trailing?: ReactNode;
  /** Under the text and part of the row's tap, such as a progress bar. */
  children?: ReactNode;
  /** Buttons beneath the row. */
  actions?: ReactNode;
  onPress?: () => void;
  struck?: boolean;
  /** Inside a card or sheet, where it is not a card of its own. */
  flat?: boolean;
  /** Puts `trailing` under the text, as large text does, for a title that needs the width. */
  stacked?: boolean;
}

export function ListRow({
  title,
  lines = [],
  icon: Icon,
  leading,
  trailing,
  children,
  actions,
  onPress,
  struck,
  flat,
  stacked,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isStacked = useIsCramped() || stacked;
  const Frame = onPress ? Touch : View;
  return (
    <View style={!flat && styles.card}>
      <Frame style={[styles.body, !flat && styles.inset]} {...(onPress && { onPress })}>
        {Icon && <Icon size={24} color={colors.goldFill} />}
        {leading}
        <Column grow gap={0}>
          <Text variant="strong" struck={struck} tone={struck ? 'grey' : undefined}>
            {title}
          </Text>
          {lines.filter(Boolean).map((line, index) => (
            <Text key={index} variant="small" tone="grey">
              {line}
            </Text>
          ))}
          {children}
          {isStacked && trailing && (
            <Row wrap style={styles.beneath}>
              {trailing}
            </Row>
          )}
        </Column>
        {!isStacked && trailing && (
          <Column gap={4} style={styles.trailing}>
            {trailing}
          </Column>
        )}
      </Frame>
      {actions && <Row style={[styles.actions, !flat && styles.inset]}>{actions}</Row>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    boxShadow: colors.shadow,
    paddingVertical: 4,
  },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH,
    paddingVertical: 6,
  },
  inset: { paddingHorizontal: 14 },
  trailing: { alignItems: 'flex-end', maxWidth: '48%' },
  beneath: { paddingTop: 4 },
  actions: { paddingBottom: 8 },
}));
