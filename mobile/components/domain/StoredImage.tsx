import IconPhotoOff from '@tabler/icons-react-native/IconPhotoOff';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { errorText, useT } from '../../lib/i18n';
import { useStoredImage } from '../../lib/queries/images';
import { RADIUS, themedStyles, useColors } from '../../lib/theme';
import { Button } from '../ui/Button';
import { Empty, isWithdrawn } from '../ui/States';

interface Props {
  /** A `proofUrl` or `photoUrl`. */
  url: string;
  /** What a screen reader calls it. */
  label: string;
  /** A small square, cropped to fill, for a list's row. */
  thumbnail?: boolean;
  /** In place of the default size. */
  style?: StyleProp<ViewStyle>;
}

export function StoredImage({ url, label, thumbnail, style }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { muted } = useColors();
  const { data, error, refetch } = useStoredImage(url, { thumbnail });

  function content(): ReactElement {
    if (data) {
      return (
        <Image
          source={{ uri: data }}
          alt={label}
          accessibilityLabel={label}
          cachePolicy="none"
          recyclingKey={url}
          contentFit={thumbnail ? 'cover' : 'contain'}
          style={StyleSheet.absoluteFill}
        />
      );
    }
    if (!error) return <ActivityIndicator aria-label={t('loading')} color={muted} />;
    if (thumbnail) return <IconPhotoOff size={24} color={muted} />;
    if (isWithdrawn(error)) return <Empty icon={IconPhotoOff} text={t('photo.gone')} />;
    return (
      <Empty icon={IconPhotoOff} text={errorText(error)}>
        <Button kind="outline" label={t('retry')} onPress={() => refetch()} />
      </Empty>
    );
  }

  return (
    <View style={[styles.frame, style ?? (thumbnail ? styles.small : styles.large)]}>
      {content()}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.page,
  },
  small: { width: 56, height: 56 },
  large: { height: 320 },
}));
