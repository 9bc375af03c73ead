import { api } from '@pondok/core';
import { getAttention, getStudentHome } from '../controllers/home';
import { getInboxNews, listNotifications, markRead } from '../controllers/inbox';
import { noStudentRecords, studentInPath } from '../middleware/access';
import { route, type Route } from './route';

export const homeRoutes: Route[] = [
  route(api.getInboxNews, getInboxNews, noStudentRecords),
  route(api.listNotifications, listNotifications, noStudentRecords),
  route(api.markRead, markRead, noStudentRecords),
  route(api.getStudentHome, getStudentHome, studentInPath),
  route(api.getAttention, getAttention),
];
