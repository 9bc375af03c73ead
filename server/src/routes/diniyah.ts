import { api } from '@pondok/core';
import * as attendance from '../controllers/attendance';
import * as grades from '../controllers/grades';
import { studentInFilter, studentInPath } from '../middleware/access';
import { route, type Route } from './route';

export const diniyahRoutes: Route[] = [
  route(api.listSessions, attendance.listSessions, studentInFilter),
  route(api.addSession, attendance.addSession),
  route(api.getRoll, attendance.getRoll),
  route(api.getAttendance, attendance.getAttendance, studentInFilter),
  route(api.markAttendance, attendance.markAttendance),
  route(api.listGrades, grades.listGrades, studentInFilter),
  route(api.setGrade, grades.setGrade),
  route(api.getGradeSheet, grades.getGradeSheet),
  route(api.saveGradeSheet, grades.saveGradeSheet),
  route(api.getDiniyahLabels, grades.getDiniyahLabels),
  route(api.getDiniyahReport, grades.getDiniyahReport, studentInPath),
];
