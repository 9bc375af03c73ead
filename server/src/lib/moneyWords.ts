import type { Language } from '@pondok/core';

const ENGLISH = {
  receipt: 'Receipt',
  receiptNumber: 'Receipt no.',
  student: 'Student',
  nis: 'NIS',
  classGroup: 'Class',
  bill: 'Bill',
  month: 'Month',
  category: 'Category',
  method: 'Paid by',
  paidOn: 'Paid on',
  amount: 'Amount',
  claimed: 'Amount claimed',
  inWords: 'In words',
  confirmedBy: 'Confirmed by',
  confirmedAt: 'Confirmed at',
  billed: 'Billed',
  paid: 'Paid',
  outstanding: 'Outstanding',
  overpaid: 'Overpaid',
  cash: 'Cash',
  transfer: 'Bank transfer',
  tuition: 'Tuition',
  registration: 'Registration',
  other: 'Other',
  receiptFooter: 'Issued electronically, and valid without a signature.',
  recapFile: 'finance',
  paymentsFile: 'payments',
};

/** The words of receipts and exported sheets. */
export const MONEY_WORDS: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  id: {
    receipt: 'Kuitansi',
    receiptNumber: 'No. kuitansi',
    student: 'Santri',
    nis: 'NIS',
    classGroup: 'Kelas',
    bill: 'Tagihan',
    month: 'Bulan',
    category: 'Kategori',
    method: 'Cara bayar',
    paidOn: 'Tanggal bayar',
    amount: 'Jumlah',
    claimed: 'Jumlah yang dilaporkan',
    inWords: 'Terbilang',
    confirmedBy: 'Dikonfirmasi oleh',
    confirmedAt: 'Waktu konfirmasi',
    billed: 'Ditagihkan',
    paid: 'Dibayar',
    outstanding: 'Sisa tagihan',
    overpaid: 'Lebih bayar',
    cash: 'Tunai',
    transfer: 'Transfer bank',
    tuition: 'SPP',
    registration: 'Pendaftaran',
    other: 'Lainnya',
    receiptFooter: 'Diterbitkan secara elektronik, sah tanpa tanda tangan.',
    recapFile: 'keuangan',
    paymentsFile: 'pembayaran',
  },
};

const UNITS = ' satu dua tiga empat lima enam tujuh delapan sembilan sepuluh sebelas'.split(' ');
const SCALES = [
  [1_000_000_000, 'miliar'],
  [1_000_000, 'juta'],
  [1000, 'ribu'],
  [100, 'ratus'],
  [10, 'puluh'],
] as const;

/** An Indonesian receipt spells its amount out: 1.150.000 is "satu juta seratus lima puluh ribu". */
export function spellInIndonesian(whole: number): string {
  if (whole < 12) return UNITS[whole]!;
  if (whole < 20) return `${UNITS[whole - 10]} belas`;
  const [size, name] = SCALES.find(([scale]) => scale <= whole)!;
  const count = Math.floor(whole / size);
  const head = count === 1 && size <= 1000 ? `se${name}` : `${spellInIndonesian(count)} ${name}`;
  return `${head} ${spellInIndonesian(whole % size)}`.trim();
}
