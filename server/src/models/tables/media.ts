import type { Flag } from './foundation';

export interface MediaRow {
  id: string;
  uploadedBy: string;
  uploadedAt: string;
  attached: Flag;
  /** Of the file as it was sent, so the same file sent twice has the same hash. */
  hash: string;
  type: 'image/jpeg' | 'image/png';
  thumbnail: Buffer;
  bytes: Buffer;
}

export interface MediaTables {
  media: MediaRow;
  /** The students whose accounts may fetch an image. */
  mediaLinks: { mediaId: string; studentId: string };
}
