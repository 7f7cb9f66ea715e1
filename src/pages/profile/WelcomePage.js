import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useSaveProfile } from '../../hooks/useSaveProfile';
import { useSubmit } from '../../hooks/useSubmit';
import { selectProfile } from '../../selectors/session';
import { Text } from '../../widgets/Text';
import { FormPage } from '../common/FormPage';
import { AccountMenu } from './AccountMenu';
import { buildPersonalChanges, buildPersonalValues, PersonalFields } from './PersonalFields';

/** Asks a new member for their name. Saving it opens the workspace. */
export const WelcomePage = () => {
  const { t } = useTranslation();
  const profile = useSelector(selectProfile);
  const saveProfile = useSaveProfile();
  const form = useForm({ defaultValues: buildPersonalValues(profile) });
  const [submit, isSubmitting] = useSubmit(form, values =>
    saveProfile(buildPersonalChanges(values))
  );

  return (
    <FormPage
      form={form}
      title={t('profile.welcome.title')}
      subtitle={profile.email}
      hasConnectionStatus={false}
      headerActions={<AccountMenu />}
      submitLabel={t('profile.welcome.submit')}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <Text color="secondaryText">
        {t('profile.welcome.introduction', { organisation: profile.membership.organisation.name })}
      </Text>
      <PersonalFields />
    </FormPage>
  );
};
