import { createRequire } from 'node:module';

const FONTS = {
  regular: '@expo-google-fonts/cairo/400Regular/Cairo_400Regular.ttf',
  bold: '@expo-google-fonts/cairo/700Bold/Cairo_700Bold.ttf',
  transliterated: '@expo-google-fonts/amiri/700Bold/Amiri_700Bold.ttf',
};

/** The app's own fonts, since a server may have none installed. */
export function fontFile(font: keyof typeof FONTS): string {
  return createRequire(import.meta.url).resolve(FONTS[font]);
}
