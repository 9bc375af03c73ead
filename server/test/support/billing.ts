import sharp from 'sharp';
import { ok, startSchool } from './school';

export const NOW = '2027-01-06T03:00:00Z';
export const TODAY = '2027-01-06';
export const TUITION = {
  category: 'tuition',
  title: 'SPP Januari 2027',
  amount: 500_000,
  dueDate: '2027-01-10',
};

let images = 0;

/** A small PNG unlike any before it. */
export function freshImage() {
  images += 1;
  const background = { r: images % 256, g: Math.floor(images / 256), b: 90 };
  return sharp({ create: { width: 40, height: 60, channels: 3, background } })
    .png()
    .toBuffer();
}

/** A school with two siblings and their parent. */
export async function startBilling() {
  const school = await startSchool({ now: NOW });
  const { admin } = school;
  const [student, sibling] = [
    await school.addStudent(),
    await school.addStudent({ classGroup: '8A' }),
  ];
  const parent = await school.addAccount('student', student, sibling);
  const upload = async (by = parent, image?) =>
    (await ok(by.upload('/media', image ?? (await freshImage())))).url;
  return {
    ...school,
    student,
    sibling,
    parent,
    upload,
    addBill: (fields = {}) =>
      ok(admin.post('/bills', { ...TUITION, studentId: student.id, ...fields })),
    sendProof: async (bill, fields = {}, by = parent) =>
      by.post('/payments', {
        billId: bill.id,
        amount: bill.amount,
        transferDate: TODAY,
        proofUrl: await upload(by),
        ...fields,
      }),
    payCash: (bill, amount = bill.amount, transferDate = TODAY) =>
      ok(admin.post('/payments', { billId: bill.id, amount, transferDate })),
    decide: (payment, action, body = {}, by = admin) =>
      by.post(
        `/payments/${payment.id}/${action}`,
        action === 'confirm' ? body : { reason: 'Tidak masuk', ...body },
      ),
    billNow: (bill, by = admin) => ok(by.get(`/bills/${bill.id}`)),
    homeCard: async (id = student.id) => (await ok(admin.get(`/students/${id}/home`))).bills,
    inboxOf: async (account) => (await account.all('/notifications')).map(({ kind }) => kind),
  };
}
