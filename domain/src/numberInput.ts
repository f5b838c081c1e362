const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;
const DECIMAL_PARTS_PATTERN = /^(.*)([.,])(\d*)$/;

function parseInteger(text: string): string | undefined {
  if (/^\d+$/.test(text)) {
    return text.replace(/^0+(?=\d)/, '');
  }
  return GROUPED_INTEGER_PATTERN.test(text) ? text.replace(/\D/g, '') : undefined;
}

/**
 * Converts a number as Europeans type it ("7,5", "64.500,00", "64 500") to a canonical decimal
 * string. Returns undefined when `text` is not an unsigned number with at most `maxDecimalPlaces`.
 */
export function parseNumberInput(text: string, maxDecimalPlaces: number): string | undefined {
  const normalisedText = text.trim().replace(/[\s'’]/g, ' ');
  const parts = DECIMAL_PARTS_PATTERN.exec(normalisedText);
  if (!parts) {
    return parseInteger(normalisedText);
  }

  const [, integerText = '', separator = '', decimalDigits = ''] = parts;
  const isGroupSeparator =
    integerText.includes(separator) || decimalDigits.length > maxDecimalPlaces;
  if (isGroupSeparator) {
    return parseInteger(normalisedText);
  }

  const integerDigits = integerText === '' && decimalDigits ? '0' : parseInteger(integerText);
  if (integerDigits === undefined) {
    return undefined;
  }
  return decimalDigits ? `${integerDigits}.${decimalDigits}` : integerDigits;
}
