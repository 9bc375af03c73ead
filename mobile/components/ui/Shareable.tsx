import IconShare from '@tabler/icons-react-native/IconShare';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { shareAsImage } from '../../lib/device/snapshot';
import { useT } from '../../lib/i18n';
import { useColors } from '../../lib/theme';
import { Button } from './Button';
import { Column } from './Stack';

/** Its children, with a button that shares them as an image (a download on the web). */
export function Shareable({
  fileName,
  children,
}: {
  fileName: string;
  children: ReactNode;
}): ReactElement {
  const t = useT();
  const picture = useRef<View>(null);
  return (
    <Column>
      <View ref={picture} collapsable={false} style={{ backgroundColor: useColors().page }}>
        {children}
      </View>
      <Button
        kind="outline"
        icon={IconShare}
        label={t('shareImage')}
        onPress={() => shareAsImage(picture.current!, fileName)}
      />
    </Column>
  );
}
