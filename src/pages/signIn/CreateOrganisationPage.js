import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { refreshProfile } from '../../actions/sessionActions';
import { useCreateOrganisationMutation, useUpdateProfileMutation } from '../../api/profileApi';
import { usePlatform } from '../../hooks/usePlatform';
import { useSubmit } from '../../hooks/useSubmit';
import { getCountryName, getCountryOptions } from '../../localization/regions';
import { ROUTES } from '../../navigation/routes';
import { selectProfile } from '../../selectors/session';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { SelectField } from '../../widgets/form/SelectField';
import { Text } from '../../widgets/Text';
import { FormPage } from '../common/FormPage';
import { AccountMenu } from '../profile/AccountMenu';
import { SupplierNameField, UserNameField } from '../profile/NameFields';
import { UnsentWritesBanner } from '../team/UnsentWritesBanner';

/** Keeps an employee who signs in before their invite arrives from creating an organisation. */
const InviteCheckCard = ({ inviteCount, onPress }) => {
  const { t } = useTranslation();
  return (
    <Card>
      <Text>
        {t(inviteCount > 0 ? 'team.accept.waiting' : 'team.accept.checkPrompt', {
          count: inviteCount,
        })}
      </Text>
      <Button
        variant="outlined"
        icon="email-search-outline"
        label={t('team.accept.check')}
        onPress={onPress}
      />
    </Card>
  );
};

export const CreateOrganisationPage = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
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

  return (
    <FormPage
      form={form}
      title={t('signIn.organisation.title')}
      subtitle={profile.email}
      hasConnectionStatus={false}
      headerActions={<AccountMenu />}
      submitLabel={t('signIn.organisation.submit')}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <UnsentWritesBanner />
      <InviteCheckCard
        inviteCount={profile.pendingInviteCount}
        onPress={() => navigation.navigate(ROUTES.ACCEPT_INVITE, undefined, { pop: true })}
      />
      <Text color="secondaryText">{t('signIn.organisation.introduction')}</Text>
      <SupplierNameField />
      <SelectField
        name="country"
        label={t('signIn.organisation.country')}
        icon="earth"
        options={countryOptions}
        rules={{ required: t('signIn.organisation.countryRequired') }}
      />
      <UserNameField name="userName" />
    </FormPage>
  );
};
