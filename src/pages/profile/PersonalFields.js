import { useTranslation } from 'react-i18next';

import { allowPhone } from '../../utilities/validation';
import { TextField } from '../../widgets/form/TextField';
import { UserNameField } from './NameFields';

export const buildPersonalValues = ({ name, phone }) => ({ name: name ?? '', phone: phone ?? '' });

export const buildPersonalChanges = ({ name, phone }) => ({ name, phone: phone.trim() || null });

/** The `name` and `phone` fields of a form. */
export const PersonalFields = () => {
  const { t } = useTranslation();
  return (
    <>
      <UserNameField name="name" />
      <TextField
        name="phone"
        label={t('common.optional', { label: t('profile.phone') })}
        hint={t('profile.phoneHint')}
        rules={allowPhone(t('profile.invalidPhone'))}
        inputMode="tel"
        autoComplete="tel"
        // iOS wraps a number copied from Contacts in invisible direction marks.
        normalize={text => text.replace(/[\u202A-\u202E]/g, '').replace(/\s/g, ' ')}
      />
    </>
  );
};
