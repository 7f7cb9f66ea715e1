import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { api } from './api/api';
import { createApiClient } from './api/client';
import { connectionReducer } from './reducers/connectionReducer';
import { notificationReducer } from './reducers/notificationReducer';
import { responseCacheReducer } from './reducers/responseCacheReducer';
import { sessionReducer } from './reducers/sessionReducer';
import { settingsReducer } from './reducers/settingsReducer';
import { writeQueueReducer } from './reducers/writeQueueReducer';
import { addPersistenceListeners } from './sync/persistence';
import { addResponseCacheListeners } from './sync/responseCache';
import { createVersionedStorage } from './sync/versionedStorage';

export const createAppStore = ({ platform, apiUrl, transport }) => {
  // The third argument of every thunk.
  const extra = {
    platform,
    callApi: createApiClient({ apiUrl, transport }),
    openEventSocket: () => transport.openSocket(`${apiUrl.replace(/^http/, 'ws')}/events`),
    storage: {
      session: createVersionedStorage(platform.sessionStorage),
      queue: createVersionedStorage(platform.queueStorage),
      cache: createVersionedStorage(platform.cacheStorage),
    },
  };

  const listeners = createListenerMiddleware({ extra });
  addPersistenceListeners(listeners.startListening);
  addResponseCacheListeners(listeners.startListening);

  return configureStore({
    reducer: {
      [api.reducerPath]: api.reducer,
      connection: connectionReducer,
      notifications: notificationReducer,
      responseCache: responseCacheReducer,
      session: sessionReducer,
      settings: settingsReducer,
      writeQueue: writeQueueReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
};
