// The highest standard rate of value added tax, 27%, with a margin for rounding.
const MAX_TAX_FACTOR = 1.28;

/** Where the metadata lists several amounts and the URL selects none, the one that the page displays wins. */
function selectMetadataPrice(results, getDisplayedPrice) {
  const prices = results.flatMap((result) => result.prices);
  const isSelectedByUrl = results.find((result) => result.prices.length > 0)?.isSelectedByUrl;
  const isAmbiguous = !isSelectedByUrl && prices.some(({ price }) => price !== prices[0].price);
  const displayedAmount = isAmbiguous ? getDisplayedPrice()?.price : undefined;
  return prices.find(({ price }) => price === displayedAmount) ?? prices[0];
}

const isPriceWithTax = (displayedPrice, { price }) =>
  displayedPrice?.price > price && displayedPrice.price <= price * MAX_TAX_FACTOR;

/** An amount takes its currency only from a source that states the same amount. */
function findCurrency(amount, results, getDisplayedPrice) {
  const findIn = (prices) => prices.find((other) => other?.price === amount && other.currency)?.currency;
  return findIn(results.flatMap(({ prices }) => prices)) ?? findIn([getDisplayedPrice()]) ?? null;
}

/**
 * Returns `price` and `currency` from the metadata, or else the displayed price as `priceCandidate`.
 *
 * @param {import('../extractProductInfo.js').SourceResult[]} metadataResults
 * @param {() => import('../productInfo.js').Price | undefined} getDisplayedPrice Slow, so called only if needed.
 */
export function selectPriceFields(metadataResults, getDisplayedPrice) {
  const metadataPrice = selectMetadataPrice(metadataResults, getDisplayedPrice);
  if (!metadataPrice || (metadataPrice.excludesTax && isPriceWithTax(getDisplayedPrice(), metadataPrice))) {
    return { priceCandidate: getDisplayedPrice() ?? null };
  }
  const { price, currency } = metadataPrice;
  return { price, currency: currency ?? findCurrency(price, metadataResults, getDisplayedPrice) };
}
