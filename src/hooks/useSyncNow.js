import { createContext, useContext } from 'react';

export const SyncContext = createContext(null);

/** Returns a function that sends pending writes and refreshes the data. */
export const useSyncNow = () => useContext(SyncContext);
