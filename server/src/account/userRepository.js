export const findUser = (database, criteria) => database('users').where(criteria).first();

export const lockUser = (transaction, id) => findUser(transaction, { id }).forUpdate();

export async function listPremiumTimeZones(database, now) {
  const users = await database('users').where('premiumUntil', '>', now).distinct('timeZone');
  return users.map((user) => user.timeZone);
}

export const insertUser = (transaction, user) => transaction('users').insert(user);

export const updateUser = (transaction, id, fields) => transaction('users').where({ id }).update(fields);
