import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

/** The chosen image's uri, or undefined if none was. The system's picker needs no permission. */
export async function pickFromGallery(): Promise<string | undefined> {
  return (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.uri;
}

/** The image chosen while Android had killed the app behind its picker. It is given out once. */
export async function interruptedPick(): Promise<string | undefined> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? result.assets?.[0]?.uri : undefined;
}
