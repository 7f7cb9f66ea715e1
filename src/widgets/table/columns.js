import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../globalStyles';

/**
 * The first column names the row and takes the free width. The others are right-aligned.
 *
 * @typedef {object} Column
 * @property {string} key The field that the column sorts by.
 * @property {string} label
 * @property {string} [fullLabel] Replaces an abbreviated `label` in a list and for screen readers.
 * @property {number} [width] In dp, for every column but the first.
 * @property {(row: object) => Cell} getCell
 *
 * @typedef {object} Cell
 * @property {?string} text A missing text shows a dash.
 * @property {string} [detail] A second line, in the first column.
 * @property {boolean} [isStrong]
 * @property {string} [warning] Flags the cell; screen readers read it out.
 */

// The margins of the page and the row.
export const HORIZONTAL_INSET = 2 * (spacing.gutter + spacing.lg);
const MIN_FIRST_COLUMN_WIDTH = 80;
export const MAX_WIDTH_SCALE = 1.3;

export const SORT_ICONS = { asc: 'arrow-up', desc: 'arrow-down' };

/** Returns the sort after a press on `key`: names from A, figures from the largest, or reversed. */
export const getNextSort = (columns, sort, key) => {
  const isAscending = key === sort.sortBy ? sort.sortOrder === 'desc' : key === columns[0].key;
  return { sortBy: key, sortOrder: isAscending ? 'asc' : 'desc' };
};

/**
 * Returns the style of each column's cells. Where the columns do not fit side by side, the first
 * takes a line of its own and the second takes the free width under it. Where the figures do
 * not fit even that line, `isList` is true: each then has a line of its own, beside its label.
 * @param {Column[]} columns
 */
export const useTableLayout = columns => {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const rowWidth = (windowWidth - HORIZONTAL_INSET) / fontScale;
  const figureWidth = columns.slice(1).reduce((sum, { width }) => sum + width, 0);
  const isStacked = MIN_FIRST_COLUMN_WIDTH + figureWidth > rowWidth;

  const cellStyles = columns.map(({ width }, index) => {
    if (index === 0) return isStacked ? styles.fullWidth : styles.flexible;
    if (index === 1 && isStacked) return styles.lineStart;
    return [styles.fixed, { width: width * fontScale }];
  });
  return { cellStyles, isStacked, isList: fontScale > MAX_WIDTH_SCALE || figureWidth > rowWidth };
};

const styles = StyleSheet.create({
  fullWidth: { alignItems: 'flex-start', width: '100%' },
  flexible: { alignItems: 'flex-start', flex: 1, paddingRight: spacing.xs },
  // With no basis it would fit, zero wide, at the end of the first column's line.
  lineStart: { alignItems: 'flex-start', flexBasis: 1, flexGrow: 1 },
  fixed: { alignItems: 'flex-end', paddingLeft: spacing.xs },
});
