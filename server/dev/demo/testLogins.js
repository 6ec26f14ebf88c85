import { findUser } from '../../src/account/userRepository.js';
import { listOwnedRegistries } from '../../src/registries/registryRepository.js';
import { getShareUrl } from '../../src/registries/registrySerializer.js';
import { seedAccount } from './seedAccount.js';

const ACCOUNT_NAMES = ['new', 'free', 'paid'];

const getTestEmail = (accountName) => `${accountName}@nidelle.example`;

export const TEST_EMAILS = ACCOUNT_NAMES.map(getTestEmail);

/** Creates each test login that does not exist. One that was deleted in the app starts afresh. */
export async function seedTestLogins(context) {
  await context.database('users').whereIn('email', TEST_EMAILS).whereNotNull('deletionRequestedAt').delete();
  for (const accountName of ACCOUNT_NAMES) {
    const email = getTestEmail(accountName);
    if (await findUser(context.database, { email })) continue;
    await seedAccount(context, { accountName, email, locale: 'en' });
  }
}

/** The share link of the paid login's oldest active registry, if it still has one. */
export async function findDemoGuestUrl({ database, config }) {
  const user = await findUser(database, { email: getTestEmail('paid') });
  const registries = await listOwnedRegistries(database, user.id);
  const registry = registries.find(({ status }) => status === 'active');
  return registry && getShareUrl(config, registry.shareSlug);
}
