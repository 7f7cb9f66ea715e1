import { requestSucceeded, serverReached, serverUnreachable } from '../reducers/connectionReducer';
import { accessDenied, sessionExpired } from '../reducers/sessionReducer';

export const isAccessError = error => error?.status === 403 || error?.status === 404;

/**
 * Sends `request` as the signed-in user. Every API call goes through this thunk.
 * @param {import('./client').ApiRequest} request
 */
export const sendRequest =
  request =>
  async (dispatch, getState, { callApi }) => {
    const { token, generation } = getState().session;
    const result = await callApi(request, token);

    // The user or their scope changed meanwhile, so the reply must reach neither screen nor disk.
    if (getState().session.generation !== generation) {
      return { error: { status: 0, code: 'session_changed' } };
    }
    if (!result.error) dispatch(requestSucceeded(Date.now()));
    else dispatch(result.error.status === 0 ? serverUnreachable() : serverReached());
    if (token && result.error?.status === 401) dispatch(sessionExpired());
    // The reaction is a `GET /me`, whose own refusal must not trigger another.
    if (token && isAccessError(result.error) && request.url !== '/me') dispatch(accessDenied());
    return result;
  };
