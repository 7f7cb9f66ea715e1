import { createAppStore } from '../src/store';
import { restoreState } from '../src/sync/persistence';
import { startSyncService } from '../src/sync/syncService';

/** Starts the app without its pages. Resolves to the store, with `syncNow` and `stop`. */
export const startStore = async device => {
  const store = createAppStore(device);
  await store.dispatch(restoreState());
  return { ...store, ...store.dispatch(startSyncService()) };
};

/** Runs the timers and promises of the next `durationMs` on Jest's fake clock. */
export const advanceClock = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
