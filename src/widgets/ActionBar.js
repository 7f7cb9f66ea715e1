import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../globalStyles';

/**
 * A page's main buttons, side by side, or stacked when their labels do not fit.
 * @param {boolean} [props.hasEqualWidths] Gives two buttons half each, as far as the labels allow.
 */
export const ActionBar = ({ hasEqualWidths = false, children }) => (
  <View style={styles.bar}>
    {Children.toArray(children).map((child, index) => (
      <View
        key={child.key}
        style={[styles.slot, hasEqualWidths && (index === 0 ? styles.half : styles.remainder)]}
      >
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  slot: { flexGrow: 1, maxWidth: '100%' },
  // Half of the bar less half of the gap. A zero `flexBasis` would stop the buttons from stacking.
  half: { minWidth: '48.5%' },
  remainder: { flexGrow: 100 },
});
