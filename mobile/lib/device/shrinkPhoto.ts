import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { filePartAt } from './files';

// Limiting the area, not the longer side, keeps a long receipt wide enough to read.
const MAX_PIXELS = 2_000_000;
const ENOUGH_BYTES = 330_000;
// Below the last of these, small print starts to blur.
const QUALITIES = [0.8, 0.65, 0.5, 0.4];

async function saveSmall(image: ImageRef): Promise<string> {
  let uri = '';
  for (const compress of QUALITIES) {
    ({ uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress }));
    if ((await filePartAt(uri)).size <= ENOUGH_BYTES) break;
  }
  return uri;
}

/** Re-encodes any photo, an iPhone's HEIC included, as a legible JPEG of roughly 300 KB. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [editor];
  try {
    const original = await editor.renderAsync();
    held.push(original);
    const scale = Math.min(1, Math.sqrt(MAX_PIXELS / (original.width * original.height)));
    const size = {
      width: Math.ceil(original.width * scale),
      height: Math.ceil(original.height * scale),
    };
    if (scale < 1) editor.resize(size);
    // Only the web has `extent`. Without it, a transparent ground would turn black.
    editor.extent?.({ ...size, backgroundColor: 'white' });
    const resized = await editor.renderAsync();
    held.push(resized);
    return await saveSmall(resized);
  } finally {
    // A decoded photo is tens of megabytes, too much to leave to the garbage collector.
    held.forEach((object) => object.release());
  }
}
