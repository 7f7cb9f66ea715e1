import { StyleSheet } from 'react-native';

import { spacing } from '../globalStyles';
import { Text } from './Text';

/** A sentence in a flush card, such as its empty state. */
export const CardNote = ({ children }) => (
  <Text color="secondaryText" style={styles.note}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  note: { paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
});
