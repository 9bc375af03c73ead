import { api } from '@pondok/core';
import * as deposits from '../controllers/deposits';
import { getMemorisation, setBroughtIn } from '../controllers/memorisation';
import { getRoster, listClasses } from '../controllers/roster';
import { recordInPath, studentInFilter, studentInPath } from '../middleware/access';
import { route, type Route } from './route';

export const memorisationRoutes: Route[] = [
  route(api.recordDeposit, deposits.recordDeposit),
  route(api.getMemorisation, getMemorisation, studentInPath),
  route(api.listDeposits, deposits.listDeposits, studentInFilter),
  route(api.getDeposit, deposits.getDeposit, recordInPath('deposits')),
  route(api.voidDeposit, deposits.voidDeposit),
  route(api.correctDeposit, deposits.correctDeposit),
  route(api.setBroughtIn, setBroughtIn),
  route(api.listClasses, listClasses),
  route(api.getRoster, getRoster),
];
