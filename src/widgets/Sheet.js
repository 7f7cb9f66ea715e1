import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing } from '../globalStyles';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

/**
 * A bottom sheet, open while it is mounted. `modal` comes from `useModal`.
 * `isTall` fixes its height for a searchable list.
 */
export const Sheet = ({ modal, title, onClose, isTall = false, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const closeSheet = () => modal.close(onClose);
  const translateY = modal.progress.interpolate({
    inputRange: [0, 1],
    outputRange: [windowHeight, 0],
  });

  return (
    <ModalFrame modal={modal} label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.frame}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={closeSheet}
          style={{ flexGrow: isTall ? 0 : 1, minHeight: insets.top + spacing.xl }}
        />
        <Animated.View
          style={[
            styles.sheet,
            isTall && styles.tall,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />
          </View>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalFrame>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    flexShrink: 1,
  },
  tall: { flex: 1 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1, marginVertical: spacing.sm },
});
