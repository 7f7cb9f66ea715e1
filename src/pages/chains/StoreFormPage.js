import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateStoreMutation, useUpdateStoreMutation } from '../../api/storeApi';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNotify } from '../../hooks/useNotify';
import { useSubmit } from '../../hooks/useSubmit';
import { MAX_LENGTHS, requireText } from '../../utilities/validation';
import { SegmentedField } from '../../widgets/form/SegmentedField';
import { TextField } from '../../widgets/form/TextField';
import { FormPage } from '../common/FormPage';

const STATUSES = ['active', 'closed'];

/** Edits `route.params.store`, or adds a store to `route.params.chainId`. */
export const StoreFormPage = ({ navigation, route }) => {
  const { store, chainId } = route.params;
  const { t } = useTranslation();
  const { notify } = useNotify();
  const [createStore] = useCreateStoreMutation();
  const [updateStore] = useUpdateStoreMutation();
  const form = useForm({
    defaultValues: {
      name: store?.name ?? '',
      city: store?.city ?? '',
      address: store?.address ?? '',
      externalCode: store?.externalCode ?? '',
      status: store?.status ?? 'active',
    },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const isClosed = useWatch({ control: form.control, name: 'status' }) === 'closed';

  const [submit, isSubmitting] = useSubmit(form, async values => {
    const request = store
      ? updateStore({ id: store.id, ...values })
      : createStore({ chainId, ...values });
    await request.unwrap();
    markSaved();
    notify(t('chains.store.saved'));
    navigation.goBack();
  });

  const getOptionalFieldProps = name => ({
    name,
    label: t('common.optional', { label: t(`chains.store.${name}`) }),
    maxLength: MAX_LENGTHS.shortText,
  });

  return (
    <FormPage
      form={form}
      title={t(store ? 'chains.store.edit' : 'chains.store.add')}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      <TextField
        name="name"
        label={t('chains.store.name')}
        rules={requireText(t('chains.store.nameRequired'))}
        autoCapitalize="words"
        autoFocus={!store}
      />
      <TextField {...getOptionalFieldProps('city')} autoCapitalize="words" />
      <TextField {...getOptionalFieldProps('address')} autoCapitalize="words" />
      <TextField
        {...getOptionalFieldProps('externalCode')}
        hint={t('chains.store.externalCodeHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SegmentedField
        name="status"
        label={t('chains.store.status')}
        hint={isClosed && t('chains.store.closedHint')}
        options={STATUSES.map(value => ({ value, label: t(`chains.store.statuses.${value}`) }))}
      />
    </FormPage>
  );
};
