import { uniq } from 'es-toolkit';
import { DateTime, Duration } from 'luxon';
import { lockUser, updateUser } from '../account/userRepository.js';
import { getTranslator } from '../common/translations.js';
import { runTransaction } from '../database/runTransaction.js';
import { enqueueJob } from '../jobs/jobRepository.js';
import { countViewsPerInterval } from '../stats/viewRepository.js';
import { deliverPush } from './deliverPush.js';
import { listPushTargets } from './pushTokenRepository.js';

const SUMMARY_HOUR = 19;
const FIRST_SUMMARY_PERIOD_MS = Duration.fromObject({ days: 1 }).toMillis();

const listSummaryTargets = (database, criteria, now) =>
  listPushTargets(database, { ...criteria, notifyDailySummary: true }, now);

/** Due from 19:00 until local midnight, once per local date, so that an outage at 19:00 only delays it. */
function isSummaryDue({ timeZone, lastSummaryAt }, now) {
  const localNow = DateTime.fromJSDate(now, { zone: timeZone });
  if (localNow.hour < SUMMARY_HOUR) return false;
  return lastSummaryAt === null || lastSummaryAt < localNow.startOf('day').toJSDate();
}

/** `lastSummaryAt` moves under the user's lock and with the jobs, so that only one process enqueues them. */
function enqueueUserSummaries(database, userId, now) {
  return runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user || !isSummaryDue(user, now)) return;
    await updateUser(transaction, userId, { lastSummaryAt: now });

    const period = { start: user.lastSummaryAt ?? new Date(now - FIRST_SUMMARY_PERIOD_MS), end: now };
    const targets = await listSummaryTargets(transaction, { 'users.id': userId }, now);
    for (const { registryId, sessionTokenHash } of targets) {
      const [viewCount] = await countViewsPerInterval(transaction, registryId, [period]);
      if (viewCount === 0) continue;
      const payload = { registryId, sessionTokenHash, viewCount };
      await enqueueJob(transaction, { type: 'sendDailySummary', payload, runAt: now });
    }
  });
}

export async function enqueueDueSummaries({ database, clock, pushSender }) {
  if (!pushSender) return;
  const now = clock.now();
  const targets = await listSummaryTargets(database, {}, now);
  const dueTargets = targets.filter((target) => isSummaryDue(target, now));
  for (const userId of uniq(dueTargets.map((target) => target.userId))) {
    await enqueueUserSummaries(database, userId, now);
  }
}

export async function sendDailySummary(context, { registryId, sessionTokenHash, viewCount }) {
  const [target] = await listSummaryTargets(
    context.database,
    { registryId, sessionTokenHash },
    context.clock.now(),
  );
  if (!target) return;

  const t = getTranslator(target.locale, 'push');
  await deliverPush(context, target, {
    title: target.registryTitle,
    body: t('dailySummary.body', { count: viewCount }),
    data: { type: 'dailySummary', registryId },
  });
}
