export async function findLastViewTime(database, { registryId, visitorHash }) {
  const view = await database('viewEvents')
    .where({ registryId, visitorHash })
    .orderBy('viewedAt', 'desc')
    .first('viewedAt');
  return view?.viewedAt;
}

export const insertViews = (database, views) => database('viewEvents').insert(views);

export async function getViewTotals(database, registryId) {
  const { totalViews, uniqueVisitors } = await database('viewEvents')
    .where({ registryId })
    .count({ totalViews: '*' })
    .sum({ uniqueVisitors: 'isFirstView' })
    .first();
  // SUM returns a decimal string, or NULL without rows.
  return { totalViews, uniqueVisitors: Number(uniqueVisitors) };
}

/**
 * Returns one count per interval, in one query.
 *
 * @param {{ start: Date, end: Date }[]} intervals Each includes `start` and excludes `end`.
 */
export async function countViewsPerInterval(database, registryId, intervals) {
  const counts = await database.first(
    intervals.map(({ start, end }, index) =>
      database('viewEvents')
        .where({ registryId })
        .where('viewedAt', '>=', start)
        .where('viewedAt', '<', end)
        .count()
        .as(`interval${index}`),
    ),
  );
  return intervals.map((_interval, index) => counts[`interval${index}`]);
}
