import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { profileReceived, scopeChanged, signedIn, signedOut } from './sessionReducer';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    language: 'en',
    // Small values that forms remember for `ownerId`, such as a message draft.
    rememberedValues: {},
    ownerId: null,
  },
  reducers: {
    settingsRestored: (state, { payload }) => ({ ...state, ...payload }),
    valueRemembered: (state, { payload: { key, value } }) => {
      if (value) state.rememberedValues[key] = value;
      else delete state.rememberedValues[key];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, { payload: { profile } }) => ({
        language: profile.language,
        rememberedValues: state.ownerId === profile.id ? state.rememberedValues : {},
        ownerId: profile.id,
      }))
      .addCase(signedOut, state => ({ ...state, rememberedValues: {}, ownerId: null }))
      .addMatcher(isAnyOf(profileReceived, scopeChanged), (state, { payload }) => {
        state.language = payload.language;
      }),
});

export const settingsReducer = settingsSlice.reducer;
export const { settingsRestored, valueRemembered } = settingsSlice.actions;
