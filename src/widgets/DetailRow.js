import { StyleSheet, View } from 'react-native';

import { spacing } from '../globalStyles';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Text } from './Text';

/** A label and its value on one line, or on two when they do not fit or the text is large. */
export const DetailRow = ({ label, value, children }) => (
  <View style={!useIsLargeText() && styles.row}>
    <Text color="secondaryText">{label}</Text>
    {children ?? <Text style={styles.value}>{value}</Text>}
  </View>
);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  value: { flexShrink: 1 },
});
