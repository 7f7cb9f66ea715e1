import { StyleSheet, View } from 'react-native';

import { spacing } from '../globalStyles';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Text } from './Text';

/** A label and its value on one line, or on two when they do not fit or the text is large. */
export const DetailRow = ({ label, value, children }) => {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <Text variant={isLargeText ? 'caption' : 'body'} color="secondaryText">
        {label}
      </Text>
      {children ?? <Text style={styles.value}>{value}</Text>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  column: { marginBottom: spacing.xs },
  value: { flexShrink: 1 },
});
