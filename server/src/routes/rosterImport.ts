import { api } from '@pondok/core';
import { getRosterTemplate, importRoster } from '../controllers/rosterImport';
import * as accounts from '../controllers/studentAccounts';
import { route, type Route } from './route';

export const rosterImportRoutes: Route[] = [
  route(api.getRosterTemplate, getRosterTemplate),
  route(api.importRoster, importRoster),
  route(api.countWithoutAccount, accounts.countWithoutAccount),
  route(api.draftSlips, accounts.draftSlips),
  route(api.printSlips, accounts.printSlips),
  route(api.openStudentAccounts, accounts.openStudentAccounts),
];
