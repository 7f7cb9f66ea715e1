import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTES } from '../../navigation/routes';
import { selectProfile } from '../../selectors/session';
import { Banner } from '../../widgets/Banner';

/** Leads to the user's pending invites. Absent if there are none. */
export const PendingInviteBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSelector(selectProfile).pendingInviteCount;

  return (
    count > 0 && (
      <Banner
        icon="email-outline"
        message={t('team.accept.waiting', { count })}
        actionLabel={t('team.accept.view')}
        onAction={() => navigation.navigate(ROUTES.ACCEPT_INVITE)}
      />
    )
  );
};
