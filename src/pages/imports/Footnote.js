import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../globalStyles';
import { Text } from '../../widgets/Text';

/** A remark at the bottom of a flush card. */
export const Footnote = ({ children }) => (
  <Text variant="caption" color="secondaryText" style={styles.note}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  note: {
    borderColor: colors.border,
    borderTopWidth: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
});
