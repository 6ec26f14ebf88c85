import { maxBy } from 'es-toolkit';
import { readMetadataPrice } from '../prices/readPrice.js';
import { getNodes, getText, toList } from './schemaValues.js';

const OTHER_PRICE_TYPE = /List|Strikethrough|MSRP|SRP|MinimumAdvertised|Invoice|Installment|Downpayment/i;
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

/** An `AggregateOffer` comes before its own offers, so that `lowPrice` applies unless the URL selects one. */
const listOffers = (product) =>
  getNodes(product.offers).flatMap((offer) => [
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
  const hasSku = Boolean(node.sku) && pageTokens.includes(String(node.sku));
  return Number(nodeUrl?.pathname === pageUrl.pathname) + 2 * sharedParameters.length + 2 * Number(hasSku);
}

/**
 * Chooses among the offers of `product` and of its variants: the one that the URL selects, else the first that
 * is in stock, which is the one that shops display.
 *
 * @returns {{ variant: object, price: import('../productInfo.js').Price } | undefined}
 */
export function selectOffer(product, page) {
  const candidates = [product, ...getNodes(product.hasVariant)].flatMap((variant) =>
    listOffers(variant).map((offer) => ({ variant, offer, price: readOfferPrice(offer, page) })),
  );
  const computeScore = ({ variant, offer, price }) => {
    const variantScore = variant === product ? 1 : computeUrlScore(variant, page);
    const urlScore = Math.max(variantScore, computeUrlScore(offer, page));
    const isAvailable = !UNAVAILABLE.test(getText(offer.availability) ?? '');
    return 4 * urlScore + 2 * Number(isAvailable) + Number(price.currency === page.countryCurrency);
  };
  const selectedCandidate = maxBy(
    candidates.filter(({ price }) => price),
    computeScore,
  );
  if (!selectedCandidate) return undefined;
  const { variant, price } = selectedCandidate;
  const isSelectedByUrl = candidates.some(
    (other) => other.price && computeScore(other) + 4 <= computeScore(selectedCandidate),
  );
  return { variant: isSelectedByUrl ? variant : product, price };
}
