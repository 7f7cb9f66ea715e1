export const selectProfile = state => state.session.profile;

export const selectMembership = state => state.session.profile?.membership ?? null;

export const selectIsSignedIn = state => state.session.token !== null;

export const selectLanguage = state => state.settings.language;

export const selectIsOnline = state => state.connection.isOnline;

/** Identifies what `profile` may see: cached data is valid only under the same key. */
export const buildScopeKey = ({ id, deletionRequestedAt, membership }) =>
  JSON.stringify([
    id,
    deletionRequestedAt,
    membership?.uid,
    membership?.role,
    membership?.chainId,
    [...(membership?.storeIds ?? [])].sort(),
  ]);
