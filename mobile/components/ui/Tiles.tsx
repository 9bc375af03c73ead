import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../lib/i18n';
import { useGo, type Destination, type Tile } from '../../lib/routes';
import { RADIUS, themedStyles, useColors, useIsCramped } from '../../lib/theme';
import { Text } from './Text';
import { Touch } from './Touch';

export function Tiles({ tiles }: { tiles: (Tile & { to: Destination })[] }): ReactElement {
  const t = useT();
  const go = useGo();
  const styles = useStyles();
  const { accent } = useColors();
  const isCramped = useIsCramped();
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, icon: Icon, tone, to }) => (
        <View key={label} style={[styles.cell, isCramped && styles.half]}>
          <Touch
            onPress={() => go.to(...to)}
            style={[styles.tile, { borderTopColor: accent[tone] }]}
          >
            <Icon size={26} color={accent[tone]} />
            <Text variant="small" centred>
              {t(label)}
            </Text>
          </Touch>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  cell: { width: '33.33%', padding: 5 },
  half: { width: '50%', flexGrow: 1 },
  tile: {
    flexGrow: 1,
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 4,
    borderTopWidth: 3,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
}));
