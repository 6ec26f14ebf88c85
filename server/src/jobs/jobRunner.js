import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { IMAGE_JOB_TYPES } from '../images/imageJobs.js';
import { JOB_TYPES, PERIODIC_TASKS } from './jobTypes.js';
import { leaseDueJob, updateJob } from './jobRepository.js';

const WORKER_COUNT = 4;
const POLL_INTERVAL_MS = 1000;
const LEASE_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 60 * 60 * 1000;

const addMilliseconds = (date, milliseconds) => new Date(date.getTime() + milliseconds);

async function runJob(context, job) {
  const { database, clock, logger } = context;
  const { run, maxAttempts } = JOB_TYPES[job.type];
  try {
    await run(context, job.payload);
  } catch (error) {
    logger.warn({ error, jobId: job.id, type: job.type, attemptCount: job.attemptCount }, 'job failed');
    if (job.attemptCount < maxAttempts) {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (job.attemptCount - 1), MAX_RETRY_DELAY_MS);
      return updateJob(database, job.id, { runAt: addMilliseconds(clock.now(), delayMs) });
    }
  }
  return updateJob(database, job.id, { finishedAt: clock.now() });
}

/** Runs jobs one after another until none is due or `signal` aborts. */
export async function runDueJobs(context, signal, excludedTypes) {
  while (!signal?.aborted) {
    const now = context.clock.now();
    const job = await leaseDueJob(context.database, {
      now,
      leaseEnd: addMilliseconds(now, LEASE_MS),
      excludedTypes,
    });
    if (!job) return;
    await runJob(context, job);
  }
}

const createWorker = (excludedTypes) => ({
  run: (context, signal) => runDueJobs(context, signal, excludedTypes),
  intervalMs: POLL_INTERVAL_MS,
});

async function repeatUntilAborted(context, { run, intervalMs }, signal) {
  while (!signal.aborted) {
    await run(context, signal).catch((error) => context.logger.error({ error }, 'background task failed'));
    await sleep(intervalMs, undefined, { signal }).catch(() => {});
  }
}

/** `stop` resolves once the jobs in progress have finished. */
export function startJobRunner(context) {
  const tasks = [
    ...Array.from({ length: WORKER_COUNT }, () => createWorker()),
    // Shops that never answer can hold all the other workers, and must not delay a push.
    createWorker(Object.keys(IMAGE_JOB_TYPES)),
    ...PERIODIC_TASKS,
  ];
  const controller = new AbortController();
  setMaxListeners(tasks.length, controller.signal);
  const loops = tasks.map((task) => repeatUntilAborted(context, task, controller.signal));
  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
