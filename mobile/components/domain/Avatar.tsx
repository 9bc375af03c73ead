import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles } from '../../lib/theme';
import { Text } from '../ui/Text';

export function Avatar({ name }: { name: string }): ReactElement {
  const initials = name
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
  return (
    <View aria-hidden style={useStyles().disc}>
      <Text variant="strong" tone="green" maxFontSizeMultiplier={1}>
        {initials}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    width: 42,
    height: 42,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.pill.green.fill,
  },
}));
