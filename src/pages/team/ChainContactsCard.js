import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../hooks/useMembership';
import { ROUTES } from '../../navigation/routes';
import { ROLES } from '../../utilities/permissions';
import { Button } from '../../widgets/Button';
import { PreviewCard } from '../common/PreviewCard';
import { MemberRow } from './MemberRow';
import { useChainContacts } from './useChainContacts';

export const ChainContactsCard = ({ chain }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canInvite } = usePermissions();
  const contacts = useChainContacts(chain.id);
  const role = contacts.items.length === 0 ? ROLES.COORDINATOR : ROLES.EMPLOYEE;

  return (
    <PreviewCard
      title={t('team.contacts.title')}
      list={contacts}
      renderItem={contact => <MemberRow member={contact} />}
      emptyMessage={t('team.contacts.empty')}
      onSeeAll={() => navigation.navigate(ROUTES.CONTACTS, { chain })}
    >
      {canInvite && !chain.archived && (
        <Button
          variant="text"
          icon="account-plus-outline"
          label={t('team.invite.action')}
          onPress={() => navigation.navigate(ROUTES.INVITE_FORM, { chainId: chain.id, role })}
        />
      )}
    </PreviewCard>
  );
};
