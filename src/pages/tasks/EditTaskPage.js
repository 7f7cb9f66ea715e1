import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPage } from '../common/FormPage';
import { AssigneeField, TaskFields } from './TaskFields';
import { useTaskUpdate } from './useTaskUpdate';

export const EditTaskPage = ({ route }) => {
  const { task } = route.params;
  const { t } = useTranslation();
  const { title, description, type, assigneeUid, dueDate, proofRequired } = task;
  const form = useForm({
    defaultValues: { title, description, type, assigneeUid, dueDate, proofRequired },
  });

  return (
    <FormPage {...useTaskUpdate(form, task)} title={t('tasks.form.edit')}>
      <TaskFields>
        <AssigneeField chainId={task.chainId} fallbackText={task.assigneeName} />
      </TaskFields>
    </FormPage>
  );
};
