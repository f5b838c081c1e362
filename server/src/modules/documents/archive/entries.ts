import { toShortFileName } from '@consorta/domain/attachmentRules';
import { DOCUMENT_MIME_TYPES } from '@consorta/domain/documentRules';
import { getYear } from '../../../calendar';
import type { Queryable } from '../../../database/query';
import type { EventReference } from '../../history/queries';
import { loadArchiveHistory } from '../../history/service';
import type { PartnerKey } from '../../partners/schemas';
import { buildDeclarationContent, type Declaration } from '../content/declaration';
import { buildHistoryTable } from '../content/history';
import type { DocumentContent } from '../rendering/model';
import { renderPdf } from '../rendering/pdf';
import { renderWorkbook } from '../rendering/workbook';
import { ARCHIVE_PATHS, getHistoryPath } from './paths';
import { createRenderedEntry, type ArchiveEntry } from './zipStream';

/** Bounds the memory of one workbook, and the time without bytes: Android's read timeout is 10 s. */
const MAX_EVENTS_PER_WORKBOOK = 2000;

export function listHistoryEntries(
  database: Queryable,
  partner: PartnerKey,
  references: readonly EventReference[],
  frame: Omit<DocumentContent, 'title' | 'tables'>,
): ArchiveEntry[] {
  const partCount = Math.ceil(references.length / MAX_EVENTS_PER_WORKBOOK) || 1;
  return Array.from({ length: partCount }, (_, partIndex) =>
    createRenderedEntry(getHistoryPath(partIndex), async () => {
      const startIndex = partIndex * MAX_EVENTS_PER_WORKBOOK;
      const part = references.slice(startIndex, startIndex + MAX_EVENTS_PER_WORKBOOK);
      const history = await loadArchiveHistory(database, partner, part);
      const title = partCount > 1 ? `History, part ${partIndex + 1} of ${partCount}` : 'History';
      return renderWorkbook({ ...frame, title, tables: [buildHistoryTable(title, history)] });
    }),
  );
}

export function listDeclarationEntries(declarations: readonly Declaration[]): ArchiveEntry[] {
  return declarations.map((declaration, index) => {
    // The number tells apart people of the same name.
    const name = `${String(index + 1).padStart(3, '0')} ${getYear(declaration.range.startDate)} ${declaration.person.displayName}`;
    const path = `${ARCHIVE_PATHS.declarations}/${toShortFileName(name, DOCUMENT_MIME_TYPES.pdf)}`;
    return createRenderedEntry(path, () => renderPdf(buildDeclarationContent(declaration)));
  });
}
