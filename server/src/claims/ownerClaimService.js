import { randomUUID } from 'node:crypto';
import { ConflictError, GoneError, NotFoundError } from '../common/errors.js';
import { resolveFieldEdits } from '../database/fieldEdits.js';
import { runTransaction } from '../database/runTransaction.js';
import { findItem } from '../items/itemRepository.js';
import { lockOwnedItem } from '../items/itemService.js';
import { lockOwnedRegistry, publishRegistryChange } from '../registries/registryAccess.js';
import { cancelClaims, findClaim, updateClaim } from './claimRepository.js';
import { addClaim, findReplayedClaim } from './claimRules.js';

/** For an owner who hides claims, every claim id is unknown. */
async function lockOwnedClaim(transaction, { userId, claimId }) {
  const claim = await findClaim(transaction, claimId);
  const registry = claim && (await lockOwnedRegistry(transaction, { userId, registryId: claim.registryId }));
  if (!registry || registry.hideClaims) throw new NotFoundError('resource not found');
  return { registry, claim: await findClaim(transaction, claimId) };
}

/** Without `giverName`, records the item as already owned. */
export function recordGift(context, { userId, itemId, fields: { id = randomUUID(), ...fields } }) {
  return runTransaction(context.database, async (transaction) => {
    const { registry, item } = await lockOwnedItem(transaction, { userId, itemId });
    if (registry.hideClaims) {
      throw new ConflictError('recording a gift requires hideClaims to be false', { code: 'claims_hidden' });
    }
    if (!(await findReplayedClaim(transaction, { ...fields, id, itemId }))) {
      await addClaim(context, transaction, item, {
        ...fields,
        id,
        source: fields.giverName ? 'recorded' : 'owned',
      });
    }
    return { registry, item };
  });
}

export function editClaim({ database, clock }, { userId, claimId, edit }) {
  return runTransaction(database, async (transaction) => {
    const { registry, claim } = await lockOwnedClaim(transaction, { userId, claimId });
    const item = await findItem(transaction, claim.itemId);
    if (claim.cancelledAt || item.deletedAt)
      throw new GoneError(`claim ${claimId} is cancelled or its item is deleted`);

    await updateClaim(transaction, claimId, resolveFieldEdits(claim, edit, clock.now()));
    return { registry, item };
  });
}

/** With `includeSameGuest`, also cancels the registry's other claims that have this claim's guest token. */
export function resetClaim(context, { userId, claimId, includeSameGuest }) {
  return runTransaction(context.database, async (transaction) => {
    const { claim } = await lockOwnedClaim(transaction, { userId, claimId });
    const { registryId, guestTokenHash } = claim;
    const criteria = includeSameGuest && guestTokenHash ? { registryId, guestTokenHash } : { id: claimId };
    await cancelClaims(transaction, criteria, context.clock.now());
    await publishRegistryChange(context, transaction, registryId);
  });
}
