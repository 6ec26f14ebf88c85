/**
 * @typedef {{ id: string, period: 'month' | 'year', price: number, currency: string }} Offer `price` is in minor units.
 *
 * @typedef {object} Billing A receipt is opaque text that only the server verifies.
 * @property {() => Promise<Offer[]>} getOffers
 * @property {(offerId: string) => Promise<string | null>} purchase The receipt, or null if the user cancelled.
 * @property {() => Promise<string | null>} restore Asks the store for an earlier purchase, and may prompt the user.
 * @property {() => Promise<string | null>} entitlement The receipt of the current subscription, without a prompt.
 */

/**
 * No store is wired in, so nothing is on sale. docs/paid-tier.md says what a store release replaces this with.
 *
 * @returns {Billing}
 */
export const createBilling = () => ({
  getOffers: async () => [],
  async purchase(offerId) {
    throw new Error(`offer ${offerId} is not on sale`);
  },
  restore: async () => null,
  entitlement: async () => null,
});
