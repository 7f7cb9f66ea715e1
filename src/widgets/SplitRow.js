import { StyleSheet, View } from 'react-native';

import { spacing } from '../globalStyles';
import { useIsLargeText } from '../hooks/useIsLargeText';

/** Two parts at the ends of a line. Large text always stacks them, so that a list's rows match. */
export const SplitRow = ({ style, children }) => (
  <View style={[useIsLargeText() ? styles.column : styles.row, style]}>{children}</View>
);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
  },
  column: { gap: spacing.xs },
});
