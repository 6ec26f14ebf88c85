import { LRUCache } from 'lru-cache';

/**
 * Returns `getOrCompute(key, compute)`. Concurrent calls for one key share one computation, failures are not
 * kept, and the least recently used values are evicted once the sum of `getSize(value)` exceeds `maxSize`.
 */
export function createBoundedCache({ maxSize, getSize }) {
  const cache = new LRUCache({
    maxSize,
    sizeCalculation: getSize,
    // Without it, evicting a pending entry rejects the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, { context: compute }) => compute(),
  });
  return (key, compute) => cache.fetch(key, { context: compute });
}
