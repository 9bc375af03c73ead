import { z } from 'zod';
import type { ProblemTable } from '../contract/commonProblems';
import { endpoint, EVERY_ROLE } from '../contract/endpoint';

export const mediaProblems = {
  not_an_image: [415, 'Send a JPEG or PNG image of up to 50 megapixels'],
  too_many_uploads: [429, 'Too many images were sent in the last hour. Try again later'],
  unknown_image: [422, 'This image is not on the server. Upload it again'],
} as const satisfies ProblemTable;

export const MAX_IMAGE_PIXELS = 50_000_000;

/** An upload that nothing has been attached to is cleared after this long. */
export const UNATTACHED_UPLOAD_HOURS = 24;

const MEDIA_PATH = '/media/';

export const mediaUrlField = z
  .string()
  .regex(/^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'unknown_image');

export function mediaUrlOf(id: string): string {
  return MEDIA_PATH + id;
}

export function mediaIdOf(url: string): string {
  return url.slice(MEDIA_PATH.length);
}

export const mediaApi = {
  uploadImage: endpoint({
    method: 'POST',
    path: '/media',
    summary: 'Store a JPEG or PNG of up to 5 MB, for a proofUrl or photoUrl',
    roles: ['student', 'admin'],
    upload: true,
    reply: z.object({ url: z.string() }),
    creates: true,
  }),
  getImage: endpoint({
    method: 'GET',
    path: '/media/:id',
    summary: 'A stored image, as JPEG or PNG',
    roles: EVERY_ROLE,
    download: 'image/*',
  }),
  getThumbnail: endpoint({
    method: 'GET',
    path: '/media/:id/thumbnail',
    summary: 'A small copy of a stored image',
    roles: EVERY_ROLE,
    download: 'image/jpeg',
  }),
};
