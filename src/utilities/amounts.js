const MAX_AMOUNT = 1e12;

// Each has the digits before the decimals, plain or in groups of three, and then the decimals.
const AMOUNT_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,\s]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.\s]\d{3})+)(?:,(\d*))?$/,
};

/**
 * Reads an amount typed with the phone's `decimalSeparator`. The other separator is accepted only
 * between groups of three digits, so "12,5" is 12.5 or an error, and never 125.
 * @returns {{value: number} | {error: {code: string, params?: object}}}
 */
export const parseAmount = (text, { decimalSeparator, decimalPlaces }) => {
  const trimmedText = text.trim();
  if (trimmedText === '') return { error: { code: 'amount_required' } };
  if (/^[-−]/.test(trimmedText)) return { error: { code: 'amount_negative' } };

  const match = trimmedText.match(AMOUNT_PATTERNS[decimalSeparator]);
  if (!match || !/\d/.test(trimmedText)) {
    return { error: { code: 'amount_unreadable', params: { separator: decimalSeparator } } };
  }
  const [, wholePart, decimals = ''] = match;
  if (decimals.replace(/0+$/, '').length > decimalPlaces) {
    const code = decimalPlaces > 0 ? 'too_many_decimals' : 'amount_not_whole';
    return { error: { code, params: { decimalPlaces } } };
  }
  const value = Number(`0${wholePart.replace(/\D/g, '')}.${decimals}`);
  return value > MAX_AMOUNT
    ? { error: { code: 'amount_too_large', params: { maxAmount: MAX_AMOUNT } } }
    : { value };
};

/** Returns `value` as a user would type it. */
export const toAmountText = (value, decimalSeparator) =>
  String(value).replace('.', decimalSeparator);

export const sumValues = items => items.reduce((sum, { value }) => sum + value, 0);
