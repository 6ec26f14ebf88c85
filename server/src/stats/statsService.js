import { rangeRight, sumBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { isPremium } from '../account/userService.js';
import { listActiveClaims } from '../claims/claimRepository.js';
import { ForbiddenError } from '../common/errors.js';
import { listItems } from '../items/itemRepository.js';
import { getOwnedRegistry } from '../registries/registryAccess.js';
import { computeGiftStats } from './giftStats.js';
import { getViewTotals, listViewCounts } from './viewRepository.js';

const CHART_DAY_COUNT = 30;

/** The bounds are computed here because MySQL's named time zones are often not loaded. */
function listChartDays(now, timeZone) {
  const localNow = DateTime.fromJSDate(now, { zone: timeZone });
  const getDayStart = (daysAgo) => localNow.minus({ days: daysAgo }).startOf('day');
  return rangeRight(CHART_DAY_COUNT).map((daysAgo) => {
    const start = getDayStart(daysAgo);
    return { date: start.toISODate(), start: start.toJSDate(), end: getDayStart(daysAgo - 1).toJSDate() };
  });
}

function sumDayViews(day, viewCounts) {
  const [startTime, endTime] = [day.start.getTime(), day.end.getTime()];
  return sumBy(viewCounts, ({ periodStart, viewCount }) =>
    periodStart.getTime() >= startTime && periodStart.getTime() < endTime ? viewCount : 0,
  );
}

async function loadGiftStats(database, registryId) {
  const [items, claims] = await Promise.all([
    listItems(database, registryId),
    listActiveClaims(database, { registryId }),
  ]);
  return computeGiftStats(items, claims);
}

/** With the owner's `hideClaims`, it never reads the claims. */
export async function loadStats({ database, clock }, { user, registryId }) {
  const now = clock.now();
  const registry = await getOwnedRegistry(database, { userId: user.id, registryId });
  if (!isPremium(user, now))
    throw new ForbiddenError('statistics require the paid tier', { code: 'premium_required' });

  const chartDays = listChartDays(now, user.timeZone);
  const [viewCounts, viewTotals, giftStats] = await Promise.all([
    listViewCounts(database, registryId, chartDays[0].start),
    getViewTotals(database, registryId),
    registry.hideClaims ? {} : loadGiftStats(database, registryId),
  ]);
  return {
    days: chartDays.map((day) => ({ date: day.date, viewCount: sumDayViews(day, viewCounts) })),
    ...viewTotals,
    ...giftStats,
  };
}
