import { useTranslation } from 'react-i18next';

import { isChainRole } from '../../utilities/permissions';
import { DetailRow } from '../../widgets/DetailRow';

/** The role and scope of a member or an invite, as rows of a card. */
export const AccessDetails = ({ access: { role, chainName, stores } }) => {
  const { t } = useTranslation();
  return (
    <>
      <DetailRow label={t('team.role')} value={t(`common.roles.${role}`)} />
      <DetailRow
        label={t('team.chain')}
        value={isChainRole(role) ? chainName : t('team.allChains')}
      />
      {stores.length > 0 && (
        <DetailRow label={t('team.stores')} value={stores.map(({ name }) => name).join(', ')} />
      )}
    </>
  );
};
