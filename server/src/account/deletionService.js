import { uniq } from 'es-toolkit';
import { Duration } from 'luxon';
import { deleteSignInRequest } from '../auth/authRepository.js';
import { runTransaction } from '../database/runTransaction.js';
import { deleteInvitations } from '../invitations/invitationRepository.js';
import { deleteJob, enqueueJob } from '../jobs/jobRepository.js';
import { publishRegistryChange } from '../registries/registryAccess.js';
import { deleteOwner, listOwners, lockRegistry, updateRegistry } from '../registries/registryRepository.js';
import { deleteUser, deleteUserSessions, listOwnedRegistryIds } from './deletionRepository.js';
import { lockUser, updateUser } from './userRepository.js';
import { lockActiveUser } from './userService.js';

const PURGE_DELAY_MS = Duration.fromObject({ hours: 24 }).toMillis();

const getPurgeJobKey = (userId) => `purgeAccount:${userId}`;

/** Passing a registry on writes a foreign key to its other owner, so that user's lock comes first too. */
async function lockUserAndCoOwners(transaction, userId) {
  const owners = await listOwners(transaction, await listOwnedRegistryIds(transaction, userId));
  for (const id of uniq([userId, ...owners.map((owner) => owner.id)]).sort()) {
    await lockUser(transaction, id);
  }
  return lockActiveUser(transaction, userId);
}

/** Passes the registry to its other owner, or deletes it if there is none. */
async function releaseRegistry(context, transaction, { userId, registryId }) {
  const registry = await lockRegistry(transaction, registryId);
  const owners = await listOwners(transaction, [registryId]);
  const otherOwner = owners.find((owner) => owner.id !== userId);
  if (otherOwner) {
    // The purge would otherwise cascade to this registry through `creatorId`.
    await updateRegistry(transaction, registryId, { creatorId: otherOwner.id });
    await deleteOwner(transaction, { registryId, userId });
  } else {
    await updateRegistry(transaction, registryId, { deletedAt: registry.deletedAt ?? context.clock.now() });
  }
  await publishRegistryChange(context, transaction, registryId);
}

async function deleteAddressRows(transaction, email) {
  await deleteInvitations(transaction, { email });
  await deleteSignInRequest(transaction, email);
}

/** Blocks the account, ends its sessions and links, and schedules its purge. */
export function deleteAccount(context, userId) {
  return runTransaction(context.database, async (transaction) => {
    const now = context.clock.now();
    const user = await lockUserAndCoOwners(transaction, userId);
    await updateUser(transaction, userId, { deletionRequestedAt: now });
    for (const registryId of await listOwnedRegistryIds(transaction, userId)) {
      await releaseRegistry(context, transaction, { userId, registryId });
    }
    await deleteUserSessions(transaction, userId);
    await deleteAddressRows(transaction, user.email);
    await enqueueJob(transaction, {
      type: 'purgeAccount',
      payload: { userId },
      deduplicationKey: getPurgeJobKey(userId),
      runAt: new Date(now.getTime() + PURGE_DELAY_MS),
    });
  });
}

export function purgeAccount({ database }, { userId }) {
  return runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user?.deletionRequestedAt) return;
    await deleteUser(transaction, userId);
    // The address can have received an invitation or a sign-in code since the account was blocked.
    await deleteAddressRows(transaction, user.email);
    // This job's row is the last one that holds the user's id.
    await deleteJob(transaction, getPurgeJobKey(userId));
  });
}
