import { api } from '@pondok/core';
import * as pocket from '../controllers/pocket';
import { studentInFilter, studentInPath } from '../middleware/access';
import { route, type Route } from './route';

export const pocketRoutes: Route[] = [
  route(api.getPocket, pocket.getPocket, studentInPath),
  route(api.listPocketTransactions, pocket.listPocketTransactions, studentInFilter),
  route(api.addPocketTransaction, pocket.addPocketTransaction),
  route(api.undoPocketTransaction, pocket.undoPocketTransaction),
];
