import { isEmptyObject, isEqual, isNotNil, maxBy, pickBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { addCoupledFields, getChangedFields, normalizeFields } from './editedFields';
import { getPhotoFileName } from './mutations/photoMutations';
import { appendMutation } from './queue';
import { findById, findItem } from './snapshot';

const DEFAULT_CURRENCY = 'EUR';

/** The currency of the registry's newest item. */
export const getDefaultCurrency = (registry) =>
  maxBy(registry?.items ?? [], (item) => Date.parse(item.createdAt))?.currency ?? DEFAULT_CURRENCY;

/** The actions that queue a mutation. Each takes effect in the store before it returns, online or not. */
export function createEditActions({ replica, syncEngine, clock, fileStore }) {
  const getState = replica.store.getState;
  const getRegistry = (registryId) => findById(getState().registries, registryId);
  const getItem = (registryId, itemId) => findItem(getState(), registryId, itemId);
  const getEntry = (entryId) => findById(getState().checklist, entryId);

  function enqueue({ fields = {}, subjectName = null, ...target }) {
    // An edit made with a wrong device clock may still be pending, and this one must win over it.
    const pendingTimes = replica.getQueue().pending.map((mutation) => Date.parse(mutation.editedAt));
    const editedAt = new Date(clock.createEditTime(Math.max(0, ...pendingTimes))).toISOString();
    const mutation = { id: randomUUID(), ...target, fields, editedAt, subjectName };
    syncEngine.changeQueue((queue) => appendMutation(queue, mutation));
  }

  function enqueueCreate(mutation) {
    const targetId = randomUUID();
    enqueue({ ...mutation, targetId, fields: pickBy(mutation.fields, isNotNil) });
    return targetId;
  }

  function enqueueUpdate(mutation) {
    if (!isEmptyObject(mutation.fields)) enqueue(mutation);
  }

  return {
    createRegistry(values) {
      const fields = normalizeFields('RegistryCreate', values);
      return enqueueCreate({ type: 'createRegistry', fields, subjectName: fields.title });
    },

    updateRegistry(registryId, changes) {
      const registry = getRegistry(registryId);
      const fields = getChangedFields('RegistryUpdate', registry, changes);
      enqueueUpdate({ type: 'updateRegistry', targetId: registryId, fields, subjectName: registry?.title });
    },

    deleteRegistry(registryId) {
      enqueue({ type: 'deleteRegistry', targetId: registryId, subjectName: getRegistry(registryId)?.title });
    },

    createItem(registryId, values) {
      const fields = normalizeFields('ItemCreate', values);
      fields.currency ??= getDefaultCurrency(getRegistry(registryId));
      return enqueueCreate({ type: 'createItem', registryId, fields, subjectName: fields.name });
    },

    updateItem(registryId, itemId, changes) {
      const item = getItem(registryId, itemId);
      const fields = addCoupledFields(item, getChangedFields('ItemUpdate', item, changes));
      enqueueUpdate({ type: 'updateItem', registryId, targetId: itemId, fields, subjectName: item?.name });
    },

    deleteItem(registryId, itemId) {
      enqueue({
        type: 'deleteItem',
        registryId,
        targetId: itemId,
        subjectName: getItem(registryId, itemId)?.name,
      });
    },

    reorderItems(registryId, itemIds) {
      const registry = getRegistry(registryId);
      if (
        isEqual(
          itemIds,
          registry?.items.map((item) => item.id),
        )
      )
        return;
      enqueue({
        type: 'reorderItems',
        targetId: registryId,
        fields: { itemIds },
        subjectName: registry?.title,
      });
    },

    /** Copies the JPEG at `sourceUri` and queues its upload. Returns the id to set as `photoId` or `birthPhotoId`. */
    async addPhoto(registryId, sourceUri) {
      const photoId = randomUUID();
      await fileStore.saveFile(sourceUri, getPhotoFileName(photoId));
      replica.commit({
        updateQueue: (queue) => ({ ...queue, localPhotoIds: [...queue.localPhotoIds, photoId] }),
      });
      enqueue({
        type: 'uploadPhoto',
        registryId,
        targetId: photoId,
        subjectName: getRegistry(registryId)?.title,
      });
      return photoId;
    },

    recordGift(registryId, itemId, values) {
      const fields = normalizeFields('GiftRecord', values);
      const subjectName = getItem(registryId, itemId)?.name;
      return enqueueCreate({ type: 'recordGift', registryId, itemId, fields, subjectName });
    },

    updateClaim(registryId, claimId, changes) {
      const item = getRegistry(registryId)?.items.find(({ claims }) => findById(claims, claimId));
      const fields = getChangedFields('ClaimUpdate', findById(item?.claims, claimId), changes);
      enqueueUpdate({
        type: 'updateClaim',
        registryId,
        itemId: item?.id,
        targetId: claimId,
        fields,
        subjectName: item?.name,
      });
    },

    createChecklistEntry(values) {
      const fields = normalizeFields('ChecklistEntryCreate', values);
      return enqueueCreate({ type: 'createChecklistEntry', fields, subjectName: fields.label });
    },

    updateChecklistEntry(entryId, changes) {
      const entry = getEntry(entryId);
      const fields = getChangedFields('ChecklistEntryUpdate', entry, changes);
      enqueueUpdate({ type: 'updateChecklistEntry', targetId: entryId, fields, subjectName: entry?.label });
    },

    deleteChecklistEntry(entryId) {
      enqueue({ type: 'deleteChecklistEntry', targetId: entryId, subjectName: getEntry(entryId)?.label });
    },

    updateAccount(changes) {
      const { user } = getState();
      enqueueUpdate({
        type: 'updateAccount',
        targetId: user.id,
        fields: getChangedFields('AccountUpdate', user, changes),
      });
    },
  };
}
