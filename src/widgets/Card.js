import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../globalStyles';
import { Touchable } from './Touchable';

/** A white card, pressable if it has `onPress`. `isFlush` lets rows run to its edges. */
export const Card = ({ isFlush = false, style, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, !isFlush && styles.padded, style]} {...props} />;
};

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  padded: { gap: spacing.sm, padding: spacing.lg },
});
