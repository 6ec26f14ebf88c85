/** Returns a deleted entry too. */
export const findEntry = (database, id) => database('checklistEntries').where({ id }).first();

const selectEntries = (database, userId) => database('checklistEntries').where({ userId, deletedAt: null });

export const listEntries = (database, userId) => selectEntries(database, userId).orderBy('position');

/** Includes deleted entries. */
export const listStoredDefaults = (database, userId) =>
  database('checklistEntries').where({ userId }).whereNotNull('templateKey').select('templateKey');

export const getEntryTotals = (transaction, userId) =>
  selectEntries(transaction, userId).count({ entryCount: '*' }).max({ maxPosition: 'position' }).first();

export const insertEntries = (transaction, entries) => transaction('checklistEntries').insert(entries);

export const updateEntry = (transaction, id, fields) =>
  transaction('checklistEntries').where({ id }).update(fields);
