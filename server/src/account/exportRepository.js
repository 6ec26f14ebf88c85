export const listPurchases = (database, userId) =>
  database('purchases').where({ userId }).orderBy('expiresAt').select('id', 'expiresAt');

export const listDevices = (database, userId) =>
  database('sessions')
    .leftJoin('pushTokens', 'pushTokens.sessionTokenHash', 'sessions.tokenHash')
    .where('sessions.userId', userId)
    .orderBy('lastUsedAt')
    .select('lastUsedAt', 'platform as pushPlatform');

export const listViewCountsByUtcDate = (database, registryId) =>
  database('viewEvents')
    .where({ registryId })
    .select({ utcDate: database.raw('DATE(viewed_at)') })
    .count({ viewCount: '*' })
    .groupByRaw('DATE(viewed_at)')
    .orderByRaw('DATE(viewed_at)');
