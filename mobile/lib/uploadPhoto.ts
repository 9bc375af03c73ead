import { api, HOUR_MS, UNATTACHED_UPLOAD_HOURS } from '@pondok/core';
import { filePartAt } from './device/files';
import { shrinkPhoto } from './device/shrinkPhoto';
import { request } from './http';

// Well within the time for which the server keeps an upload that nothing is attached to.
const REUSABLE_MS = (UNATTACHED_UPLOAD_HOURS / 2) * HOUR_MS;

interface Photo {
  original: string;
  compressed: Promise<string>;
  upload?: { url: string; at: number };
}

// A form holds one photo, and one form is filled at a time.
let latest: Photo | undefined;

function photoAt(original: string): Photo {
  if (latest?.original !== original) latest = { original, compressed: shrinkPhoto(original) };
  return latest;
}

/** Compresses a photo as soon as it is chosen, and gives the uri of what will be sent. */
export function preparePhoto(uri: string): Promise<string> {
  latest = undefined;
  return photoAt(uri).compressed;
}

/** Sends a `PhotoField`'s photo and gives its url on the server. A retried save reuses the upload. */
export async function uploadPhoto(uri: string): Promise<string> {
  const photo = photoAt(uri);
  if (!photo.upload || Date.now() - photo.upload.at > REUSABLE_MS) {
    const { url } = await request(api.uploadImage, {
      file: await filePartAt(await photo.compressed),
    });
    photo.upload = { url, at: Date.now() };
  }
  return photo.upload.url;
}
