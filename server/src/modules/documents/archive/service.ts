import { toShortFileName } from '@consorta/domain/attachmentRules';
import { DOCUMENT_MIME_TYPES, getArchiveName } from '@consorta/domain/documentRules';
import { formatCount } from '@consorta/domain/numberFormat';
import { runInReadOnlyTransaction } from '../../../database/transaction';
import type { Dependencies } from '../../../dependencies';
import type { RequestContext } from '../../../http/context';
import { ForbiddenError, RuleError } from '../../../http/errors';
import type { RateLimit } from '../../../http/rateLimiter';
import type { Download } from '../../../http/streamRoute';
import { findStoredFileSize, openStoredFile } from '../../attachments/fileStore';
import { selectReportsById } from '../../expenseReports/queries';
import { selectPartnerPeriodEvents } from '../../history/queries';
import type { StatementKey } from '../../statements/schemas';
import { buildLedger, type Evidence } from '../content/ledger';
import { buildStatementContent } from '../content/statement';
import { loadPeriodDeclarations } from '../declarationService';
import { selectEvidenceFiles } from '../queries';
import { renderPdf } from '../rendering/pdf';
import { renderWorkbook } from '../rendering/workbook';
import { getNameParts, loadStatementSource } from '../service';
import { listDeclarationEntries, listHistoryEntries } from './entries';
import { ARCHIVE_PATHS } from './paths';
import { buildReadme } from './readme';
import { createRenderedEntry, createZipStream, type ArchiveEntry } from './zipStream';

const ARCHIVE_RATE_LIMIT: RateLimit = {
  name: 'auditArchives',
  maxRequestCount: 30,
  windowSeconds: 60 * 60,
  message: 'You have made many archives in a short time. Try again in an hour.',
};

const MAX_NAMED_REFERENCE_COUNT = 5;

async function loadArchiveRecords(
  context: RequestContext,
  key: StatementKey,
  submissionNumber: number | undefined,
) {
  const { database } = context;
  const { statement, ...source } = await loadStatementSource(context, key, submissionNumber);
  if (statement.audience !== 'partner') {
    throw new ForbiddenError(
      'Only this partner’s own administrators can export its audit archive.',
    );
  }
  const { expenseReports, costItems, adjustments } = statement.breakdown;
  const attachmentIds = [...expenseReports, ...costItems, ...adjustments].flatMap(
    (row) => row.attachmentIds,
  );
  const files = await selectEvidenceFiles(database, attachmentIds);
  return {
    ...source,
    statement,
    filesById: new Map(files.map((file) => [file.id, file])),
    reports: await selectReportsById(
      database,
      expenseReports.map(({ id }) => id),
    ),
    // Reopening unlocks the timesheets, so today's would not support a superseded statement.
    declarations: statement.isSuperseded
      ? []
      : await loadPeriodDeclarations(context, statement, source.period),
    eventReferences: await selectPartnerPeriodEvents(database, key.orgId, source.period),
  };
}

/** Runs before the first byte is sent, while a refusal can still say what is wrong. */
async function assertFilesStored(directory: string, evidence: readonly Evidence[]): Promise<void> {
  const missingReferences = [];
  for (const { storageKey, sizeBytes, reference, fileName } of evidence) {
    if ((await findStoredFileSize(directory, storageKey)) !== sizeBytes) {
      missingReferences.push(`${reference} (${fileName})`);
    }
  }
  if (missingReferences.length > 0) {
    const examples = missingReferences.slice(0, MAX_NAMED_REFERENCE_COUNT).join(', ');
    throw new RuleError(
      'ARCHIVE_FILE_MISSING',
      `The archive would be incomplete: the server has lost ${formatCount(missingReferences.length, 'file')}, including ${examples}. Contact support.`,
    );
  }
}

/** For the administrators of the statement's organisation. It holds no connection while it streams. */
export async function exportArchive(
  context: RequestContext,
  { pool, rateLimiter, attachmentDirectory }: Dependencies,
  key: StatementKey,
  submissionNumber: number | undefined,
): Promise<Download> {
  await rateLimiter.consumeRequest(ARCHIVE_RATE_LIMIT, context.user.id);
  const records = await runInReadOnlyTransaction(pool, (database) =>
    loadArchiveRecords({ ...context, database }, key, submissionNumber),
  );
  const { statement } = records;
  const ledger = buildLedger(records);
  await assertFilesStored(attachmentDirectory, ledger.evidence);

  const statementContent = buildStatementContent(records, statement);
  const entries: ArchiveEntry[] = [
    createRenderedEntry(ARCHIVE_PATHS.readme, () => buildReadme(statementContent)),
    createRenderedEntry(ARCHIVE_PATHS.statement, () => renderPdf(statementContent)),
    createRenderedEntry(ARCHIVE_PATHS.ledger, () => renderWorkbook(ledger.content)),
    ...listHistoryEntries(pool, statement, records.eventReferences, statementContent),
    ...listDeclarationEntries(records.declarations),
    ...ledger.evidence.map(({ path, sizeBytes, storageKey }) => ({
      path,
      sizeBytes,
      openContent: () => openStoredFile(attachmentDirectory, storageKey),
    })),
  ];
  const name = getArchiveName(getNameParts(records), statement.orgShortName);
  return {
    fileName: toShortFileName(name, DOCUMENT_MIME_TYPES.zip),
    mimeType: DOCUMENT_MIME_TYPES.zip,
    content: createZipStream(entries, context.now),
  };
}
