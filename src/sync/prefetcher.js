import { selectIsOnline, selectMembership } from '../selectors/session';
import { getPermissions } from '../utilities/permissions';
import { getCacheKey } from './responseCache';
import { WORKING_SET } from './workingSet';

// A weak signal reconnects often, and the working set is a few hundred kilobytes.
const MAX_RESPONSE_AGE_MS = 5 * 60 * 1000;

/**
 * @typedef {object} PrefetchContext
 * @property {(endpoint, args) => Promise<any>} fetchQuery Caches the response that a page would
 *   read with the same arguments. Resolves to its data (a list's first page), or undefined.
 * @property {object} membership
 * @property {object} permissions
 */

const fetchUnlessFresh = (endpoint, args) => async (dispatch, getState) => {
  const cached = getState().responseCache[getCacheKey(endpoint, args)];
  const { data } =
    cached && Date.now() - cached.fetchedAt < MAX_RESPONSE_AGE_MS
      ? cached
      : await dispatch(endpoint.initiate(args, { subscribe: false }));
  return data?.pages ? data.pages[0] : data;
};

/**
 * Loads the working set into the cache, one request at a time so that open pages come first.
 * It skips fresh responses, so an interrupted run resumes where it stopped.
 */
export const createPrefetcher = ({ dispatch, getState }) => {
  let currentRunId = 0;

  const cancel = () => {
    currentRunId += 1;
  };

  /** Replaces the running prefetch, if there is one. */
  const run = async () => {
    const membership = selectMembership(getState());
    if (!membership) return;
    cancel();
    const runId = currentRunId;

    const fetchQuery = async (endpoint, args) =>
      runId === currentRunId && selectIsOnline(getState())
        ? dispatch(fetchUnlessFresh(endpoint, args))
        : undefined;

    const permissions = getPermissions(membership.role);
    for (const prefetch of WORKING_SET) await prefetch({ fetchQuery, membership, permissions });
  };

  return { run, cancel };
};
