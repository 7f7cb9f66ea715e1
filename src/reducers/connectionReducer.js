import { createSlice } from '@reduxjs/toolkit';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, lastSyncedAt: null },
  reducers: {
    serverReached: (_state, { payload }) => ({ isOnline: true, lastSyncedAt: payload }),
    serverUnreachable: state => {
      state.isOnline = false;
    },
    lastSyncRestored: (state, { payload }) => {
      state.lastSyncedAt = payload;
    },
  },
});

export const connectionReducer = connectionSlice.reducer;
export const { lastSyncRestored, serverReached, serverUnreachable } = connectionSlice.actions;
