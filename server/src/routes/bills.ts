import { api } from '@pondok/core';
import * as runs from '../controllers/billRuns';
import * as bills from '../controllers/bills';
import * as discounts from '../controllers/discounts';
import * as finance from '../controllers/finance';
import * as papers from '../controllers/moneyPapers';
import * as paying from '../controllers/paying';
import * as reviewing from '../controllers/reviewing';
import {
  isLinked,
  recordInPath,
  studentInFilter,
  studentOwning,
  type Ownership,
} from '../middleware/access';
import { route, type Route } from './route';

/** An unknown bill passes, for the controller to refuse as a field. */
const billsInBody: Ownership = async ({ store, actor, body }) => {
  for (const { billId } of (body?.parts ?? [body]) as { billId: string }[]) {
    const studentId = await studentOwning(store.db, 'bills', billId);
    if (studentId && !isLinked(actor, studentId)) return false;
  }
  return true;
};

export const billsRoutes: Route[] = [
  route(api.listBills, bills.listBills, studentInFilter),
  route(api.getBill, bills.getBill, recordInPath('bills')),
  route(api.addBill, bills.addBill),
  route(api.editBill, bills.editBill),
  route(api.voidBill, bills.voidBill),

  route(api.runBills, runs.runBills),
  route(api.repeatTuition, runs.repeatTuition),
  route(api.listBillRuns, runs.listBillRuns),
  route(api.voidBillRun, runs.voidBillRun),
  route(api.listDiscounts, discounts.listDiscounts),
  route(api.setDiscount, discounts.setDiscount),
  route(api.endDiscount, discounts.endDiscount),

  route(api.sendPayment, paying.sendPayment, billsInBody),
  route(api.sendTransfer, paying.sendTransfer, billsInBody),
  route(api.listPayments, reviewing.listPayments, studentInFilter),
  route(api.getPayment, reviewing.getPayment, recordInPath('payments')),
  route(api.listTransfers, reviewing.listTransfers),
  route(api.getTransfer, reviewing.getTransfer),
  route(api.confirmPayment, reviewing.confirmPayment),
  route(api.rejectPayment, reviewing.rejectPayment),
  route(api.reversePayment, reviewing.reversePayment),

  route(api.getFinanceRecap, finance.getFinanceRecap, studentInFilter),
  route(api.getFinanceMonths, finance.getFinanceMonths, studentInFilter),
  route(api.listArrears, finance.listArrears),
  route(api.getReceipt, papers.getReceipt, recordInPath('payments')),
  route(api.exportFinanceRecap, papers.exportFinanceRecap),
  route(api.exportPayments, papers.exportPayments),
];
