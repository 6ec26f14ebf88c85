function selectOwnedRegistries(database, userId) {
  return database('registries')
    .join('registryOwners', 'registryOwners.registryId', 'registries.id')
    .leftJoin('invitations', 'invitations.registryId', 'registries.id')
    .where('registryOwners.userId', userId)
    .select('registries.*', 'registryOwners.hideClaims', 'invitations.email as invitedEmail');
}

/** Returns the registry, deleted or not, with that owner's `hideClaims` and the pending `invitedEmail`. */
export async function findOwnedRegistry(database, { userId, registryId }) {
  const [registry] = await selectOwnedRegistries(database, userId).where('registries.id', registryId);
  return registry;
}

export const listOwnedRegistries = (database, userId) =>
  selectOwnedRegistries(database, userId)
    .whereNull('registries.deletedAt')
    .orderBy(['registries.createdAt', 'registries.id']);

export const listOwners = (database, registryIds) =>
  database('registryOwners')
    .join('users', 'users.id', 'registryOwners.userId')
    .whereIn('registryId', registryIds)
    .select('registryId', 'users.id', 'email', 'displayName');

export const findRegistry = (database, criteria) => database('registries').where(criteria).first();

export const lockRegistry = (transaction, id) => findRegistry(transaction, { id }).forUpdate();

export async function countActiveRegistries(transaction, creatorId) {
  const { registryCount } = await transaction('registries')
    .where({ creatorId, status: 'active', deletedAt: null })
    .count({ registryCount: '*' })
    .first();
  return registryCount;
}

export const insertRegistry = (transaction, registry) => transaction('registries').insert(registry);

export const updateRegistry = (transaction, id, fields) =>
  transaction('registries').where({ id }).update(fields);

export const incrementRegistryVersion = (transaction, id) =>
  transaction('registries').where({ id }).increment('version');

export const insertOwner = (transaction, { registryId, userId }) =>
  transaction('registryOwners').insert({ registryId, userId });

export const findOwner = (transaction, { registryId, userId }) =>
  transaction('registryOwners').where({ registryId, userId }).first();

export const updateOwner = (transaction, { registryId, userId }, fields) =>
  transaction('registryOwners').where({ registryId, userId }).update(fields);

export const deleteOwner = (transaction, { registryId, userId }) =>
  transaction('registryOwners').where({ registryId, userId }).delete();
