import { api } from '@pondok/core';
import { getAttendanceRecap, getRecitationRecap } from '../controllers/recaps';
import { studentInFilter } from '../middleware/access';
import { route, type Route } from './route';

export const recapsRoutes: Route[] = [
  route(api.getRecitationRecap, getRecitationRecap, studentInFilter),
  route(api.getAttendanceRecap, getAttendanceRecap, studentInFilter),
];
