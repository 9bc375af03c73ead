import IconCamera from '@tabler/icons-react-native/IconCamera';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { askForCamera, CameraView } from '../../lib/device/camera';
import { useT } from '../../lib/i18n';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface Props {
  disabled: boolean;
  onTaken: (uri: string) => Promise<void>;
  onDenied: () => Promise<void>;
  onBroken: () => void;
}

export function CameraButton({ disabled, onTaken, onDenied, onBroken }: Props): ReactElement {
  const t = useT();
  const camera = useRef<CameraView>(null);
  const [stage, setStage] = useState<'closed' | 'starting' | 'ready'>('closed');

  async function open(): Promise<void> {
    if (await askForCamera()) setStage('starting');
    else await onDenied();
  }

  function giveUp(): void {
    setStage('closed');
    onBroken();
  }

  async function shoot(): Promise<void> {
    const picture = await camera.current!.takePictureAsync().catch(giveUp);
    setStage('closed');
    if (picture) await onTaken(picture.uri);
  }

  return (
    <>
      <Button
        grow
        kind="outline"
        icon={IconCamera}
        label={t('photo.camera')}
        disabled={disabled}
        onPress={open}
      />
      {stage !== 'closed' && (
        <Sheet tall title={t('photo.camera')} onClose={() => setStage('closed')}>
          <CameraView
            ref={camera}
            style={styles.viewfinder}
            onCameraReady={() => setStage('ready')}
            onMountError={giveUp}
          />
          <Button
            icon={IconCamera}
            label={t('photo.take')}
            disabled={stage !== 'ready'}
            onPress={shoot}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ viewfinder: { flex: 1 } });
