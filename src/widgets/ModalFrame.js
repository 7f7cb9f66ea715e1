import { Animated, Modal, StyleSheet } from 'react-native';

import { colors } from '../globalStyles';

/**
 * Shows `children` over the dimmed app. Android's back button closes it and calls `onClose`.
 * @param {ReturnType<typeof import('../hooks/useModal').useModal>} props.modal
 */
export const ModalFrame = ({ modal, label, onClose, children }) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    visible={modal.isVisible}
    onDismiss={modal.handleDismiss}
    onRequestClose={() => modal.close(onClose)}
  >
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.backdrop, { opacity: modal.progress }]}
    />
    {children}
  </Modal>
);

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
});
