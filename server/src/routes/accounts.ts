import { api } from '@pondok/core';
import { changePassword, editMe, getMe } from '../controllers/me';
import { signIn, signOut } from '../controllers/signIn';
import * as users from '../controllers/users';
import { noStudentRecords } from '../middleware/access';
import { route, type Route } from './route';

export const accountsRoutes: Route[] = [
  route(api.signIn, signIn),
  route(api.signOut, signOut, noStudentRecords),
  route(api.getMe, getMe, noStudentRecords),
  route(api.editMe, editMe, noStudentRecords),
  route(api.changePassword, changePassword, noStudentRecords),
  route(api.listUsers, users.listUsers),
  route(api.addUser, users.addUser),
  route(api.getUser, users.getUser),
  route(api.editUser, users.editUser),
  route(api.resetPassword, users.resetPassword),
];
