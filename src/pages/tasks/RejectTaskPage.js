import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { requireText } from '../../utilities/validation';
import { TextField } from '../../widgets/form/TextField';
import { FormPage } from '../common/FormPage';
import { useStatusSubmit } from './useStatusSubmit';

export const RejectTaskPage = ({ route }) => {
  const { task } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const form = useForm({ defaultValues: { reason: '' } });
  const formPageProps = useStatusSubmit(form, task, 'rejected');

  return (
    <FormPage
      {...formPageProps}
      isDestructive
      title={t('tasks.reject.title')}
      submitLabel={t('tasks.reject.submit')}
    >
      <TextField
        name="reason"
        label={t('tasks.reject.reason')}
        hint={t('tasks.reject.hint', { name: format.personName(task.assigneeName) })}
        rules={requireText(t('errors.reason_required'))}
        multiline
        autoFocus
      />
    </FormPage>
  );
};
