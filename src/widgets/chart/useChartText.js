import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { roundEstimate } from '../../utilities/plans';

/** Returns the functions that put `series` into words. A readout is `{label, value}`. */
export const useChartText = (series, measure) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { unit, buckets, points } = series;

  const formatAmount = value =>
    value === null ? t('sales.chart.noFigures') : format.amount(value, measure);
  const formatEstimate = value => formatAmount(roundEstimate(value, measure));
  const formatDates = ({ startDate, endDate }) =>
    unit === 'day' ? format.date(startDate, 'shortWeekday') : format.period(startDate, endDate);

  return {
    describeBar: bucket => ({ label: formatDates(bucket), value: formatAmount(bucket.value) }),

    describeRunningTotal: bucket => ({
      label: t('sales.chart.totalThrough', { date: format.date(bucket.endDate, 'long') }),
      value: formatAmount(bucket.startOffset < points.at(-1).offset ? bucket.runningTotal : null),
    }),

    describeForecast: ({ value }) => ({
      label: t('sales.chart.atThisPace', { date: format.date(buckets.at(-1).endDate, 'long') }),
      value: formatEstimate(value),
    }),

    describeBarTarget: value =>
      t(`sales.chart.barTarget.${unit}`, { amount: formatEstimate(value) }),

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
