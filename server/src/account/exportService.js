import { omit } from 'es-toolkit';
import { serializeChecklistEntry } from '../checklist/checklistSerializer.js';
import { loadChecklist } from '../checklist/checklistService.js';
import { listInvitationsTo } from '../invitations/invitationRepository.js';
import { loadItemResources } from '../items/itemSerializer.js';
import { listOwnedRegistries } from '../registries/registryRepository.js';
import { loadRegistryResource } from '../registries/registrySerializer.js';
import { listDevices, listPurchases, listViewCountsByUtcDate } from './exportRepository.js';
import { serializeUser } from './userSerializer.js';

async function exportRegistry(context, registry) {
  const [resource, items, views] = await Promise.all([
    loadRegistryResource(context, registry),
    // The export is the one response that ignores "keep the surprise". The app warns of it.
    loadItemResources(context, { ...registry, hideClaims: false }),
    listViewCountsByUtcDate(context.database, registry.id),
  ]);
  // The slug lets its holder claim gifts and read the delivery details, and an export can be forwarded.
  return { ...omit(resource, ['shareSlug', 'shareUrl']), items, views };
}

/** One registry at a time, so that an account with many does not take the whole connection pool. */
async function exportRegistries(context, userId) {
  const registries = [];
  for (const registry of await listOwnedRegistries(context.database, userId)) {
    registries.push(await exportRegistry(context, registry));
  }
  return registries;
}

/** Returns all of the user's data, without tokens, hashes or slugs. */
export async function exportAccount(context, user) {
  const { database, clock } = context;
  const [registries, entries, invitations, purchases, devices] = await Promise.all([
    exportRegistries(context, user.id),
    loadChecklist(context, user.id),
    listInvitationsTo(database, user.email),
    listPurchases(database, user.id),
    listDevices(database, user.id),
  ]);
  return {
    exportedAt: clock.now().toISOString(),
    user: serializeUser(context, user),
    registries,
    checklist: entries.map((entry) => serializeChecklistEntry(entry, user.locale)),
    invitations,
    purchases,
    devices,
  };
}
