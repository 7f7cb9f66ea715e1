import { area } from 'd3-shape';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Path } from 'react-native-svg';

import { colors } from '../../globalStyles';
import { ChartAxes, LineLabel } from './ChartAxes';
import { AXIS_FONT_SIZE, estimateLabelWidth, LINE_LABEL_GAP } from './layout';
import { LINE_STYLES } from './lineStyles';

const Dot = ({ point, layout: { x, y }, fill }) => (
  <Circle
    cx={x(point.offset)}
    cy={y(point.total)}
    r={5}
    fill={fill}
    stroke={colors.surface}
    strokeWidth={2}
  />
);

/** Names the line from the origin to `endTotal`. A label with no room below it goes above. */
const TotalLineLabel = ({ label, endTotal, isBelow, layout: { x, y } }) => {
  const [left, right] = x.range();
  const totalAtLabelStart = endTotal * (1 - estimateLabelWidth(label) / (right - left));
  const baselineBelow = y(totalAtLabelStart) + LINE_LABEL_GAP + AXIS_FONT_SIZE;
  return (
    <LineLabel
      x={right}
      y={isBelow && baselineBelow < y(0) ? baselineBelow : y(endTotal) - LINE_LABEL_GAP}
    >
      {label}
    </LineLabel>
  );
};

export const RunningTotalPlot = memo(({ series, layout, target, forecast }) => {
  const { t } = useTranslation();
  const { x, y } = layout;
  const { points, dayCount } = series;
  const totalArea = area()
    .x(({ offset }) => x(offset))
    .y0(y(0))
    .y1(({ total }) => y(total));
  const getLineToEnd = (start, endTotal) => ({
    x1: x(start.offset),
    y1: y(start.total),
    x2: x(dayCount),
    y2: y(endTotal),
  });
  // Figures dated in the future are left out of the forecast, as on the server.
  const forecastStart = forecast && points.findLast(({ offset }) => offset <= forecast.offset);
  const isAboveTarget = (forecast?.value ?? points.at(-1).total) > target;

  return (
    <>
      <Path d={totalArea(points)} fill={colors.infoTint} />
      <ChartAxes series={series} layout={layout} />
      {target > 0 && <Line {...getLineToEnd(points[0], target)} {...LINE_STYLES.target} />}
      {forecast && (
        <Line {...getLineToEnd(forecastStart, forecast.value)} {...LINE_STYLES.forecast} />
      )}
      <Path d={totalArea.lineY1()(points)} {...LINE_STYLES.actual} />
      <Dot point={points.at(-1)} layout={layout} fill={colors.info} />
      {target > 0 && (
        <TotalLineLabel
          label={t('sales.chart.target')}
          endTotal={target}
          isBelow={isAboveTarget}
          layout={layout}
        />
      )}
      {forecast && (
        <TotalLineLabel
          label={t('sales.chart.forecast')}
          endTotal={forecast.value}
          isBelow={!isAboveTarget}
          layout={layout}
        />
      )}
    </>
  );
});

export const RunningTotalSelection = ({ bucket, series, layout }) => {
  const lastOffset = series.points.at(-1).offset;
  const isAfterFigures = bucket.startOffset >= lastOffset;
  const offset = isAfterFigures ? bucket.endOffset : Math.min(bucket.endOffset, lastOffset);
  const center = layout.x(offset);
  const [bottom, top] = layout.y.range();

  return (
    <>
      <Line x1={center} x2={center} y1={top} y2={bottom} stroke={colors.inputOutline} />
      {!isAfterFigures && (
        <Dot
          point={{ offset, total: bucket.runningTotal }}
          layout={layout}
          fill={colors.chartSelection}
        />
      )}
    </>
  );
};
