import { deleteStoredWrites, saveWrites } from '../actions/writeQueueActions';
import { api } from '../api/api';
import { notificationAdded } from '../reducers/notificationReducer';
import { uploadProgressed, writeSent } from '../reducers/writeQueueReducer';
import { selectProfile } from '../selectors/session';
import { selectPendingWrites } from '../selectors/writeQueue';
import { createBackoffTimer } from './backoff';
import { WRITE_KINDS } from './writeKinds';

const MAX_SERVER_ERROR_COUNT = 5;
const RETRIED_CLIENT_STATUSES = [401, 408, 429];

const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && !RETRIED_CLIENT_STATUSES.includes(status);

const selectNextWrite = state =>
  selectPendingWrites(state).find(({ ownerId }) => ownerId === selectProfile(state)?.id);

const completeWrite = write => async dispatch => {
  await dispatch(deleteStoredWrites([write]));
  dispatch(writeSent(write.id));
};

const failWrite = (write, error) => async (dispatch, getState) => {
  const { getTags, isDependent } = WRITE_KINDS[write.kind];
  const failedWrites = selectPendingWrites(getState()).filter(
    other =>
      other.id === write.id || (other.kind === write.kind && isDependent?.(write, other, error))
  );
  await dispatch(saveWrites(failedWrites.map(item => ({ ...item, status: 'failed', error }))));
  dispatch(notificationAdded({ key: 'sync.refusedNotice', error }));
  dispatch(api.util.invalidateTags(getTags(write)));
};

/** Sends one write. Resolves to whether it left the pending queue. */
const sendWrite = write => async (dispatch, getState) => {
  const { error } = await dispatch(WRITE_KINDS[write.kind].send(write));
  dispatch(uploadProgressed(null));
  // Sign-out deletes the queue, possibly while a request is in flight.
  if (selectNextWrite(getState())?.id !== write.id) return true;
  if (!error) {
    await dispatch(completeWrite(write));
    return true;
  }

  const serverErrorCount = error.status === 500 ? write.serverErrorCount + 1 : 0;
  if (isRefusal(error) || serverErrorCount >= MAX_SERVER_ERROR_COUNT) {
    await dispatch(failWrite(write, error));
    return true;
  }
  if (serverErrorCount !== write.serverErrorCount) {
    await dispatch(saveWrites([{ ...write, serverErrorCount }]));
  }
  return false;
};

/**
 * Sends pending writes one at a time, in order, and retries with backoff.
 * Calls `onIdle` when the queue is empty or must wait for a retry.
 */
export const createQueueWorker = ({ dispatch, getState, onIdle }) => {
  const retryTimer = createBackoffTimer();
  let currentRun = null;
  let isStopped = false;

  const sendPendingWrites = async () => {
    for (let write = selectNextWrite(getState()); write; write = selectNextWrite(getState())) {
      if (isStopped || !(await dispatch(sendWrite(write)))) return;
      retryTimer.reset();
    }
  };

  /** Resolves when the queue is empty or must wait for a retry. */
  const run = () => {
    currentRun ??= sendPendingWrites()
      // A failed disk operation leaves the write pending, and its replay is idempotent.
      .catch(error => console.error('Queue replay failed', error)) // eslint-disable-line no-console
      .then(() => {
        currentRun = null;
        if (isStopped) return;
        if (selectNextWrite(getState())) retryTimer.schedule(run);
        onIdle();
      });
    return currentRun;
  };

  const stop = () => {
    isStopped = true;
    retryTimer.reset();
  };

  return { run, stop };
};
