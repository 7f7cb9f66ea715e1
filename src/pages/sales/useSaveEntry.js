import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { enqueueWrite } from '../../actions/writeQueueActions';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat, useToday } from '../../hooks/useFormat';
import { useNotify } from '../../hooks/useNotify';
import { SALES_ENTRY_KIND } from '../../sync/writeKinds/salesEntry';

/** Returns a function that asks about an unusual entry, queues it, and resolves to whether it did. */
export const useSaveEntry = plan => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const today = useToday();
  const confirm = useConfirm();
  const { notify } = useNotify();

  return async ({ store, date, value }) => {
    const amount = format.amount(value, plan);
    const askQuestion = (name, values) =>
      confirm({
        title: t(`sales.form.${name}.title`),
        message: t(`sales.form.${name}.message`, values),
        confirmLabel: t('sales.form.saveAnyway'),
        cancelLabel: t('sales.form.goBack'),
      });
    const target = format.amount(plan.target, plan);
    const longDate = format.date(date, 'long');
    if (date > today && !(await askQuestion('futureDate', { date: longDate }))) return false;
    if (value > plan.target && !(await askQuestion('aboveTarget', { amount, target })))
      return false;

    const { id: planId, product, metric, currency } = plan;
    const display = { product, metric, currency, storeName: store.name };
    const payload = { planId, storeId: store.id, date, value, ...display };
    await dispatch(enqueueWrite({ kind: SALES_ENTRY_KIND, payload }));
    notify(t('sales.form.saved', { amount, store: store.name }));
    return true;
  };
};
