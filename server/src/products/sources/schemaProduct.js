import { maxBy, uniq } from 'es-toolkit';
import { cleanName, cleanTitle } from '../productName.js';
import { computeSimilarity, toPlainText } from '../text.js';
import { computeUrlScore, readOffers } from './schemaOffers.js';
import { getNodes, getText, hasType, toList } from './schemaValues.js';

const PRODUCT_TYPE = /^(Product(Group|Model)?|IndividualProduct|SomeProducts|Book)$/i;
// Other properties, such as `isRelatedTo` and `itemListElement`, lead to other products.
const CONTAINER_PROPERTIES = ['@graph', 'mainEntity', 'about', 'object'];
const MIN_SIMILARITY = 0.3;

function collectProducts(node) {
  if (hasType(node, PRODUCT_TYPE)) return [node];
  return [
    ...getNodes(node.itemOffered).map((product) => ({ offers: node, ...product })),
    ...CONTAINER_PROPERTIES.flatMap((property) => getNodes(node[property])).flatMap(collectProducts),
  ];
}

const isVariantOf = (product, group) =>
  getNodes(product.isVariantOf).some((node) => node['@id'] && getText(node['@id']) === getText(group['@id']));

/** Returns the products that may be the page's own, best match first. */
function rankProducts(products, page) {
  const pageNames = [page.getHeading()?.text ?? [], page.titles].flat();
  const candidates = products.map((product) => {
    const name = toPlainText(getText(product.name) ?? '');
    const similarity = Math.max(0, ...pageNames.map((pageName) => computeSimilarity(name, pageName)));
    const nodes = [product, ...getNodes(product.offers)];
    const urlScore = Math.max(...nodes.map((node) => computeUrlScore(node, page)));
    return { product, name, similarity, urlScore, score: similarity + urlScore };
  });
  const best = maxBy(candidates, ({ score }) => score);
  if (!best) return [];

  const isOnlyProduct = uniq(candidates.map(({ name }) => name).filter(Boolean)).length <= 1;
  const linksElsewhere = best.urlScore === 0 && Boolean(getText(best.product.url)) && pageNames.length > 0;
  const isMainProduct =
    best.urlScore > 0 || best.similarity >= MIN_SIMILARITY || (isOnlyProduct && !linksElsewhere);
  if (!isMainProduct) return [];

  // Review widgets repeat the product in a node of their own, and some shops give each size a node.
  return candidates
    .filter(({ product, name }) => isOnlyProduct || name === best.name || isVariantOf(product, best.product))
    .toSorted((first, second) => second.score - first.score)
    .map(({ product }) => product);
}

const getImageUrls = ({ image }) =>
  toList(image).map((entry) => getText(entry?.contentUrl ?? entry?.url ?? entry));

function readName(nodes, page) {
  const name = getText(nodes.map((node) => node.name));
  if (!name) return undefined;
  // Search engine plug-ins copy the page's title into the product's name.
  return toPlainText(name) === page.documentTitle ? cleanTitle(name, page) : cleanName(name, page);
}

/**
 * Reads the page's own product from schema.org nodes, which come from JSON-LD or from microdata.
 *
 * @returns {import('../extractProductInfo.js').SourceResult}
 */
export function readSchemaProduct(rootNodes, page) {
  const products = rankProducts(rootNodes.flatMap(collectProducts), page);
  const offersByProduct = products.map((product) => readOffers(product, page));
  const selectedVariant = offersByProduct[0]?.selectedVariant;
  const nodes = selectedVariant ? [selectedVariant, ...products] : products;
  return {
    name: readName(nodes, page),
    imageUrls: [...nodes, ...getNodes(products[0]?.hasVariant)].flatMap(getImageUrls),
    prices: offersByProduct.flatMap(({ prices }) => prices),
    isSelectedByUrl: Boolean(selectedVariant),
  };
}
