import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { tones } from '../../globalStyles';
import { ROUTES } from '../../navigation/routes';
import { selectSyncStatus, selectUnsentWrites } from '../../selectors/writeQueue';
import { IconButton } from '../../widgets/IconButton';

export const SYNC_STATUS_APPEARANCES = {
  failed: { icon: 'cloud-alert-outline', tone: 'error' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  sending: { icon: 'cloud-upload-outline', tone: 'info' },
  synced: { icon: 'cloud-check-outline', tone: 'neutral' },
};

export const ConnectionStatusButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSelector(selectSyncStatus);
  const unsentCount = useSelector(state => selectUnsentWrites(state).length);
  const { icon, tone } = SYNC_STATUS_APPEARANCES[status];

  return (
    <IconButton
      icon={icon}
      color={tones[tone].color}
      count={unsentCount}
      label={`${t('sync.title')}: ${t(`sync.state.${status}`)}`}
      onPress={() => navigation.navigate(ROUTES.WRITE_QUEUE)}
    />
  );
};
