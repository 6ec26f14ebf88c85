import { updateClaims } from './claimData';
import {
  findById,
  mergeRegistry,
  removeById,
  removeRegistry,
  updateItems,
  updateRegistry,
  upsertRegistry,
} from './snapshot';

const removeClaims = (snapshot, registryId, shouldRemove) =>
  updateItems(snapshot, registryId, (items) =>
    items.map((item) => updateClaims(item, (claims) => claims.filter((claim) => !shouldRemove(claim)))),
  );

function removeGuestClaims(snapshot, registryId, claimId) {
  const claims = findById(snapshot.registries, registryId)?.items.flatMap((item) => item.claims ?? []);
  const guestId = findById(claims, claimId)?.guestId;
  return removeClaims(snapshot, registryId, (claim) =>
    guestId ? claim.guestId === guestId : claim.id === claimId,
  );
}

function removeCoOwner(snapshot, registryId) {
  const { user } = snapshot;
  if (findById(snapshot.registries, registryId)?.creatorId !== user.id)
    return removeRegistry(snapshot, registryId);
  return updateRegistry(snapshot, registryId, (registry) => ({
    ...registry,
    ownerIds: [user.id],
    owners: [findById(registry.owners, user.id)],
  }));
}

const removeInvitation = (snapshot, id) => ({
  ...snapshot,
  invitations: removeById(snapshot.invitations, id),
});

/** The actions that need a connection. Each rejects with an ApiError, or updates the store before it resolves. */
export function createOnlineActions({ api, replica, syncEngine }) {
  async function sendRequest(request, merge) {
    // The request may refer to something that a pending mutation creates.
    await syncEngine.flushQueue();
    try {
      const body = await request();
      replica.commitResponse({ updateSnapshot: (snapshot) => merge(snapshot, body) });
      return body;
    } catch (error) {
      if (error.status === 404 || error.status === 410) syncEngine.refresh();
      throw error;
    }
  }

  return {
    regenerateLink: (registryId) =>
      sendRequest(() => api.registries.regenerateLink(registryId), mergeRegistry),

    resetClaim: (registryId, claimId) =>
      sendRequest(
        () => api.claims.resetClaim(claimId),
        (snapshot) => removeClaims(snapshot, registryId, (claim) => claim.id === claimId),
      ),

    resetGuestClaims: (registryId, claimId) =>
      sendRequest(
        () => api.claims.resetGuestClaims(claimId),
        (snapshot) => removeGuestClaims(snapshot, registryId, claimId),
      ),

    inviteCoOwner: (registryId, email) =>
      sendRequest(() => api.invitations.inviteCoOwner(registryId, email), mergeRegistry),

    revokeInvitation: (registryId) =>
      sendRequest(() => api.invitations.revokeInvitation(registryId), mergeRegistry),

    removeCoOwner: (registryId) =>
      sendRequest(
        () => api.invitations.removeCoOwner(registryId),
        (snapshot) => removeCoOwner(snapshot, registryId),
      ),

    async acceptInvitation(id) {
      const { id: registryId } = await sendRequest(
        () => api.invitations.acceptInvitation(id),
        (snapshot, registry) => upsertRegistry(removeInvitation(snapshot, id), registry),
      );
      await syncEngine.refresh();
      return registryId;
    },

    declineInvitation: (id) =>
      sendRequest(
        () => api.invitations.declineInvitation(id),
        (snapshot) => removeInvitation(snapshot, id),
      ),

    submitReceipt: (receipt) =>
      sendRequest(
        () => api.account.submitReceipt(receipt),
        (snapshot, user) => ({ ...snapshot, user }),
      ),
  };
}
