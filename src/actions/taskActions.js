import { findLatestSubmission } from '../utilities/taskEvents';
import { enqueueWriteWithFiles } from './attachmentActions';

const REVIEW_STATUSES = ['approved', 'rejected'];

/**
 * Queues a change of `task` from its displayed status. The server refuses it with 409 if the
 * status, or the submission under review, is no longer the one that the user saw.
 */
export const enqueueStatusChange = (task, { status, reason, note, files = [] }) => {
  const isReview = REVIEW_STATUSES.includes(status);
  const payload = {
    taskId: task.id,
    taskTitle: task.title,
    storeName: task.storeName,
    status,
    expectedStatus: task.status,
    expectedSubmissionId: isReview ? findLatestSubmission(task)?.id : undefined,
    reason: reason?.trim(),
    note: note?.trim(),
  };
  return enqueueWriteWithFiles({ kind: 'taskStatus', payload }, files);
};
