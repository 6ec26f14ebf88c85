import { delay } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

const STORE_DELAY_MS = 400;

const OFFERS = [
  { id: 'yearly', period: 'year', price: 1999, currency: 'EUR' },
  { id: 'monthly', period: 'month', price: 299, currency: 'EUR' },
];

/**
 * A store whose next purchase ends as `purchaseOutcome` says. The dev server accepts its receipts.
 *
 * @returns {import('../../src/services/billing').Billing}
 */
export function createFakeBilling(settings) {
  let receipt = null;
  return {
    getOffers: async () => (settings.getState().purchaseOutcome === 'notOnSale' ? [] : OFFERS),
    async purchase(offerId) {
      await delay(STORE_DELAY_MS);
      const { purchaseOutcome } = settings.getState();
      if (purchaseOutcome === 'fail') throw new Error(`fake store declined offer ${offerId}`);
      if (purchaseOutcome === 'cancel') return null;
      receipt = JSON.stringify({ purchaseId: randomUUID(), offerId, purchasedAt: new Date().toISOString() });
      return receipt;
    },
    restore: async () => receipt,
    entitlement: async () => receipt,
  };
}
