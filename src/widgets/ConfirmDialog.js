import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../globalStyles';
import { Button } from './Button';
import { Text } from './Text';

export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}) => {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <View style={styles.backdrop}>
        <View testID="confirm-dialog" style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="secondaryText">{message}</Text>
            <View style={styles.actions}>
              <Button
                variant="text"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => onAnswer(false)}
                style={styles.action}
              />
              <Button
                label={confirmLabel}
                isDestructive={isDestructive}
                onPress={() => onAnswer(true)}
                style={styles.action}
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    backgroundColor: colors.backdrop,
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: { backgroundColor: colors.surface, borderRadius: radius.sheet, maxHeight: '85%' },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  action: { flexGrow: 1, maxWidth: '100%' },
});
