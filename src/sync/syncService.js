import { addListener } from '@reduxjs/toolkit';
import { AppState } from 'react-native';

import { refreshProfile } from '../actions/sessionActions';
import { refetchQueries, TAG_TYPES } from '../api/api';
import { serverUnreachable } from '../reducers/connectionReducer';
import { accessDenied, isCacheReset } from '../reducers/sessionReducer';
import { selectIsOnline, selectIsSignedIn } from '../selectors/session';
import { selectPendingWrites } from '../selectors/writeQueue';
import { createBackoffTimer } from './backoff';
import { createLiveUpdates } from './liveUpdates';
import { createPrefetcher } from './prefetcher';
import { createQueueWorker } from './queueWorker';

/** Keeps the phone and the server in step. Returns `{syncNow, stop}`. */
export const startSyncService =
  () =>
  (dispatch, getState, { platform }) => {
    const queueWorker = createQueueWorker({ dispatch, getState });
    const prefetcher = createPrefetcher({ dispatch, getState });
    const liveUpdates = dispatch(createLiveUpdates());
    const reconnectTimer = createBackoffTimer();
    let currentSync = null;
    let isStopped = false;

    // Push before pull, so that what is pulled includes this phone's writes.
    const pushAndPull = async ({ hasOpenPages }) => {
      if (!selectIsSignedIn(getState())) return;
      const { error } = await dispatch(refreshProfile());
      if (error || isStopped) return;
      liveUpdates.connect();
      await queueWorker.run();
      if (hasOpenPages) await dispatch(refetchQueries(TAG_TYPES));
      prefetcher.run();
    };

    const runSync = options => {
      currentSync ??= pushAndPull(options).finally(() => {
        currentSync = null;
        const isWaitingForServer = selectIsSignedIn(getState()) && !selectIsOnline(getState());
        if (isWaitingForServer && !isStopped) reconnectTimer.schedule(syncNow);
        else reconnectTimer.reset();
      });
      return currentSync;
    };

    const syncNow = () => runSync({ hasOpenPages: true });

    // Pages that have just mounted fetch their own data.
    const startSession = async () => {
      liveUpdates.disconnect();
      prefetcher.reset();
      await currentSync;
      await runSync({ hasOpenPages: false });
    };

    const handleNetworkChange = isConnected => {
      if (isConnected) {
        syncNow();
      } else {
        liveUpdates.disconnect();
        dispatch(serverUnreachable());
      }
    };

    const handleAppStateChange = appState => {
      if (appState === 'background') liveUpdates.disconnect();
      if (appState === 'active') {
        // iOS misses network changes in the background.
        platform.network.refresh();
        syncNow();
      }
    };

    const listenToStore = (predicate, effect) => dispatch(addListener({ predicate, effect }));

    runSync({ hasOpenPages: false });
    const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
    const unsubscribeFunctions = [
      () => appStateSubscription.remove(),
      platform.network.subscribe(handleNetworkChange),
      listenToStore(isCacheReset, startSession),
      listenToStore(accessDenied.match, () => dispatch(refreshProfile())),
      listenToStore(
        (_action, state, previous) => selectIsOnline(state) !== selectIsOnline(previous),
        () => (selectIsOnline(getState()) ? syncNow() : reconnectTimer.schedule(syncNow))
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
      prefetcher.reset();
      liveUpdates.disconnect();
      reconnectTimer.reset();
    };

    return { syncNow, stop };
  };
