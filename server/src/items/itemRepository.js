/** Returns a deleted item too. */
export const findItem = (database, id) => database('items').where({ id }).first();

const selectItems = (database, registryId) => database('items').where({ registryId, deletedAt: null });

export const listItems = (database, registryId) => selectItems(database, registryId).orderBy('position');

export const listItemIds = (database, registryId) => listItems(database, registryId).pluck('id');

export const getItemTotals = (transaction, registryId) =>
  selectItems(transaction, registryId).count({ itemCount: '*' }).max({ maxPosition: 'position' }).first();

export const findNewestItem = (transaction, registryId) =>
  selectItems(transaction, registryId).orderBy('createdAt', 'desc').first();

export const insertItem = (transaction, item) => transaction('items').insert(item);

export const updateItem = (transaction, id, fields) => transaction('items').where({ id }).update(fields);

/** Numbers the items from 1, in the order of `itemIds`. */
export const updateItemPositions = (transaction, itemIds) =>
  transaction('items')
    .whereIn('id', itemIds)
    .update({ position: transaction.raw('FIELD(id, ?)', [itemIds]) });
