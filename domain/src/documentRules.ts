export const DOCUMENT_MIME_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  zip: 'application/zip',
} as const;

/** Also the file name's extension. */
export type DocumentFormat = keyof typeof DOCUMENT_MIME_TYPES;
export type DocumentMimeType = (typeof DOCUMENT_MIME_TYPES)[DocumentFormat];

export const REPORT_FORMATS = ['pdf', 'xlsx'] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

export interface PeriodNameParts {
  acronym: string;
  periodIndex: number;
  /** The number of the submission, only when it was reopened. */
  supersededNumber?: number;
}

/** "GRIDX P1", or "GRIDX P1 v2". */
function getPeriodCode({ acronym, periodIndex, supersededNumber }: PeriodNameParts): string {
  return `${acronym} P${periodIndex}${supersededNumber ? ` v${supersededNumber}` : ''}`;
}

export function getStatementName(period: PeriodNameParts, orgShortName: string) {
  return `Financial statement ${getPeriodCode(period)} ${orgShortName}`;
}

export function getArchiveName(period: PeriodNameParts, orgShortName: string) {
  return `Audit archive ${getPeriodCode(period)} ${orgShortName}`;
}

export function getPeriodReportName(period: PeriodNameParts) {
  return `Period report ${getPeriodCode(period)}`;
}

export function getDeclarationName(acronym: string, year: number, displayName: string) {
  return `Time declaration ${acronym} ${year} ${displayName}`;
}
