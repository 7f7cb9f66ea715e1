import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { enqueueStatusChange } from '../../actions/taskActions';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNotify } from '../../hooks/useNotify';
import { useSubmit } from '../../hooks/useSubmit';

/** Returns the `FormPage` props of a form that queues `status` with its values and `files`. */
export const useStatusSubmit = (form, task, status, files = []) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { notify } = useNotify();
  const markSaved = useDiscardGuard(form.formState.isDirty || files.length > 0);

  const [onSubmit, isSubmitting] = useSubmit(form, async values => {
    await dispatch(enqueueStatusChange(task, { status, files, ...values }));
    markSaved();
    notify(t(`tasks.writes.${status}`));
    navigation.goBack();
  });

  return { form, onSubmit, isSubmitting, subtitle: task.title, offlineMessage: t('tasks.offline') };
};
