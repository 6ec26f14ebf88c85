import { groupBy } from 'es-toolkit';
import { listActiveClaims } from '../claims/claimRepository.js';
import { serializeOwnerClaim } from '../claims/claimSerializer.js';
import { getItemImageId, serializePhoto } from '../images/photoSerializer.js';
import { computeItemProgress } from './itemProgress.js';
import { listItems } from './itemRepository.js';

function serializeItemFields(config, item) {
  return {
    id: item.id,
    registryId: item.registryId,
    name: item.name,
    sourceUrl: item.sourceUrl,
    imageUrl: item.imageUrl,
    photoId: item.photoId,
    photo: serializePhoto(config.publicUrl, getItemImageId(item)),
    price: item.price,
    currency: item.currency,
    suggestedBudget: item.suggestedBudget,
    quantityWanted: item.quantityWanted,
    note: item.note,
    category: item.category,
    position: item.position,
    isMustHave: Boolean(item.isMustHave),
    acceptsSecondHand: Boolean(item.acceptsSecondHand),
    isGroupGift: Boolean(item.isGroupGift),
    createdAt: item.createdAt.toISOString(),
  };
}

function serializeClaimData(item, claims) {
  const { status, quantityGiven, amountPledged } = computeItemProgress(item, claims);
  return { status, quantityGiven, amountPledged, claims: claims.map(serializeOwnerClaim) };
}

/** The only place that adds claim data to an owner's items. With `hideClaims` it never reads the claims. */
async function serializeItems({ config, database }, { registry, items, claimCriteria }) {
  if (registry.hideClaims) return items.map((item) => serializeItemFields(config, item));

  const claimsByItemId = groupBy(await listActiveClaims(database, claimCriteria), (claim) => claim.itemId);
  return items.map((item) =>
    Object.assign(serializeItemFields(config, item), serializeClaimData(item, claimsByItemId[item.id] ?? [])),
  );
}

/** `registry` is a row of `findOwnedRegistry`, which carries the requesting owner's `hideClaims`. */
export async function loadItemResources(context, registry) {
  const items = await listItems(context.database, registry.id);
  return serializeItems(context, { registry, items, claimCriteria: { registryId: registry.id } });
}

export async function loadItemResource(context, { registry, item }) {
  const [resource] = await serializeItems(context, {
    registry,
    items: [item],
    claimCriteria: { itemId: item.id },
  });
  return resource;
}
