/**
 * @typedef {object} ProductInfo
 * @property {string} url
 * @property {string | null} name
 * @property {string | null} imageUrl
 * @property {number | null} price In minor units, from product metadata only.
 * @property {string | null} currency The currency of `price`.
 * @property {Price | null} priceCandidate A price found elsewhere on the page, when `price` is null.
 */

/** @typedef {{ price: number, currency: string | null }} Price In minor units. */

/** @returns {ProductInfo} */
export const createEmptyProductInfo = (url) => ({
  url,
  name: null,
  imageUrl: null,
  price: null,
  currency: null,
  priceCandidate: null,
});
