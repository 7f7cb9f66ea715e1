import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useSignOut } from '../../hooks/useSignOut';
import { ROUTES } from '../../navigation/routes';
import { selectProfile } from '../../selectors/session';
import { OverflowMenu } from '../../widgets/OverflowMenu';

/** Sign-out and deletion, for the pages of a user who cannot reach Profile yet. */
export const AccountMenu = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useSelector(selectProfile);
  const signOut = useSignOut();

  const actions = [
    { label: t('signIn.signOut.action'), icon: 'logout', onPress: signOut },
    {
      label: t('profile.deletion.action'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => navigation.navigate(ROUTES.DELETION),
    },
  ];
  return <OverflowMenu title={email} actions={actions} />;
};
