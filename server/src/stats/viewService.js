import { Duration } from 'luxon';
import { computeHmac } from '../common/tokens.js';
import { runTransaction } from '../database/runTransaction.js';
import { lockActiveRegistryBySlug } from '../registries/registryAccess.js';
import { findLastViewTime, insertViews } from './viewRepository.js';

const MIN_VIEW_INTERVAL_MS = Duration.fromObject({ hours: 1 }).toMillis();

/** Stores a view unless this visitor's last one is under an hour old. The lock serializes simultaneous tabs. */
export function recordView({ database, clock, config }, { slug, visitorId }) {
  return runTransaction(database, async (transaction) => {
    const { id: registryId } = await lockActiveRegistryBySlug(transaction, slug);
    const viewedAt = clock.now();
    // Differs per registry, so that stored rows cannot match a visitor across registries.
    const visitorHash = computeHmac(config.secretKey, 'visitor', registryId, visitorId);

    const lastViewTime = await findLastViewTime(transaction, { registryId, visitorHash });
    if (lastViewTime && viewedAt - lastViewTime < MIN_VIEW_INTERVAL_MS) return;
    await insertViews(transaction, [{ registryId, visitorHash, viewedAt, isFirstView: !lastViewTime }]);
  });
}
