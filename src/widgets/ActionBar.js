import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../globalStyles';

/** A page's main buttons, side by side, or stacked when their labels do not fit. */
export const ActionBar = ({ children }) => (
  <View style={styles.bar}>
    {Children.map(children, child => child && <View style={styles.slot}>{child}</View>)}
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
});
