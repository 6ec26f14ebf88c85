import { groupBy, sumBy } from 'es-toolkit';

// `view_counts` totals the views per quarter hour, so that statistics take the same time for any number of views.
// Every time zone's midnight falls on a quarter hour.
const PERIOD_MS = 15 * 60 * 1000;

const getPeriodStartTime = (view) => Math.floor(view.viewedAt / PERIOD_MS) * PERIOD_MS;

export async function findLastViewTime(database, { registryId, visitorHash }) {
  const view = await database('viewEvents')
    .where({ registryId, visitorHash })
    .orderBy('viewedAt', 'desc')
    .first('viewedAt');
  return view?.viewedAt;
}

/** @param {{ registryId: string, visitorHash: string, viewedAt: Date, isFirstView: boolean }[]} views Of one registry. */
export async function insertViews(transaction, views) {
  await transaction('viewEvents').insert(views.map(({ isFirstView, ...event }) => event));

  const counts = Object.values(groupBy(views, getPeriodStartTime)).map((periodViews) => ({
    registryId: periodViews[0].registryId,
    periodStart: new Date(getPeriodStartTime(periodViews[0])),
    viewCount: periodViews.length,
    newVisitorCount: sumBy(periodViews, (view) => Number(view.isFirstView)),
  }));
  await transaction('viewCounts')
    .insert(counts)
    .onConflict()
    .merge({
      viewCount: transaction.raw('view_count + VALUES(view_count)'),
      newVisitorCount: transaction.raw('new_visitor_count + VALUES(new_visitor_count)'),
    });
}

/** Counts from `start`, included, to `end`, excluded. */
export async function countViews(database, registryId, { start, end }) {
  const { viewCount } = await database('viewEvents')
    .where({ registryId })
    .where('viewedAt', '>=', start)
    .where('viewedAt', '<', end)
    .count({ viewCount: '*' })
    .first();
  return viewCount;
}

export async function getViewTotals(database, registryId) {
  const totals = await database('viewCounts')
    .where({ registryId })
    .sum({ totalViews: 'viewCount' })
    .sum({ uniqueVisitors: 'newVisitorCount' })
    .first();
  // SUM returns a decimal string, or NULL without rows.
  return { totalViews: Number(totals.totalViews), uniqueVisitors: Number(totals.uniqueVisitors) };
}

export const listViewCounts = (database, registryId, start) =>
  database('viewCounts')
    .where({ registryId })
    .where('periodStart', '>=', start)
    .select('periodStart', 'viewCount');
