import { api } from '@pondok/core';
import * as safekeeping from '../controllers/safekeeping';
import { recordInPath, studentInFilter } from '../middleware/access';
import { route, type Route } from './route';

export const safekeepingRoutes: Route[] = [
  route(api.listSafekeepingItems, safekeeping.listSafekeepingItems, studentInFilter),
  route(api.getSafekeepingItem, safekeeping.getSafekeepingItem, recordInPath('safekeepingItems')),
  route(api.addSafekeepingItem, safekeeping.addSafekeepingItem),
  route(api.returnSafekeepingItem, safekeeping.returnSafekeepingItem),
];
