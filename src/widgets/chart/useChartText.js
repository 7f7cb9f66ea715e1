import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { roundEstimate } from '../../utilities/plans';

// A longer amount would not fit inside the chart on a narrow phone.
const MIN_COMPACT_TARGET = 1e6;

/** Returns the functions that put `series` into words. A readout is `{label, value}`. */
export const useChartText = (series, measure) => {
  const { t } = useTranslation();
  const format = useFormat();
  // A label that wraps for some days only would move the chart during a drag.
  const dateStyle = useIsLargeText() ? 'short' : 'long';
  const { unit, buckets, points } = series;

  const formatAmount = value =>
    value === null ? t('sales.chart.noFigures') : format.amount(value, measure);
  const formatEstimate = value => formatAmount(roundEstimate(value, measure));
  const formatDates = ({ startDate, endDate }) =>
    unit === 'day' ? format.date(startDate, 'shortWeekday') : format.period(startDate, endDate);

  return {
    describeBar: bucket => ({ label: formatDates(bucket), value: formatAmount(bucket.value) }),

    describeRunningTotal: bucket => ({
      label: t('sales.chart.totalThrough', { date: format.date(bucket.endDate, dateStyle) }),
      value: formatAmount(bucket.startOffset < points.at(-1).offset ? bucket.runningTotal : null),
    }),

    describeForecast: ({ value }) => ({
      label: t('sales.chart.atThisPace', { date: format.date(buckets.at(-1).endDate, dateStyle) }),
      value: formatEstimate(value),
    }),

    describeBarTarget: value => {
      const amount =
        value < MIN_COMPACT_TARGET
          ? format.value(roundEstimate(value, measure), measure)
          : format.compactValue(value, measure);
      return t(`sales.chart.barTarget.${unit}`, { amount });
    },

    describeSeries: () => {
      const highestValue = Math.max(...buckets.map(({ value }) => value ?? 0));
      const highestBucket = buckets.find(({ value }) => value === highestValue);
      return t('sales.chart.summary', {
        period: format.period(buckets[0].startDate, buckets.at(-1).endDate),
        total: formatAmount(points.at(-1).total),
        highest: formatAmount(highestValue),
        highestPeriod: formatDates(highestBucket),
      });
    },
  };
};
