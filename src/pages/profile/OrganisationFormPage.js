import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { refreshProfile } from '../../actions/sessionActions';
import { useUpdateOrganisationMutation } from '../../api/profileApi';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMembership } from '../../hooks/useMembership';
import { useNotify } from '../../hooks/useNotify';
import { useSubmit } from '../../hooks/useSubmit';
import { describeTimeZone, getTimeZoneOptions } from '../../localization/timeZones';
import { SelectField } from '../../widgets/form/SelectField';
import { FormPage } from '../common/FormPage';
import { SupplierNameField } from './NameFields';

export const OrganisationFormPage = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { notify } = useNotify();
  const { id, name, country, timeZone } = useMembership().organisation;
  const [updateOrganisation] = useUpdateOrganisationMutation();
  const timeZoneOptions = useMemo(
    () => getTimeZoneOptions(country, i18n.language),
    [country, i18n.language]
  );
  const form = useForm({ defaultValues: { name, timeZone } });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const [submit, isSubmitting] = useSubmit(form, async values => {
    await updateOrganisation({ id, ...values }).unwrap();
    await dispatch(refreshProfile());
    notify(t('profile.organisation.saved'));
    markSaved();
    navigation.goBack();
  });

  return (
    <FormPage
      form={form}
      title={t('profile.organisation.edit')}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <SupplierNameField />
      <SelectField
        name="timeZone"
        label={t('profile.organisation.timeZone')}
        hint={t('profile.organisation.timeZoneHint')}
        icon="clock-outline"
        options={timeZoneOptions}
        fallbackText={describeTimeZone(timeZone, i18n.language)}
      />
    </FormPage>
  );
};
