import { inventedProof } from '../server/src/seeds/inventedProof';
import { ok } from './support';

export const PROOF = { amount: 500_000, date: '2026-01-05', sender: 'Contoh', reference: 1 };
const TUITION = {
  category: 'tuition',
  title: 'SPP Contoh',
  amount: 500_000,
  dueDate: '2099-01-10',
};

export async function billedFamily(school, children = 1) {
  const students = [];
  for (let count = 0; count < children; count++) students.push(await school.addStudent());
  await ok(school.admin.post('/bill-runs', TUITION));
  const parent = await school.addAccount('student', ...students);
  async function sendProof(bill) {
    const { url } = await ok(
      parent.upload('/media', await inventedProof({ ...PROOF, sender: bill.studentName })),
    );
    return ok(
      parent.post('/payments', {
        billId: bill.id,
        amount: bill.amount,
        transferDate: PROOF.date,
        proofUrl: url,
      }),
    );
  }
  return { parent, sendProof, bills: (await school.admin.all('/bills')).reverse() };
}
