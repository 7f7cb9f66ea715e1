import { AppState } from 'react-native';

import { refreshProfile } from '../actions/sessionActions';
import { api, buildChangeTags, TAG_TYPES } from '../api/api';
import { selectMembership } from '../selectors/session';
import { createEventSocket } from './eventSocket';

const ACCESS_CLOSE_CODES = [4401, 4403];

// The resources that show another resource's name, or count its records.
const DEPENDENT_TYPES = {
  organisation: TAG_TYPES,
  member: ['task', 'conversation'],
  chain: ['store', 'plan', 'task'],
  store: ['plan', 'task'],
};

const getChangeTags = ({ resource, id }) => [
  ...(TAG_TYPES.includes(resource) ? buildChangeTags(resource, id) : []),
  ...(DEPENDENT_TYPES[resource] ?? []),
];

const applyChanges = changes => (dispatch, getState) => {
  const { uid, orgId } = selectMembership(getState());
  if (changes.some(({ id }) => id === uid || id === orgId)) dispatch(refreshProfile());
  dispatch(api.util.invalidateTags(changes.flatMap(getChangeTags)));
};

/**
 * Refetches what other users change. Returns `{connect, disconnect}`.
 * Calls `onMissedChanges` after a time in which changes were not announced.
 */
export const createLiveUpdates =
  ({ onMissedChanges }) =>
  (dispatch, getState, { openEventSocket }) => {
    const socket = createEventSocket({
      openSocket: openEventSocket,
      onMessage: ({ type, changes }) => {
        if (type === 'changes') dispatch(applyChanges(changes));
        if (type === 'ready' || type === 'refetch') onMissedChanges();
      },
      onClose: code => ACCESS_CLOSE_CODES.includes(code) && dispatch(refreshProfile()),
    });

    const connect = async () => {
      const { token, profile } = getState().session;
      const hasAccess = profile?.membership && !profile.deletionRequestedAt;
      if (hasAccess && AppState.currentState !== 'background') await socket.connect(token);
    };

    return { connect, disconnect: socket.disconnect };
  };
