import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a file to the share sheet, from where it can be saved, printed or sent. */
export async function offerFile(
  name: string,
  mimeType: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

/** A picked or captured file as a form part: expo/fetch refuses a bare `{uri}`. */
export async function filePartAt(uri: string): Promise<Blob> {
  return new File(uri);
}
