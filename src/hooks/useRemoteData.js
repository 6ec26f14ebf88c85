import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useAccountState } from './useAccount';
import { useForegroundEffect } from './useForegroundEffect';

/**
 * Loads data that is not cached, again when `load` changes, when the app returns to the foreground, and when the
 * connection returns after a failure. `data` stays while a reload runs or fails.
 */
export function useRemoteData(load) {
  const isOnline = useAccountState((state) => state.isOnline);
  const [result, setResult] = useState({ data: null, error: null });

  const reload = useCallback(
    () =>
      load().then(
        (data) => setResult({ data, error: null }),
        (error) => setResult(({ data }) => ({ data, error })),
      ),
    [load],
  );

  useForegroundEffect(reload);

  const retryAfterError = useEffectEvent(() => result.error && reload());
  useEffect(() => {
    if (isOnline) retryAfterError();
  }, [isOnline]);

  return { ...result, reload };
}
