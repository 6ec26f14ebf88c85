import { retry } from 'es-toolkit';

const DEADLOCK_RETRY_COUNT = 3;

export const retryOnDeadlock = (work) =>
  retry(work, { retries: DEADLOCK_RETRY_COUNT, shouldRetry: (error) => error.code === 'ER_LOCK_DEADLOCK' });

/**
 * Runs `work` in a READ COMMITTED transaction, and again after a deadlock. `work` uses only the transaction's
 * connection, and locks users before registries, each in id order.
 */
export const runTransaction = (database, work) => retryOnDeadlock(() => database.transaction(work));
