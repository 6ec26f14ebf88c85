import { randomUUID } from 'node:crypto';
import { lockActiveUser } from '../account/userService.js';
import { BadRequestError, ConflictError, NotFoundError } from '../common/errors.js';
import { runTransaction } from '../database/runTransaction.js';
import { isMailOutage } from '../mail/createMailer.js';
import { getOwnedRegistry, lockOwnedRegistry } from '../registries/registryAccess.js';
import {
  deleteOwner,
  findOwnedRegistry,
  insertOwner,
  listOwners,
  lockRegistry,
} from '../registries/registryRepository.js';
import { sendInvitationMail } from './invitationMail.js';
import { deleteInvitations, findInvitation, insertInvitation } from './invitationRepository.js';

const INVITATIONS_PER_USER = { name: 'invitationsPerUser', maxCount: 20, windowSeconds: 86_400 };
const INVITATIONS_PER_ADDRESS = { name: 'invitationsPerAddress', maxCount: 10, windowSeconds: 86_400 };

async function findCoOwner(database, registry) {
  const owners = await listOwners(database, [registry.id]);
  return owners.find((owner) => owner.id !== registry.creatorId);
}

async function assertNoCoOwner(database, registry) {
  if (await findCoOwner(database, registry)) {
    throw new ConflictError(`registry ${registry.id} already has two owners`, { code: 'co_owner_exists' });
  }
}

/** Replaces a pending invitation. The e-mail goes first, so that an SMTP failure changes nothing. */
export async function inviteCoOwner(context, { inviter, registryId, email }) {
  const { database, clock, rateLimiter } = context;
  const ownership = { userId: inviter.id, registryId };
  const registry = await getOwnedRegistry(database, ownership);
  if (email === inviter.email) {
    throw new BadRequestError('email is the address of the inviter', {
      code: 'self_invitation',
      field: 'email',
    });
  }
  await assertNoCoOwner(database, registry);
  await rateLimiter.consume(INVITATIONS_PER_USER, inviter.id);
  await rateLimiter.consume(INVITATIONS_PER_ADDRESS, email);
  try {
    await sendInvitationMail(context, { inviter, registry, email });
  } catch (error) {
    if (isMailOutage(error)) await rateLimiter.refund(INVITATIONS_PER_ADDRESS, email);
    throw error;
  }

  return runTransaction(database, async (transaction) => {
    await assertNoCoOwner(transaction, await lockOwnedRegistry(transaction, ownership));
    await deleteInvitations(transaction, { registryId });
    await insertInvitation(transaction, { id: randomUUID(), registryId, email, createdAt: clock.now() });
    return findOwnedRegistry(transaction, ownership);
  });
}

export function revokeInvitation({ database }, ownership) {
  return runTransaction(database, async (transaction) => {
    await lockOwnedRegistry(transaction, ownership);
    await deleteInvitations(transaction, { registryId: ownership.registryId });
    return findOwnedRegistry(transaction, ownership);
  });
}

/** Deletes an invitation to the user's address, and returns the id of its registry, which stays locked. */
async function consumeInvitation(transaction, { userId, invitationId }) {
  const { email } = await lockActiveUser(transaction, userId);
  const invitation = await findInvitation(transaction, { id: invitationId, email });
  const registry = invitation && (await lockRegistry(transaction, invitation.registryId));
  // No row is deleted if the invitation was revoked or replaced before the lock.
  const isPending =
    registry && !registry.deletedAt && (await deleteInvitations(transaction, { id: invitationId })) > 0;
  if (!isPending) throw new NotFoundError(`invitation ${invitationId} not found`);
  return registry.id;
}

export function acceptInvitation({ database }, reference) {
  return runTransaction(database, async (transaction) => {
    const ownership = {
      userId: reference.userId,
      registryId: await consumeInvitation(transaction, reference),
    };
    await insertOwner(transaction, ownership);
    return findOwnedRegistry(transaction, ownership);
  });
}

export async function declineInvitation({ database }, reference) {
  await runTransaction(database, (transaction) => consumeInvitation(transaction, reference));
}

/** Serves both the creator who removes the co-owner and the co-owner who leaves. */
export function removeCoOwner({ database }, ownership) {
  return runTransaction(database, async (transaction) => {
    const registry = await lockOwnedRegistry(transaction, ownership);
    const coOwner = await findCoOwner(transaction, registry);
    if (coOwner) await deleteOwner(transaction, { registryId: registry.id, userId: coOwner.id });
  });
}
