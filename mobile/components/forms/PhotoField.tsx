import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from '../../lib/forms';
import { useT, type TextKey } from '../../lib/i18n';
import { RADIUS, themedStyles } from '../../lib/theme';
import { preparePhoto } from '../../lib/uploadPhoto';
import { useGalleryWithDraft } from '../../lib/useGalleryWithDraft';
import { Button, IconButton } from '../ui/Button';
import { Row } from '../ui/Stack';
import { CameraButton } from './CameraButton';
import { Labelled } from './Labelled';

/** Its value is the uri of a photo on the device, for `uploadPhoto` to send on saving. */
export function PhotoField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { value, onChange, error, state } = useField<string, Values>(form, name);
  const [trouble, setTrouble] = useState<TextKey>();
  const [isDenied, setDenied] = useState(false);
  const [preview, setPreview] = useState<string>();
  const [isPreparing, setPreparing] = useState(false);
  const disabled = state.disabled || isPreparing;

  async function adopt(uri: string): Promise<void> {
    setTrouble(undefined);
    setPreparing(true);
    // Set at once, so that a save made during compression waits for the photo and does not omit it.
    onChange(uri);
    try {
      setPreview(await preparePhoto(uri));
    } catch {
      onChange(null);
      setTrouble('photo.unreadable');
    }
    setPreparing(false);
  }

  const openGallery = useGalleryWithDraft(form, adopt);
  const choose = (): Promise<void> => openGallery().catch(() => setTrouble('photo.unreadable'));

  function fallBackToGallery(): Promise<void> {
    setDenied(true);
    return choose();
  }

  const remark = isPreparing ? 'photo.preparing' : isDenied && 'photo.cameraDenied';
  return (
    <Labelled label={label} hint={remark ? t(remark) : hint} error={trouble ? t(trouble) : error}>
      {value && !isPreparing && (
        <Image
          source={{ uri: preview ?? value }}
          alt={t('photo.preview')}
          accessibilityLabel={t('photo.preview')}
          cachePolicy="none"
          contentFit="contain"
          style={styles.preview}
        />
      )}
      <Row>
        <CameraButton
          disabled={disabled}
          onTaken={adopt}
          onDenied={fallBackToGallery}
          onBroken={() => setTrouble('photo.cameraBroken')}
        />
        <Button
          grow
          kind="outline"
          icon={IconPhoto}
          label={t('photo.gallery')}
          disabled={disabled}
          onPress={choose}
        />
        {value && (
          <IconButton
            label={t('photo.remove')}
            icon={IconTrash}
            disabled={disabled}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: { height: 220, borderRadius: RADIUS.control, backgroundColor: colors.divider },
}));
