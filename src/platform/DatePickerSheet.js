import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { Button } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOUCH_TARGET_SIZE, colors, radius, spacing, typography } from '../globalStyles';

/** The bottom sheet around a date control that has no buttons of its own. */
export const DatePickerSheet = ({
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
  children,
}) => {
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onDismiss}>
      <Pressable
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        accessible={false}
        focusable={false}
        onPress={onDismiss}
      />
      <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
        <View style={styles.control}>{children}</View>
        <View style={styles.actions}>
          <Button
            mode="outlined"
            style={styles.button}
            contentStyle={styles.buttonContent}
            onPress={onDismiss}
          >
            {cancelLabel}
          </Button>
          <Button
            mode="contained"
            style={styles.button}
            contentStyle={styles.buttonContent}
            onPress={onConfirm}
          >
            {confirmLabel}
          </Button>
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    marginTop: 'auto',
    paddingTop: spacing.lg,
    gap: spacing.md,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  title: { ...typography.title, color: colors.text, paddingHorizontal: spacing.gutter },
  control: { alignItems: 'center' },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  button: { flex: 1, borderRadius: radius.control },
  buttonContent: { minHeight: TOUCH_TARGET_SIZE },
});
