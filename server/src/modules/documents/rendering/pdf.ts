import { createRequire } from 'node:module';
import pdfmake from 'pdfmake';
import type { Content } from 'pdfmake/interfaces';
import type { DocumentContent } from './model';
import { formatTimestamp } from './formats';
import { buildPdfTable } from './pdfTable';
import { DOCUMENT_COLORS, LOGO_SVG, PRODUCT_NAME, STATUS_STYLES } from './theme';

// In points.
const A4_SIZE = { shortSide: 595.28, longSide: 841.89 };
const SIDE_MARGIN = 40;
const FACT_LABEL_WIDTH = 110;

const moduleLoader = createRequire(import.meta.url);
// Roboto covers the Latin, Greek and Cyrillic alphabets.
const FONT_PATHS = {
  normal: moduleLoader.resolve('pdfmake/fonts/Roboto/Roboto-Regular.ttf'),
  bold: moduleLoader.resolve('pdfmake/fonts/Roboto/Roboto-Medium.ttf'),
};
pdfmake.setFonts({ Roboto: FONT_PATHS });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(FONT_PATHS).includes(path));

function buildPageHeader({ title, status }: DocumentContent): Content {
  const { label, textColor } = STATUS_STYLES[status];
  return {
    margin: [SIDE_MARGIN, 26, SIDE_MARGIN, 0],
    columnGap: 7,
    columns: [
      { svg: LOGO_SVG, width: 22 },
      { text: PRODUCT_NAME, width: 'auto', fontSize: 13, bold: true, marginTop: 3 },
      {
        text: [`${title} · `, { text: label, bold: true, color: textColor }],
        alignment: 'right',
        color: DOCUMENT_COLORS.mutedText,
        marginTop: 6,
      },
    ],
  };
}

function buildPageFooter(content: DocumentContent, pageNumber: number, pageCount: number): Content {
  const exportTime = formatTimestamp(content.createdAt.toISOString());
  return {
    margin: [SIDE_MARGIN, 14, SIDE_MARGIN, 0],
    fontSize: 7.5,
    color: DOCUMENT_COLORS.mutedText,
    columnGap: 16,
    columns: [
      { text: content.subject },
      { text: `Exported ${exportTime} · Page ${pageNumber} of ${pageCount}`, width: 'auto' },
    ],
  };
}

function buildStatusBanner({ status, statusText }: DocumentContent): Content {
  const { label, textColor, fillColor } = STATUS_STYLES[status];
  const text = [{ text: `${label}  `, bold: true }, statusText];
  return {
    layout: 'noBorders',
    margin: [0, 8, 0, 10],
    table: { widths: ['*'], body: [[{ text, color: textColor, fillColor, margin: [8, 5] }]] },
  };
}

function buildFacts({ facts }: DocumentContent, contentWidth: number): Content {
  return facts.map(([label, value]) => ({
    marginBottom: 3,
    columns: [
      { text: label, width: FACT_LABEL_WIDTH, color: DOCUMENT_COLORS.mutedText },
      { text: value, width: contentWidth - FACT_LABEL_WIDTH },
    ],
  }));
}

export function renderPdf(content: DocumentContent): Promise<Buffer> {
  const { title, subject, status, isLandscape, tables, createdAt } = content;
  const contentWidth = (isLandscape ? A4_SIZE.longSide : A4_SIZE.shortSide) - 2 * SIDE_MARGIN;
  const watermark = {
    text: STATUS_STYLES[status].label,
    color: DOCUMENT_COLORS.mutedText,
    opacity: 0.07,
    fontSize: 100,
  };
  return pdfmake
    .createPdf({
      info: { title: `${title} · ${subject}`, creator: PRODUCT_NAME, creationDate: createdAt },
      language: 'en-GB',
      pageSize: 'A4',
      pageOrientation: isLandscape ? 'landscape' : 'portrait',
      pageMargins: [SIDE_MARGIN, 64, SIDE_MARGIN, 50],
      defaultStyle: { fontSize: isLandscape ? 8 : 9, color: DOCUMENT_COLORS.text },
      watermark: status === 'submitted' ? undefined : watermark,
      header: () => buildPageHeader(content),
      footer: (pageNumber, pageCount) => buildPageFooter(content, pageNumber, pageCount),
      content: [
        { text: title, fontSize: 22, bold: true },
        buildStatusBanner(content),
        buildFacts(content, contentWidth),
        tables.map((table) => buildPdfTable(table, contentWidth)),
      ],
    })
    .getBuffer();
}
