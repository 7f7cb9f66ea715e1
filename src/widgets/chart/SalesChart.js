import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { BarPlot, BarSelection, canLabelTargetLine } from './BarPlot';
import { ChartSurface } from './ChartSurface';
import { buildLayout, CHART_HEIGHT } from './layout';
import { RunningTotalPlot, RunningTotalSelection } from './RunningTotalPlot';
import { findBucketIndex, getBarAxisMax, getBarTarget } from './series';
import { TargetLegend } from './TargetLegend';
import { useChartText } from './useChartText';

const Readout = ({ label, value, onOpen }) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <>
      {isLargeText && (
        <Text variant="caption" color="secondaryText" style={styles.readoutLabel}>
          {label}
        </Text>
      )}
      <View style={styles.readout}>
        <Text variant="caption" color="secondaryText" style={styles.readoutText}>
          {!isLargeText && `${label} · `}
          <Text variant="captionStrong">{value}</Text>
        </Text>
        {onOpen && (
          <Touchable
            aria-label={`${t('sales.chart.entries')}: ${label}`}
            onPress={onOpen}
            style={styles.readoutAction}
          >
            <Text variant="captionStrong" color="primary">
              {t('sales.chart.entries')}
            </Text>
          </Touchable>
        )}
      </View>
    </>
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

  const targetLabel = !isRunningTotal && barTarget > 0 && text.describeBarTarget(barTarget);
  const hasLegend =
    Boolean(targetLabel) &&
    width > 0 &&
    !canLabelTargetLine({ value: barTarget, label: targetLabel, buckets, layout });

  const plot = isRunningTotal ? (
    <>
      <RunningTotalPlot series={series} layout={layout} target={target} forecast={forecast} />
      {selectedIndex !== null && (
        <RunningTotalSelection bucket={bucket} series={series} layout={layout} />
      )}
    </>
  ) : (
    <>
      <BarPlot
        series={series}
        layout={layout}
        barTarget={barTarget}
        targetLabel={!hasLegend && targetLabel}
      />
      <BarSelection bucket={bucket} layout={layout} />
    </>
  );

  return (
    <View>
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
      {hasLegend && <TargetLegend label={targetLabel} />}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { height: CHART_HEIGHT },
  // The touch target overlaps the chart's top margin.
  readout: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    zIndex: 1,
  },
  // Two lines fit the minimum height, so the chart stays still while a drag changes the text.
  readoutText: { flex: 1, marginVertical: spacing.xs },
  readoutLabel: { marginTop: spacing.sm },
  readoutAction: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
  },
});
