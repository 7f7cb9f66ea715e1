import { scaleLinear } from 'd3-scale';

export const CHART_HEIGHT = 182;
export const AXIS_FONT_SIZE = 11;
/** The width to reserve for each character of an axis label. */
export const CHARACTER_WIDTH = 6.6;
export const AXIS_LABEL_GAP = 8;
export const LINE_LABEL_GAP = 5;

const MARGINS = { top: 22, right: 6, bottom: 24 };
const VALUE_TICK_COUNT = 3;

export const estimateLabelWidth = label => label.length * CHARACTER_WIDTH;

/** Returns the scales `x` (from a day's offset) and `y` (from an amount), and the value ticks. */
export const buildLayout = ({ width, dayCount, maxValue, formatTick }) => {
  const y = scaleLinear()
    .domain([0, maxValue || 1])
    .nice(VALUE_TICK_COUNT)
    .range([CHART_HEIGHT - MARGINS.bottom, MARGINS.top])
    .clamp(true);
  const valueTicks = y.ticks(VALUE_TICK_COUNT).map(value => ({ value, label: formatTick(value) }));
  const labelWidth = Math.max(...valueTicks.map(({ label }) => estimateLabelWidth(label)));
  const x = scaleLinear()
    .domain([0, dayCount])
    .range([labelWidth + AXIS_LABEL_GAP, width - MARGINS.right]);
  return { x, y, valueTicks, width };
};

export const getBucketCenter = ({ startOffset, endOffset }, x) => x((startOffset + endOffset) / 2);

/** Returns the centre nearest to `center` at which all of `label` is inside the chart. */
export const clampLabelCenter = (center, label, width) => {
  const halfWidth = estimateLabelWidth(label) / 2;
  return Math.min(Math.max(center, halfWidth), width - halfWidth);
};
