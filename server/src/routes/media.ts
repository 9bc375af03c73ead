import { api } from '@pondok/core';
import { getImage, getThumbnail, uploadImage } from '../controllers/media';
import { found } from '../lib/refusal';
import { isLinked, noStudentRecords, type Ownership } from '../middleware/access';
import { route, type Route } from './route';

const uploaderOrLinked: Ownership = async ({ store, actor, params }) => {
  const links = await store.db
    .selectFrom('media')
    .leftJoin('mediaLinks', 'mediaLinks.mediaId', 'media.id')
    .select(['uploadedBy', 'studentId'])
    .where('id', '=', params.id!)
    .execute();
  return (
    found(links[0]).uploadedBy === actor.id ||
    links.some(({ studentId }) => isLinked(actor, studentId))
  );
};

export const mediaRoutes: Route[] = [
  route(api.uploadImage, uploadImage, noStudentRecords),
  route(api.getImage, getImage, uploaderOrLinked),
  route(api.getThumbnail, getThumbnail, uploaderOrLinked),
];
