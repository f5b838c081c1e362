import { formatTimestamp } from '../rendering/formats';
import type { DocumentContent } from '../rendering/model';
import { PRODUCT_NAME, STATUS_STYLES } from '../rendering/theme';
import { ARCHIVE_PATHS, getHistoryPath } from './paths';

export function buildReadme({
  subject,
  status,
  statusText,
  facts,
  createdAt,
}: DocumentContent): Buffer {
  const lines = [
    `Audit archive · ${subject}`,
    `${STATUS_STYLES[status].label}: ${statusText}`,
    '',
    ...facts.map(([label, value]) => `${label}: ${value}`),
    `Exported: ${formatTimestamp(createdAt.toISOString())}, from ${PRODUCT_NAME}`,
    '',
    'This archive contains individual pay. Share it with care.',
    '',
    `${ARCHIVE_PATHS.statement}: the figures in the portal's line order.`,
    `${ARCHIVE_PATHS.ledger}: every cost, with its reference and calculation.`,
    status === 'superseded'
      ? `${ARCHIVE_PATHS.declarations}: none, because reopening unlocked the timesheets. The ledger has each person's submitted days.`
      : `${ARCHIVE_PATHS.declarations}: days and signatures, per person and year.`,
    `${ARCHIVE_PATHS.evidence}: receipts and invoices, named by their reference in the ledger.`,
    `${getHistoryPath(0)}: who changed what, and when. A long history continues in ${getHistoryPath(1)}, and so on.`,
    `${ARCHIVE_PATHS.checksums}: checksums. To verify them: sha256sum --check ${ARCHIVE_PATHS.checksums}`,
    '',
  ];
  return Buffer.from(lines.join('\r\n'));
}
