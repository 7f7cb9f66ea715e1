import { sendRequest } from '../api/sendRequest';
import { notificationAdded } from '../reducers/notificationReducer';
import { profileReceived, scopeChanged, signedIn, signedOut } from '../reducers/sessionReducer';
import { buildScopeKey, selectProfile } from '../selectors/session';
import { selectUnsentWrites, selectWrites } from '../selectors/writeQueue';
import { discardWrites } from './writeQueueActions';

/** Stores `profile`. A different role or scope also clears the cache, and the user is told. */
export const receiveProfile = profile => (dispatch, getState) => {
  const currentProfile = selectProfile(getState());
  if (currentProfile?.id !== profile.id) return;
  if (buildScopeKey(profile) !== buildScopeKey(currentProfile)) {
    dispatch(scopeChanged(profile));
    if (currentProfile.membership && !currentProfile.deletionRequestedAt) {
      const key = profile.membership ? 'team.accessChanged' : 'team.accessRemoved';
      const values = { organisation: currentProfile.membership.organisation.name };
      dispatch(notificationAdded({ key, values }));
    }
  } else if (JSON.stringify(profile) !== JSON.stringify(currentProfile)) {
    dispatch(profileReceived(profile));
  }
};

/** Reads `GET /me`. Resolves to `{data}` or `{error}`. */
export const refreshProfile = () => async dispatch => {
  const result = await dispatch(sendRequest({ url: '/me' }));
  if (result.data) dispatch(receiveProfile(result.data));
  return result;
};

/** Returns the unsent writes that another user's expired session left on this phone. */
export const getForeignWrites = userId => (_dispatch, getState) =>
  selectUnsentWrites(getState()).filter(({ ownerId }) => ownerId !== userId);

export const completeSignIn =
  ({ token, profile }) =>
  async dispatch => {
    await dispatch(discardWrites(dispatch(getForeignWrites(profile.id))));
    dispatch(signedIn({ token, profile }));
  };

/** Clears the session, the cache, the queue and the files. Works offline. */
export const signOut =
  () =>
  async (dispatch, getState, { callApi, platform }) => {
    const { token } = getState().session;
    const writes = selectWrites(getState());
    dispatch(signedOut());
    // Not awaited: the token is gone from the phone even if the server cannot be reached.
    if (token) callApi({ method: 'DELETE', url: '/auth/session' }, token);
    await dispatch(discardWrites(writes));
    await platform.files.clearFiles();
  };

/** Requests data deletion, then signs out. Resolves to the error, if there is one. */
export const requestDeletion =
  successorUid =>
  async (dispatch, getState, { callApi }) => {
    // Not `sendRequest`, which drops the reply if another request sees the session end first.
    const request = { method: 'POST', url: '/me/deletion', body: { successorUid } };
    const { error } = await callApi(request, getState().session.token);
    if (!error) await dispatch(signOut());
    return error;
  };
