/** Stores `purchase` unless its id exists, and returns the locked row, which may be another user's. */
export async function insertOrLockPurchase(transaction, purchase) {
  await transaction('purchases').insert(purchase).onConflict('id').merge(['id']);
  return transaction('purchases').where({ id: purchase.id }).first();
}

export const updatePurchase = (transaction, id, fields) =>
  transaction('purchases').where({ id }).update(fields);
