import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { chainApi } from '../api/chainApi';
import { contactApi } from '../api/contactApi';
import { storeApi } from '../api/storeApi';
import { useFormat } from './useFormat';
import { useResource } from './useResource';

/** The unarchived chains as a resource with picker `options`. */
export const useChainOptions = () => {
  const resource = useResource(chainApi.endpoints.listChainOptions);
  const options = useMemo(
    () => resource.data?.map(({ id, name }) => ({ value: id, label: name })) ?? [],
    [resource.data]
  );
  return { ...resource, options };
};

/** The active stores of `chainId` as a resource with picker `options`. */
export const useStoreOptions = chainId => {
  const format = useFormat();
  const resource = useResource(storeApi.endpoints.listStoreOptions, chainId || skipToken);
  const options = useMemo(
    () =>
      resource.data?.map(({ id, name, city, externalCode }) => ({
        value: id,
        label: name,
        detail: format.details(city, externalCode),
      })) ?? [],
    [resource.data, format]
  );
  return { ...resource, options };
};

/** The contacts that match `filter`, or `skipToken`, as a resource with picker `options`. */
export const useContactOptions = filter => {
  const { t } = useTranslation();
  const format = useFormat();
  const resource = useResource(contactApi.endpoints.listContactOptions, filter);
  const options = useMemo(
    () =>
      resource.data?.map(({ uid, name, role, chainName }) => ({
        value: uid,
        label: name,
        detail: format.details(t(`common.roles.${role}`), chainName),
      })) ?? [],
    [resource.data, format, t]
  );
  return { ...resource, options };
};
