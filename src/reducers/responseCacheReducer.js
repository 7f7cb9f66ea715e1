import { createSlice } from '@reduxjs/toolkit';

import { isCacheReset } from './sessionReducer';

// The latest response to each query, `{data, fetchedAt, size}`, by RTK Query's cache key.
// RTK Query drops unused and invalidated entries; this copy is what stays readable offline.
const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState: {},
  reducers: {
    responsesCached: (state, { payload }) => {
      Object.assign(state, payload);
    },
    responsesEvicted: (state, { payload: keys }) => {
      keys.forEach(key => delete state[key]);
    },
  },
  extraReducers: builder => builder.addMatcher(isCacheReset, () => ({})),
});

export const responseCacheReducer = responseCacheSlice.reducer;
export const { responsesCached, responsesEvicted } = responseCacheSlice.actions;
