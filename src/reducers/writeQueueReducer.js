import { createSlice } from '@reduxjs/toolkit';

import { isCacheReset } from './sessionReducer';

/**
 * @typedef {object} Write
 * @property {string} id The client-generated id that makes a replay idempotent.
 * @property {string} kind A key of `WRITE_KINDS`.
 * @property {object} payload What the kind needs to send and to display the write.
 * @property {string[]} fileKeys Kept files that are deleted with the write.
 * @property {string} ownerId The user who made the write.
 * @property {number} sequence The position in the queue.
 * @property {string} createdAt
 * @property {'pending' | 'failed' | 'sent'} status `sent` lasts until the lists have refetched.
 * @property {number} serverErrorCount Consecutive 500 replies.
 * @property {import('../api/client').ApiError} [error] Why a `failed` write was refused.
 */

const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState: { writes: [], uploadProgress: null },
  reducers: {
    writesSaved: (state, { payload: writes }) => {
      const savedIds = new Set(writes.map(({ id }) => id));
      state.writes = [...state.writes.filter(({ id }) => !savedIds.has(id)), ...writes].sort(
        (first, second) => first.sequence - second.sequence
      );
    },
    writeSent: (state, { payload: id }) => {
      // Sign-out can have removed the write.
      const write = state.writes.find(item => item.id === id);
      if (write) write.status = 'sent';
    },
    writesRemoved: (state, { payload: ids }) => {
      state.writes = state.writes.filter(({ id }) => !ids.includes(id));
    },
    /** Takes `{writeId, fraction}`, or null. */
    uploadProgressed: (state, { payload }) => {
      state.uploadProgress = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isCacheReset, state => {
      state.writes = state.writes.filter(({ status }) => status !== 'sent');
    }),
});

export const writeQueueReducer = writeQueueSlice.reducer;
export const { uploadProgressed, writeSent, writesRemoved, writesSaved } = writeQueueSlice.actions;
