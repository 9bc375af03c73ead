import type { View } from 'react-native';
import { offerFile } from './files';

export async function shareAsImage(view: View, name: string): Promise<void> {
  // Loaded on demand, to keep it out of the first load.
  const { captureRef } = await import('react-native-view-shot');
  const image = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }));
  await offerFile(`${name}.png`, 'image/png', new Uint8Array(await image.arrayBuffer()));
}
