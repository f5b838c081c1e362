import { formatQuantity } from './numberFormat';

export interface TextRule {
  maxLength: number;
  isRequired?: boolean;
}

// PostgreSQL rejects NUL in text, and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

/** Returns the message for the field, or undefined when the trimmed `text` is valid. */
export function validateText(
  text: string,
  { maxLength, isRequired = true }: TextRule,
): string | undefined {
  if (isRequired && text === '') {
    return 'Fill in this field.';
  }
  if (text.length > maxLength) {
    return `Use at most ${formatQuantity(maxLength)} characters.`;
  }
  if (UNSTORABLE_CHARACTER_PATTERN.test(text)) {
    return 'This text contains an invisible character that cannot be saved. Type it again.';
  }
  return undefined;
}

export const MAX_COMMENT_LENGTH = 1000;
