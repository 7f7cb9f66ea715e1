import { createSelector } from '@reduxjs/toolkit';

/** Every write on this phone, oldest first. */
export const selectWrites = state => state.writeQueue.writes;

export const selectPendingWrites = createSelector(selectWrites, writes =>
  writes.filter(({ status }) => status === 'pending')
);

export const selectFailedWrites = createSelector(selectWrites, writes =>
  writes.filter(({ status }) => status === 'failed')
);

export const selectSentWrites = createSelector(selectWrites, writes =>
  writes.filter(({ status }) => status === 'sent')
);

export const selectUnsentWrites = createSelector(selectWrites, writes =>
  writes.filter(({ status }) => status !== 'sent')
);

export const selectWritesOfKind = createSelector(
  [selectWrites, (_state, kind) => kind],
  (writes, kind) => writes.filter(write => write.kind === kind)
);

/** The uploaded fraction of the write that is being sent, or null for any other write. */
export const selectUploadProgress = ({ writeQueue: { uploadProgress } }, writeId) =>
  uploadProgress?.writeId === writeId ? uploadProgress.fraction : null;

/** @returns {'failed' | 'offline' | 'sending' | 'synced'} */
export const selectSyncStatus = state => {
  if (selectFailedWrites(state).length > 0) return 'failed';
  if (!state.connection.isOnline) return 'offline';
  return selectPendingWrites(state).length > 0 ? 'sending' : 'synced';
};
