import { useRef } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { CrashPage } from '../pages/common/CrashPage';

/**
 * Offers a restart after a render error. A second error may come from a cached response, so it
 * clears the cache. The first does not, because a user without a signal works from that cache.
 */
export const CrashBoundary = ({ cacheStorage, children }) => {
  const hasCrashedRef = useRef(false);

  const handleError = () => {
    if (hasCrashedRef.current) cacheStorage.clear();
    hasCrashedRef.current = true;
  };

  return (
    <ErrorBoundary FallbackComponent={CrashPage} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
};
