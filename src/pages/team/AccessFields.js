import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../hooks/useMembership';
import { useChainOptions, useStoreOptions } from '../../hooks/useOptions';
import { isChainRole, ROLES } from '../../utilities/permissions';
import { SelectField } from '../../widgets/form/SelectField';
import { ResourceSelectField } from '../common/ResourceSelectField';

const MAX_STORE_COUNT = 100;

/** Converts the form's values into a request's, dropping the scope that the role does not take. */
export const buildAccess = ({ role, chainId, storeIds }) => ({
  role,
  chainId: isChainRole(role) ? chainId : null,
  storeIds: role === ROLES.EMPLOYEE ? storeIds : [],
});

const StoresField = ({ chainId, currentStores }) => {
  const { t } = useTranslation();
  const stores = useStoreOptions(chainId);
  // The options omit closed stores, but one that the member still has must be removable.
  const closedOptions = currentStores
    .filter(({ id }) => !stores.options.some(({ value }) => value === id))
    .map(({ id, name, city }) => ({ value: id, label: name, detail: city }));

  return (
    <ResourceSelectField
      name="storeIds"
      label={t('team.stores')}
      icon="store-outline"
      hint={stores.data?.length === 0 && t('team.noStoresHint')}
      resource={stores}
      options={[...stores.options, ...closedOptions]}
      rules={{
        required: t('errors.stores_required'),
        validate: ids =>
          ids.length <= MAX_STORE_COUNT || t('team.tooManyStores', { limit: MAX_STORE_COUNT }),
      }}
    />
  );
};

/** The `role`, `chainId` and `storeIds` fields of a form. `member` is the one being edited. */
export const AccessFields = ({ member }) => {
  const { t } = useTranslation();
  const { grantableRoles, isSupplierStaff } = usePermissions();
  const { setValue } = useFormContext();
  const [role, chainId] = useWatch({ name: ['role', 'chainId'] });
  const chains = useChainOptions();

  const roleOptions = grantableRoles.map(value => ({
    value,
    label: t(`common.roles.${value}`),
    detail: t(`team.roleDescriptions.${value}`),
  }));

  return (
    <>
      <SelectField
        name="role"
        label={t('team.role')}
        icon="shield-account-outline"
        hint={role && t(`team.roleDescriptions.${role}`)}
        options={roleOptions}
        disabled={roleOptions.length === 1}
        rules={{ required: t('team.roleRequired') }}
      />
      {isChainRole(role) && isSupplierStaff && (
        <ResourceSelectField
          name="chainId"
          label={t('team.chain')}
          icon="domain"
          hint={t(chains.data?.length === 0 ? 'team.noChainsHint' : 'team.chainHint')}
          resource={chains}
          selectsOnlyOption
          fallbackText={member?.chainName}
          rules={{ required: t('errors.chain_required') }}
          onChange={value => value !== chainId && setValue('storeIds', [])}
        />
      )}
      {role === ROLES.EMPLOYEE && Boolean(chainId) && (
        <StoresField
          chainId={chainId}
          currentStores={member?.chainId === chainId ? member.stores : []}
        />
      )}
    </>
  );
};
