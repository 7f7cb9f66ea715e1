import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateInviteMutation } from '../../api/teamApi';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { useNotify } from '../../hooks/useNotify';
import { useSubmit } from '../../hooks/useSubmit';
import { ROUTES } from '../../navigation/routes';
import { MAX_LENGTHS, requireEmail } from '../../utilities/validation';
import { TextField } from '../../widgets/form/TextField';
import { FormPage } from '../common/FormPage';
import { AccessFields, buildAccess } from './AccessFields';

/** `route.params` can preset `role` and `chainId`. */
export const InviteFormPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { notify } = useNotify();
  const membership = useMembership();
  const { grantableRoles } = usePermissions();
  const [createInvite] = useCreateInviteMutation();
  const form = useForm({
    defaultValues: {
      email: '',
      role: grantableRoles.length === 1 ? grantableRoles[0] : (route.params?.role ?? ''),
      chainId: membership.chainId ?? route.params?.chainId ?? '',
      storeIds: [],
    },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const [submit, isSubmitting] = useSubmit(form, async values => {
    const body = { email: values.email.trim(), ...buildAccess(values) };
    const { email } = await createInvite(body).unwrap();
    notify(t('team.invite.done', { email }));
    markSaved();
    navigation.popTo(ROUTES.TEAM, { showsInvites: true });
  });

  return (
    <FormPage
      form={form}
      title={t('team.invite.action')}
      submitLabel={t('team.invite.submit')}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <TextField
        name="email"
        label={t('signIn.email')}
        hint={t('team.invite.emailHint')}
        icon="email-outline"
        rules={requireEmail(t('common.invalidEmail'))}
        maxLength={MAX_LENGTHS.email}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <AccessFields />
    </FormPage>
  );
};
