import { runTransaction } from '../database/runTransaction.js';

/** A session has one token, and a token belongs to the session that registered it last. */
export function replacePushToken(database, { token, platform, sessionTokenHash }) {
  return runTransaction(database, async (transaction) => {
    await transaction('pushTokens').where({ sessionTokenHash }).whereNot({ token }).delete();
    await transaction('pushTokens').insert({ token, platform, sessionTokenHash }).onConflict('token').merge();
  });
}

export const deletePushToken = (database, token) => database('pushTokens').where({ token }).delete();

/**
 * Returns one row per device and active registry of each owner whose paid tier is current at `now`.
 *
 * @param {object} criteria Any of `registryId`, `sessionTokenHash`, `users.id`, `timeZone` and the `notify*` settings.
 */
export function listPushTargets(database, criteria, now) {
  return database('pushTokens')
    .join('sessions', 'sessions.tokenHash', 'pushTokens.sessionTokenHash')
    .join('users', 'users.id', 'sessions.userId')
    .join('registryOwners', 'registryOwners.userId', 'users.id')
    .join('registries', 'registries.id', 'registryOwners.registryId')
    .where({ ...criteria, status: 'active', deletedAt: null, deletionRequestedAt: null })
    .where('premiumUntil', '>', now)
    .select('token', 'platform', 'sessionTokenHash')
    .select('users.id as userId', 'locale')
    .select('registryId', 'title as registryTitle', 'hideClaims');
}
