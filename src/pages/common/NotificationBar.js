import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { radius, spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { NotificationOffsetContext } from '../../hooks/useNotificationOffset';
import { notificationDismissed } from '../../reducers/notificationReducer';
import { Icon } from '../../widgets/Icon';
import { Text } from '../../widgets/Text';

const CONFIRMATION_DURATION_MS = 2500;
const WARNING_DURATION_MS = 8000;
// Clears the tab bar.
const MIN_BOTTOM_OFFSET = 76;

const renderCloseIcon = props => <Icon name="close" {...props} />;

const Notification = ({ notification: { id, text, key, values, error } }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const offset = useContext(NotificationOffsetContext);
  const reason = error && format.error(error);
  const message = text ?? (key ? t(key, { ...values, reason }) : reason);
  const dismiss = () => dispatch(notificationDismissed(id));

  // The Snackbar is a live region, which iOS lacks.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Snackbar
      visible
      duration={text ? CONFIRMATION_DURATION_MS : WARNING_DURATION_MS}
      onDismiss={dismiss}
      onIconPress={text ? undefined : dismiss}
      icon={renderCloseIcon}
      iconAccessibilityLabel={t('common.close')}
      pointerEvents={text ? 'none' : 'box-none'}
      wrapperStyle={{ bottom: Math.max(MIN_BOTTOM_OFFSET, offset) }}
      style={styles.snackbar}
    >
      <Text color="surface">{message}</Text>
    </Snackbar>
  );
};

/** Shows the oldest notification, above the keyboard and the page's main buttons. */
export const NotificationBar = () => {
  const insets = useSafeAreaInsets();
  const notification = useSelector(state => state.notifications[0]);

  return (
    // Always mounted: it learns of the keyboard only from the event that opens it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <View style={styles.layer}>
        {notification && <Notification key={notification.id} notification={notification} />}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  snackbar: { borderRadius: radius.control, marginHorizontal: spacing.gutter },
});
