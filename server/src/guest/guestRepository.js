/** Each registry, archived or not, has its creator's `ownerLocale`. */
export const listRegistriesBySlug = (database, slugs) =>
  database('registries')
    .join('users', 'users.id', 'registries.creatorId')
    .whereIn('shareSlug', slugs)
    .whereNull('deletedAt')
    .select('registries.*', 'users.locale as ownerLocale');

export const listRegistryStates = (database, registryIds) =>
  database('registries')
    .whereIn('id', registryIds)
    .select('id', 'version', 'shareSlug', 'status', 'deletedAt');

/** Oldest first. Includes cancelled claims and claims on deleted items. */
export async function listGuestClaims(database, { registryId, guestTokenHashes }) {
  if (guestTokenHashes.length === 0) return [];
  return database('claims')
    .join('items', 'items.id', 'claims.itemId')
    .where('claims.registryId', registryId)
    .whereIn('guestTokenHash', guestTokenHashes)
    .select('claims.*', 'items.name as itemName', 'items.category', 'items.currency')
    .orderBy(['claims.createdAt', 'claims.id']);
}
