import IconZoomIn from '@tabler/icons-react-native/IconZoomIn';
import IconZoomOut from '@tabler/icons-react-native/IconZoomOut';
import { useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useT } from '../../../lib/i18n';
import { RADIUS, themedStyles } from '../../../lib/theme';
import { MAX_ZOOM, UNZOOMED, zoomAfterMove, zoomedBy, type Point } from '../../../lib/zoom';
import { IconButton } from '../../ui/Button';
import { StoredImage } from '../StoredImage';

const ZOOM_STEP = 2;

/** Fills the room it is given. Pinch, drag, or use the buttons. */
export function ProofViewer({ url }: { url: string }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [zoom, setZoom] = useState(UNZOOMED);
  const [frame, setFrame] = useState({ x: 0, y: 0 });
  const fingers = useRef<Point[]>([]);
  const isZoomed = zoom.scale > 1;

  function follow({ nativeEvent: { touches } }: GestureResponderEvent): void {
    const before = fingers.current;
    const after = touches.map(({ pageX, pageY }) => ({ x: pageX, y: pageY }));
    fingers.current = after;
    setZoom((current) => zoomAfterMove(current, frame, before, after));
  }

  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <View style={styles.frame}>
      <View
        style={styles.surface}
        onLayout={({ nativeEvent: { layout } }) => setFrame({ x: layout.width, y: layout.height })}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={() => void (fingers.current = [])}
        onResponderMove={follow}
      >
        <View style={[styles.picture, { transform, pointerEvents: isZoomed ? 'none' : 'auto' }]}>
          <StoredImage url={url} label={t('payment.proof')} style={styles.image} />
        </View>
      </View>
      <View style={styles.buttons}>
        <IconButton
          label={t('review.zoomIn')}
          icon={IconZoomIn}
          disabled={zoom.scale >= MAX_ZOOM}
          onPress={() => setZoom(zoomedBy(zoom, frame, ZOOM_STEP))}
        />
        <IconButton
          label={t('review.zoomOut')}
          icon={IconZoomOut}
          disabled={!isZoomed}
          onPress={() => setZoom(zoomedBy(zoom, frame, 1 / ZOOM_STEP))}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, minHeight: 160, overflow: 'hidden', backgroundColor: colors.divider },
  // In a browser, `touchAction` keeps a pinch from zooming the whole page.
  surface: { flex: 1, touchAction: 'none' },
  picture: { flex: 1 },
  image: { flex: 1, backgroundColor: 'transparent' },
  buttons: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
}));
