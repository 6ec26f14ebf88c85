import { attempt } from 'es-toolkit';
import { DateTime } from 'luxon';

const DURATION_BY_OFFER_ID = new Map([
  ['monthly', { months: 1 }],
  ['yearly', { years: 1 }],
]);

/**
 * Accepts what the app's fake Billing sends: JSON text with `purchaseId`, `offerId` and `purchasedAt`.
 *
 * @type {import('../src/billing/billingService.js').ReceiptVerifier}
 */
export const fakeReceiptVerifier = {
  async verify(receipt) {
    const [, fields] = attempt(() => JSON.parse(receipt));
    const { purchaseId, offerId, purchasedAt } = fields ?? {};
    const duration = DURATION_BY_OFFER_ID.get(offerId);
    const purchaseTime = DateTime.fromISO(String(purchasedAt), { zone: 'utc' });
    const isValidId = typeof purchaseId === 'string' && /^\S{1,255}$/.test(purchaseId);
    if (!isValidId || !duration || !purchaseTime.isValid) return null;
    return { purchaseId, expiresAt: purchaseTime.plus(duration).toJSDate() };
  },
};
