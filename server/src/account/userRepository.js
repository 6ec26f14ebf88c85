export const findUser = (database, criteria) => database('users').where(criteria).first();

export const lockUser = (transaction, id) => findUser(transaction, { id }).forUpdate();

export const insertUser = (transaction, user) => transaction('users').insert(user);

export const updateUser = (transaction, id, fields) => transaction('users').where({ id }).update(fields);
