import { getCurrencyDecimals } from './regions';

const UNIT_DECIMALS = 3;
const BYTES_PER_KILOBYTE = 1024;
const COMPACT_SCALES = [
  [1e12, 'trillion'],
  [1e9, 'billion'],
  [1e6, 'million'],
  [1e3, 'thousand'],
];

/** @typedef {{metric: 'units' | 'revenue', currency?: string}} Measure A plan is one. */

/** @param {Measure} measure */
export const getMaxDecimals = ({ metric, currency }) =>
  metric === 'revenue' ? getCurrencyDecimals(currency) : UNIT_DECIMALS;

// Creating an Intl.NumberFormat is slow on Hermes.
const numberFormats = new Map();

const applyNumberFormat = (locale, options, value) => {
  const key = `${locale}${JSON.stringify(options)}`;
  if (!numberFormats.has(key)) numberFormats.set(key, new Intl.NumberFormat(locale, options));
  return numberFormats.get(key).format(value);
};

export const createNumberFormats = ({ locale, t }) => {
  const formatNumber = (value, maxDecimals = UNIT_DECIMALS, minDecimals = 0) =>
    applyNumberFormat(
      locale,
      { minimumFractionDigits: minDecimals, maximumFractionDigits: maxDecimals },
      value
    );

  const formatMoney = (value, currency, decimals) =>
    applyNumberFormat(
      locale,
      {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
        style: 'currency',
        currency,
      },
      value
    );

  /** "6,240" or "€159,120". Money shows all of its decimals or none. */
  const formatValue = (value, measure, maxDecimals = getMaxDecimals(measure)) => {
    if (measure.metric !== 'revenue') return formatNumber(value, maxDecimals);
    return formatMoney(value, measure.currency, Number.isInteger(value) ? 0 : maxDecimals);
  };

  const formatCompact = value => {
    const [scale, name] = COMPACT_SCALES.find(([minimum]) => Math.abs(value) >= minimum) ?? [];
    return scale
      ? t(`common.compact.${name}`, { value: formatNumber(value / scale, 1) })
      : formatNumber(value);
  };

  return {
    number: formatNumber,
    value: formatValue,
    /** "6,240" or "€159,120.00". Money shows all of its decimals, so that a column lines up. */
    columnValue: (value, measure) =>
      measure.metric === 'revenue'
        ? formatMoney(value, measure.currency, getMaxDecimals(measure))
        : formatNumber(value),
    /** "6,240 units" or "€159,120" */
    amount: (value, measure, maxDecimals) => {
      const amount = formatValue(value, measure, maxDecimals);
      return measure.metric === 'revenue' ? amount : t('common.units', { count: value, amount });
    },
    /** "52.0%" */
    percent: value => t('common.percent', { value: formatNumber(value, 1, 1) }),
    /** "12k" */
    compact: formatCompact,
    /** "12k" or "12k EUR" */
    compactValue: (value, { metric, currency }) =>
      metric === 'revenue' ? `${formatCompact(value)}\u00a0${currency}` : formatCompact(value),
    /** "212 KB" */
    fileSize: sizeBytes => {
      const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
      return kilobytes < BYTES_PER_KILOBYTE
        ? `${formatNumber(kilobytes)} KB`
        : `${formatNumber(kilobytes / BYTES_PER_KILOBYTE, 1)} MB`;
    },
  };
};
