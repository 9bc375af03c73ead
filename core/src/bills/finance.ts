import { z } from 'zod';
import { endpoint, EVERY_ROLE, EXCEL_TYPE, STAFF } from '../contract/endpoint';
import {
  classField,
  idField,
  monthField,
  pageFilters,
  pageOf,
  searchFilter,
} from '../contract/fields';
import { paperLanguageFilter } from './payment';

const figuresSchema = z.object({
  billed: z.int(),
  paid: z.int(),
  /** Summed bill by bill, so one overpayment hides no other debt. */
  outstanding: z.int(),
  overpaid: z.int(),
});
export type FinanceFigures = z.output<typeof figuresSchema>;

const studentShape = {
  studentId: z.string(),
  studentName: z.string(),
  nis: z.string(),
  classGroup: z.string(),
  active: z.boolean(),
};

const financeRowSchema = figuresSchema.extend(studentShape);
export type FinanceRow = z.output<typeof financeRowSchema>;

export const financeRecapSchema = pageOf(financeRowSchema).extend({ totals: figuresSchema });

const financeMonthSchema = figuresSchema.extend({ month: z.string() });

const arrearsRowSchema = z.object({
  ...studentShape,
  amount: z.int(),
  bills: z.int(),
  oldestDueDate: z.string(),
  daysOverdue: z.int(),
});

const arrearsAgeSchema = z.object({ fromDays: z.int(), amount: z.int(), bills: z.int() });

const scopeFilters = z.object({
  month: monthField.optional(),
  studentId: idField.optional(),
  classGroup: classField.optional(),
});
export type FinanceScope = z.output<typeof scopeFilters>;

export const FINANCE_CHART_MONTHS = 6;

export const financeApi = {
  getFinanceRecap: endpoint({
    method: 'GET',
    path: '/recaps/finance',
    summary: 'Billed, paid and outstanding for each student, by name, and in all',
    roles: EVERY_ROLE,
    query: scopeFilters.extend({ ...pageFilters, q: searchFilter }),
    reply: financeRecapSchema,
  }),
  getFinanceMonths: endpoint({
    method: 'GET',
    path: '/recaps/finance/months',
    summary: 'The totals of six months, ending with `month` or the present one',
    roles: EVERY_ROLE,
    query: scopeFilters,
    reply: z.object({ items: z.array(financeMonthSchema) }),
  }),
  exportFinanceRecap: endpoint({
    method: 'GET',
    path: '/recaps/finance/export',
    summary: 'The finance recap as an Excel file',
    roles: STAFF,
    query: scopeFilters.extend(paperLanguageFilter),
    download: EXCEL_TYPE,
  }),
  listArrears: endpoint({
    method: 'GET',
    path: '/recaps/arrears',
    summary: 'Students who owe on bills past their due date, longest overdue first',
    roles: STAFF,
    query: z.object({ ...pageFilters, classGroup: classField.optional() }),
    reply: pageOf(arrearsRowSchema).extend({ ages: z.array(arrearsAgeSchema) }),
  }),
};
