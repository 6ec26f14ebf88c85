import { randomUUID } from 'node:crypto';
import { intersection, pick, union } from 'es-toolkit';
import { LIMITS } from '../common/apiSpec.js';
import { DEFAULT_CURRENCY } from '../common/currency.js';
import { ConflictError, GoneError, NotFoundError } from '../common/errors.js';
import { convertEmptyStringsToNull, resolveFieldEdits } from '../database/fieldEdits.js';
import { runTransaction } from '../database/runTransaction.js';
import { enqueueImageCopy } from '../images/imageJobs.js';
import { assertPhotoInRegistry } from '../images/photoReferences.js';
import {
  lockOwnedRegistry,
  lockOwnedRegistryOrTombstone,
  publishRegistryChange,
} from '../registries/registryAccess.js';
import { updateRegistry } from '../registries/registryRepository.js';
import {
  findItem,
  findNewestItem,
  getItemTotals,
  insertItem,
  listItemIds,
  updateItem,
  updateItemPositions,
} from './itemRepository.js';
import { assertAmountsInRange, assertGroupGiftEditable } from './itemRules.js';

async function getItemOrTombstone(transaction, itemId) {
  const item = await findItem(transaction, itemId);
  if (!item) throw new NotFoundError('resource not found');
  return item;
}

/** Locks the item's registry, then reads the item again, since it may have changed before the lock. */
export async function lockOwnedItem(transaction, { userId, itemId }) {
  const { registryId } = await getItemOrTombstone(transaction, itemId);
  const registry = await lockOwnedRegistry(transaction, { userId, registryId });
  const item = await findItem(transaction, itemId);
  if (item.deletedAt) throw new GoneError(`item ${itemId} is deleted`);
  return { registry, item };
}

/** Checks `fields` as they would apply to `item`, and returns the columns to write. */
async function prepareItemColumns(transaction, { item, fields, now }) {
  const editedItem = { ...item, ...fields };
  assertAmountsInRange(pick(editedItem, ['price', 'suggestedBudget']), editedItem.currency);
  if (fields.photoId) {
    await assertPhotoInRegistry(transaction, {
      registryId: item.registryId,
      photoId: fields.photoId,
      field: 'photoId',
    });
  }

  const columns = { ...fields };
  if (editedItem.isGroupGift) columns.quantityWanted = 1;
  if (editedItem.imageUrl !== item.imageUrl) {
    columns.copiedImageId = null;
    if (editedItem.imageUrl) await enqueueImageCopy(transaction, { itemId: item.id, now });
  }
  return columns;
}

/** Returns the stored item on a replay. */
export function createItem(context, { userId, registryId, fields: { id = randomUUID(), ...fields } }) {
  return runTransaction(context.database, async (transaction) => {
    const now = context.clock.now();
    const registry = await lockOwnedRegistry(transaction, { userId, registryId });
    if (await findItem(transaction, id)) return lockOwnedItem(transaction, { userId, itemId: id });

    const { itemCount, maxPosition } = await getItemTotals(transaction, registryId);
    if (itemCount >= LIMITS.maxItemsPerRegistry) {
      throw new ConflictError(`a registry holds at most ${LIMITS.maxItemsPerRegistry} items`, {
        code: 'item_limit_reached',
      });
    }

    const currency =
      fields.currency ?? (await findNewestItem(transaction, registryId))?.currency ?? DEFAULT_CURRENCY;
    const item = { id, registryId, currency, position: (maxPosition ?? 0) + 1, createdAt: now };
    const columns = await prepareItemColumns(transaction, {
      item,
      fields: convertEmptyStringsToNull(fields),
      now,
    });
    await insertItem(transaction, { ...item, ...columns });
    await publishRegistryChange(context, transaction, registryId);
    return { registry, item: await findItem(transaction, id) };
  });
}

export function editItem(context, { userId, itemId, edit }) {
  return runTransaction(context.database, async (transaction) => {
    const now = context.clock.now();
    const { registry, item } = await lockOwnedItem(transaction, { userId, itemId });
    const fields = resolveFieldEdits(item, edit, now);
    await assertGroupGiftEditable(transaction, { registry, item, editedItem: { ...item, ...fields } });

    const columns = await prepareItemColumns(transaction, { item, fields, now });
    await updateItem(transaction, itemId, columns);
    await publishRegistryChange(context, transaction, registry.id);
    return { registry, item: { ...item, ...columns } };
  });
}

export function deleteItem(context, { userId, itemId }) {
  return runTransaction(context.database, async (transaction) => {
    const { registryId, deletedAt } = await getItemOrTombstone(transaction, itemId);
    await lockOwnedRegistryOrTombstone(transaction, { userId, registryId });
    if (deletedAt) return;
    await updateItem(transaction, itemId, { deletedAt: context.clock.now() });
    await publishRegistryChange(context, transaction, registryId);
  });
}

/** The order competes as one field of the registry. Returns the stored order. */
export function reorderItems(context, { userId, registryId, edit }) {
  return runTransaction(context.database, async (transaction) => {
    const registry = await lockOwnedRegistry(transaction, { userId, registryId });
    const storedIds = await listItemIds(transaction, registryId);
    const { itemIds, fieldEditTimes } = resolveFieldEdits(registry, edit, context.clock.now());
    if (!itemIds || storedIds.length === 0) return storedIds;

    const orderedIds = union(intersection(itemIds, storedIds), storedIds);
    await updateItemPositions(transaction, orderedIds);
    await updateRegistry(transaction, registryId, { fieldEditTimes });
    await publishRegistryChange(context, transaction, registryId);
    return orderedIds;
  });
}
