import { selectIsOnline, selectMembership } from '../selectors/session';
import { getPermissions } from '../utilities/permissions';
import { cacheRecords } from './responseCache';
import { WORKING_SET } from './workingSet';

// A weak signal reconnects often, and the working set is a few hundred kilobytes.
const MIN_INTERVAL_MS = 5 * 60 * 1000;

/**
 * @typedef {object} PrefetchContext
 * @property {(endpoint, args) => Promise<any>} fetchQuery Caches the response that a page would
 *   read with the same arguments. Resolves to its data (a list's first page), or undefined.
 * @property {(endpoint, records: {id: string}[]) => Promise<void>} cacheRecords Caches each
 *   record as `endpoint`'s response for its id, which saves a request per record.
 * @property {object} membership
 * @property {object} permissions
 */

/** Loads the working set into the cache, one request at a time so that open pages come first. */
export const createPrefetcher = ({ dispatch, getState }) => {
  let currentRun = null;
  let completedAt = -Infinity;

  const prefetchWorkingSet = async (run, membership) => {
    const isCancelled = () => currentRun !== run || !selectIsOnline(getState());

    const fetchQuery = async (endpoint, args) => {
      if (isCancelled()) return undefined;
      const { data } = await dispatch(endpoint.initiate(args, { subscribe: false }));
      return data?.pages ? data.pages[0] : data;
    };
    const saveRecords = async (endpoint, records) => {
      if (isCancelled()) return;
      await dispatch(cacheRecords(endpoint, records));
    };

    const permissions = getPermissions(membership.role);
    for (const prefetch of WORKING_SET) {
      await prefetch({ fetchQuery, cacheRecords: saveRecords, membership, permissions });
    }
    if (!isCancelled()) completedAt = Date.now();
  };

  const run = async () => {
    const membership = selectMembership(getState());
    if (!membership || currentRun || Date.now() - completedAt < MIN_INTERVAL_MS) return;
    const thisRun = Symbol('prefetch');
    currentRun = thisRun;
    try {
      await prefetchWorkingSet(thisRun, membership);
    } finally {
      if (currentRun === thisRun) currentRun = null;
    }
  };

  /** Cancels a running prefetch, and lets the next one start at once. */
  const reset = () => {
    currentRun = null;
    completedAt = -Infinity;
  };

  return { run, reset };
};
