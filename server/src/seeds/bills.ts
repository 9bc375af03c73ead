import {
  api,
  BILLING_MONTH_NAMES,
  daysBetween,
  shiftDate,
  shiftMonth,
  totalAmount,
  type Bill,
  type User,
} from '@pondok/core';
import { inventedProof } from './inventedProof';
import type { Cast, Stage } from './stage';

const MONTHS = 6;
const TUITION = 500_000;
/** Drawing hundreds of images would slow the demo's start, so older proofs share one. */
const OWN_IMAGE_DAYS = 10;

type Part = Pick<Bill, 'id' | 'amount' | 'studentName'>;

interface Deed {
  daysBack: number;
  by?: User;
  isCash?: boolean;
  proofUrl?: string;
  /** What the image shows, where that is not what was claimed. */
  shown?: number;
  rejectReason?: string;
  isWaiting?: boolean;
}

type Pay = (parts: Part[], deed: Deed) => Promise<string | undefined>;

/** Most invented families have no account, so the office sends in the proofs that they hand over. */
async function payingAt({ act, daysAgo, dice, today }: Stage, { admin }: Cast): Promise<Pay> {
  const archive = await act(api.uploadImage, { by: admin, file: await inventedProof() });
  return async (parts, { daysBack, by = admin, ...deed }) => {
    const at = daysAgo(daysBack, `${dice.between(10, 14)}:${dice.between(10, 59)}`);
    const transferDate = shiftDate(today, -daysBack);
    const drawProof = async (): Promise<string> => {
      if (by === admin && daysBack > OWN_IMAGE_DAYS) return archive.url;
      const file = await inventedProof({
        amount: deed.shown ?? totalAmount(parts),
        date: transferDate,
        sender: `Keluarga ${parts[0]!.studentName.split(' ').pop()}`,
        reference: dice.between(100_000, 999_999),
      });
      return (await act(api.uploadImage, { by, at, file })).url;
    };
    const proofUrl = deed.isCash ? undefined : (deed.proofUrl ?? (await drawProof()));
    const body = {
      transferDate,
      proofUrl,
      parts: parts.map(({ id, amount }) => ({ billId: id, amount })),
    };
    const { id } = await act(api.sendTransfer, { by, at, body });
    const review = { by: admin, at: daysAgo(daysBack, '16:00'), params: { id } };
    if (deed.rejectReason)
      await act(api.rejectPayment, { ...review, body: { reason: deed.rejectReason } });
    else if (proofUrl && !deed.isWaiting) await act(api.confirmPayment, review);
    return proofUrl;
  };
}

async function issueMonth(
  { act, daysAgo, today }: Stage,
  { admin }: Cast,
  month: string,
): Promise<Bill[]> {
  const name = BILLING_MONTH_NAMES.id[Number(month.slice(5)) - 1];
  await act(api.runBills, {
    by: admin,
    at: daysAgo(daysBetween(`${month}-01`, today) + 7, '08:00'),
    body: {
      category: 'tuition',
      title: `SPP ${name} ${month.slice(0, 4)}`,
      amount: TUITION,
      dueDate: `${month}-10`,
    },
  });
  return (await act(api.listBills, { by: admin, query: { month, limit: '200' } })).items.reverse();
}

/** Some families stopped paying months ago, some pay half, and the rest pay around the due date. */
async function payPastMonth(
  { dice, today }: Stage,
  pay: Pay,
  bills: Bill[],
  monthsBack: number,
): Promise<void> {
  for (const [index, bill] of bills.entries()) {
    if (index % 9 === 8 && monthsBack <= 1 + Math.floor(index / 9)) continue;
    const daysBack = Math.max(6, daysBetween(bill.dueDate, today) + dice.between(-8, 12));
    const isPartial = monthsBack <= 2 && dice.chance(0.06);
    const amount = isPartial ? bill.amount / 2 : bill.amount;
    await pay([{ ...bill, amount }], { daysBack, isCash: dice.chance(0.25) });
  }
}

async function payThisMonth({ dice }: Stage, pay: Pay, bills: Bill[]): Promise<void> {
  const [first, reused, short, doubled, ...others] = bills as [Bill, Bill, Bill, Bill, ...Bill[]];
  const proofUrl = await pay([first], { daysBack: 5 });
  await pay([reused], { daysBack: 2, proofUrl, isWaiting: true });
  await pay([short], { daysBack: 2, shown: short.amount - 50_000, isWaiting: true });
  await pay([doubled], { daysBack: 1, isWaiting: true });
  await pay([doubled], { daysBack: 0, isCash: true });
  await pay(others.splice(0, 2), { daysBack: 3, isWaiting: true });
  for (const bill of others.filter((_, index) => index % 9 !== 2 && dice.chance(0.55))) {
    const daysBack = dice.between(0, 6);
    await pay([bill], { daysBack, isCash: dice.chance(0.3), isWaiting: daysBack < 2 });
  }
}

export async function seedBills(stage: Stage, cast: Cast): Promise<void> {
  const { act, daysAgo, today } = stage;
  const { admin, guardian, students } = cast;
  const pay = await payingAt(stage, cast);
  const discounts = [
    { studentId: students[1]!.id, kind: 'rupiah', value: 50_000, note: 'Potongan saudara kandung' },
    { studentId: students[20]!.id, kind: 'percent', value: 50, note: 'Beasiswa tahfizh' },
    { studentId: students[33]!.id, kind: 'percent', value: 100, note: 'Beasiswa penuh' },
  ] as const;
  for (const body of discounts)
    await act(api.setDiscount, { by: admin, at: daysAgo(189, '09:00'), body });

  for (let monthsBack = MONTHS - 1; monthsBack >= 0; monthsBack--) {
    const bills = await issueMonth(stage, cast, shiftMonth(today.slice(0, 7), -monthsBack));
    const siblings = bills.filter(({ studentId }) => guardian.studentIds.includes(studentId));
    const others = bills.filter((bill) => !siblings.includes(bill));
    if (monthsBack === 0) {
      await payThisMonth(stage, pay, others);
    } else {
      await payPastMonth(stage, pay, others, monthsBack);
      await pay(siblings, { by: guardian, daysBack: daysBetween(siblings[0]!.dueDate, today) + 2 });
    }
  }

  const books = await act(api.addBill, {
    by: admin,
    at: daysAgo(30, '09:00'),
    body: {
      studentId: students[0]!.id,
      category: 'other',
      title: 'Kitab dan seragam',
      amount: 350_000,
      dueDate: shiftDate(today, -9),
    },
  });
  await pay([{ ...books, amount: 200_000 }], { by: guardian, daysBack: 12 });
  await pay([{ ...books, amount: 150_000 }], {
    by: guardian,
    daysBack: 1,
    shown: 15_000,
    rejectReason: 'Jumlah pada bukti tidak sesuai',
  });
}
