import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler that calls the latest `callback` and never changes, for the props of memoised rows. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
