/** Replaces the address's previous request, so only the newest code and link work. */
export const upsertSignInRequest = (database, signInRequest) =>
  database('signInRequests').insert(signInRequest).onConflict('email').merge();

export const lockSignInRequest = (transaction, criteria) =>
  transaction('signInRequests').where(criteria).first().forUpdate();

export const incrementAttemptCount = (transaction, email) =>
  transaction('signInRequests').where({ email }).increment('attemptCount');

export const deleteSignInRequest = (transaction, email) =>
  transaction('signInRequests').where({ email }).delete();

export const insertSession = (transaction, session) => transaction('sessions').insert(session);

/** Returns the user's columns and the session's `lastUsedAt`. */
export const findSessionUser = (database, { tokenHash, usedAfter }) =>
  database('sessions')
    .join('users', 'users.id', 'sessions.userId')
    .where({ tokenHash, deletionRequestedAt: null })
    .where('lastUsedAt', '>', usedAfter)
    .first('users.*', 'sessions.lastUsedAt');

export const touchSession = (database, { tokenHash, lastUsedAt }) =>
  database('sessions').where({ tokenHash }).update({ lastUsedAt });

export const deleteSession = (database, tokenHash) => database('sessions').where({ tokenHash }).delete();
