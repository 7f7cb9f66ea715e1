import { Fragment } from 'react';
import { Line, Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import {
  AXIS_FONT_SIZE,
  AXIS_LABEL_GAP,
  CHARACTER_WIDTH,
  CHART_HEIGHT,
  clampLabelCenter,
  getBucketCenter,
} from './layout';

// How many buckets apart the date labels may stand, so that they fall on weeks or quarters.
const LABEL_STEPS = {
  day: [1, 2, 7, 14, 21, 28, 35],
  isoWeek: [4, 8, 13, 18, 27],
  month: [3, 6, 12, 18],
};

const END_LABEL_SPACING = 1.2;

export const ChartLabel = props => (
  <SvgText
    fill={colors.secondaryText}
    fontFamily={fonts.regular}
    fontSize={AXIS_FONT_SIZE}
    textAnchor="middle"
    {...props}
  />
);

/** Names a line at its right end. An outline in the card's colour keeps grid lines off the text. */
export const LineLabel = props => (
  <>
    <ChartLabel textAnchor="end" stroke={colors.surface} strokeWidth={3} {...props} />
    <ChartLabel textAnchor="end" {...props} />
  </>
);

const buildDateTicks = ({ unit, buckets }, { x }, format) => {
  // The axis ends on the period's last day, not on the first day of its last week.
  const getDate = bucket => (bucket === buckets.at(-1) ? bucket.endDate : bucket.startDate);
  const formatLabel = bucket =>
    unit === 'month'
      ? format.date(getDate(bucket), 'shortMonth', true)
      : format.date(getDate(bucket), 'short', false);
  const [left, right] = x.range();
  const labelWidth = (formatLabel(buckets.at(-1)).length + 2) * CHARACTER_WIDTH;
  const minStep = labelWidth / ((right - left) / buckets.length);
  const step = LABEL_STEPS[unit].find(candidate => candidate >= minStep) ?? buckets.length;

  const lastIndex = buckets.length - 1;
  // The last bucket always has a label, which is moved inside the chart and so needs more room.
  const hasLabel = index =>
    index === lastIndex || (index % step === 0 && lastIndex - index >= minStep * END_LABEL_SPACING);

  return buckets
    .filter((_, index) => hasLabel(index))
    .map(bucket => ({
      key: bucket.startDate,
      label: formatLabel(bucket),
      center: getBucketCenter(bucket, x),
    }));
};

export const ChartAxes = ({ series, layout }) => {
  const format = useFormat();
  const { x, y, valueTicks, width } = layout;
  const [left, right] = x.range();

  return (
    <>
      {valueTicks.map(({ value, label }) => (
        <Fragment key={value}>
          <Line x1={left} x2={right} y1={y(value)} y2={y(value)} stroke={colors.border} />
          <ChartLabel x={left - AXIS_LABEL_GAP} y={y(value) + 4} textAnchor="end">
            {label}
          </ChartLabel>
        </Fragment>
      ))}
      {buildDateTicks(series, layout, format).map(({ key, label, center }) => (
        <ChartLabel key={key} x={clampLabelCenter(center, label, width)} y={CHART_HEIGHT - 6}>
          {label}
        </ChartLabel>
      ))}
    </>
  );
};
