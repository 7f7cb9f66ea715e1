import { v4 as generateUuid } from 'uuid';

import { writesRemoved, writesSaved } from '../reducers/writeQueueReducer';
import { selectProfile } from '../selectors/session';
import { selectWrites } from '../selectors/writeQueue';

/** Stores `writes` on disk, and only then in the state. Rejects if the disk write fails. */
export const saveWrites =
  writes =>
  async (dispatch, _getState, { storage }) => {
    await storage.queue.saveMany(Object.fromEntries(writes.map(write => [write.id, write])));
    dispatch(writesSaved(writes));
  };

/** Deletes `writes` and their files from disk, leaving the state alone. */
export const deleteStoredWrites =
  writes =>
  async (_dispatch, _getState, { storage, platform }) => {
    await storage.queue.removeMany(writes.map(({ id }) => id));
    const fileKeys = writes.flatMap(write => write.fileKeys);
    await Promise.allSettled(fileKeys.map(key => platform.files.deleteKeptFile(key)));
  };

export const discardWrites = writes => async dispatch => {
  await dispatch(deleteStoredWrites(writes));
  dispatch(writesRemoved(writes.map(({ id }) => id)));
};

// Numbered at the call, so that writes saved at the same moment keep their order.
let lastSequence = 0;

const appendWrite = write => (dispatch, getState) => {
  lastSequence = Math.max(lastSequence, selectWrites(getState()).at(-1)?.sequence ?? 0) + 1;
  return dispatch(
    saveWrites([{ ...write, sequence: lastSequence, status: 'pending', serverErrorCount: 0 }])
  );
};

/** Queues a write. Once this resolves, the write is on disk and the screen may call it saved. */
export const enqueueWrite =
  ({ kind, payload, id = generateUuid(), fileKeys = [] }) =>
  (dispatch, getState) => {
    const ownerId = selectProfile(getState()).id;
    const createdAt = new Date().toISOString();
    return dispatch(appendWrite({ id, kind, payload, fileKeys, ownerId, createdAt }));
  };

/** Moves a refused write to the end of the queue. */
export const retryWrite = write => appendWrite({ ...write, error: undefined });
