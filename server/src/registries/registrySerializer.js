import { serializePhoto } from '../images/photoSerializer.js';
import { listOwners } from './registryRepository.js';

export const getShareUrl = (config, slug) => `${config.publicUrl}/public/${slug}`;

function serializeRegistry(config, registry, allOwners) {
  const owners = allOwners
    .filter((owner) => owner.registryId === registry.id)
    .map(({ id, email, displayName }) => ({ id, email, displayName }))
    .sort((owner) => (owner.id === registry.creatorId ? -1 : 1));
  return {
    id: registry.id,
    creatorId: registry.creatorId,
    ownerIds: owners.map((owner) => owner.id),
    owners,
    invitedEmail: registry.invitedEmail,
    title: registry.title,
    babyName: registry.babyName,
    dueDate: registry.dueDate,
    welcome: registry.welcome,
    shareSlug: registry.shareSlug,
    shareUrl: getShareUrl(config, registry.shareSlug),
    showGiverNames: Boolean(registry.showGiverNames),
    showBabyName: Boolean(registry.showBabyName),
    hideClaims: Boolean(registry.hideClaims),
    status: registry.status,
    deliveryDetails: registry.deliveryDetails,
    paymentInstructions: registry.paymentInstructions,
    birthDate: registry.birthDate,
    birthMessage: registry.birthMessage,
    birthPhotoId: registry.birthPhotoId,
    birthPhoto: serializePhoto(config.publicUrl, registry.birthPhotoId),
    createdAt: registry.createdAt.toISOString(),
    updatedAt: registry.updatedAt.toISOString(),
  };
}

/** Serializes rows of `findOwnedRegistry` or `listOwnedRegistries`, with their owners, the creator first. */
export async function loadRegistryResources({ config, database }, registries) {
  const owners = await listOwners(
    database,
    registries.map((registry) => registry.id),
  );
  return registries.map((registry) => serializeRegistry(config, registry, owners));
}

export async function loadRegistryResource(context, registry) {
  const [resource] = await loadRegistryResources(context, [registry]);
  return resource;
}
