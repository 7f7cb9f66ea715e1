import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { Banner } from '../../widgets/Banner';
import { Card } from '../../widgets/Card';
import { SectionHeader } from '../../widgets/SectionHeader';
import { WriteStatusChip } from '../../widgets/WriteStatusChip';
import { FailedWriteActions } from '../common/FailedWriteActions';
import { isTaskDone } from './dueDates';
import { EventContent } from './EventContent';

/** Stays while the task is redone, until the next submission. */
export const RejectionBanner = ({ task }) => {
  const { t } = useTranslation();
  if (!task.rejectReason || isTaskDone(task)) return null;
  return (
    <Banner
      tone="error"
      icon="close-circle"
      title={t('tasks.rejectionTitle')}
      message={task.rejectReason}
    />
  );
};

/** What needs the reader's attention, at the top of the task. */
export const TaskNotices = ({ task, onReassign }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <>
      <RejectionBanner task={task} />
      {task.needsReassignment && (
        <Banner
          tone="warning"
          icon="account-alert"
          message={t('tasks.assigneeLeft', { name: format.personName(task.assigneeName) })}
          actionLabel={task.canReassign && t('tasks.reassign.action')}
          onAction={onReassign}
        />
      )}
      {task.failedWrites.map(write => (
        <Card key={write.id}>
          <SectionHeader title={t(`tasks.writes.${write.payload.status}`)}>
            <WriteStatusChip status={write.status} />
          </SectionHeader>
          <EventContent event={write.payload} thumbnailSize={64} />
          <FailedWriteActions write={write} />
        </Card>
      ))}
    </>
  );
};
