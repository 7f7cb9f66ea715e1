import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';

const initialState = {
  token: null,
  profile: null,
  // The address to offer on Sign-in after the server ended the session.
  expiredEmail: null,
  // Increases whenever replies to earlier requests must be discarded.
  generation: 0,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (state, { payload }) => ({ ...state, ...payload }),
    signedIn: (state, { payload: { token, profile } }) => ({
      ...initialState,
      token,
      profile,
      generation: state.generation + 1,
    }),
    signedOut: state => ({ ...initialState, generation: state.generation + 1 }),
    sessionExpired: state => ({
      ...initialState,
      expiredEmail: state.profile.email,
      generation: state.generation + 1,
    }),
    profileReceived: (state, { payload }) => {
      state.profile = payload;
    },
    scopeChanged: (state, { payload }) => {
      state.profile = payload;
      state.generation += 1;
    },
  },
});

export const sessionReducer = sessionSlice.reducer;
export const {
  profileReceived,
  scopeChanged,
  sessionExpired,
  sessionRestored,
  signedIn,
  signedOut,
} = sessionSlice.actions;

/** The server answered 403 or 404, which can mean that the user's scope has changed. */
export const accessDenied = createAction('session/accessDenied');

/** Matches the actions after which no cached response may be shown. */
export const isCacheReset = isAnyOf(signedIn, signedOut, sessionExpired, scopeChanged);
