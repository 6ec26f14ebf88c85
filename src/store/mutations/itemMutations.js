import { identity, intersection, keyBy, union } from 'es-toolkit';
import { setClaims, updateClaims } from '../claimData';
import {
  appendIfAbsent,
  getNextPosition,
  mergeItem,
  removeById,
  removeRegistry,
  updateItem,
  updateItems,
  upsertById,
} from '../snapshot';
import { getCreateBody, getUpdateBody } from './requestBodies';

const ITEM_DEFAULTS = {
  sourceUrl: null,
  imageUrl: null,
  photoId: null,
  photo: null,
  price: null,
  suggestedBudget: null,
  quantityWanted: 1,
  note: null,
  category: 'other',
  isMustHave: false,
  acceptsSecondHand: false,
  isGroupGift: false,
};

function applyItemFields(item, fields, getLocalPhoto) {
  const editedItem = { ...item, ...fields };
  if (editedItem.isGroupGift) editedItem.quantityWanted = 1;
  const losesShopImage = !editedItem.photoId && editedItem.imageUrl !== item.imageUrl;
  if (editedItem.photoId !== item.photoId || losesShopImage)
    editedItem.photo = getLocalPhoto(editedItem.photoId);
  // The status also depends on the quantity and the price.
  return updateClaims(editedItem, identity);
}

function buildItem(items, { targetId, registryId, editedAt, fields }, getLocalPhoto) {
  const item = {
    ...ITEM_DEFAULTS,
    id: targetId,
    registryId,
    position: getNextPosition(items),
    createdAt: editedAt,
  };
  return applyItemFields(setClaims(item, []), fields, getLocalPhoto);
}

/** Like the server, ignores unknown ids and leaves the unlisted items at the end. */
function sortItems(items, itemIds) {
  const itemsById = keyBy(items, (item) => item.id);
  const currentIds = items.map((item) => item.id);
  return union(intersection(itemIds, currentIds), currentIds).map((id, index) => ({
    ...itemsById[id],
    position: index + 1,
  }));
}

const applyOrder = (snapshot, { itemIds }, { targetId }) =>
  updateItems(snapshot, targetId, (items) => sortItems(items, itemIds));

const remove = (snapshot, { registryId, targetId }) =>
  updateItems(snapshot, registryId, (items) => removeById(items, targetId));

export const ITEM_MUTATIONS = {
  createItem: {
    operation: 'create',
    apply: (snapshot, mutation, getLocalPhoto) =>
      updateItems(snapshot, mutation.registryId, (items) =>
        appendIfAbsent(items, buildItem(items, mutation, getLocalPhoto)),
      ),
    send: (api, mutation) => api.items.createItem(mutation.registryId, getCreateBody(mutation)),
    merge: (snapshot, item) => updateItems(snapshot, item.registryId, (items) => upsertById(items, item)),
    remove,
  },
  updateItem: {
    operation: 'update',
    apply: (snapshot, { registryId, targetId, fields }, getLocalPhoto) =>
      updateItem(snapshot, registryId, targetId, (item) => applyItemFields(item, fields, getLocalPhoto)),
    send: (api, mutation) => api.items.updateItem(mutation.targetId, getUpdateBody(mutation)),
    merge: mergeItem,
    remove,
  },
  deleteItem: {
    operation: 'delete',
    apply: remove,
    send: (api, { targetId }) => api.items.deleteItem(targetId),
    remove,
  },
  // The order is a field of the registry, which is therefore the target.
  reorderItems: {
    operation: 'update',
    apply: (snapshot, mutation) => applyOrder(snapshot, mutation.fields, mutation),
    send: (api, mutation) => api.items.reorderItems(mutation.targetId, getUpdateBody(mutation)),
    merge: applyOrder,
    remove: (snapshot, { targetId }) => removeRegistry(snapshot, targetId),
  },
};
