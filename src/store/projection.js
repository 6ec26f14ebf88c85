import { hasClaimData, removeClaimData } from './claimData';
import { getDefinition } from './mutations/mutationDefinitions';
import { getPhotoFileName } from './mutations/photoMutations';

function projectRegistry(registry) {
  return {
    ...(registry.hideClaims ? removeClaimData(registry) : registry),
    hasClaimData: hasClaimData(registry),
  };
}

const localizeEntry = (entry, locale) => (entry.labels ? { ...entry, label: entry.labels[locale] } : entry);

/** Returns what screens show: `snapshot` with the queue's pending mutations applied in order. */
export function projectSnapshot(snapshot, queue, fileStore) {
  function getLocalPhoto(photoId) {
    if (!queue.localPhotoIds.includes(photoId)) return null;
    const uri = fileStore.getUri(getPhotoFileName(photoId));
    return { cardUrl: uri, detailUrl: uri };
  }

  const projection = queue.pending.reduce(
    (result, mutation) => getDefinition(mutation).apply(result, mutation, getLocalPhoto),
    snapshot,
  );
  return {
    ...projection,
    registries: projection.registries.map(projectRegistry),
    checklist: projection.checklist?.map((entry) => localizeEntry(entry, projection.user.locale)) ?? null,
  };
}

/** Removes the claims of each registry whose `hideClaims` is on, or is turned on by a pending mutation. */
export function removeHiddenClaims(snapshot, queue) {
  const hiddenIds = queue.pending.filter(({ fields }) => fields.hideClaims).map(({ targetId }) => targetId);
  return {
    ...snapshot,
    registries: snapshot.registries.map((registry) =>
      registry.hideClaims || hiddenIds.includes(registry.id) ? removeClaimData(registry) : registry,
    ),
  };
}
