import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { salesApi } from '../../api/salesApi';
import { useFormat, useToday } from '../../hooks/useFormat';
import { useResource } from '../../hooks/useResource';
import { sumValues } from '../../utilities/amounts';
import { addDays } from '../../utilities/dates';
import { isDateInPeriod } from '../../utilities/plans';
import { AmountField } from '../../widgets/form/AmountField';
import { DateField } from '../../widgets/form/DateField';
import { filterByWriteStatus, useQueuedEntries } from './useQueuedEntries';

/** The picker allows any date, so that one outside the period gets an explanation. */
export const EntryDateField = ({ plan }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const shortcuts = [today, addDays(today, -1)]
    .filter(date => isDateInPeriod(date, plan))
    .map(date => ({ date, label: format.day(date) }));

  const validate = date =>
    isDateInPeriod(date, plan) ||
    format.error({
      code: 'date_outside_period',
      params: { date, startDate: plan.startDate, endDate: plan.endDate },
    });

  return (
    <DateField
      name="date"
      label={t('sales.entry.date')}
      rules={{ validate }}
      shortcuts={shortcuts}
    />
  );
};

/** The amount, with what the chosen store and day already have, queued entries included. */
export const EntryValueField = ({ plan, autoFocus }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [storeId, date] = useWatch({ name: ['storeId', 'date'] });
  const filter = { planId: plan.id, storeId };
  const totals = useResource(salesApi.endpoints.listDailyTotals, storeId ? filter : skipToken);
  const queuedEntries = useQueuedEntries({ ...filter, startDate: date, endDate: date });

  const getHint = () => {
    const pendingEntries = filterByWriteStatus(queuedEntries, 'pending');
    if (!totals.data && pendingEntries.length > 0) {
      return t('sales.form.addsToPending', {
        amount: format.amount(sumValues(pendingEntries), plan),
      });
    }
    if (!totals.data) return totals.error && t('sales.form.addsToUnknown');
    const existingItems = [
      ...totals.data.items.filter(total => total.date === date),
      ...pendingEntries,
    ];
    return (
      existingItems.length > 0 &&
      t('sales.form.addsTo', { amount: format.amount(sumValues(existingItems), plan) })
    );
  };

  return (
    <AmountField
      name="value"
      label={t(`sales.form.value.${plan.metric}`)}
      hint={getHint()}
      measure={plan}
      autoFocus={autoFocus}
    />
  );
};
