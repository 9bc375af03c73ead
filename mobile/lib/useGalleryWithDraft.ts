import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues } from 'react-hook-form';
import { interruptedPick, pickFromGallery } from './device/gallery';
import type { Form } from './forms';
import { CACHE, forget, readStored, store } from './store/storage';

/**
 * Gives the way to open the gallery from a form. Android may kill the app behind its picker, so
 * the form is saved first, and it comes back with the photo when the same screen is next opened.
 */
export function useGalleryWithDraft<Values extends FieldValues>(
  form: Form<Values>,
  onPicked: (uri: string) => Promise<void>,
): () => Promise<void> {
  const { name, params } = useRoute();
  const key = `${CACHE}photo-draft:${name}:${JSON.stringify(params ?? {})}`;

  const resume = useEffectEvent(async () => {
    const draft = await readStored<Values>(key);
    if (!draft) return;
    await forget(key);
    const uri = await interruptedPick();
    if (!uri) return;
    form.reset(draft, { keepDefaultValues: true });
    await onPicked(uri);
  });
  // A draft is a courtesy: where storage fails, the form simply starts empty.
  useEffect(() => void resume().catch(() => {}), []);

  return async () => {
    await store(key, form.getValues()).catch(() => {});
    const uri = await pickFromGallery().finally(() => forget(key));
    if (uri) await onPicked(uri);
  };
}
