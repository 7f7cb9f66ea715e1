import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';

import { SyncContext } from '../hooks/useSyncNow';
import { createAppStore } from '../store';
import { restoreState } from '../sync/persistence';
import { startSyncService } from '../sync/syncService';

/** Restores the store from the phone, starts syncing, and only then renders `children`. */
export const StoreProvider = ({ platform, apiUrl, transport, children }) => {
  const { showBoundary } = useErrorBoundary();
  const [store] = useState(() => createAppStore({ platform, apiUrl, transport }));
  const [syncService, setSyncService] = useState(null);

  useEffect(() => {
    const startup = store.dispatch(restoreState()).then(() => store.dispatch(startSyncService()));
    startup.then(setSyncService, showBoundary);
    return () => {
      startup.then(service => service.stop(), showBoundary);
    };
  }, [store, showBoundary]);

  return (
    syncService && (
      <Provider store={store}>
        <SyncContext value={syncService.syncNow}>{children}</SyncContext>
      </Provider>
    )
  );
};
