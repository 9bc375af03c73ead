import { formatRupiah } from '@pondok/core';
import { fontFile } from '../lib/fonts';
import { loadSharp } from '../lib/images';

export interface InventedTransfer {
  amount: number;
  date: string;
  sender: string;
  reference: number;
}

const BANK_COLOURS = ['#0B5CAD', '#00857C', '#6A2C91'];

function backdrop(colour: string): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="480" height="720">
    <rect width="480" height="720" fill="#EEF1F5"/>
    <rect width="480" height="200" fill="${colour}"/>
    <rect x="24" y="90" width="432" height="600" rx="20" fill="#FFF"/>
    <circle cx="240" cy="90" r="40" fill="#22A35A" stroke="#FFF" stroke-width="6"/>
    <path d="M221 90l14 14 26-28" fill="none" stroke="#FFF" stroke-width="8" stroke-linecap="round"/>
  </svg>`);
}

function markup(transfer: InventedTransfer | undefined): string {
  const line = (size: number, colour: string, text: string): string =>
    `<span font="${size}" foreground="${colour}" line_height="0.9">${text}</span>`;
  const entry = (label: string, value: string): string[] => [
    line(15, '#69707E', label),
    line(21, '#1A1A1A', value),
    line(6, '#FFF', ' '),
  ];
  return [
    line(22, '#1A1A1A', 'Transfer berhasil'),
    line(42, '#1A1A1A', transfer ? formatRupiah(transfer.amount) : 'Arsip'),
    ...entry('Rekening tujuan', 'Yayasan Pondok Contoh · 0001234567'),
    ...(transfer
      ? [
          ...entry('Tanggal', transfer.date.split('-').reverse().join('/')),
          ...entry('Pengirim', transfer.sender),
          ...entry('Nomor referensi', `CONTOH-${transfer.reference}`),
        ]
      : []),
    line(15, '#B91C1C', 'Contoh rekaan, bukan bukti transfer asli'),
  ].join('\n');
}

/** A banking app's "transfer succeeded" screen, marked as invented. Without a transfer it names none. */
export async function inventedProof(transfer?: InventedTransfer): Promise<Buffer> {
  const sharp = await loadSharp();
  const text = {
    text: markup(transfer),
    font: 'Cairo Bold',
    fontfile: fontFile('bold'),
    align: 'centre',
    rgba: true,
  } as const;
  return sharp(backdrop(BANK_COLOURS[(transfer?.reference ?? 0) % BANK_COLOURS.length]!))
    .composite([{ input: { text }, gravity: 'centre' }])
    .jpeg()
    .toBuffer();
}
