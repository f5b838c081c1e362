import { formatTimestamp } from '../rendering/formats';
import type { DocumentContent } from '../rendering/model';
import { getStatusStyle, PRODUCT_NAME } from '../rendering/theme';
import { ARCHIVE_PATHS } from './paths';

export function buildReadme({
  subject,
  isDraft,
  statusText,
  facts,
  createdAt,
}: DocumentContent): Buffer {
  const lines = [
    `Audit archive · ${subject}`,
    `${getStatusStyle(isDraft).label}: ${statusText}`,
    '',
    ...facts.map(([label, value]) => `${label}: ${value}`),
    `Exported: ${formatTimestamp(createdAt.toISOString())}, from ${PRODUCT_NAME}`,
    '',
    'This archive contains individual pay. Share it with care.',
    '',
    `${ARCHIVE_PATHS.statement}: the figures in the portal's line order.`,
    `${ARCHIVE_PATHS.ledger}: every cost, with its reference and calculation.`,
    `${ARCHIVE_PATHS.declarations}: days and signatures, per person and year.`,
    `${ARCHIVE_PATHS.evidence}: receipts and invoices, named by their reference in the ledger.`,
    `${ARCHIVE_PATHS.history}: who changed what, and when.`,
    `${ARCHIVE_PATHS.checksums}: checksums. To verify them: sha256sum --check ${ARCHIVE_PATHS.checksums}`,
    '',
  ];
  return Buffer.from(lines.join('\r\n'));
}
