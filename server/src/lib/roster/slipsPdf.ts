import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import type { Language } from '@pondok/core';
import PDFDocument from 'pdfkit';
import { chunksOf } from '../chunks';

export interface PrintedSlip {
  fullName: string;
  nis: string;
  classGroup: string;
  email: string;
  password: string;
}

interface Letterhead {
  schoolName: string;
  address: string | undefined;
  language: Language;
}

const WORDS = {
  en: {
    email: 'Email',
    password: 'Temporary password',
    advice: 'Keep this slip private. You choose your own password when you first sign in.',
  },
  id: {
    email: 'Email',
    password: 'Kata sandi sementara',
    advice: 'Simpan slip ini baik-baik. Buat kata sandi sendiri saat pertama kali masuk.',
  },
};

// In points: two across and five down an A4 page.
const SLIP = { width: 275, height: 158, padding: 12 };
const PAGE = { left: 22, top: 26, across: 2, slips: 10 };

/** The built-in fonts hold Western letters only: ḥ prints as h, and other scripts not at all. */
function printable(text: string): string {
  return text.replace(/[^ -~\u00a0-\u00ff‘’“”–]/gu, (letter) =>
    letter.normalize('NFD').replace(/[^ -~]/g, ''),
  );
}

function drawSlip(
  pdf: PDFKit.PDFDocument,
  slip: PrintedSlip,
  head: Letterhead,
  seat: number,
): void {
  const left = PAGE.left + (seat % PAGE.across) * SLIP.width;
  const top = PAGE.top + Math.floor(seat / PAGE.across) * SLIP.height;
  const words = WORDS[head.language];
  pdf.rect(left, top, SLIP.width, SLIP.height).dash(3, { space: 3 }).lineWidth(0.5).stroke();
  const lines: [down: number, font: string, size: number, text: string][] = [
    [12, 'Helvetica', 9, head.schoolName],
    [26, 'Helvetica-Bold', 12, slip.fullName],
    [41, 'Helvetica', 9, `${slip.classGroup} · NIS ${slip.nis}`],
    [59, 'Helvetica', 8, words.email],
    [69, 'Courier-Bold', 13, slip.email],
    [87, 'Helvetica', 8, words.password],
    [97, 'Courier-Bold', 15, slip.password],
    [121, 'Helvetica-Bold', 9, head.address ?? ''],
    [136, 'Helvetica', 8, words.advice],
  ];
  for (const [down, font, size, text] of lines) {
    const line = printable(text);
    // A long line shrinks, since a sign-in name that is cut short is of no use.
    const fit = (SLIP.width - 2 * SLIP.padding) / pdf.font(font, size).widthOfString(line);
    pdf.fontSize(size * Math.min(1, fit));
    pdf.text(line, left + SLIP.padding, top + down, { lineBreak: false });
  }
}

export async function slipsPdf(slips: PrintedSlip[], head: Letterhead): Promise<Buffer> {
  const pdf = new PDFDocument({ size: 'A4', margin: 0, autoFirstPage: false });
  const bytes = buffer(pdf);
  for (const page of chunksOf(slips, PAGE.slips)) {
    pdf.addPage();
    page.forEach((slip, seat) => drawSlip(pdf, slip, head, seat));
    await setImmediate();
  }
  pdf.end();
  return bytes;
}
