import { buildChangeTags } from '../../api/api';
import { sendRequest } from '../../api/sendRequest';

export const SALES_ENTRY_KIND = 'salesEntry';

/**
 * Its payload is `{planId, storeId, date, value}`, and `{product, metric, currency, storeName}`
 * for display.
 * @type {import('.').WriteKind}
 */
export const salesEntryKind = {
  icon: 'chart-bar',
  send: ({ id, payload: { planId, storeId, date, value } }) =>
    sendRequest({
      method: 'POST',
      url: '/plans/{id}/entries',
      path: { id: planId },
      body: { id, storeId, date, value },
    }),
  getTags: ({ payload }) => buildChangeTags('plan', payload.planId),
  describe: ({ payload }, { format }) => ({
    title: format.details(payload.product, format.amount(payload.value, payload)),
    subtitle: format.details(payload.storeName, format.date(payload.date)),
  }),
};
