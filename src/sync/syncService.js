import { addListener } from '@reduxjs/toolkit';
import { AppState } from 'react-native';

import { refreshProfile } from '../actions/sessionActions';
import { TAG_TYPES } from '../api/api';
import { serverUnreachable } from '../reducers/connectionReducer';
import { accessDenied, isCacheReset } from '../reducers/sessionReducer';
import { selectIsOnline, selectIsSignedIn } from '../selectors/session';
import { selectPendingWrites } from '../selectors/writeQueue';
import { createBackoffTimer } from './backoff';
import { createLiveUpdates } from './liveUpdates';
import { createPrefetcher } from './prefetcher';
import { pullChanges } from './pullChanges';
import { createQueueWorker } from './queueWorker';

// How long a pull waits for the queue and the socket. Each pulls again if it takes longer.
const MAX_PULL_DELAY_MS = 2000;

const waitWithTimeout = (promise, timeoutMs) =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, timeoutMs);
    promise.then(resolve).finally(() => clearTimeout(timer));
  });

/** Keeps the phone and the server in step. Returns `{syncNow, stop}`. */
export const startSyncService =
  () =>
  (dispatch, getState, { platform }) => {
    const retryTimer = createBackoffTimer();
    let currentSync = null;
    let isPullScheduled = false;
    let wasInBackground = false;
    let isStopped = false;

    const prefetcher = createPrefetcher({ dispatch, getState });
    const queueWorker = createQueueWorker({
      dispatch,
      getState,
      onIdle: () => {
        if (!isPullScheduled && selectIsOnline(getState())) dispatch(pullChanges());
      },
    });
    const liveUpdates = dispatch(
      createLiveUpdates({
        onMissedChanges: () => {
          if (isPullScheduled) return;
          dispatch(refreshProfile());
          dispatch(pullChanges(TAG_TYPES));
        },
      })
    );

    /** Resolves to whether the server answered every request. */
    const pushAndPull = async () => {
      const { error } = await dispatch(refreshProfile());
      if (error || isStopped) return false;
      // The pull comes last, so that it includes this phone's writes and the socket misses nothing.
      isPullScheduled = true;
      await waitWithTimeout(
        Promise.all([queueWorker.run(), liveUpdates.connect()]),
        MAX_PULL_DELAY_MS
      );
      isPullScheduled = false;
      if (isStopped) return false;
      const isComplete = await dispatch(pullChanges(TAG_TYPES));
      prefetcher.run();
      return isComplete && selectIsOnline(getState());
    };

    /** Joins the running sync, if there is one. */
    const syncNow = async () => {
      if (isStopped || !selectIsSignedIn(getState())) return;
      currentSync ??= pushAndPull().then(isComplete => {
        currentSync = null;
        if (isComplete || isStopped) retryTimer.reset();
        else retryTimer.schedule(syncNow);
      });
      await currentSync;
    };

    /** Starts a new sync, because the running one may have passed a step that is needed again. */
    const restartSync = async () => {
      await currentSync;
      await syncNow();
    };

    const startSession = () => {
      liveUpdates.disconnect();
      prefetcher.cancel();
      return restartSync();
    };

    // The system also reports each change of signal strength or network type.
    const handleNetworkChange = isConnected => {
      if (!isConnected) {
        liveUpdates.disconnect();
        dispatch(serverUnreachable());
      } else if (!selectIsOnline(getState())) {
        syncNow();
      }
    };

    // iOS also passes through `inactive` for a permission prompt or the Control Centre.
    const handleAppStateChange = appState => {
      if (appState === 'background') {
        wasInBackground = true;
        liveUpdates.disconnect();
      } else if (appState === 'active' && wasInBackground) {
        wasInBackground = false;
        // iOS misses network changes in the background.
        platform.network.refresh();
        restartSync();
      }
    };

    const listenToStore = (predicate, effect) => dispatch(addListener({ predicate, effect }));

    syncNow();
    const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
    const unsubscribeFunctions = [
      () => appStateSubscription.remove(),
      platform.network.subscribe(handleNetworkChange),
      listenToStore(isCacheReset, startSession),
      listenToStore(accessDenied.match, () => dispatch(refreshProfile())),
      listenToStore(
        (_action, state, previous) => selectIsOnline(state) !== selectIsOnline(previous),
        () => (selectIsOnline(getState()) ? syncNow() : retryTimer.schedule(syncNow))
      ),
      listenToStore(
        (_action, state, previous) =>
          selectPendingWrites(state).length > selectPendingWrites(previous).length,
        queueWorker.run
      ),
    ];

    const stop = () => {
      isStopped = true;
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      queueWorker.stop();
      prefetcher.cancel();
      liveUpdates.disconnect();
      retryTimer.reset();
    };

    return { syncNow, stop };
  };
