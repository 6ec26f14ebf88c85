import { purgeAccount } from './deletionService.js';

// The user was promised the purge, so it is retried until it succeeds.
export const PURGE_JOB_TYPES = { purgeAccount: { run: purgeAccount, maxAttempts: Infinity } };
