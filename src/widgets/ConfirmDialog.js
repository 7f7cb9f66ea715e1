import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../globalStyles';
import { useModal } from '../hooks/useModal';
import { Button } from './Button';
import { ModalFrame } from './ModalFrame';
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
  const modal = useModal();
  const scale = modal.progress.interpolate({ inputRange: [0, 1], outputRange: [0.94, 1] });
  const submitAnswer = isConfirmed => modal.close(() => onAnswer(isConfirmed));

  return (
    <ModalFrame modal={modal} label={title} onClose={() => onAnswer(false)}>
      <View style={styles.frame}>
        <Animated.View
          testID="confirm-dialog"
          style={[styles.dialog, { opacity: modal.progress, transform: [{ scale }] }]}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="secondaryText">{message}</Text>
            <View style={styles.actions}>
              <Button
                variant="text"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => submitAnswer(false)}
                style={styles.action}
              />
              <Button
                label={confirmLabel}
                isDestructive={isDestructive}
                onPress={() => submitAnswer(true)}
                style={styles.action}
              />
            </View>
          </ScrollView>
        </Animated.View>
      </View>
    </ModalFrame>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', padding: spacing.xl },
  dialog: { backgroundColor: colors.surface, borderRadius: radius.sheet, maxHeight: '85%' },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  action: { flexGrow: 1, maxWidth: '100%' },
});
