export const ARCHIVE_PATHS = {
  readme: 'README.txt',
  statement: 'Financial statement.pdf',
  ledger: 'Ledger.xlsx',
  declarations: 'Time declarations',
  evidence: 'Evidence',
  checksums: 'SHA256SUMS.txt',
};

export function getHistoryPath(partIndex: number): string {
  return partIndex === 0 ? 'History.xlsx' : `History ${partIndex + 1}.xlsx`;
}
