import { api } from '@pondok/core';
import { editSchool, getSchool } from '../controllers/school';
import { getHealth, setUpSchool } from '../controllers/setup';
import { noStudentRecords } from '../middleware/access';
import { route, type Route } from './route';

export const schoolRoutes: Route[] = [
  route(api.getHealth, getHealth),
  route(api.setUpSchool, setUpSchool),
  route(api.getSchool, getSchool, noStudentRecords),
  route(api.editSchool, editSchool),
];
