import { enqueueJob } from '../jobs/jobRepository.js';
import { enqueueDueSummaries, sendDailySummary } from './dailySummary.js';
import { sendItemGivenPush } from './itemGivenPush.js';
import { listPushTargets } from './pushTokenRepository.js';

// With the runner's backoff, the last attempt comes about 2.5 hours after the first.
const MAX_PUSH_ATTEMPTS = 12;
const SUMMARY_CHECK_INTERVAL_MS = 30_000;

/** One job per device, so that a retry never repeats a push that another device has received. */
export async function enqueueItemGivenPushes({ clock, pushSender }, transaction, claim) {
  if (!pushSender) return;
  const now = clock.now();
  const targets = await listPushTargets(
    transaction,
    { registryId: claim.registryId, notifyItemGiven: true },
    now,
  );
  for (const { sessionTokenHash } of targets) {
    const payload = { claimId: claim.id, sessionTokenHash };
    await enqueueJob(transaction, { type: 'sendItemGivenPush', payload, runAt: now });
  }
}

export const NOTIFICATION_JOB_TYPES = {
  sendItemGivenPush: { run: sendItemGivenPush, maxAttempts: MAX_PUSH_ATTEMPTS },
  sendDailySummary: { run: sendDailySummary, maxAttempts: MAX_PUSH_ATTEMPTS },
};

export const NOTIFICATION_TASKS = [{ run: enqueueDueSummaries, intervalMs: SUMMARY_CHECK_INTERVAL_MS }];
