import { buffer } from 'node:stream/consumers';
import { fontFile } from './fonts';

export interface ReceiptText {
  schoolName: string;
  heading: string;
  number: string;
  lines: [label: string, value: string][];
  total: [label: string, value: string];
  footer: string;
}

// PDF's built-in fonts print Western European letters only. Cairo has most other accents, and
// Amiri the dots and rings of transliterated Arabic (ḥ, ṣ, ʿ).
const TRANSLITERATION = /[\u02be\u02bf\u1e00-\u1e9f]/;

const INK = {
  green: '#1B5E20',
  tint: '#F0FDF4',
  gold: '#C9952A',
  text: '#1A1A1A',
  muted: '#69707E',
};
const MARGIN = 36;
const LABEL_WIDTH = 110;

export async function receiptPdf(receipt: ReceiptText): Promise<Buffer> {
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({
    size: 'A5',
    margin: MARGIN,
    font: fontFile('regular'),
    info: { Title: `${receipt.heading} ${receipt.number}` },
  });
  const width = pdf.page.width - 2 * MARGIN;

  function write(
    text: string,
    {
      x = MARGIN,
      y = pdf.y,
      size = 10,
      colour = INK.text,
      isBold = false,
      align = 'left' as 'left' | 'right',
    },
  ): void {
    const composed = text.normalize('NFC').replace(/\s+/g, ' ');
    const font = TRANSLITERATION.test(composed) ? 'transliterated' : isBold ? 'bold' : 'regular';
    pdf
      .font(fontFile(font))
      .fontSize(size)
      .fillColor(colour)
      .text(composed, x, y, { width: pdf.page.width - MARGIN - x, align, lineGap: -size / 3 });
  }

  pdf.rect(0, 0, pdf.page.width, 12).fill(INK.green);
  write(receipt.schoolName, { size: 16, colour: INK.green, isBold: true });
  const headingTop = pdf.y + 4;
  write(receipt.heading, { y: headingTop, size: 13, isBold: true });
  write(receipt.number, { y: headingTop, size: 13, isBold: true, align: 'right' });
  pdf.rect(MARGIN, pdf.y + 10, width, 1).fill(INK.gold);
  pdf.y += 16;
  for (const [label, value] of receipt.lines) {
    const y = pdf.y + 7;
    write(label, { y, colour: INK.muted });
    write(value || '–', { x: MARGIN + LABEL_WIDTH, y, isBold: true });
  }
  const totalTop = pdf.y + 22;
  pdf.roundedRect(MARGIN, totalTop, width, 48, 8).fill(INK.tint);
  write(receipt.total[0], { x: MARGIN + 12, y: totalTop + 14, colour: INK.muted });
  write(receipt.total[1], {
    x: MARGIN + LABEL_WIDTH,
    y: totalTop + 4,
    size: 20,
    colour: INK.green,
    isBold: true,
  });
  write(receipt.footer, { y: totalTop + 60, size: 9, colour: INK.muted });
  pdf.end();
  return buffer(pdf);
}
