import { BILL_STATUSES } from '@pondok/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startBilling, TODAY } from './support/billing';
import { ok } from './support/school';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** The rules, written again with lists and no cleverness. */
class NaiveLedger {
  bills = [];
  transfers = [];

  amountsOn(bill, status) {
    return this.transfers
      .filter((transfer) => transfer.status === status)
      .flatMap(({ parts }) =>
        parts.filter((part) => part.bill === bill).map(({ amount }) => amount),
      );
  }

  view(bill) {
    const paid = sum(this.amountsOn(bill, 'confirmed'));
    let status = 'unpaid';
    if (bill.dueDate < TODAY) status = 'overdue';
    if (this.amountsOn(bill, 'pending').length > 0) status = 'pending';
    if (paid >= bill.amount) status = 'paid';
    if (bill.isVoid) status = 'void';
    const outstanding = bill.isVoid ? 0 : Math.max(0, bill.amount - paid);
    return {
      id: bill.id,
      amount: bill.amount,
      status,
      paid,
      outstanding,
      overpaid: Math.max(0, paid - bill.amount),
    };
  }

  isFixed(bill) {
    return (
      bill.isVoid ||
      this.amountsOn(bill, 'pending').length + this.amountsOn(bill, 'confirmed').length > 0
    );
  }

  live(isWanted) {
    return this.bills
      .filter((bill) => !bill.isVoid && isWanted(bill))
      .map((bill) => this.view(bill));
  }

  figures(isWanted) {
    const total = (field) => sum(this.live(isWanted).map((bill) => bill[field]));
    return {
      billed: total('amount'),
      paid: total('paid'),
      outstanding: total('outstanding'),
      overpaid: total('overpaid'),
    };
  }
}

const amount = fc.constantFrom(1, 100_000, 250_000, 500_000, 1_000_000_000);
const pick = fc.nat(20);
const stepOf = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), pick, amount, ...fields }),
});
const step = fc.oneof(
  stepOf(3, 'bill', { dueDate: fc.constantFrom('2026-12-10', '2027-01-05', TODAY, '2027-01-20') }),
  stepOf(6, 'pay', {
    isCash: fc.constantFrom(false, false, true),
    more: fc.array(pick, { maxLength: 2 }),
  }),
  stepOf(4, 'confirm', { isCorrected: fc.boolean() }),
  stepOf(2, 'reject'),
  stepOf(2, 'reverse'),
  stepOf(1, 'void'),
  stepOf(1, 'edit'),
);

async function takeStep(
  { admin, parent, students, proofUrl },
  ledger,
  { kind, pick, amount, ...step },
) {
  const nth = (list, index = pick) => list[list.length - 1 - (index % list.length)];
  const [bill, transfer] = [nth(ledger.bills), nth(ledger.transfers.slice(-4))];
  const reason = 'Alasan';
  if (kind === 'bill' || !bill) {
    const fields = { studentId: nth(students).id, amount, dueDate: step.dueDate ?? TODAY };
    const { id } = await ok(admin.post('/bills', { ...fields, category: 'other', title: 'Iuran' }));
    ledger.bills.push({ id, ...fields });
  } else if (kind === 'pay') {
    const bills = [...new Set([bill, ...step.more.map((index) => nth(ledger.bills, index))])];
    const isPayable = bills.every((each) => ledger.view(each).outstanding > 0);
    const { status, body } = await (step.isCash ? admin : parent).post('/transfers', {
      transferDate: TODAY,
      proofUrl: step.isCash ? null : proofUrl,
      parts: bills.map(({ id }) => ({ billId: id, amount })),
    });
    expect(status).toBe(isPayable ? 201 : 409);
    if (!isPayable) return;
    const parts = bills.map((each) => ({
      bill: each,
      amount,
      id: body.parts.find(({ billId }) => billId === each.id).id,
    }));
    ledger.transfers.push({ status: step.isCash ? 'confirmed' : 'pending', parts });
  } else if (kind === 'void' || kind === 'edit') {
    const isRefused =
      kind === 'edit' && amount === bill.amount ? bill.isVoid : ledger.isFixed(bill);
    const { status } = await (kind === 'void'
      ? admin.post(`/bills/${bill.id}/void`, { reason })
      : admin.patch(`/bills/${bill.id}`, {
          amount,
          studentId: amount === bill.amount ? undefined : students[0].id,
        }));
    expect(status).toBe(isRefused ? 409 : 200);
    if (isRefused) return;
    if (kind === 'void') bill.isVoid = true;
    else if (amount !== bill.amount) Object.assign(bill, { amount, studentId: students[0].id });
  } else if (transfer) {
    const part = nth(transfer.parts);
    const isAllowed = transfer.status === (kind === 'reverse' ? 'confirmed' : 'pending');
    const { status } = await admin.post(`/payments/${part.id}/${kind}`, {
      reason,
      amount: step.isCorrected ? amount : null,
    });
    expect(status).toBe(isAllowed ? 200 : 409);
    if (!isAllowed) return;
    transfer.status = kind === 'confirm' ? 'confirmed' : 'rejected';
    if (step.isCorrected) part.amount = amount;
  }
}

async function expectAgreement({ parent, students }, ledger) {
  const views = ledger.bills.map((bill) => ledger.view(bill)).reverse();
  expect(await parent.all('/bills')).toMatchObject(views);
  const month = '2027-01';
  const [recap, january] = await Promise.all(
    ['', `?month=${month}`].map((filter) => ok(parent.get(`/recaps/finance${filter}`))),
  );
  expect(recap.totals).toEqual(ledger.figures(() => true));
  expect(january.totals).toEqual(ledger.figures(({ dueDate }) => dueDate.startsWith(month)));
  for (const { id } of students) {
    const isTheirs = ({ studentId }) => studentId === id;
    const unpaid = ledger.live(isTheirs).filter(({ status }) => status !== 'paid');
    expect((await ok(parent.get(`/students/${id}/home`))).bills).toEqual({
      count: unpaid.length,
      totalDue: sum(unpaid.map(({ outstanding }) => outstanding)),
    });
    expect(recap.items.find(isTheirs)).toMatchObject(ledger.figures(isTheirs));
  }
}

test(
  'the bill, the home card and the recap always agree with a naive ledger',
  { timeout: 120_000 },
  async () => {
    const school = await startBilling();
    const statusesMet = new Set();
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 40 }), async (steps) => {
        const students = [await school.addStudent(), await school.addStudent()];
        const parent = await school.addAccount('student', ...students);
        const family = {
          admin: school.admin,
          parent,
          students,
          proofUrl: await school.upload(parent),
        };
        const ledger = new NaiveLedger();
        for (const each of steps) {
          await takeStep(family, ledger, each);
          await expectAgreement(family, ledger);
        }
        for (const status of BILL_STATUSES) {
          const expected = ledger.bills.filter((bill) => ledger.view(bill).status === status);
          const listed = await parent.all(`/bills?status=${status}`);
          expect(listed.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
          if (listed.length > 0) statusesMet.add(status);
        }
      }),
      { seed: 114, numRuns: 10, endOnFailure: true },
    );
    expect(statusesMet.size).toBe(BILL_STATUSES.length);
    const everyBill = (await school.admin.all('/bills')).filter(({ voidedAt }) => !voidedAt);
    expect((await ok(school.admin.get('/recaps/finance'))).totals).toMatchObject({
      billed: sum(everyBill.map((bill) => bill.amount)),
      outstanding: sum(everyBill.map((bill) => bill.outstanding)),
    });
  },
);
