import { MAX_IMAGE_PIXELS } from '@pondok/core';
import type Sharp from 'sharp';
import type { MediaRow } from '../models/tables/media';
import { Refusal } from './refusal';

export type CleanImage = Pick<MediaRow, 'type' | 'bytes' | 'thumbnail'>;

const SIGNATURES: [CleanImage['type'], Buffer][] = [
  ['image/jpeg', Buffer.from('ffd8ff', 'hex')],
  ['image/png', Buffer.from('89504e470d0a1a0a', 'hex')],
];

const STORED_BOX = { width: 2000, height: 4000, fit: 'inside', withoutEnlargement: true } as const;
const THUMBNAIL_BOX = { ...STORED_BOX, width: 240, height: 240 };

/** Loaded at the first use and kept lean: the server has to fit a small machine. */
export async function loadSharp(): Promise<typeof Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
}

async function redraw(file: Buffer, type: CleanImage['type']): Promise<CleanImage> {
  const sharp = await loadSharp();
  // Some phones' cameras write JPEGs that decode with a harmless warning.
  const options = {
    limitInputPixels: MAX_IMAGE_PIXELS,
    failOn: 'error',
    autoOrient: true,
  } as const;
  const bytes = await sharp(file, options)
    .resize(STORED_BOX)
    // Optimised JPEG coding would hold the whole image in memory.
    .toFormat(type === 'image/png' ? 'png' : 'jpeg', { optimiseCoding: false })
    .toBuffer()
    .catch(() => Promise.reject(new Refusal('not_an_image')));
  const thumbnail = await sharp(bytes)
    .resize(THUMBNAIL_BOX)
    .flatten({ background: 'white' })
    .jpeg({ quality: 70 })
    .toBuffer();
  return { type, bytes, thumbnail };
}

// One image is decoded at a time, which bounds memory and leaves threads for password hashing.
let lastInLine: Promise<unknown> = Promise.resolve();

/** Draws an upload afresh, upright and without its metadata. Only JPEG and PNG reach the decoder. */
export async function cleanImage(file: Buffer): Promise<CleanImage> {
  const [type] = SIGNATURES.find(([, start]) => start.equals(file.subarray(0, start.length))) ?? [];
  if (!type) throw new Refusal('not_an_image');
  const cleaned = lastInLine.then(() => redraw(file, type));
  lastInLine = Promise.allSettled([cleaned]).then(() => {});
  return cleaned;
}
