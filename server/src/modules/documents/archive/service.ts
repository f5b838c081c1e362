import { toShortFileName } from '@consorta/domain/attachmentRules';
import { DOCUMENT_MIME_TYPES, getArchiveName } from '@consorta/domain/documentRules';
import { formatCount } from '@consorta/domain/numberFormat';
import { setImmediate } from 'node:timers/promises';
import { getYear } from '../../../calendar';
import { runInReadOnlyTransaction } from '../../../database/transaction';
import type { Dependencies } from '../../../dependencies';
import type { RequestContext } from '../../../http/context';
import { ForbiddenError, RuleError } from '../../../http/errors';
import type { RateLimit } from '../../../http/rateLimiter';
import type { Download } from '../../../http/streamRoute';
import { findStoredFileSize, openStoredFile } from '../../attachments/fileStore';
import { selectReportsById } from '../../expenseReports/queries';
import { listPartnerPeriodHistory } from '../../history/service';
import { requirePeriodRole } from '../../statements/guards';
import type { StatementKey } from '../../statements/schemas';
import { buildDeclarationContent, type Declaration } from '../content/declaration';
import { buildHistoryTable } from '../content/history';
import { buildLedger, type Evidence } from '../content/ledger';
import { buildStatementContent } from '../content/statement';
import { loadPeriodDeclarations } from '../declarationService';
import { selectEvidenceFiles } from '../queries';
import { renderPdf } from '../rendering/pdf';
import { renderWorkbook } from '../rendering/workbook';
import { loadStatementSource } from '../service';
import { ARCHIVE_PATHS } from './paths';
import { buildReadme } from './readme';
import { createBufferEntry, createZipStream, type ArchiveEntry } from './zipStream';

const ARCHIVE_RATE_LIMIT: RateLimit = {
  name: 'auditArchives',
  maxRequestCount: 30,
  windowSeconds: 60 * 60,
  message: 'You have made many archives in a short time. Try again in an hour.',
};

const MAX_NAMED_REFERENCE_COUNT = 5;

async function loadArchiveRecords(context: RequestContext, key: StatementKey) {
  const { database } = context;
  const { membership } = await requirePeriodRole(context, key.periodId, 'partnerAdmin');
  const { statement, ...source } = await loadStatementSource(context, key);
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
    declarations: await loadPeriodDeclarations(context, membership, source.period),
    history: await listPartnerPeriodHistory(context, key.periodId),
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

async function renderDeclarations(declarations: readonly Declaration[]): Promise<ArchiveEntry[]> {
  const entries = [];
  for (const [index, declaration] of declarations.entries()) {
    // The number tells apart people of the same name.
    const name = `${String(index + 1).padStart(3, '0')} ${getYear(declaration.range.startDate)} ${declaration.person.displayName}`;
    const path = `${ARCHIVE_PATHS.declarations}/${toShortFileName(name, DOCUMENT_MIME_TYPES.pdf)}`;
    entries.push(createBufferEntry(path, await renderPdf(buildDeclarationContent(declaration))));
    // Rendering is synchronous, so other requests get their turn between documents.
    await setImmediate();
  }
  return entries;
}

/** For the administrators of the statement's organisation. All queries end before it streams. */
export async function exportArchive(
  context: RequestContext,
  { pool, rateLimiter, attachmentDirectory }: Dependencies,
  key: StatementKey,
): Promise<Download> {
  await rateLimiter.consumeRequest(ARCHIVE_RATE_LIMIT, context.user.id);
  const records = await runInReadOnlyTransaction(pool, (database) =>
    loadArchiveRecords({ ...context, database }, key),
  );
  const { project, period, statement } = records;
  const ledger = buildLedger(records);
  await assertFilesStored(attachmentDirectory, ledger.evidence);

  const statementContent = buildStatementContent(records, statement);
  const historyContent = {
    ...statementContent,
    title: 'History',
    tables: [buildHistoryTable(records.history)],
  };
  const entries: ArchiveEntry[] = [
    createBufferEntry(ARCHIVE_PATHS.readme, buildReadme(statementContent)),
    createBufferEntry(ARCHIVE_PATHS.statement, await renderPdf(statementContent)),
    createBufferEntry(ARCHIVE_PATHS.ledger, await renderWorkbook(ledger.content)),
    createBufferEntry(ARCHIVE_PATHS.history, await renderWorkbook(historyContent)),
    ...(await renderDeclarations(records.declarations)),
    ...ledger.evidence.map(({ path, sizeBytes, storageKey }) => ({
      path,
      sizeBytes,
      openContent: () => openStoredFile(attachmentDirectory, storageKey),
    })),
  ];
  const name = getArchiveName(project.acronym, period.index, statement.orgShortName);
  return {
    fileName: toShortFileName(name, DOCUMENT_MIME_TYPES.zip),
    mimeType: DOCUMENT_MIME_TYPES.zip,
    ...(await createZipStream(entries, context.now)),
  };
}
