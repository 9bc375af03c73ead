import { api } from '@pondok/core';
import * as erasure from '../controllers/erasure';
import { noStudentRecords } from '../middleware/access';
import { route, type Route } from './route';

export const erasureRoutes: Route[] = [
  route(api.requestDeletion, erasure.requestDeletion, noStudentRecords),
  route(api.withdrawDeletion, erasure.withdrawDeletion, noStudentRecords),
  route(api.previewErasure, erasure.previewErasure),
  route(api.eraseUser, erasure.eraseUser),
];
