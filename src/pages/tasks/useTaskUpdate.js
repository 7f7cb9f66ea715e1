import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUpdateTaskMutation } from '../../api/taskApi';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import { useNotify } from '../../hooks/useNotify';
import { useSubmit } from '../../hooks/useSubmit';

/** Returns the `FormPage` props of a form that edits some of `task`'s fields. */
export const useTaskUpdate = (form, task) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { notify } = useNotify();
  const [updateTask] = useUpdateTaskMutation();
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const [onSubmit, isSubmitting] = useSubmit(form, async values => {
    // Only what changed is sent, so that a colleague's edit of another field survives.
    const changes = Object.entries(values).filter(([name, value]) => value !== task[name]);
    if (changes.length > 0) {
      await updateTask({ id: task.id, ...Object.fromEntries(changes) }).unwrap();
      notify(t('tasks.form.saved'));
    }
    markSaved();
    navigation.goBack();
  });

  return { form, onSubmit, isSubmitting, subtitle: format.details(task.storeName, task.chainName) };
};
