import { updateUser } from '../account/userRepository.js';
import { lockActiveUser } from '../account/userService.js';
import { BadRequestError, ConflictError } from '../common/errors.js';
import { runTransaction } from '../database/runTransaction.js';
import { insertOrLockPurchase, updatePurchase } from './purchaseRepository.js';

/**
 * @typedef {object} ReceiptVerifier
 * @property {(receipt: string) => Promise<{ purchaseId: string, expiresAt: Date } | null>} verify
 *   Resolves to null for a receipt that the store rejects. `purchaseId` stays the same across renewals.
 */

/** Binds the receipt's purchase to the user, and extends `premiumUntil` to its expiry. Returns the user. */
export async function redeemReceipt({ database, receiptVerifier }, { userId, receipt }) {
  const verifiedPurchase = await receiptVerifier?.verify(receipt);
  if (!verifiedPurchase)
    throw new BadRequestError('receipt could not be verified', { code: 'invalid_receipt' });
  const { purchaseId, expiresAt } = verifiedPurchase;

  return runTransaction(database, async (transaction) => {
    const user = await lockActiveUser(transaction, userId);
    const purchase = await insertOrLockPurchase(transaction, { id: purchaseId, userId, expiresAt });
    if (purchase.userId !== userId) {
      throw new ConflictError('receipt belongs to another account', { code: 'receipt_in_use' });
    }
    if (expiresAt > purchase.expiresAt) await updatePurchase(transaction, purchaseId, { expiresAt });

    if (user.premiumUntil !== null && user.premiumUntil >= expiresAt) return user;
    await updateUser(transaction, userId, { premiumUntil: expiresAt });
    return { ...user, premiumUntil: expiresAt };
  });
}
