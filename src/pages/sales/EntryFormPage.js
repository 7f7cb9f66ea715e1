import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAmountText } from '../../hooks/useAmountText';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToday } from '../../hooks/useFormat';
import { useStoreOptions } from '../../hooks/useOptions';
import { useRememberedValue } from '../../hooks/useRememberedValue';
import { useSubmit } from '../../hooks/useSubmit';
import { clampDate, getPlanStatus } from '../../utilities/plans';
import { FormPage } from '../common/FormPage';
import { ResourceSelectField } from '../common/ResourceSelectField';
import { withPlan } from '../plans/withPlan';
import { EntryDateField, EntryValueField } from './EntryFields';
import { useSaveEntry } from './useSaveEntry';

/** `route.params` can fill in `store` (`{id, name}`), which may be a closed one, and `date`. */
export const EntryFormPage = withPlan(({ plan, navigation, route }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { parseText } = useAmountText();
  const saveEntry = useSaveEntry(plan);
  const [lastStoreId, setLastStoreId] = useRememberedValue(`lastStore:${plan.chainId}`);
  const stores = useStoreOptions(!plan.storeId && plan.chainId);

  const givenStore = plan.storeId ? { id: plan.storeId, name: plan.storeName } : route.params.store;
  const findOption = storeId => stores.options.find(({ value }) => value === storeId);
  const onlyOption = stores.options.length === 1 ? stores.options[0] : undefined;
  const defaultStoreId = givenStore?.id ?? (findOption(lastStoreId) ?? onlyOption)?.value ?? '';

  const form = useForm({
    defaultValues: {
      storeId: defaultStoreId,
      date: route.params.date ?? clampDate(today, plan),
      value: '',
    },
  });
  const markSaved = useDiscardGuard(useWatch({ control: form.control, name: 'value' }) !== '');

  // The stores can arrive after the form has opened.
  useEffect(() => {
    if (!form.getValues('storeId')) form.setValue('storeId', defaultStoreId);
  }, [form, defaultStoreId]);

  const getStoreName = storeId =>
    storeId === givenStore?.id ? givenStore.name : findOption(storeId)?.label;

  const [submit, isSubmitting] = useSubmit(form, async ({ storeId, date, value }, isAddingNext) => {
    // After the fields' rules, so that a date outside the period gets its own message first.
    if (getPlanStatus(plan, today) === 'closed') {
      form.setError('root', { message: t('errors.plan_closed') });
      return;
    }
    const store = { id: storeId, name: getStoreName(storeId) };
    if (!(await saveEntry({ store, date, value: parseText(value, plan).value }))) return;
    setLastStoreId(storeId);
    if (isAddingNext) {
      form.resetField('value');
      form.setFocus('value');
    } else {
      markSaved();
      navigation.goBack();
    }
  });

  return (
    <FormPage
      form={form}
      title={t('sales.add')}
      subtitle={plan.product}
      offlineMessage={t('sales.form.offline')}
      onSubmit={submit}
      isSubmitting={isSubmitting}
      secondaryAction={{ label: t('sales.form.saveAndNext'), onPress: () => submit(true) }}
    >
      <ResourceSelectField
        name="storeId"
        label={t('chains.store.title')}
        icon="store-outline"
        resource={stores}
        hasDetail
        fallbackText={givenStore?.name}
        disabled={Boolean(plan.storeId)}
        rules={{ validate: id => Boolean(id && getStoreName(id)) || t('sales.form.storeRequired') }}
      />
      <EntryDateField plan={plan} />
      <EntryValueField plan={plan} autoFocus={Boolean(defaultStoreId)} />
    </FormPage>
  );
});
