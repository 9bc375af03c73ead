import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const OFFERED = 'Offered';
// Where Expo's modules keep what they capture and pick. The rest of the cache holds the fonts.
const PERSONAL_FOLDERS = [OFFERED, 'Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker'];

/** Hands a file to the share sheet, from where it can be saved, printed or sent. */
export async function offerFile(
  name: string,
  mimeType: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const file = new File(Paths.cache, OFFERED, name);
  file.create({ overwrite: true, intermediates: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

/** Deletes the app's copies of every photo and file that was taken, picked or shared. */
export async function forgetFiles(): Promise<void> {
  await Promise.all(
    PERSONAL_FOLDERS.map(async (name) => {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }),
  );
}

/** A picked or captured file as a form part: expo/fetch refuses a bare `{uri}`. */
export async function filePartAt(uri: string): Promise<Blob> {
  return new File(uri);
}
