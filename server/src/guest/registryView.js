import { groupBy } from 'es-toolkit';
import QRCode from 'qrcode';
import { getShareUrl } from '../registries/registrySerializer.js';
import { formatPageUrl, listBudgetRanges, matchesFilters, QUERY_VALUES, sortItems } from './itemFilters.js';
import { getRegistryPath } from './pageRenderer.js';

/** A filter is offered if some item can match it, or if it is on and the guest must be able to turn it off. */
function listFilterOptions(items, query) {
  const isOffered = (name, value) =>
    query[name] === value || items.some((item) => matchesFilters(item, { [name]: value }));
  return {
    budgetRanges: listBudgetRanges(items),
    categories: QUERY_VALUES.category.filter((category) => isOffered('category', category)),
    toggles: ['available', ...['mustHave', 'secondHand'].filter((name) => isOffered(name, '1'))],
    sorts: QUERY_VALUES.sort,
  };
}

/** The data of `registry.eta`. With no `ownClaims` it holds nothing about the requesting guest. */
export async function createRegistryView(context, registry, { query, ownClaims, ...variant }) {
  const { items, ...publicRegistry } = await context.loadPublicRegistry(registry);
  const registryPath = getRegistryPath(registry);
  const shareUrl = getShareUrl(context.config, registry.shareSlug);
  const ownClaimsByItemId = groupBy(ownClaims, (claim) => claim.itemId);

  // Cards that the filters exclude are hidden, not omitted, so that a live update can keep one on screen.
  const cards = sortItems(items, query.sort).map((item) => ({
    item,
    isVisible: matchesFilters(item, query),
    ownClaims: ownClaimsByItemId[item.id] ?? [],
  }));

  return {
    ...variant,
    registry: publicRegistry,
    registryPath,
    shareUrl,
    qrCodeSvg: await QRCode.toString(shareUrl, { type: 'svg', margin: 0 }),
    query,
    getPageUrl: (changes) => formatPageUrl(registryPath, { ...query, ...changes }),
    countingUrl: formatPageUrl(`${registryPath}/counting`, query),
    unfilteredUrl: formatPageUrl(registryPath, { sort: query.sort, preview: query.preview }),
    filterOptions: listFilterOptions(items, query),
    cards,
    visibleCount: cards.filter((card) => card.isVisible).length,
    givenCount: items.filter((item) => item.status === 'given').length,
    ownClaimCount: ownClaims.length,
  };
}
