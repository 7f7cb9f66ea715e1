import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { planApi } from '../../api/planApi';
import { useAmountText } from '../../hooks/useAmountText';
import { useFormat, useToday } from '../../hooks/useFormat';
import { useStoreOptions } from '../../hooks/useOptions';
import { useResource } from '../../hooks/useResource';
import { useDebouncedSearch } from '../../hooks/useSearch';
import { getMaxDecimals } from '../../localization/numberFormats';
import { getCurrencyOptions } from '../../localization/regions';
import { countDaysBetween, getPeriod } from '../../utilities/dates';
import { findPeriodError, roundEstimate } from '../../utilities/plans';
import { requireText } from '../../utilities/validation';
import { Chip, ChipBar, ChipGroup } from '../../widgets/Chip';
import { AmountField } from '../../widgets/form/AmountField';
import { DateField } from '../../widgets/form/DateField';
import { Field } from '../../widgets/form/Field';
import { SegmentedField } from '../../widgets/form/SegmentedField';
import { SelectField } from '../../widgets/form/SelectField';
import { TextField } from '../../widgets/form/TextField';
import { ResourceSelectField } from '../common/ResourceSelectField';

const METRICS = ['units', 'revenue'];
const MAX_SUGGESTION_COUNT = 8;
const PERIOD_SHORTCUTS = {
  thisMonth: ['month', 0],
  nextMonth: ['month', 1],
  thisQuarter: ['quarter', 0],
  nextQuarter: ['quarter', 1],
  thisYear: ['year', 0],
};
const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** @param {object} [props.plan] Names an archived chain or a closed store. */
export const ScopeFields = ({ chains, plan, isLocked }) => {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const stores = useStoreOptions(useWatch({ name: 'chainId' }));
  const allStoresOption = { value: '', label: t('plans.allStores') };

  return (
    <>
      <ResourceSelectField
        name="chainId"
        label={t('chains.chain')}
        icon="domain"
        resource={chains}
        selectsOnlyOption
        fallbackText={plan?.chainName}
        rules={{ required: t('plans.form.chainRequired') }}
        disabled={isLocked}
        onChange={() => setValue('storeId', '')}
      />
      <ResourceSelectField
        name="storeId"
        label={t('chains.store.title')}
        icon="store-outline"
        resource={stores}
        options={stores.error && !stores.data ? [] : [allStoresOption, ...stores.options]}
        placeholder={allStoresOption.label}
        fallbackText={plan?.storeName}
        disabled={isLocked}
      />
    </>
  );
};

export const ProductField = () => {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const product = useWatch({ name: 'product' });
  const search = useDebouncedSearch(product);
  const products = useResource(planApi.endpoints.listProducts, {
    search,
    limit: MAX_SUGGESTION_COUNT,
  });
  const suggestions = products.data?.items.filter(({ name }) => name !== product) ?? [];

  return (
    <View>
      <TextField
        name="product"
        label={t('plans.form.product')}
        rules={requireText(t('plans.form.productRequired'))}
      />
      <ChipBar>
        {suggestions.map(({ name }) => (
          <Chip key={name} label={name} onPress={() => setValue('product', name, EDIT_OPTIONS)} />
        ))}
      </ChipBar>
    </View>
  );
};

export const TargetFields = ({ isLocked }) => {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { parseText } = useAmountText();
  const { metric, currency, target, startDate, endDate } = useWatch();
  const currencyOptions = useMemo(() => getCurrencyOptions(i18n.language), [i18n.language]);
  const measure = { metric, currency };

  const describeDailyTarget = () => {
    const { value } = parseText(target, measure);
    const dayCount = countDaysBetween(startDate, endDate) + 1;
    if (!value || dayCount < 2 || (metric === 'revenue' && !currency)) return null;
    const decimalPlaces = getMaxDecimals(measure);
    return t('plans.form.dailyTarget', {
      amount: format.amount(roundEstimate(value / dayCount, { metric, decimalPlaces }), measure),
      days: format.number(dayCount),
    });
  };

  return (
    <>
      <SegmentedField
        name="metric"
        label={t('plans.form.metric')}
        options={METRICS.map(value => ({ value, label: t(`plans.metrics.${value}`) }))}
        disabled={isLocked}
      />
      {metric === 'revenue' && (
        <SelectField
          name="currency"
          label={t('plans.form.currency')}
          options={currencyOptions}
          fallbackText={currency}
          rules={{ required: t('errors.currency_required') }}
          disabled={isLocked}
        />
      )}
      <AmountField
        name="target"
        label={t('plans.form.target')}
        hint={describeDailyTarget()}
        measure={measure}
        zeroMessage={t('plans.form.targetPositive')}
      />
    </>
  );
};

export const PeriodFields = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { setValue } = useFormContext();
  const [startDate, endDate] = useWatch({ name: ['startDate', 'endDate'] });

  const validate = (_endDate, values) => {
    const error = findPeriodError(values);
    return error ? format.error(error) : true;
  };

  const renderShortcut = ([name, [unit, offset]]) => {
    const period = getPeriod(today, unit, offset);
    return (
      <Chip
        key={name}
        label={t(`plans.form.shortcuts.${name}`)}
        isSelected={period.startDate === startDate && period.endDate === endDate}
        onPress={() => {
          setValue('startDate', period.startDate, EDIT_OPTIONS);
          setValue('endDate', period.endDate, EDIT_OPTIONS);
        }}
      />
    );
  };

  return (
    <>
      <Field label={t('plans.form.period')}>
        <ChipGroup>{Object.entries(PERIOD_SHORTCUTS).map(renderShortcut)}</ChipGroup>
      </Field>
      <DateField name="startDate" label={t('plans.form.startDate')} rules={{ deps: 'endDate' }} />
      <DateField name="endDate" label={t('plans.form.endDate')} rules={{ validate }} />
    </>
  );
};
