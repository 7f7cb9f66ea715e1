import { canLabelTargetLine } from './BarPlot';
import { buildLayout } from './layout';

const TARGET = 100;

/** Whether `label` fits a 30-day chart whose only bar is `value` high on day `offset`. */
const canLabel = ({ offset, value, label = 'Target 100 a day' }) =>
  canLabelTargetLine({
    value: TARGET,
    label,
    buckets: [{ startOffset: offset, endOffset: offset + 1, value }],
    layout: buildLayout({ width: 320, dayCount: 30, maxValue: 200, formatTick: String }),
  });

test('a tall bar far from the label leaves it on the line', () => {
  expect(canLabel({ offset: 0, value: 200 })).toBe(true);
});

test('a bar below the line leaves the label on it', () => {
  expect(canLabel({ offset: 29, value: 99 })).toBe(true);
});

test('a bar that would cross the label moves it to the legend', () => {
  expect(canLabel({ offset: 29, value: 101 })).toBe(false);
});

test('a label wider than the plot moves to the legend', () => {
  expect(canLabel({ offset: 0, value: 0, label: 'x'.repeat(60) })).toBe(false);
});
