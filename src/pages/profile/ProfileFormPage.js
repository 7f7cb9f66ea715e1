import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNotify } from '../../hooks/useNotify';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { useSubmit } from '../../hooks/useSubmit';
import { selectProfile } from '../../selectors/session';
import { FormPage } from '../common/FormPage';
import { buildPersonalChanges, buildPersonalValues, PersonalFields } from './PersonalFields';

export const ProfileFormPage = ({ navigation }) => {
  const { t } = useTranslation();
  const { notify } = useNotify();
  const saveProfile = useSaveProfile();
  const form = useForm({ defaultValues: buildPersonalValues(useSelector(selectProfile)) });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const [submit, isSubmitting] = useSubmit(form, async values => {
    await saveProfile(buildPersonalChanges(values));
    notify(t('profile.saved'));
    markSaved();
    navigation.goBack();
  });

  return (
    <FormPage form={form} title={t('profile.edit')} onSubmit={submit} isSubmitting={isSubmitting}>
      <PersonalFields />
    </FormPage>
  );
};
