import { useDeferredValue } from 'react';

/** Renders `children` after the rest of the page has been shown. For content below the fold. */
export const Deferred = ({ children }) => useDeferredValue(children, null);
