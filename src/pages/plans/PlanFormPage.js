import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { useCreatePlanMutation, useUpdatePlanMutation } from '../../api/planApi';
import { useAmountText } from '../../hooks/useAmountText';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat, useToday } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { useNotify } from '../../hooks/useNotify';
import { useChainOptions } from '../../hooks/useOptions';
import { useSubmit } from '../../hooks/useSubmit';
import { getCountryCurrency } from '../../localization/regions';
import { ROUTES } from '../../navigation/routes';
import { getPeriod } from '../../utilities/dates';
import { getNextPeriod } from '../../utilities/plans';
import { Banner } from '../../widgets/Banner';
import { FormPage } from '../common/FormPage';
import { PeriodFields, ProductField, ScopeFields, TargetFields } from './PlanFields';
import { usePlanStatusChanges } from './usePlanActions';

const useDefaultValues = ({ plan, sourcePlan, chainId }) => {
  const today = useToday();
  const country = useMembership()?.organisation.country;
  const { toText } = useAmountText();
  const template = plan ?? sourcePlan;
  const { startDate, endDate } =
    plan ?? (sourcePlan ? getNextPeriod(sourcePlan) : getPeriod(today, 'month'));

  return {
    chainId: template?.chainId ?? chainId ?? '',
    storeId: template?.storeId ?? '',
    product: template?.product ?? '',
    metric: template?.metric ?? 'units',
    currency: template?.currency ?? getCountryCurrency(country) ?? '',
    target: template ? toText(template.target) : '',
    startDate,
    endDate,
  };
};

/**
 * Edits `route.params.plan`, or creates one: for `chainId`, or as a copy of `sourcePlan` in its
 * next period.
 */
export const PlanFormPage = ({ navigation, route }) => {
  const { plan, sourcePlan, chainId } = route.params ?? {};
  const { t } = useTranslation();
  const format = useFormat();
  const { notify, notifyError } = useNotify();
  const { parseText } = useAmountText();
  const { publishPlan } = usePlanStatusChanges();
  const [createPlan] = useCreatePlanMutation();
  const [updatePlan] = useUpdatePlanMutation();
  const chains = useChainOptions();
  const form = useForm({ defaultValues: useDefaultValues({ plan, sourcePlan, chainId }) });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  // A retry after a lost reply sends the same id, so the server keeps one draft.
  const [newPlanId] = useState(() => generateUuid());
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] });
  const isLocked = Boolean(plan?.hasEntries);

  const saveChanges = async body => {
    await updatePlan({ id: plan.id, expectedUpdatedAt: plan.updatedAt, ...body }).unwrap();
    markSaved();
    notify(t('plans.form.saved'));
    navigation.goBack();
  };

  const saveNewPlan = async (body, isDraft) => {
    const { id } = await createPlan({ id: newPlanId, ...body }).unwrap();
    // The draft exists now, so it opens even if publishing fails.
    if (isDraft) notify(t('plans.form.draftSaved'));
    else await publishPlan(id).catch(notifyError);
    markSaved();
    navigation.replace(ROUTES.PLAN, { planId: id });
  };

  const [submit, isSubmitting] = useSubmit(form, (values, isDraft) => {
    const body = {
      ...values,
      storeId: values.storeId || null,
      currency: values.metric === 'revenue' ? values.currency : null,
      target: parseText(values.target, values).value,
    };
    return plan ? saveChanges(body) : saveNewPlan(body, isDraft);
  });

  return (
    <FormPage
      form={form}
      title={t(plan ? 'plans.edit.action' : 'plans.new')}
      // The date fields are below the fold, and Publish is not.
      subtitle={startDate <= endDate && format.period(startDate, endDate)}
      submitLabel={t(plan ? 'common.save' : 'plans.publish.action')}
      secondaryAction={!plan && { label: t('plans.form.saveDraft'), onPress: () => submit(true) }}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      {isLocked && <Banner icon="lock-outline" message={t('errors.plan_has_entries')} />}
      {chains.data?.length === 0 && !plan && (
        <Banner
          icon="store-outline"
          message={t('plans.form.noChains')}
          actionLabel={t('chains.add')}
          onAction={() => navigation.navigate(ROUTES.CHAIN_FORM)}
        />
      )}
      <ScopeFields chains={chains} plan={plan ?? sourcePlan} isLocked={isLocked} />
      <ProductField />
      <TargetFields isLocked={isLocked} />
      <PeriodFields />
    </FormPage>
  );
};
