import { StyleSheet, View } from 'react-native';

import { spacing } from '../globalStyles';
import { useModal } from '../hooks/useModal';
import { ActionBar } from '../widgets/ActionBar';
import { Button } from '../widgets/Button';
import { Sheet } from '../widgets/Sheet';

/** The bottom sheet around a date control that has no buttons of its own. */
export const DatePickerSheet = ({
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
  children,
}) => {
  const modal = useModal();
  return (
    <Sheet modal={modal} title={title} onClose={onDismiss}>
      <View style={styles.control}>{children}</View>
      <ActionBar>
        <Button variant="outlined" label={cancelLabel} onPress={() => modal.close(onDismiss)} />
        <Button label={confirmLabel} onPress={() => modal.close(onConfirm)} />
      </ActionBar>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  control: { alignItems: 'center', paddingBottom: spacing.lg, paddingTop: spacing.xs },
});
