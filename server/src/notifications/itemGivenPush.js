import { findClaim } from '../claims/claimRepository.js';
import { getTranslator } from '../common/translations.js';
import { findItem } from '../items/itemRepository.js';
import { deliverPush } from './deliverPush.js';
import { listPushTargets } from './pushTokenRepository.js';

function createContent({ locale, registryId, registryTitle, hideClaims }, { claim, item }) {
  const t = getTranslator(locale, 'push');
  const title = t('itemGiven.title', { registryTitle });
  const data = { type: 'itemGiven', registryId };
  if (hideClaims) return { title, body: t('itemGiven.surprise'), data };

  const bodyKey = item.isGroupGift ? 'itemGiven.pledge' : 'itemGiven.gift';
  const body = t(bodyKey, { itemName: item.name, giverName: claim.giverName });
  return { title, body, data: { ...data, itemId: item.id } };
}

/** Reads everything again, since the claim, the tier or a setting may have changed while the job waited. */
export async function sendItemGivenPush(context, { claimId, sessionTokenHash }) {
  const { database, clock } = context;
  const claim = await findClaim(database, claimId);
  if (!claim || claim.cancelledAt) return;

  const item = await findItem(database, claim.itemId);
  const criteria = { sessionTokenHash, registryId: claim.registryId, notifyItemGiven: true };
  const [target] = await listPushTargets(database, criteria, clock.now());
  if (target && !item.deletedAt) await deliverPush(context, target, createContent(target, { claim, item }));
}
