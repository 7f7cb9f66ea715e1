import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { Button } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../globalStyles';

/** The bottom sheet around a date control that has no buttons of its own. */
export function DatePickerSheet({
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
  children,
}) {
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onDismiss}>
      <Pressable
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        accessible={false}
        focusable={false}
        onPress={onDismiss}
      />
      <View style={[styles.sheet, { paddingBottom: insets.bottom + 16 }]}>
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
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'rgba(34, 40, 47, 0.4)' },
  sheet: {
    marginTop: 'auto',
    paddingTop: 16,
    gap: 12,
    backgroundColor: colors.surface,
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
  },
  title: { paddingHorizontal: 16, fontSize: 20 },
  control: { alignItems: 'center' },
  actions: { flexDirection: 'row', gap: 8, paddingHorizontal: 16 },
  button: { flex: 1, borderRadius: 8 },
  buttonContent: { minHeight: 48 },
});
