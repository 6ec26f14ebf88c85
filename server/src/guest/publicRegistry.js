import { compact, groupBy, pick, uniq } from 'es-toolkit';
import { listActiveClaims } from '../claims/claimRepository.js';
import { getItemImageId, serializePhoto } from '../images/photoSerializer.js';
import { computeItemProgress } from '../items/itemProgress.js';
import { listItems } from '../items/itemRepository.js';
import { createBoundedCache } from './boundedCache.js';

const MAX_CACHED_ITEM_COUNT = 10_000;

const REGISTRY_FIELDS = ['version', 'title', 'welcome', 'dueDate', 'birthDate'];
const ITEM_FIELDS = [
  'id',
  'name',
  'sourceUrl',
  'price',
  'currency',
  'suggestedBudget',
  'note',
  'category',
  'quantityWanted',
];

function toPublicItem(registry, item, claims) {
  return {
    ...pick(item, ITEM_FIELDS),
    ...computeItemProgress(item, claims),
    imageId: getItemImageId(item),
    isMustHave: Boolean(item.isMustHave),
    acceptsSecondHand: Boolean(item.acceptsSecondHand),
    isGroupGift: Boolean(item.isGroupGift),
    giverNames: registry.showGiverNames ? uniq(compact(claims.map((claim) => claim.giverName))) : undefined,
  };
}

async function readPublicRegistry(database, registry) {
  const [items, claims] = await Promise.all([
    listItems(database, registry.id),
    listActiveClaims(database, { registryId: registry.id }),
  ]);
  const claimsByItemId = groupBy(claims, (claim) => claim.itemId);
  return {
    ...pick(registry, REGISTRY_FIELDS),
    babyName: registry.showBabyName ? registry.babyName : undefined,
    // Parents may prepare the announcement before they publish it.
    birthMessage: registry.birthDate ? registry.birthMessage : null,
    birthImageId: registry.birthDate ? registry.birthPhotoId : null,
    items: items.map((item) => toPublicItem(registry, item, claimsByItemId[item.id] ?? [])),
  };
}

/** Returns a function that loads all that anyone with the link may see. Pages, JSON and previews start from it. */
export function createPublicRegistryLoader(database) {
  const getOrCompute = createBoundedCache({
    maxSize: MAX_CACHED_ITEM_COUNT,
    getSize: ({ items }) => items.length + 1,
  });
  return (registry) =>
    getOrCompute(`${registry.id}:${registry.version}`, () => readPublicRegistry(database, registry));
}

/** The `PublicRegistry` schema. */
export function serializePublicRegistry({ publicUrl }, { birthImageId, items, ...fields }) {
  return {
    ...fields,
    birthPhoto: serializePhoto(publicUrl, birthImageId),
    items: items.map(({ imageId, remainingQuantity, remainingAmount, ...item }) => ({
      ...item,
      photo: serializePhoto(publicUrl, imageId),
    })),
  };
}
