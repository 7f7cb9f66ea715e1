import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateTasksMutation } from '../../api/taskApi';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat, useToday } from '../../hooks/useFormat';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { useNotify } from '../../hooks/useNotify';
import { useChainOptions, useStoreOptions } from '../../hooks/useOptions';
import { useSubmit } from '../../hooks/useSubmit';
import { ROUTES } from '../../navigation/routes';
import { addDays } from '../../utilities/dates';
import { Banner } from '../../widgets/Banner';
import { SwitchField } from '../../widgets/form/SwitchField';
import { FormPage } from '../common/FormPage';
import { ResourceSelectField } from '../common/ResourceSelectField';
import { AssigneeField, TaskFields } from './TaskFields';

const DEFAULT_DUE_DAY_COUNT = 7;
// The option that lets the server choose each store's own employee.
const STORE_STAFF = 'store_staff';

const buildRequestBody = ({ isWholeChain, chainId, storeIds, assigneeUid, ...fields }) => ({
  ...fields,
  ...(isWholeChain ? { chainId } : { storeIds }),
  assigneeUid: assigneeUid === STORE_STAFF ? null : assigneeUid,
});

/** Creates one task for each chosen store. `route.params.store` is chosen at first. */
export const NewTaskPage = ({ navigation, route }) => {
  const { store } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { notify } = useNotify();
  const ownChainId = useMembership().chainId;
  const { canEditChains } = usePermissions();
  const [createTasks] = useCreateTasksMutation();
  const form = useForm({
    defaultValues: {
      title: '',
      description: '',
      type: 'display',
      chainId: store?.chainId ?? ownChainId ?? '',
      isWholeChain: false,
      storeIds: store ? [store.id] : [],
      assigneeUid: STORE_STAFF,
      dueDate: addDays(today, DEFAULT_DUE_DAY_COUNT),
      proofRequired: true,
    },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const { chainId, isWholeChain, storeIds, assigneeUid } = useWatch({ control: form.control });
  const chains = useChainOptions();
  const stores = useStoreOptions(chainId);

  const translateCount = (key, count) => t(key, { count, amount: format.number(count) });
  const taskCount = isWholeChain ? stores.options.length : storeIds.length;

  const [submit, isSubmitting] = useSubmit(form, async values => {
    const { items } = await createTasks(buildRequestBody(values)).unwrap();
    markSaved();
    notify(translateCount('tasks.form.created', items.length));
    navigation.goBack();
  });

  const clearChainChoices = nextChainId => {
    if (nextChainId === chainId) return;
    form.setValue('storeIds', []);
    form.setValue('isWholeChain', false);
    form.setValue('assigneeUid', STORE_STAFF);
  };

  return (
    <FormPage
      form={form}
      title={t('tasks.add')}
      submitLabel={translateCount('tasks.form.create', Math.max(taskCount, 1))}
      onSubmit={submit}
      isSubmitting={isSubmitting}
    >
      {chains.data?.length === 0 && (
        <Banner
          icon="store-outline"
          message={t('tasks.form.noChains')}
          actionLabel={canEditChains && t('chains.add')}
          onAction={() => navigation.navigate(ROUTES.CHAIN_FORM)}
        />
      )}
      <TaskFields>
        {!ownChainId && (
          <ResourceSelectField
            name="chainId"
            label={t('tasks.form.chain')}
            icon="domain"
            resource={chains}
            selectsOnlyOption
            fallbackText={store?.chainName}
            rules={{ required: t('tasks.form.chainRequired') }}
            onChange={clearChainChoices}
          />
        )}
        {stores.options.length > 1 && (
          <SwitchField
            name="isWholeChain"
            label={t('tasks.form.wholeChain')}
            hint={translateCount('tasks.form.wholeChainHint', stores.options.length)}
          />
        )}
        {Boolean(chainId) && !isWholeChain && (
          <ResourceSelectField
            name="storeIds"
            label={t('tasks.form.stores')}
            icon="store-outline"
            resource={stores}
            canSelectAll
            hint={stores.data?.length === 0 && t('errors.chain_has_no_stores')}
            rules={{ required: t('tasks.form.storesRequired') }}
          />
        )}
        {Boolean(chainId) && (
          <AssigneeField
            chainId={chainId}
            leadingOptions={[{ value: STORE_STAFF, label: t('tasks.form.storeStaff') }]}
            hint={assigneeUid === STORE_STAFF && t('tasks.form.storeStaffHint')}
          />
        )}
      </TaskFields>
    </FormPage>
  );
};
