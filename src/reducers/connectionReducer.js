import { createSlice } from '@reduxjs/toolkit';

import { isCacheReset } from './sessionReducer';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, lastSyncedAt: null },
  reducers: {
    requestSucceeded: (_state, { payload }) => ({ isOnline: true, lastSyncedAt: payload }),
    serverReached: state => {
      state.isOnline = true;
    },
    serverUnreachable: state => {
      state.isOnline = false;
    },
    lastSyncRestored: (state, { payload }) => {
      state.lastSyncedAt = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isCacheReset, state => {
      state.lastSyncedAt = null;
    }),
});

export const connectionReducer = connectionSlice.reducer;
export const { lastSyncRestored, requestSucceeded, serverReached, serverUnreachable } =
  connectionSlice.actions;
