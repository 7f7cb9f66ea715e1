import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../navigation/routes';
import { IconButton } from '../../widgets/IconButton';
import { useUnreadCount } from './useUnreadCount';

/** Opens Messages from a tab's header. */
export const MessagesButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();

  return (
    <IconButton
      icon="message-outline"
      count={count}
      label={count > 0 ? t('messages.titleWithCount', { count }) : t('messages.title')}
      onPress={() => navigation.navigate(ROUTES.CONVERSATIONS)}
    />
  );
};
