import { ConflictError, GoneError, NotFoundError } from '../common/errors.js';
import {
  findOwnedRegistry,
  findRegistry,
  incrementRegistryVersion,
  lockRegistry,
} from './registryRepository.js';

const SLUG_PATTERN = /^[\w-]{22}$/;

export const isSlug = (value) => SLUG_PATTERN.test(value);

export const createInvalidLinkError = () =>
  new NotFoundError('slug is unknown or was replaced', { code: 'invalid_link' });

/** Throws NotFoundError for a deleted registry and for another user's. */
export async function getOwnedRegistry(database, { userId, registryId }) {
  const registry = await findOwnedRegistry(database, { userId, registryId });
  if (!registry || registry.deletedAt) throw new NotFoundError(`registry ${registryId} not found`);
  return registry;
}

/** Locks the registry, then checks membership. Returns a deleted registry too. */
export async function lockOwnedRegistryOrTombstone(transaction, { userId, registryId }) {
  await lockRegistry(transaction, registryId);
  const registry = await findOwnedRegistry(transaction, { userId, registryId });
  if (!registry) throw new NotFoundError('resource not found');
  return registry;
}

/** Every write by an owner starts here. Throws NotFoundError for a non-owner and GoneError for a tombstone. */
export async function lockOwnedRegistry(transaction, { userId, registryId }) {
  const registry = await lockOwnedRegistryOrTombstone(transaction, { userId, registryId });
  if (registry.deletedAt) throw new GoneError(`registry ${registryId} is deleted`);
  return registry;
}

/** Every write by a guest starts here. */
export async function lockActiveRegistryBySlug(transaction, slug) {
  // Locking by primary key, as owners do, avoids a deadlock between the slug index and the row.
  const candidate = isSlug(slug) && (await findRegistry(transaction, { shareSlug: slug }));
  const registry = candidate && (await lockRegistry(transaction, candidate.id));
  if (!registry || registry.deletedAt || registry.shareSlug !== slug) throw createInvalidLinkError();
  if (registry.status !== 'active')
    throw new ConflictError('registry is archived', { code: 'registry_closed' });
  return registry;
}

/** Call it in each transaction whose write guests can see. It invalidates cached pages and wakes the streams. */
export async function publishRegistryChange({ events }, transaction, registryId) {
  await incrementRegistryVersion(transaction, registryId);
  // A rollback rejects this promise, and the transaction's caller handles that error.
  transaction.executionPromise.then(
    () => events.emit('registryChange', registryId),
    () => {},
  );
}
