import { shiftMonth } from '@pondok/core';
import {
  about,
  imageOfCaller,
  inFilter,
  inPath,
  nothing,
  step,
  today,
  unique,
  withReason,
  type Sample,
  type Sampler,
  type Scene,
} from './scene';

const AMOUNT = 500_000;
const thisMonth = (): string => today().slice(0, 7);
const terms = (): Sample['body'] => ({
  category: 'other',
  title: `Kitab ${unique()}`,
  amount: AMOUNT,
  dueDate: today(),
});

const addBill: Sampler = ({ student }) => ({ body: { ...terms(), studentId: student.id } });
const runBills: Sampler = ({ student }) => ({
  body: { ...terms(), classGroup: student.classGroup },
});
const setDiscount: Sampler = ({ student }) => ({
  body: { studentId: student.id, kind: 'percent', value: 10 },
});
const addPocketTransaction: Sampler = ({ student }) => ({
  body: { studentId: student.id, direction: 'in', amount: 20_000 },
});

async function partOfNewBill(scene: Scene): Promise<Sample['body']> {
  return { billId: (await step(scene, 'addBill', addBill(scene))).id, amount: AMOUNT };
}

async function proof(scene: Scene): Promise<Sample['body']> {
  return { transferDate: today(), proofUrl: await imageOfCaller(scene) };
}

const sendPayment: Sampler = async (scene) => ({
  body: { ...(await partOfNewBill(scene)), ...(await proof(scene)) },
});

const pendingPayment = about('sendPayment', sendPayment);

async function confirmedPayment(scene: Scene): Promise<Sample> {
  return { id: (await step(scene, 'confirmPayment', pendingPayment(scene))).id };
}

export const moneySamplers: Record<string, Sampler> = {
  listBills: inFilter,
  addBill,
  getBill: about('addBill', addBill),
  editBill: about('addBill', addBill, { body: { amount: AMOUNT / 2 } }),
  voidBill: about('addBill', addBill, withReason),
  runBills,
  repeatTuition: async (scene) => {
    const lastMonths = { category: 'tuition', month: shiftMonth(thisMonth(), -1) };
    await step(scene, 'runBills', { body: { ...(await runBills(scene)).body, ...lastMonths } });
    return { body: { month: thisMonth(), preview: true } };
  },
  listBillRuns: nothing,
  voidBillRun: async (scene) => {
    const id = crypto.randomUUID();
    await step(scene, 'runBills', { body: { ...(await runBills(scene)).body, id } });
    return { id, ...withReason };
  },
  listDiscounts: inFilter,
  setDiscount,
  endDiscount: about('setDiscount', setDiscount),

  listPayments: inFilter,
  sendPayment,
  exportPayments: () => ({ query: { from: `${thisMonth()}-01`, to: today() } }),
  getPayment: pendingPayment,
  confirmPayment: about('sendPayment', sendPayment, { body: {} }),
  rejectPayment: about('sendPayment', sendPayment, withReason),
  reversePayment: async (scene) => ({ ...(await confirmedPayment(scene)), ...withReason }),
  getReceipt: confirmedPayment,
  sendTransfer: async (scene) => ({
    body: {
      parts: [await partOfNewBill(scene), await partOfNewBill(scene)],
      ...(await proof(scene)),
    },
  }),
  listTransfers: () => ({ query: { status: 'pending' } }),
  getTransfer: pendingPayment,

  getFinanceRecap: inFilter,
  getFinanceMonths: inFilter,
  exportFinanceRecap: () => ({ query: { month: thisMonth() } }),
  listArrears: nothing,

  getPocket: inPath,
  listPocketTransactions: inFilter,
  addPocketTransaction,
  undoPocketTransaction: about('addPocketTransaction', addPocketTransaction, withReason),
};
