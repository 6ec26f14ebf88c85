import { Piscina } from 'piscina';

/** Parses pages in worker threads, so that a large page does not block the event loop. */
export function createExtractionPool() {
  const pool = new Piscina({
    filename: new URL('./extractionWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    maxQueue: 64,
    idleTimeout: 10 * 60 * 1000,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });

  return {
    /**
     * Rejects when the queue is full, the worker exceeds its memory limit, or `signal` aborts, which also
     * terminates the worker.
     *
     * @param {import('../outbound/createOutboundClient.js').Download} download
     * @returns {Promise<import('./productInfo.js').ProductInfo>}
     */
    extract: ({ url, contentType, body }, { signal }) => pool.run({ url, contentType, body }, { signal }),

    close: () => pool.destroy(),
  };
}
