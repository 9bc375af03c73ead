// Renders every PNG in this folder from mark.svg: `npx tsx mobile/assets/draw.mts`.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const GOLD = '#E0B840';
const GREEN = '#154716';
const CLEAR = '#00000000';

const PICTURES = [
  { file: 'mark.png', size: 512, share: 1, ink: GOLD, ground: CLEAR },
  { file: 'icon.png', size: 1024, share: 0.72, ink: GOLD, ground: GREEN },
  // Launchers may crop an adaptive icon to a circle of 61% of its width.
  { file: 'adaptive-icon.png', size: 1024, share: 0.5, ink: GOLD, ground: CLEAR },
  // Android's status bar uses only a picture's outline.
  { file: 'notification-icon.png', size: 96, share: 1, ink: '#FFFFFF', ground: CLEAR },
  { file: 'favicon.png', size: 48, share: 0.88, ink: GOLD, ground: GREEN },
];

const beside = (file: string) => fileURLToPath(new URL(file, import.meta.url));
const mark = readFileSync(beside('mark.svg'), 'utf8');

for (const { file, size, share, ink, ground } of PICTURES) {
  const drawn = await sharp(Buffer.from(mark.replaceAll(GOLD, ink)), { density: 288 })
    .resize(Math.round(size * share))
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background: ground } })
    .composite([{ input: drawn }])
    .png({ palette: true })
    .toFile(beside(file));
}
