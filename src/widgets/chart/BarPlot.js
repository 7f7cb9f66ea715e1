import { memo } from 'react';
import { Line, Rect } from 'react-native-svg';

import { colors } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { ChartAxes, ChartLabel, LineLabel } from './ChartAxes';
import { clampLabelCenter, estimateLabelWidth, getBucketCenter, LINE_LABEL_GAP } from './layout';
import { LINE_STYLES } from './lineStyles';

const MAX_BAR_WIDTH = 44;
const BAR_WIDTH_RATIO = 0.72;
// A reported 0 shows as a sliver, unlike a day without figures.
const MIN_BAR_HEIGHT = 2;

/** A bar that passes the top of the axis is drawn broken, under its value. */
const Bar = ({ bucket, layout: { x, y, width: chartWidth }, fill }) => {
  const format = useFormat();
  if (bucket.value === null) return null;

  const center = getBucketCenter(bucket, x);
  const slotWidth = x(bucket.endOffset) - x(bucket.startOffset);
  const width = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const top = Math.min(y(bucket.value), y(0) - MIN_BAR_HEIGHT);
  const outlierLabel = bucket.value > y.domain()[1] && format.compact(bucket.value);

  return (
    <>
      <Rect
        x={center - width / 2}
        y={top}
        width={width}
        height={y(0) - top}
        rx={Math.min(width / 3, 3)}
        fill={fill}
      />
      {outlierLabel && (
        <>
          <Line
            x1={center - slotWidth / 2}
            x2={center + slotWidth / 2}
            y1={top + 14}
            y2={top + 9}
            stroke={colors.surface}
            strokeWidth={3}
          />
          <ChartLabel x={clampLabelCenter(center, outlierLabel, chartWidth)} y={top - 5}>
            {outlierLabel}
          </ChartLabel>
        </>
      )}
    </>
  );
};

/** The label stands on the line's right end, if there is one. */
const TargetLine = ({ value, label, layout: { x, y } }) => {
  const [left, right] = x.range();
  return (
    <>
      <Line x1={left} x2={right} y1={y(value)} y2={y(value)} {...LINE_STYLES.target} />
      {Boolean(label) && (
        <LineLabel x={right} y={y(value) - LINE_LABEL_GAP}>
          {label}
        </LineLabel>
      )}
    </>
  );
};

/** Whether the target line has room for `label`, inside the plot and clear of every bar. */
export const canLabelTargetLine = ({ value, label, buckets, layout: { x } }) => {
  const [left, right] = x.range();
  const labelLeft = right - estimateLabelWidth(label);
  return (
    labelLeft >= left &&
    buckets.every(bucket => x(bucket.endOffset) <= labelLeft || (bucket.value ?? 0) <= value)
  );
};

export const BarPlot = memo(({ series, layout, barTarget, targetLabel }) => (
  <>
    <ChartAxes series={series} layout={layout} />
    {series.buckets.map(bucket => (
      <Bar key={bucket.startDate} bucket={bucket} layout={layout} fill={colors.chartSeries} />
    ))}
    {barTarget > 0 && <TargetLine value={barTarget} label={targetLabel} layout={layout} />}
  </>
));

export const BarSelection = ({ bucket, layout }) => {
  const center = getBucketCenter(bucket, layout.x);
  const [bottom, top] = layout.y.range();
  return bucket.value === null ? (
    <Line x1={center} x2={center} y1={top} y2={bottom} stroke={colors.inputOutline} />
  ) : (
    <Bar bucket={bucket} layout={layout} fill={colors.chartSelection} />
  );
};
