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

export function getStatementName(acronym: string, periodIndex: number, orgShortName: string) {
  return `Financial statement ${acronym} P${periodIndex} ${orgShortName}`;
}

export function getArchiveName(acronym: string, periodIndex: number, orgShortName: string) {
  return `Audit archive ${acronym} P${periodIndex} ${orgShortName}`;
}

export function getPeriodReportName(acronym: string, periodIndex: number) {
  return `Period report ${acronym} P${periodIndex}`;
}

export function getDeclarationName(acronym: string, year: number, displayName: string) {
  return `Time declaration ${acronym} ${year} ${displayName}`;
}
