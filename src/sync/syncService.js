import { addListener } from '@reduxjs/toolkit';
import { AppState } from 'react-native';

import { refreshProfile } from '../actions/sessionActions';
import { api } from '../api/api';
import { serverUnreachable } from '../reducers/connectionReducer';
import { accessDenied, signedIn } from '../reducers/sessionReducer';
import { selectIsOnline, selectIsSignedIn } from '../selectors/session';
import { selectPendingWrites } from '../selectors/writeQueue';
import { createBackoffTimer } from './backoff';
import { createQueueWorker } from './queueWorker';

/** Keeps the phone and the server in step. Returns `{syncNow, stop}`. */
export const startSyncService =
  () =>
  (dispatch, getState, { platform }) => {
    const queueWorker = createQueueWorker({ dispatch, getState });
    const reconnectTimer = createBackoffTimer();
    let currentSync = null;
    let isStopped = false;

    // Push before pull, so that what is pulled includes this phone's writes.
    const pushAndPull = async () => {
      if (!selectIsSignedIn(getState())) return;
      const { error } = await dispatch(refreshProfile());
      if (error || isStopped) return;
      await queueWorker.run();
      dispatch(api.internalActions.onOnline());
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    };

    const syncNow = () => {
      currentSync ??= pushAndPull().finally(() => {
        currentSync = null;
        if (selectIsOnline(getState()) || isStopped) reconnectTimer.reset();
        else if (selectIsSignedIn(getState())) reconnectTimer.schedule(syncNow);
      });
      return currentSync;
    };

    const listenToStore = (predicate, effect) => dispatch(addListener({ predicate, effect }));

    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') return;
      // iOS misses network changes in the background.
      platform.network.refresh();
      syncNow();
    });

    const unsubscribeFunctions = [
      () => appStateSubscription.remove(),
      platform.network.subscribe(isConnected =>
        isConnected ? syncNow() : dispatch(serverUnreachable())
      ),
      listenToStore(signedIn.match, syncNow),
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

    syncNow();

    const stop = () => {
      isStopped = true;
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      queueWorker.stop();
      reconnectTimer.reset();
    };

    return { syncNow, stop };
  };
