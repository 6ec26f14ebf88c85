/** Includes deleted registries. In id order, which is the order of their locks. */
export async function listOwnedRegistryIds(database, userId) {
  const owners = await database('registryOwners')
    .where({ userId })
    .orderBy('registryId')
    .select('registryId');
  return owners.map((owner) => owner.registryId);
}

/** Push tokens cascade with their sessions. */
export const deleteUserSessions = (transaction, userId) => transaction('sessions').where({ userId }).delete();

/** Foreign keys cascade to the user's checklist, purchases and created registries, with all their content. */
export const deleteUser = (transaction, id) => transaction('users').where({ id }).delete();
