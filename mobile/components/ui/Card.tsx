import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Icon } from '../../lib/routes';
import { RADIUS, themedStyles, useColors, useIsCramped } from '../../lib/theme';
import { Row } from './Stack';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  title?: string;
  icon?: Icon;
  /** Beside the title, or under one that needs the room; such as a pill. */
  aside?: ReactNode;
  /** Makes the whole card a button, so it should hold no other. */
  onPress?: () => void;
  children?: ReactNode;
}

export function Card({ title, icon: Icon, aside, onPress, children }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const Frame = onPress ? Touch : View;
  return (
    <Frame style={styles.card} {...(onPress && { onPress })}>
      {title !== undefined && (
        <Row style={styles.heading}>
          <Row grow wrap spread gap={6}>
            <Row style={styles.title}>
              {Icon && (
                <View>
                  <Icon size={20} color={colors.goldFill} />
                </View>
              )}
              <Text variant="title" tone="green" role={onPress ? undefined : 'heading'}>
                {title}
              </Text>
            </Row>
            {aside}
          </Row>
          {onPress && <IconChevronRight size={20} color={colors.muted} />}
        </Row>
      )}
      {children}
    </Frame>
  );
}

/** A label and its value, one line of a card. */
export function Fact({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const isText = typeof children === 'string' || typeof children === 'number';
  return (
    <Row spread top wrap={isCramped} gap={0}>
      <Text tone="grey" style={[styles.apart, !isCramped && styles.factLabel]}>
        {label}
      </Text>
      {isText ? (
        <Text variant="strong" style={!isCramped && styles.factValue}>
          {children}
        </Text>
      ) : (
        children
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    padding: 16,
    gap: 10,
    boxShadow: colors.shadow,
  },
  heading: { paddingBottom: 10, borderBottomWidth: 1, borderBottomColor: colors.divider },
  title: { flexGrow: 1, flexShrink: 1 },
  apart: { marginRight: 16 },
  factLabel: { flexShrink: 0, maxWidth: '55%' },
  factValue: { textAlign: 'right' },
}));
