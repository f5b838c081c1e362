import { MAX_IMPORT_BYTES } from '@consorta/domain/importRules';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

/** What spreadsheet programs in Europe write. Fewer candidates make short files less ambiguous. */
const ENCODINGS = [
  ...['ascii', 'utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'mac-roman'],
  ...['windows-1250', 'windows-1251', 'windows-1252', 'windows-1253', 'windows-1257'],
];

/** A character outside ASCII, or the "?" that replaces one which an encoding lacks. */
export const ENCODING_DEPENDENT_PATTERN = /[^ -~]|\?/;

export const ENCODING_ADVICE = 'save the file as XLSX or “CSV UTF-8”';

/** A sentence to add when `text` matches nothing, and decoding could be the cause. Otherwise "". */
export function getEncodingAdvice(text: string): string {
  return ENCODING_DEPENDENT_PATTERN.test(text)
    ? ` If the letters look wrong, the file’s encoding is the cause: ${ENCODING_ADVICE}.`
    : '';
}

export function decodeText(content: Buffer): string {
  const options = { includeEncodings: ENCODINGS, maxBytes: MAX_IMPORT_BYTES };
  // `encoding` is null for text that starts like a binary format, as "BMW" does like a bitmap.
  const encoding = chardet.detect(content, options).encoding ?? 'utf-8';
  // jschardet names UTF-8 with a byte order mark "UTF-8-SIG". iconv drops the mark by itself.
  return iconv.decode(content, encoding.replace('-SIG', ''));
}
