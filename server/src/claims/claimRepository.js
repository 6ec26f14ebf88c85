/** Returns a cancelled claim too. */
export const findClaim = (database, id) => database('claims').where({ id }).first();

const selectActiveClaims = (database, criteria) =>
  database('claims').where({ ...criteria, cancelledAt: null });

export const listActiveClaims = (database, criteria) =>
  selectActiveClaims(database, criteria).orderBy(['createdAt', 'id']);

export const insertClaim = (transaction, claim) => transaction('claims').insert(claim);

export const updateClaim = (transaction, id, fields) => transaction('claims').where({ id }).update(fields);

export const cancelClaims = (transaction, criteria, cancelledAt) =>
  selectActiveClaims(transaction, criteria).update({ cancelledAt });
