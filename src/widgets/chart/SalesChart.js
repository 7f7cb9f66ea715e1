import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../Button';
import { Text } from '../Text';
import { BarPlot, BarSelection } from './BarPlot';
import { ChartLegend } from './ChartLegend';
import { ChartSurface } from './ChartSurface';
import { buildLayout, CHART_HEIGHT } from './layout';
import { RunningTotalPlot, RunningTotalSelection } from './RunningTotalPlot';
import { findBucketIndex, getBarAxisMax, getBarTarget } from './series';
import { useChartText } from './useChartText';

const Readout = ({ label, value, onOpen }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.readout}>
      <View style={styles.readoutText}>
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        <Text variant="bodyStrong">{value}</Text>
      </View>
      {onOpen && (
        <Button
          variant="text"
          label={t('sales.chart.entries')}
          aria-label={`${t('sales.chart.entries')}: ${label}`}
          onPress={onOpen}
          style={styles.readoutAction}
        />
      )}
    </View>
  );
};

/**
 * Sales as bars or as a running total. The selection is this component's own state, so a drag
 * re-renders nothing around it, and its plots are memoised.
 *
 * @param {import('./series').Series} props.series It has figures in at least one bucket.
 * @param {number} [props.target] For the whole period.
 * @param {{offset: number, value: number}} [props.forecast] Its start, and the total it reaches.
 */
export const SalesChart = ({ series, isRunningTotal, measure, target, forecast, onOpenPeriod }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useChartText(series, measure);
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const { buckets, dayCount, points } = series;
  const barTarget = target && getBarTarget(series, target);

  const maxValue = isRunningTotal
    ? Math.max(points.at(-1).total, target ?? 0, forecast?.value ?? 0)
    : getBarAxisMax(buckets, barTarget);
  const layout = useMemo(
    () => buildLayout({ width, dayCount, maxValue, formatTick: format.compact }),
    [width, dayCount, maxValue, format]
  );

  const clampIndex = value => Math.min(Math.max(value, 0), buckets.length - 1);
  const index = clampIndex(selectedIndex ?? buckets.findLastIndex(({ value }) => value !== null));
  const bucket = buckets[index];
  const isForecastShown = isRunningTotal && selectedIndex === null && Boolean(forecast);
  const describeBucket = isRunningTotal ? text.describeRunningTotal : text.describeBar;
  const readout = isForecastShown ? text.describeForecast(forecast) : describeBucket(bucket);
  const canOpenPeriod = !isForecastShown && bucket.value !== null;
  const openPeriod = () =>
    onOpenPeriod({
      startDate: (isRunningTotal ? buckets[0] : bucket).startDate,
      endDate: bucket.endDate,
    });

  const legendItems = isRunningTotal
    ? [
        target && { line: 'target', label: t('sales.chart.target') },
        forecast && { line: 'forecast', label: t('sales.chart.forecast') },
      ]
    : [target && { line: 'target', label: text.describeBarTarget(barTarget) }];

  const plot = isRunningTotal ? (
    <>
      <RunningTotalPlot series={series} layout={layout} target={target} forecast={forecast} />
      {selectedIndex !== null && (
        <RunningTotalSelection bucket={bucket} series={series} layout={layout} />
      )}
    </>
  ) : (
    <>
      <BarPlot series={series} layout={layout} barTarget={barTarget} />
      <BarSelection bucket={bucket} layout={layout} />
    </>
  );

  return (
    <View style={styles.chart}>
      <Readout {...readout} onOpen={canOpenPeriod && openPeriod} />
      <View
        testID="chart-frame"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.frame}
      >
        {width > 0 && (
          <ChartSurface
            width={width}
            label={text.describeSeries()}
            valueText={`${readout.label}: ${readout.value}`}
            index={index}
            count={buckets.length}
            onPoint={x => setSelectedIndex(findBucketIndex(buckets, layout.x.invert(x)))}
            onStep={step => setSelectedIndex(clampIndex(index + step))}
          >
            {plot}
          </ChartSurface>
        )}
      </View>
      <ChartLegend items={legendItems.filter(Boolean)} />
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  frame: { height: CHART_HEIGHT },
  readout: { alignItems: 'center', flexDirection: 'row', minHeight: TOUCH_TARGET_SIZE },
  readoutText: { flex: 1 },
  readoutAction: { marginRight: -spacing.md },
});
