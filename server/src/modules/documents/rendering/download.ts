import { toShortFileName } from '@consorta/domain/attachmentRules';
import { DOCUMENT_MIME_TYPES, type ReportFormat } from '@consorta/domain/documentRules';
import { Readable } from 'node:stream';
import type { Download } from '../../../http/streamRoute';
import type { DocumentContent } from './model';
import { renderPdf } from './pdf';
import { renderWorkbook } from './workbook';

const RENDERERS = { pdf: renderPdf, xlsx: renderWorkbook };

export async function renderDownload(
  content: DocumentContent,
  name: string,
  format: ReportFormat,
): Promise<Download> {
  const mimeType = DOCUMENT_MIME_TYPES[format];
  const buffer = await RENDERERS[format](content);
  return {
    fileName: toShortFileName(name, mimeType),
    mimeType,
    sizeBytes: buffer.length,
    content: Readable.from(buffer),
  };
}
