import { orderBy } from 'es-toolkit';
import { readMetadataPrice } from '../prices/readPrice.js';
import { getNodes, getText, toList } from './schemaValues.js';

const OTHER_PRICE_TYPE = /List|Strikethrough|MSRP|SRP|MinimumAdvertised|Invoice|Installment|Downpayment/i;
const SAME_PATH_SCORE = 1;
// For a shared query parameter or SKU, which names a variant more precisely than a path does.
const IDENTIFIER_SCORE = 2;
const UNAVAILABLE = /OutOfStock|SoldOut|Discontinued/i;

/** False for a crossed-out price, an instalment, a members' price, a price per kilogram or a delivery charge. */
const isSellingPrice = (specification) =>
  !OTHER_PRICE_TYPE.test(
    `${getText(specification.priceType)} ${getText(specification.priceComponentType)}`,
  ) &&
  !/Delivery/.test(getText(specification['@type']) ?? '') &&
  !specification.validForMemberTier;

function readOfferPrice(offer, page) {
  const specifications = getNodes(offer.priceSpecification).filter(isSellingPrice);
  const totalSpecifications = specifications.filter(({ referenceQuantity }) => !referenceQuantity);
  const nodes = [offer, ...totalSpecifications, ...specifications];
  return nodes
    .flatMap((node) =>
      toList([node.price, node.lowPrice, node.minPrice]).map((value) => {
        const currencyText = getText([node, ...nodes].map(({ priceCurrency }) => priceCurrency));
        return readMetadataPrice({ value, currencyText }, page);
      }),
    )
    .find(Boolean);
}

/**
 * A product without `offers` may carry the price itself. An `AggregateOffer` comes before its own offers, so that
 * `lowPrice` applies unless the URL selects one.
 */
const listOffers = (product) =>
  getNodes(product.offers ?? product).flatMap((offer) => [
    offer,
    ...getNodes(offer.offers).map((nestedOffer) => ({ priceCurrency: offer.priceCurrency, ...nestedOffer })),
  ]);

/** How specifically the page's URL names `node`: by its path, its query parameters and its SKU. */
export function computeUrlScore(node, { url: pageUrl, baseUrl }) {
  const reference = getText(node.url) ?? getText(node['@id']);
  const nodeUrl = reference && URL.parse(reference, baseUrl);
  const parameters = nodeUrl ? [...nodeUrl.searchParams] : [];
  const sharedParameters = parameters.filter(([key, value]) => pageUrl.searchParams.get(key) === value);
  const pageTokens = [...pageUrl.searchParams.values(), ...pageUrl.pathname.split(/[/.]/)];
  const hasSku = toList(node.sku).some((sku) => sku && pageTokens.includes(String(sku)));
  const pathScore = nodeUrl?.pathname === pageUrl.pathname ? SAME_PATH_SCORE : 0;
  return pathScore + IDENTIFIER_SCORE * (sharedParameters.length + Number(hasSku));
}

/** WooCommerce publishes the price before tax where the shop enters prices that way. */
const excludesTax = (offer) =>
  getNodes(offer.priceSpecification).some(
    ({ valueAddedTaxIncluded }) => String(valueAddedTaxIncluded) === 'false',
  );

function toOfferCandidate({ product, variant, offer }, page) {
  const price = readOfferPrice(offer, page);
  const variantScore = variant === product ? SAME_PATH_SCORE : computeUrlScore(variant, page);
  return {
    variant,
    price: price && { ...price, excludesTax: excludesTax(offer) },
    urlScore: Math.max(variantScore, computeUrlScore(offer, page)),
    isAvailable: !UNAVAILABLE.test(getText(offer.availability) ?? ''),
    hasLocalCurrency: price?.currency === page.countryCurrency,
  };
}

/**
 * Returns the prices of `product` and its variants. If the URL selects some, it returns only those, and their
 * variant. Offers in stock come first, as they do on the page.
 */
export function readOffers(product, page) {
  const offers = [product, ...getNodes(product.hasVariant)]
    .flatMap((variant) =>
      listOffers(variant).map((offer) => toOfferCandidate({ product, variant, offer }, page)),
    )
    .filter(({ price }) => price);
  const rankedOffers = orderBy(offers, ['urlScore', 'isAvailable', 'hasLocalCurrency'], ['desc']);
  const [bestOffer] = rankedOffers;
  const bestOffers = rankedOffers.filter(({ urlScore }) => urlScore === bestOffer.urlScore);
  const isSelectedByUrl =
    bestOffers.length < offers.length &&
    (bestOffer.variant !== product || bestOffer.urlScore > SAME_PATH_SCORE);
  return {
    prices: (isSelectedByUrl ? bestOffers : rankedOffers).map(({ price }) => price),
    selectedVariant: isSelectedByUrl ? bestOffer.variant : undefined,
  };
}
