import { getDocumentAsync } from 'expo-document-picker';
import { filePartAt } from './files';

export interface PickedDocument {
  name: string;
  file: Blob;
}

/** Any file: phones label spreadsheets too unreliably to filter by type. Null when dismissed. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  const [asset] = assets ?? [];
  return asset ? { name: asset.name, file: await filePartAt(asset.uri) } : null;
}
