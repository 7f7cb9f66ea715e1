import { contactApi } from '../../api/contactApi';
import { usePagedList } from '../../hooks/useResource';

/** The staff of `chainId` as a paged list, coordinators first. */
export const useChainContacts = (chainId, search) =>
  usePagedList(contactApi.endpoints.listContacts, {
    chainId,
    search,
    excludeSupplierStaff: true,
    sortBy: 'role',
  });
