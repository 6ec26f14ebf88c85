import { pick } from 'es-toolkit';
import { appendIfAbsent, mergeRegistry, removeRegistry, updateRegistry, upsertRegistry } from '../snapshot';
import { getCreateBody, getUpdateBody } from './requestBodies';

const REGISTRY_DEFAULTS = {
  invitedEmail: null,
  babyName: null,
  dueDate: null,
  welcome: null,
  shareSlug: null,
  shareUrl: null,
  showGiverNames: false,
  showBabyName: false,
  hideClaims: false,
  status: 'active',
  deliveryDetails: null,
  paymentInstructions: null,
  birthDate: null,
  birthMessage: null,
  birthPhotoId: null,
  birthPhoto: null,
  items: [],
};

function buildRegistry(user, mutation) {
  return {
    ...REGISTRY_DEFAULTS,
    ...getCreateBody(mutation),
    creatorId: user.id,
    ownerIds: [user.id],
    owners: [pick(user, ['id', 'email', 'displayName'])],
    createdAt: mutation.editedAt,
    updatedAt: mutation.editedAt,
  };
}

function applyRegistryFields(registry, fields, getLocalPhoto) {
  const editedRegistry = { ...registry, ...fields };
  if (editedRegistry.birthPhotoId !== registry.birthPhotoId) {
    editedRegistry.birthPhoto = getLocalPhoto(editedRegistry.birthPhotoId);
  }
  return editedRegistry;
}

const remove = (snapshot, { targetId }) => removeRegistry(snapshot, targetId);

export const REGISTRY_MUTATIONS = {
  createRegistry: {
    operation: 'create',
    apply: (snapshot, mutation) => ({
      ...snapshot,
      registries: appendIfAbsent(snapshot.registries, buildRegistry(snapshot.user, mutation)),
    }),
    send: (api, mutation) => api.registries.createRegistry(getCreateBody(mutation)),
    merge: upsertRegistry,
    remove,
  },
  updateRegistry: {
    operation: 'update',
    apply: (snapshot, { targetId, fields }, getLocalPhoto) =>
      updateRegistry(snapshot, targetId, (registry) => applyRegistryFields(registry, fields, getLocalPhoto)),
    send: (api, mutation) => api.registries.updateRegistry(mutation.targetId, getUpdateBody(mutation)),
    merge: mergeRegistry,
    remove,
  },
  deleteRegistry: {
    operation: 'delete',
    apply: remove,
    send: (api, { targetId }) => api.registries.deleteRegistry(targetId),
    remove,
  },
};
