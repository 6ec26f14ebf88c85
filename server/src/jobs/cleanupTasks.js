import { Duration } from 'luxon';
import { SESSION_IDLE_TIMEOUT_MS } from '../auth/sessionService.js';
import { deleteUnreferencedImages } from '../images/imageCleanup.js';
import { eraseDeletedRegistries } from './registryErasure.js';

const INTERVAL_MS = Duration.fromObject({ minutes: 10 }).toMillis();
const BATCH_SIZE = 200;

// A finished job's row is what prevents a second job with the same key.
const DEDUPLICATION_PERIOD_MS = Duration.fromObject({ days: 7 }).toMillis();

const deleteExpiredSessions = ({ database, clock }, limit) =>
  database('sessions')
    .where('lastUsedAt', '<=', new Date(clock.now() - SESSION_IDLE_TIMEOUT_MS))
    .limit(limit)
    .delete();

const deleteExpiredSignInRequests = ({ database, clock }, limit) =>
  database('signInRequests').where('expiresAt', '<=', clock.now()).limit(limit).delete();

// rate-limiter-flexible reads the system clock, not the injected one.
const deleteExpiredRateLimits = ({ database }, limit) =>
  database('rateLimits').where('expire', '<', Date.now()).limit(limit).delete();

const deleteFinishedJobs = ({ database, clock }, limit) =>
  database('jobs')
    .whereNotNull('finishedAt')
    .where((query) =>
      query
        .whereNull('deduplicationKey')
        .orWhere('finishedAt', '<', new Date(clock.now() - DEDUPLICATION_PERIOD_MS)),
    )
    .limit(limit)
    .delete();

/**
 * Short batches hold few locks, and let a shutdown interrupt a large backlog.
 *
 * @param {(context: object, limit: number) => PromiseLike<number>} cleanBatch Resolves with its row count.
 */
function createCleanupTask(cleanBatch) {
  return {
    intervalMs: INTERVAL_MS,
    async run(context, signal) {
      let rowCount;
      do {
        rowCount = await cleanBatch(context, BATCH_SIZE);
      } while (rowCount === BATCH_SIZE && !signal?.aborted);
    },
  };
}

export const CLEANUP_TASKS = [
  deleteExpiredSessions,
  deleteExpiredSignInRequests,
  deleteExpiredRateLimits,
  deleteFinishedJobs,
  deleteUnreferencedImages,
  eraseDeletedRegistries,
].map(createCleanupTask);
