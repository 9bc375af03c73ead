import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** The view needs `collapsable={false}` and a background of its own. */
export async function shareAsImage(view: View, name: string): Promise<void> {
  const uri = await captureRef(view, { format: 'png', fileName: name });
  await shareAsync(uri.startsWith('file:') ? uri : `file://${uri}`, { mimeType: 'image/png' });
}
