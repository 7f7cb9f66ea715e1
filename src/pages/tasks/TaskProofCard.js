import { useTranslation } from 'react-i18next';

import { findLatestSubmission } from '../../utilities/taskEvents';
import { Card } from '../../widgets/Card';
import { SectionHeader } from '../../widgets/SectionHeader';
import { Text } from '../../widgets/Text';
import { UploadProgress } from '../attachments/UploadProgress';
import { LoadState } from '../common/LoadState';
import { EventContent } from './EventContent';

const STATUSES_WITH_PROOF = ['submitted', 'approved', 'rejected'];

/** The latest submission's files and note. Absent until the task has been submitted. */
export const TaskProofCard = ({ task, resource }) => {
  const { t } = useTranslation();
  const submission = findLatestSubmission(task);
  const title = t(task.rejectReason ? 'tasks.proof.rejected' : 'tasks.proof.title');

  if (submission) {
    return (
      <Card>
        <SectionHeader title={title} />
        <EventContent event={submission} />
        {submission.attachments.length === 0 && (
          <Text color="secondaryText">{t('tasks.proof.none')}</Text>
        )}
        <UploadProgress writeId={submission.id} />
      </Card>
    );
  }
  const isLoadingProof = !task.events && STATUSES_WITH_PROOF.includes(task.status);
  return (
    isLoadingProof && (
      <Card isFlush>
        <SectionHeader isInset title={title} />
        <LoadState isCompact resource={resource} skeleton="photos" />
      </Card>
    )
  );
};
