import { useCallback, useEffect, useState } from 'react';

/** Loads data that is not cached, again whenever `load` changes. `data` stays while a reload runs or fails. */
export function useRemoteData(load) {
  const [result, setResult] = useState({ data: null, error: null });

  const reload = useCallback(
    () =>
      load().then(
        (data) => setResult({ data, error: null }),
        (error) => setResult(({ data }) => ({ data, error })),
      ),
    [load],
  );

  useEffect(() => {
    reload();
  }, [reload]);

  return { ...result, reload };
}
