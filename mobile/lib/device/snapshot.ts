import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { offerFile } from './files';

/** The view needs `collapsable={false}` and a background of its own. */
export async function shareAsImage(view: View, name: string): Promise<void> {
  // The library's own file would get a random name, in a folder that signing out cannot clear.
  const image = atob(await captureRef(view, { format: 'png', result: 'base64' }));
  const bytes = Uint8Array.from(image, (byte) => byte.charCodeAt(0));
  await offerFile(`${name}.png`, 'image/png', bytes);
}
