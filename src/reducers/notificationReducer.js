import { createSlice, nanoid } from '@reduxjs/toolkit';

import { isCacheReset } from './sessionReducer';

const notificationSlice = createSlice({
  name: 'notifications',
  initialState: [],
  reducers: {
    /** Takes `{text}`, a string's `{key, values}`, or an `{error}` to translate. */
    notificationAdded: {
      prepare: notification => ({ payload: { id: nanoid(), ...notification } }),
      // A confirmation is outdated by whatever follows it; a warning waits to be read.
      reducer: (state, { payload }) => [...state.filter(item => !item.text), payload],
    },
    notificationDismissed: (state, { payload }) => state.filter(({ id }) => id !== payload),
  },
  extraReducers: builder => builder.addMatcher(isCacheReset, () => []),
});

export const notificationReducer = notificationSlice.reducer;
export const { notificationAdded, notificationDismissed } = notificationSlice.actions;
