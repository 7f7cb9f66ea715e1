import { colors } from '../../globalStyles';

/** The SVG props of each line. */
export const LINE_STYLES = {
  actual: { stroke: colors.info, strokeWidth: 2.5, strokeLinejoin: 'round', fill: 'none' },
  target: { stroke: colors.text, strokeWidth: 1, strokeDasharray: '4 3', fill: 'none' },
  forecast: {
    stroke: colors.chartSeries,
    strokeWidth: 2.5,
    strokeDasharray: '0.1 5',
    strokeLinecap: 'round',
  },
};
