import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { refreshProfile } from '../../actions/sessionActions';
import { useCreateOrganisationMutation, useUpdateProfileMutation } from '../../api/profileApi';
import { usePlatform } from '../../hooks/usePlatform';
import { useSignOut } from '../../hooks/useSignOut';
import { useSubmit } from '../../hooks/useSubmit';
import { getCountryName, getCountryOptions } from '../../localization/regions';
import { selectProfile } from '../../selectors/session';
import { requireText } from '../../utilities/validation';
import { SelectField } from '../../widgets/form/SelectField';
import { TextField } from '../../widgets/form/TextField';
import { OverflowMenu } from '../../widgets/OverflowMenu';
import { Text } from '../../widgets/Text';
import { FormPage } from '../common/FormPage';

export const CreateOrganisationPage = () => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const signOut = useSignOut();
  const { countryCode, timeZone } = usePlatform().locale.getDeviceLocale();
  const countryOptions = useMemo(() => getCountryOptions(i18n.language), [i18n.language]);
  const [updateProfile] = useUpdateProfileMutation();
  const [createOrganisation] = useCreateOrganisationMutation();
  const form = useForm({
    defaultValues: {
      userName: profile.name ?? '',
      name: '',
      country: getCountryName(countryCode, i18n.language) ? countryCode : '',
    },
  });

  const [submit, isSubmitting] = useSubmit(form, async ({ userName, name, country }) => {
    await updateProfile({ name: userName }).unwrap();
    const creation = await createOrganisation({ name, country, timeZone });
    // Also after an error: a retry after a lost response finds that the membership exists.
    const refresh = await dispatch(refreshProfile());
    if (!refresh.data?.membership) throw creation.error ?? refresh.error;
  });

  const actions = [{ label: t('signIn.signOut.action'), icon: 'logout', onPress: signOut }];

  return (
    <FormPage
      form={form}
      title={t('signIn.organisation.title')}
      subtitle={profile.email}
      hasConnectionStatus={false}
      headerActions={<OverflowMenu title={profile.email} actions={actions} />}
      submitLabel={t('signIn.organisation.submit')}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <Text color="secondaryText">{t('signIn.organisation.introduction')}</Text>
      <TextField
        name="name"
        label={t('signIn.organisation.name')}
        rules={requireText(t('signIn.organisation.nameRequired'))}
        autoCapitalize="words"
      />
      <SelectField
        name="country"
        label={t('signIn.organisation.country')}
        icon="earth"
        options={countryOptions}
        rules={{ required: t('signIn.organisation.countryRequired') }}
      />
      <TextField
        name="userName"
        label={t('signIn.organisation.userName')}
        hint={t('signIn.organisation.userNameHint')}
        rules={requireText(t('signIn.organisation.userNameRequired'))}
        autoCapitalize="words"
        autoComplete="name"
      />
    </FormPage>
  );
};
