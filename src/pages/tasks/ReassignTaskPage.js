import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPage } from '../common/FormPage';
import { AssigneeField } from './TaskFields';
import { useTaskUpdate } from './useTaskUpdate';

export const ReassignTaskPage = ({ route }) => {
  const { task } = route.params;
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { assigneeUid: task.needsReassignment ? '' : task.assigneeUid },
  });

  return (
    <FormPage
      {...useTaskUpdate(form, task)}
      title={t('tasks.reassign.title')}
      subtitle={task.title}
    >
      <AssigneeField
        chainId={task.chainId}
        fallbackText={task.assigneeName}
        hint={t('tasks.reassign.hint')}
        rules={{ required: t('tasks.reassign.required') }}
      />
    </FormPage>
  );
};
