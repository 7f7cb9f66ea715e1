import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { Card } from '../../widgets/Card';
import { DetailRow } from '../../widgets/DetailRow';
import { SectionHeader } from '../../widgets/SectionHeader';

export const TaskDetailsCard = ({ task }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const membership = useMembership();
  const getName = (uid, name) =>
    uid === membership.uid ? t('common.you') : format.personName(name);

  return (
    <Card>
      <SectionHeader title={t('tasks.details')} />
      <DetailRow label={t('tasks.assignee')} value={getName(task.assigneeUid, task.assigneeName)} />
      <DetailRow label={t('tasks.assigner')} value={getName(task.assignedBy, task.assignerName)} />
      <DetailRow label={t('tasks.dueDate')} value={format.date(task.dueDate, 'weekday')} />
      <DetailRow
        label={t('tasks.proof.title')}
        value={t(task.proofRequired ? 'tasks.proof.required' : 'tasks.proof.optional')}
      />
    </Card>
  );
};
