import { api } from '@pondok/core';
import { cancelHoliday, issueHoliday } from '../controllers/holidays';
import * as actions from '../controllers/permitActions';
import { exportPermits } from '../controllers/permitExport';
import * as lists from '../controllers/permitLists';
import { requestPermit } from '../controllers/permitRequests';
import { recordInPath, studentInBody, studentInFilter, studentInPath } from '../middleware/access';
import { route, type Route } from './route';

export const permitsRoutes: Route[] = [
  route(api.listPermits, lists.listPermits, studentInFilter),
  route(api.listPermitQueue, lists.listPermitQueue),
  route(api.listAway, lists.listAway),
  route(api.exportPermits, exportPermits),
  route(api.getPermit, lists.getPermit, recordInPath('permits')),
  route(api.getPermitSummary, lists.getPermitSummary, studentInPath),
  route(api.requestPermit, requestPermit, studentInBody),
  route(api.approvePermit, actions.approvePermit),
  route(api.rejectPermit, actions.rejectPermit),
  route(api.extendPermit, actions.extendPermit),
  route(api.returnPermit, actions.returnPermit),
  route(api.cancelPermit, actions.cancelPermit, recordInPath('permits')),
  route(api.returnPermits, actions.returnPermits),
  route(api.issueHoliday, issueHoliday),
  route(api.cancelHoliday, cancelHoliday),
];
