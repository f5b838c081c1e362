import { formatFileSize, toSafeFileName, validateAttachmentSize } from './attachmentRules';

it('accepts a file of exactly 10 MB', () => {
  expect(validateAttachmentSize(10_485_760)).toBeUndefined();
});

it('names the limit for one byte more', () => {
  expect(validateAttachmentSize(10_485_761)).toMatch('10 MB');
});

it.each([
  ['Účet.PDF', 'Účet.PDF'],
  ['invoice.exe', 'invoice.exe.pdf'],
  ['../a\\b.pdf', '.._a_b.pdf'],
  ['invoice\u202egpj.pdf', 'invoice_gpj.pdf'],
])('turns the PDF name %j into %j', (fileName, expectedName) => {
  expect(toSafeFileName(fileName, 'application/pdf')).toBe(expectedName);
});

it.each([
  [1, '1 KB'],
  [245_760, '240 KB'],
  [2_516_582, '2.4 MB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
