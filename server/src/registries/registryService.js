import { randomUUID } from 'node:crypto';
import { lockUser } from '../account/userRepository.js';
import { isPremium, lockActiveUser } from '../account/userService.js';
import { LIMITS } from '../common/apiSpec.js';
import { ForbiddenError } from '../common/errors.js';
import { generateToken } from '../common/tokens.js';
import { convertEmptyStringsToNull, resolveFieldEdits } from '../database/fieldEdits.js';
import { runTransaction } from '../database/runTransaction.js';
import { assertPhotoInRegistry } from '../images/photoReferences.js';
import { lockOwnedRegistry, lockOwnedRegistryOrTombstone, publishRegistryChange } from './registryAccess.js';
import {
  countActiveRegistries,
  findOwnedRegistry,
  findOwner,
  findRegistry,
  insertOwner,
  insertRegistry,
  updateOwner,
  updateRegistry,
} from './registryRepository.js';

/** `creator` must be locked, so that two requests cannot both take the last free registry. */
async function assertCanActivateRegistry(transaction, creator, now) {
  if (isPremium(creator, now)) return;
  if ((await countActiveRegistries(transaction, creator.id)) >= LIMITS.freeActiveRegistries) {
    throw new ForbiddenError(`the free tier allows ${LIMITS.freeActiveRegistries} active registry`, {
      code: 'registry_limit_reached',
    });
  }
}

async function writeRegistry(context, transaction, registryId, fields) {
  await updateRegistry(transaction, registryId, { ...fields, updatedAt: context.clock.now() });
  await publishRegistryChange(context, transaction, registryId);
}

/** Returns the stored registry on a replay. */
export function createRegistry({ database, clock }, { userId, fields: { id = randomUUID(), ...fields } }) {
  const ownership = { userId, registryId: id };
  return runTransaction(database, async (transaction) => {
    const now = clock.now();
    const user = await lockActiveUser(transaction, userId);
    if (await findRegistry(transaction, { id })) return lockOwnedRegistry(transaction, ownership);

    await assertCanActivateRegistry(transaction, user, now);
    await insertRegistry(transaction, {
      ...convertEmptyStringsToNull(fields),
      id,
      creatorId: userId,
      shareSlug: generateToken(),
      createdAt: now,
      updatedAt: now,
    });
    await insertOwner(transaction, ownership);
    return findOwnedRegistry(transaction, ownership);
  });
}

// The limit is the creator's, whichever owner unarchives.
async function lockCreator(transaction, registryId) {
  const registry = await findRegistry(transaction, { id: registryId });
  return registry && lockUser(transaction, registry.creatorId);
}

export function editRegistry(context, { userId, registryId, edit: { hideClaims, ...edit } }) {
  const ownership = { userId, registryId };
  return runTransaction(context.database, async (transaction) => {
    const now = context.clock.now();
    const creator = edit.status === 'active' && (await lockCreator(transaction, registryId));
    const registry = await lockOwnedRegistry(transaction, ownership);

    const fields = resolveFieldEdits(registry, edit, now);
    if (fields.status === 'active' && registry.status !== 'active') {
      await assertCanActivateRegistry(transaction, creator, now);
    }
    if (fields.birthPhotoId) {
      await assertPhotoInRegistry(transaction, {
        registryId,
        photoId: fields.birthPhotoId,
        field: 'birthPhotoId',
      });
    }
    await writeRegistry(context, transaction, registryId, fields);

    if (hideClaims !== undefined) {
      const owner = await findOwner(transaction, ownership);
      const ownerFields = resolveFieldEdits(owner, { hideClaims, editedAt: edit.editedAt }, now);
      await updateOwner(transaction, ownership, ownerFields);
    }
    return findOwnedRegistry(transaction, ownership);
  });
}

export function regenerateLink(context, ownership) {
  return runTransaction(context.database, async (transaction) => {
    const registry = await lockOwnedRegistry(transaction, ownership);
    await writeRegistry(context, transaction, registry.id, { shareSlug: generateToken() });
    return findOwnedRegistry(transaction, ownership);
  });
}

export function deleteRegistry(context, ownership) {
  return runTransaction(context.database, async (transaction) => {
    const registry = await lockOwnedRegistryOrTombstone(transaction, ownership);
    if (registry.deletedAt) return;
    await writeRegistry(context, transaction, registry.id, { deletedAt: context.clock.now() });
  });
}
