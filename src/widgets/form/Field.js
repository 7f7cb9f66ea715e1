import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../globalStyles';
import { LineIcon } from '../LineIcon';
import { Text } from '../Text';

/** A form control with its label above, and its error or hint below. */
export const Field = ({ label, error, hint, children }) => (
  <View style={styles.field}>
    <Text variant="captionMedium" color="secondaryText">
      {label}
    </Text>
    {children}
    {error ? (
      <View role="alert" aria-live="polite" style={styles.error}>
        <LineIcon variant="caption" name="alert-circle" size={18} color={colors.error} />
        <Text variant="caption" color="error" style={styles.errorText}>
          {error}
        </Text>
      </View>
    ) : (
      Boolean(hint) && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )
    )}
  </View>
);

/** The style of the outlined box that text, select and date fields share. */
export const getBoxStyle = ({ isFocused, hasError, disabled }) => [
  styles.box,
  isFocused && styles.focusedBox,
  hasError && styles.errorBox,
  disabled && styles.disabledBox,
];

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.inputOutline,
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 14,
  },
  focusedBox: { borderColor: colors.primary, borderWidth: 2, paddingHorizontal: 13 },
  errorBox: { borderColor: colors.error },
  disabledBox: { backgroundColor: colors.mutedSurface, borderColor: colors.border, opacity: 1 },
});
