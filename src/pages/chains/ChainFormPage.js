import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateChainMutation, useUpdateChainMutation } from '../../api/chainApi';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNotify } from '../../hooks/useNotify';
import { useSubmit } from '../../hooks/useSubmit';
import { ROUTES } from '../../navigation/routes';
import { requireText } from '../../utilities/validation';
import { TextField } from '../../widgets/form/TextField';
import { FormPage } from '../common/FormPage';

/** Edits `route.params.chain`, or adds a chain. */
export const ChainFormPage = ({ navigation, route }) => {
  const chain = route.params?.chain;
  const { t } = useTranslation();
  const { notify } = useNotify();
  const [createChain] = useCreateChainMutation();
  const [updateChain] = useUpdateChainMutation();
  const form = useForm({
    defaultValues: { name: chain?.name ?? '', contactNote: chain?.contactNote ?? '' },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const [submit, isSubmitting] = useSubmit(form, async values => {
    const request = chain ? updateChain({ id: chain.id, ...values }) : createChain(values);
    const { id } = await request.unwrap();
    markSaved();
    notify(t('chains.saved'));
    if (chain) navigation.goBack();
    else navigation.replace(ROUTES.CHAIN, { chainId: id });
  });

  return (
    <FormPage
      form={form}
      title={t(chain ? 'chains.edit' : 'chains.add')}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <TextField
        name="name"
        label={t('chains.name')}
        rules={requireText(t('chains.nameRequired'))}
        autoCapitalize="words"
        autoFocus={!chain}
      />
      <TextField
        name="contactNote"
        label={t('common.optional', { label: t('chains.contactNote') })}
        hint={t('chains.contactNoteHint')}
        multiline
      />
    </FormPage>
  );
};
