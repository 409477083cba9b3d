import {normalizeNumberText} from '@utils/text';

// Numbers stay strings throughout, because a float would round them.

export const MAX_INTEGER_DIGITS = 15;
export const MAX_DECIMAL_PLACES = 6;

const DECIMAL_PATTERN = /^([+-]?)(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))?$/;
const SINGLE_COMMA_PATTERN = /^[+-]?\d+,\d+$/;

/** Converts full-width forms to ASCII and removes a yuan sign. */
const normalizeText = text =>
  normalizeNumberText(text)
    .replace(/^\s*¥|元\s*$/g, '')
    .trim();

/** Returns typed `text` as a plain decimal string, or null if it is not one. */
export const parseDecimal = text => {
  const match = DECIMAL_PATTERN.exec(normalizeText(text));
  const [, sign, groupedDigits, fraction] = match ?? [];
  if (!groupedDigits && !fraction) {
    return null;
  }
  const integer = groupedDigits.replace(/^0+|\D/g, '') || '0';
  return `${sign.replace('+', '')}${integer}${fraction ? `.${fraction}` : ''}`;
};

/** Returns both readings of an ambiguous comma ("1,28"), or an empty array. */
export const getAmbiguousReadings = text => {
  const normalizedText = normalizeText(text);
  const isAmbiguous =
    parseDecimal(text) === null && SINGLE_COMMA_PATTERN.test(normalizedText);
  return isAmbiguous
    ? ['.', ''].map(separator =>
        parseDecimal(normalizedText.replace(',', separator)),
      )
    : [];
};

export const isWithinPrecision = decimal => {
  const [integer, fraction = ''] = decimal.replace('-', '').split('.');
  return (
    integer.length <= MAX_INTEGER_DIGITS &&
    fraction.length <= MAX_DECIMAL_PLACES
  );
};

/** Groups the integer digits: "1280.50" becomes "1,280.50". */
export const formatDecimal = decimal =>
  decimal.replace(/\d+/, integer => integer.replace(/\B(?=(\d{3})+$)/g, ','));
