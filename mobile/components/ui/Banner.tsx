import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from '../../lib/routes';
import { RADIUS, TOUCH, useColors, useIsCramped, type Tone } from '../../lib/theme';
import { Button } from './Button';
import { Text } from './Text';

const SHORT_TEXT = 24;

interface Props {
  text: string;
  tone?: Tone;
  icon?: Icon;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({ text, tone = 'gold', icon, action }: Props): ReactElement {
  const { fill, text: ink } = useColors().pill[tone];
  const Mark = icon ?? (tone === 'red' || tone === 'gold' ? IconAlertTriangle : IconInfoCircle);
  const isActionBeneath = useIsCramped() && text.length > SHORT_TEXT;
  return (
    <View
      style={[
        styles.banner,
        !action && styles.padded,
        isActionBeneath && styles.wrapping,
        { backgroundColor: fill },
      ]}
    >
      <Mark size={20} color={ink} />
      <Text
        variant="small"
        color={ink}
        role={tone === 'red' ? 'alert' : undefined}
        style={styles.text}
      >
        {text}
      </Text>
      {action && (
        <View style={isActionBeneath && styles.beneath}>
          <Button kind="plain" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH,
    paddingLeft: 12,
    borderRadius: RADIUS.control,
  },
  wrapping: { flexWrap: 'wrap', rowGap: 0, paddingRight: 12 },
  beneath: { width: '100%', alignItems: 'flex-end' },
  padded: { paddingRight: 12 },
  text: { flex: 1, paddingVertical: 6 },
});
