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

const handleMessage = message => dispatch => {
  if (message.type === 'changes') dispatch(applyChanges(message.changes));
  // Both follow a time in which changes may have been missed.
  if (message.type === 'ready' || message.type === 'refetch') {
    dispatch(refreshProfile());
    dispatch(api.util.invalidateTags(TAG_TYPES));
  }
};

/** Refetches what other users change. Returns `{connect, disconnect}`. */
export const createLiveUpdates =
  () =>
  (dispatch, getState, { openEventSocket }) => {
    const socket = createEventSocket({
      openSocket: openEventSocket,
      onMessage: message => dispatch(handleMessage(message)),
      onClose: code => ACCESS_CLOSE_CODES.includes(code) && dispatch(refreshProfile()),
    });

    const connect = () => {
      const { token, profile } = getState().session;
      if (profile?.membership && !profile.deletionRequestedAt) socket.connect(token);
    };

    return { connect, disconnect: socket.disconnect };
  };
