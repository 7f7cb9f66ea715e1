import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);

/** Returns the device adapters that the entry point handed in; see `src/platform/index.js`. */
export const usePlatform = () => useContext(PlatformContext);
