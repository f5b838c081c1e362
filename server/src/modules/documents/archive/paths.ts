export const ARCHIVE_PATHS = {
  readme: 'README.txt',
  statement: 'Financial statement.pdf',
  ledger: 'Ledger.xlsx',
  history: 'History.xlsx',
  declarations: 'Time declarations',
  evidence: 'Evidence',
  checksums: 'SHA256SUMS.txt',
};
