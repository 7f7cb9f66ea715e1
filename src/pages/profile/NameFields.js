import { useTranslation } from 'react-i18next';

import { requireText } from '../../utilities/validation';
import { TextField } from '../../widgets/form/TextField';

export const SupplierNameField = () => {
  const { t } = useTranslation();
  return (
    <TextField
      name="name"
      label={t('signIn.organisation.name')}
      rules={requireText(t('signIn.organisation.nameRequired'))}
      autoCapitalize="words"
    />
  );
};

/** `name` is the form's key for the field. */
export const UserNameField = ({ name }) => {
  const { t } = useTranslation();
  return (
    <TextField
      name={name}
      label={t('signIn.organisation.userName')}
      hint={t('signIn.organisation.userNameHint')}
      rules={requireText(t('signIn.organisation.userNameRequired'))}
      autoCapitalize="words"
      autoComplete="name"
    />
  );
};
