import type { FileContent } from '../stack/uploadAttachment';
import { encodePng, type Rgb } from './encodePng';
import { getGlyphRows, GLYPH_HEIGHT, GLYPH_WIDTH } from './glyphs';

export interface Receipt {
  /** Invented, in ASCII. */
  merchant: string;
  date: string;
  description: string;
  amount: string;
  currency: string;
}

const COLUMN_COUNT = 24;

// The photo, in pixels.
const PHOTO_WIDTH = 630;
const PHOTO_HEIGHT = 690;
const DOT_SIZE = 3;
const CELL_WIDTH = (GLYPH_WIDTH + 1) * DOT_SIZE;
const CELL_HEIGHT = (GLYPH_HEIGHT + 7) * DOT_SIZE;
const PAPER_MARGIN = 28;
const TEAR_SIZE = 14;
const TILT_RADIANS = 0.05;

const PAPER_COLOR: Rgb = [250, 248, 240];
const INK_COLOR: Rgb = [45, 45, 55];
const [TABLE_INDEX, PAPER_INDEX, INK_INDEX] = [0, 1, 2];
const TABLE_COLORS: Rgb[] = [
  [88, 106, 140],
  [138, 109, 84],
  [104, 96, 122],
  [84, 118, 106],
];

function listLines({ merchant, date, description, amount, currency }: Receipt): string[] {
  const centerText = (text: string) => text.padStart((COLUMN_COUNT + text.length) / 2);
  const addAmount = (text: string) => text + amount.padStart(COLUMN_COUNT - text.length);
  const rule = '-'.repeat(COLUMN_COUNT);
  return [
    centerText(merchant),
    centerText(date),
    rule,
    description,
    addAmount('1 x'),
    rule,
    addAmount(`Total ${currency}`),
    'Paid by card',
    '',
    centerText('Thank you'),
    centerText('Sample receipt'),
  ].map((line) => line.toUpperCase().slice(0, COLUMN_COUNT));
}

function toFileName({ merchant }: Receipt, extension: string): string {
  return `${merchant.toLowerCase().replace(/\W+/g, '-')}.${extension}`;
}

/** A till receipt that lies on a table, slightly tilted. */
export function drawReceiptPhoto(receipt: Receipt): FileContent {
  const glyphs = listLines(receipt).map((line) => [...line].map(getGlyphRows));
  const textWidth = COLUMN_COUNT * CELL_WIDTH;
  const textHeight = glyphs.length * CELL_HEIGHT;
  const tableColor = TABLE_COLORS[receipt.merchant.length % TABLE_COLORS.length] ?? INK_COLOR;
  const [sine, cosine] = [Math.sin(TILT_RADIANS), Math.cos(TILT_RADIANS)];

  const palette = [tableColor, PAPER_COLOR, INK_COLOR];
  const content = encodePng(PHOTO_WIDTH, PHOTO_HEIGHT, palette, (photoX, photoY) => {
    const centeredX = photoX - PHOTO_WIDTH / 2;
    const centeredY = photoY - PHOTO_HEIGHT / 2;
    // From the top left corner of the text.
    const x = centeredX * cosine - centeredY * sine + textWidth / 2;
    const y = centeredX * sine + centeredY * cosine + textHeight / 2;
    const tearDepth = Math.abs(((x + PAPER_MARGIN) % (2 * TEAR_SIZE)) - TEAR_SIZE);
    const isOnPaper =
      Math.abs(x - textWidth / 2) < textWidth / 2 + PAPER_MARGIN &&
      y > -2 * PAPER_MARGIN &&
      y < textHeight + PAPER_MARGIN + tearDepth;
    if (!isOnPaper) {
      return TABLE_INDEX;
    }
    if (x < 0 || y < 0) {
      return PAPER_INDEX;
    }
    const glyph = glyphs[Math.floor(y / CELL_HEIGHT)]?.[Math.floor(x / CELL_WIDTH)];
    const column = Math.floor((x % CELL_WIDTH) / DOT_SIZE);
    const rowBits = glyph?.[Math.floor((y % CELL_HEIGHT) / DOT_SIZE)] ?? 0;
    return rowBits & (0x10 >> column) ? INK_INDEX : PAPER_INDEX;
  });
  return { fileName: toFileName(receipt, 'png'), mimeType: 'image/png', content };
}

/** A one-page PDF with the same lines. */
export function drawInvoicePdf(receipt: Receipt): FileContent {
  const textLines = listLines(receipt).map((line) => `(${line.replace(/[()\\]/g, '')}) '`);
  const stream = `BT /F1 20 Tf 32 TL 66 540 Td ${textLines.join(' ')} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 420 595] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Courier-Bold >>',
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  const content = Buffer.from(body + crossReferences + trailer, 'latin1');
  return { fileName: toFileName(receipt, 'pdf'), mimeType: 'application/pdf', content };
}
