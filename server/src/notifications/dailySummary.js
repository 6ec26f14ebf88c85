import { uniq } from 'es-toolkit';
import { DateTime, Duration } from 'luxon';
import { listPremiumTimeZones, lockUser, updateUser } from '../account/userRepository.js';
import { getTranslator } from '../common/translations.js';
import { runTransaction } from '../database/runTransaction.js';
import { enqueueJob } from '../jobs/jobRepository.js';
import { countViews } from '../stats/viewRepository.js';
import { deliverPush } from './deliverPush.js';
import { listPushTargets } from './pushTokenRepository.js';

const SUMMARY_HOUR = 19;
const FIRST_SUMMARY_PERIOD_MS = Duration.fromObject({ days: 1 }).toMillis();

const listSummaryTargets = (database, criteria, now) =>
  listPushTargets(database, { ...criteria, notifyDailySummary: true }, now);

/** The start of the local day whose summary is due. Undefined before 19:00. */
function getDueDayStart(timeZone, now) {
  const localNow = DateTime.fromJSDate(now, { zone: timeZone });
  return localNow.hour >= SUMMARY_HOUR ? localNow.startOf('day').toJSDate() : undefined;
}

/** Due from 19:00 until local midnight, once per local date, so that an outage at 19:00 only delays it. */
function isSummaryDue({ timeZone, lastSummaryAt }, now) {
  const dayStart = getDueDayStart(timeZone, now);
  return dayStart !== undefined && (lastSummaryAt === null || lastSummaryAt < dayStart);
}

/** Applies `isSummaryDue` in SQL, so that a check does not load every paid user. */
async function listDueUserIds(database, timeZone, now) {
  const dayStart = getDueDayStart(timeZone, now);
  if (!dayStart) return [];
  const targets = await listSummaryTargets(database, { timeZone }, now).where((query) =>
    query.whereNull('lastSummaryAt').orWhere('lastSummaryAt', '<', dayStart),
  );
  return uniq(targets.map((target) => target.userId));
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
      const viewCount = await countViews(transaction, registryId, period);
      if (viewCount === 0) continue;
      const payload = { registryId, sessionTokenHash, viewCount };
      await enqueueJob(transaction, { type: 'sendDailySummary', payload, runAt: now });
    }
  });
}

export async function enqueueDueSummaries({ database, clock, pushSender }, signal) {
  if (!pushSender) return;
  const now = clock.now();
  for (const timeZone of await listPremiumTimeZones(database, now)) {
    for (const userId of await listDueUserIds(database, timeZone, now)) {
      if (signal?.aborted) return;
      await enqueueUserSummaries(database, userId, now);
    }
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
