import { api } from '@pondok/core';
import { addStudent, editStudent, getStudent, listStudents } from '../controllers/students';
import { studentInFilter, studentInPath } from '../middleware/access';
import { route, type Route } from './route';

export const studentsRoutes: Route[] = [
  route(api.listStudents, listStudents, studentInFilter),
  route(api.addStudent, addStudent),
  route(api.getStudent, getStudent, studentInPath),
  route(api.editStudent, editStudent),
];
