import IconArrowLeft from '@tabler/icons-react-native/IconArrowLeft';
import IconBell from '@tabler/icons-react-native/IconBell';
import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../lib/i18n';
import { useUnread } from '../../lib/inbox';
import { useGo } from '../../lib/routes';
import { useIsOnline } from '../../lib/store/connection';
import { themedStyles, TOUCH, useColors } from '../../lib/theme';
import { IconButton } from '../ui/Button';
import { CountDot } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

export const HEADER_HEIGHT = 52;

interface Props {
  title: string;
  hasBack: boolean;
  hasBell: boolean;
}

export function Header({ title, hasBack, hasBell }: Props): ReactElement {
  const t = useT();
  const go = useGo();
  const styles = useStyles();
  const colors = useColors();
  const unread = useUnread(({ count }) => count);
  const isOnline = useIsOnline();
  return (
    <View role="banner" style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <Row style={styles.bar}>
        <View style={styles.end}>
          {hasBack && (
            <IconButton
              label={t('back')}
              icon={IconArrowLeft}
              color={colors.onBrand}
              onPress={go.back}
            />
          )}
        </View>
        <Text
          variant="title"
          role="heading"
          color={colors.onBrand}
          centred
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {hasBell ? (
          <Touch
            aria-label={t('inbox.bell', { n: unread })}
            onPress={() => go.to('Inbox')}
            style={styles.end}
          >
            <View>
              <IconBell size={24} color={colors.onBrand} />
              <CountDot count={unread} />
            </View>
          </Touch>
        ) : (
          <View style={styles.end} />
        )}
      </Row>
      {!isOnline && (
        <Row role="status" style={styles.offline}>
          <IconCloudOff size={16} color={colors.onGold} />
          <Text variant="label" color={colors.onGold}>
            {t('offline.banner')}
          </Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { backgroundColor: colors.brand },
  bar: { height: HEADER_HEIGHT, paddingHorizontal: 8 },
  end: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  title: { flex: 1 },
  offline: { justifyContent: 'center', paddingVertical: 3, backgroundColor: colors.goldFill },
}));
