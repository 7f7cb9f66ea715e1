import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { radius, spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { notificationDismissed } from '../../reducers/notificationReducer';
import { Icon } from '../../widgets/Icon';
import { Text } from '../../widgets/Text';

const CONFIRMATION_DURATION_MS = 2500;
const WARNING_DURATION_MS = 8000;
// Clears the tab bar or a page's action bar.
const BOTTOM_OFFSET = 76;

const renderCloseIcon = props => <Icon name="close" {...props} />;

/** Shows the oldest notification. */
export const NotificationBar = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const notification = useSelector(state => state.notifications[0]);
  if (!notification) return null;

  const { id, text, key, values, error } = notification;
  const reason = error && format.error(error);
  const dismiss = () => dispatch(notificationDismissed(id));

  return (
    <Snackbar
      key={id}
      visible
      duration={text ? CONFIRMATION_DURATION_MS : WARNING_DURATION_MS}
      onDismiss={dismiss}
      onIconPress={text ? undefined : dismiss}
      icon={renderCloseIcon}
      iconAccessibilityLabel={t('common.close')}
      pointerEvents={text ? 'none' : 'box-none'}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <Text color="surface">{text ?? (key ? t(key, { ...values, reason }) : reason)}</Text>
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { borderRadius: radius.control, marginHorizontal: spacing.gutter },
});
