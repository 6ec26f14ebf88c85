import { PURGE_JOB_TYPES } from '../account/purgeJobs.js';
import { IMAGE_JOB_TYPES } from '../images/imageJobs.js';
import { NOTIFICATION_JOB_TYPES, NOTIFICATION_TASKS } from '../notifications/notificationJobs.js';
import { CLEANUP_TASKS } from './cleanupTasks.js';

/**
 * A job runs at least once, so each `run` must tolerate a repeat.
 *
 * @type {Record<string, { run: (context: object, payload: object) => Promise<void>, maxAttempts: number }>}
 */
export const JOB_TYPES = { ...IMAGE_JOB_TYPES, ...NOTIFICATION_JOB_TYPES, ...PURGE_JOB_TYPES };

/**
 * Every process runs these, so each `run` must tolerate a concurrent copy of itself.
 *
 * @type {{ run: (context: object, signal?: AbortSignal) => Promise<void>, intervalMs: number }[]}
 */
export const PERIODIC_TASKS = [...NOTIFICATION_TASKS, ...CLEANUP_TASKS];
