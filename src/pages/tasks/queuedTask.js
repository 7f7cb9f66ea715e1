import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useMembership } from '../../hooks/useMembership';
import { selectWritesOfKind } from '../../selectors/writeQueue';

const buildQueuedEvent = ({ id, createdAt, payload }, actorUid) => ({
  id,
  actorUid,
  createdAt,
  status: payload.status,
  reason: payload.reason,
  note: payload.note,
  attachments: payload.attachments,
});

/** A list item has no `events`; there, a write that the server has applied no longer matches. */
const canApplyWrite = (task, write) =>
  write.status !== 'failed' &&
  write.payload.expectedStatus === task.status &&
  !task.events?.some(({ id }) => id === write.id);

const applyWrite = (task, write, actorUid) => {
  const { status, reason } = write.payload;
  return {
    ...task,
    status,
    rejectReason: status === 'submitted' ? null : (reason ?? task.rejectReason),
    queuedEvents: [...task.queuedEvents, buildQueuedEvent(write, actorUid)],
  };
};

/**
 * Returns the server's `task` as it will be once the queued status `writes` have arrived, with
 * `queuedEvents`, `failedWrites`, and the `writeStatus` that its badge shows.
 */
export const applyQueuedWrites = (task, writes, actorUid) => {
  const ownWrites = writes.filter(({ payload }) => payload.taskId === task.id);
  const failedWrites = ownWrites.filter(({ status }) => status === 'failed');
  const hasPendingWrite = ownWrites.some(({ status }) => status === 'pending');
  const writeStatus = hasPendingWrite ? 'pending' : failedWrites[0]?.status;

  return ownWrites.reduce(
    (result, write) =>
      canApplyWrite(result, write) ? applyWrite(result, write, actorUid) : result,
    { ...task, queuedEvents: [], failedWrites, writeStatus }
  );
};

/** `applyQueuedWrites` for this phone's queue. Returns undefined while `task` is. */
export const useQueuedTask = task => {
  const { uid } = useMembership();
  const writes = useSelector(state => selectWritesOfKind(state, 'taskStatus'));
  return useMemo(() => task && applyQueuedWrites(task, writes, uid), [task, writes, uid]);
};
