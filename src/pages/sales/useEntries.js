import { salesApi } from '../../api/salesApi';
import { usePagedList } from '../../hooks/useResource';
import { useQueuedEntries } from './useQueuedEntries';

/**
 * Lists the entries of a plan or, without `planId`, of a store in every plan. `items` starts with
 * those that are still on this phone. Whether `planId` is given must not change between renders.
 * @param {{planId?, storeId?, startDate?, endDate?, includeVoided?}} filter
 */
export const useEntries = filter => {
  const { listPlanEntries, listStoreEntries } = salesApi.endpoints;
  const list = usePagedList(filter.planId ? listPlanEntries : listStoreEntries, filter);
  const queuedEntries = useQueuedEntries(filter);
  const savedIds = new Set(list.items.map(({ id }) => id));
  return { list, items: [...queuedEntries.filter(({ id }) => !savedIds.has(id)), ...list.items] };
};
