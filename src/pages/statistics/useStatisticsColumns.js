import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { HORIZONTAL_INSET, MAX_WIDTH_SCALE } from '../../widgets/table/columns';
import { AMOUNT_COLUMNS } from './statisticsRows';

const PERCENT_WIDTH = 68;
const MAX_AMOUNT_WIDTH = 110;
const FIGURE_CHARACTER_WIDTH = 6.8;
// Four figures share a phone's width, so they are shortened. The report has them in full.
const MIN_ROUNDED_AMOUNT = 1000;
const MIN_COMPACT_AMOUNT = 1_000_000;
const COMPACT_DIGIT_COUNT = 3;

const formatAmount = (amount, row, format) => {
  if (amount === null) return null;
  if (amount >= MIN_COMPACT_AMOUNT) {
    return format.compact(Number(amount.toPrecision(COMPACT_DIGIT_COUNT)));
  }
  return format.value(amount >= MIN_ROUNDED_AMOUNT ? Math.round(amount) : amount, row);
};

const findMaxAmountLength = (rows, format) =>
  rows
    .flatMap(row => AMOUNT_COLUMNS.map(key => formatAmount(row[key], row, format)?.length ?? 0))
    .reduce((maxLength, length) => Math.max(maxLength, length), 0);

/** @returns {import('../../widgets/table/columns').Column[]} */
export const useStatisticsColumns = (nameLabel, rows) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = (width - HORIZONTAL_INSET) / Math.min(fontScale, MAX_WIDTH_SCALE);
  const freeWidth = Math.floor((rowWidth - PERCENT_WIDTH) / AMOUNT_COLUMNS.length);
  const maxAmountLength = useMemo(() => findMaxAmountLength(rows, format), [rows, format]);
  const amountWidth = Math.max(
    Math.min(freeWidth, MAX_AMOUNT_WIDTH),
    maxAmountLength * FIGURE_CHARACTER_WIDTH
  );

  return [
    { key: 'name', label: nameLabel, getCell: ({ name, detail }) => ({ text: name, detail }) },
    ...AMOUNT_COLUMNS.map(key => ({
      key,
      label: t(`statistics.columns.${key}`),
      width: amountWidth,
      getCell: row => ({ text: formatAmount(row[key], row, format) }),
    })),
    {
      key: 'fulfilmentPercent',
      label: t('statistics.columns.percent'),
      fullLabel: t('statistics.columns.fulfilmentPercent'),
      width: PERCENT_WIDTH,
      getCell: row => ({ text: format.percent(row.fulfilmentPercent), isStrong: true }),
    },
  ];
};
