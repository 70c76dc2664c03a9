import { range } from 'es-toolkit/math';

/** Whole numbers with one kind of separator: 1,234,567, or 12,34,567 as written in India. */
const GROUPED_INTEGER =
  /^[1-9]\d{0,2}([., '’])(?:\d{3}\1)*\d{3}$|^[1-9]\d?(?:,\d{2})+,\d{3}$/;
const DECIMAL_NUMBER = /^(.*)([.,])(\d*)$/;

function parseInteger(text: string): number | null {
  return /^\d+$/.test(text) || GROUPED_INTEGER.test(text)
    ? Number(text.replace(/\D/g, ''))
    : null;
}

function parseDecimal(text: string): number | null {
  const match = DECIMAL_NUMBER.exec(text);
  if (match === null || !/\d/.test(text)) {
    return null;
  }
  const [, integerText, separator, fractionText] = match;
  const integer = integerText === '' ? 0 : parseInteger(integerText);
  return integer === null || integerText.includes(separator)
    ? null
    : Number(`${integerText.replace(/\D/g, '')}.${fractionText}`);
}

/** Rewrites the digits of `numberFormat`, the Arabic separators and every kind of space as ASCII. */
function convertToAscii(text: string, numberFormat: Intl.NumberFormat): string {
  const localDigits = range(10).map(digit => numberFormat.format(digit));
  return [...text]
    .map(character =>
      localDigits.includes(character)
        ? localDigits.indexOf(character)
        : character,
    )
    .join('')
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ',')
    .replace(/\s+/g, ' ');
}

/**
 * Parses a non-negative number written with any common group and decimal separators.
 * `locale` decides only where both readings are valid, as in "50,012". Returns null for other text.
 */
export function parseLocalizedNumber(
  text: string,
  locale: string,
): number | null {
  const numberFormat = new Intl.NumberFormat(locale);
  const normalizedText = convertToAscii(text.trim(), numberFormat);
  const integer = parseInteger(normalizedText);
  const decimal = parseDecimal(normalizedText);
  if (integer === null || decimal === null) {
    return integer ?? decimal;
  }
  const decimalSeparator = numberFormat.format(1.5).includes(',') ? ',' : '.';
  return normalizedText.includes(decimalSeparator) ? decimal : integer;
}
