import { updateClaims } from '../claimData';
import { appendIfAbsent, mergeItem, removeById, updateById, updateItem } from '../snapshot';
import { getCreateBody, getUpdateBody } from './requestBodies';

const CLAIM_DEFAULTS = {
  guestId: null,
  giverName: null,
  message: null,
  contact: null,
  quantity: 1,
  amount: null,
  isReceived: false,
  isThanked: false,
};

function buildClaim(mutation) {
  return {
    ...CLAIM_DEFAULTS,
    ...getCreateBody(mutation),
    itemId: mutation.itemId,
    registryId: mutation.registryId,
    source: mutation.fields.giverName ? 'recorded' : 'owned',
    createdAt: mutation.editedAt,
  };
}

const updateItemClaims = (snapshot, { registryId, itemId }, update) =>
  updateItem(snapshot, registryId, itemId, (item) => updateClaims(item, update));

const remove = (snapshot, mutation) =>
  updateItemClaims(snapshot, mutation, (claims) => removeById(claims, mutation.targetId));

export const CLAIM_MUTATIONS = {
  recordGift: {
    operation: 'create',
    apply: (snapshot, mutation) =>
      updateItemClaims(snapshot, mutation, (claims) => appendIfAbsent(claims, buildClaim(mutation))),
    send: (api, mutation) => api.claims.recordGift(mutation.itemId, getCreateBody(mutation)),
    merge: mergeItem,
    remove,
  },
  updateClaim: {
    operation: 'update',
    apply: (snapshot, mutation) =>
      updateItemClaims(snapshot, mutation, (claims) =>
        updateById(claims, mutation.targetId, (claim) => ({ ...claim, ...mutation.fields })),
      ),
    send: (api, mutation) => api.claims.updateClaim(mutation.targetId, getUpdateBody(mutation)),
    merge: mergeItem,
    remove,
  },
};
