import { uploadAttachments } from '../../actions/attachmentActions';
import { buildChangeTags } from '../../api/api';
import { sendRequest } from '../../api/sendRequest';
import { taskApi } from '../../api/taskApi';

const sendStatusChange = write => async dispatch => {
  const { taskId, status, expectedStatus, expectedSubmissionId, reason, note } = write.payload;
  const upload = await dispatch(uploadAttachments(write, 'task'));
  if (upload.error) return upload;

  /** @type {import('../../api/schema').components['schemas']['TaskStatusChange']} */
  const body = {
    eventId: write.id,
    status,
    expectedStatus,
    expectedSubmissionId,
    reason,
    note,
    attachmentIds: upload.data,
  };
  const result = await dispatch(
    sendRequest({ method: 'POST', url: '/tasks/{id}/status', path: { id: taskId }, body })
  );
  // If the connection drops before the refetch, the next change must still start from this status.
  if (result.data) await dispatch(taskApi.util.upsertQueryData('getTask', taskId, result.data));
  return result;
};

/** @type {import('.').WriteKind} */
export const taskStatusWriteKind = {
  icon: 'clipboard-check-outline',
  send: sendStatusChange,
  getTags: ({ payload }) => buildChangeTags('task', payload.taskId),
  describe: ({ payload }, { t, format }) => ({
    title: t(`tasks.writes.${payload.status}`),
    subtitle: format.details(payload.taskTitle, payload.storeName),
  }),
  // Each later change expects the status that the refused one would have set.
  isDependent: (write, laterWrite) => laterWrite.payload.taskId === write.payload.taskId,
};
