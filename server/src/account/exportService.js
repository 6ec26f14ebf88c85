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
  return {
    // The slug lets its holder claim gifts and read the delivery details, and an export can be forwarded.
    ...omit(await loadRegistryResource(context, registry), ['shareSlug', 'shareUrl']),
    // The export is the one response that ignores "keep the surprise". The app warns of it.
    items: await loadItemResources(context, { ...registry, hideClaims: false }),
    views: await listViewCountsByUtcDate(context.database, registry.id),
  };
}

/** Returns all of the user's data, without tokens, hashes or slugs. */
export async function exportAccount(context, user) {
  const { database, clock } = context;
  const registries = [];
  for (const registry of await listOwnedRegistries(database, user.id)) {
    registries.push(await exportRegistry(context, registry));
  }
  const entries = await loadChecklist(context, user.id);
  return {
    exportedAt: clock.now().toISOString(),
    user: serializeUser(context, user),
    registries,
    checklist: entries.map((entry) => serializeChecklistEntry(entry, user.locale)),
    invitations: await listInvitationsTo(database, user.email),
    purchases: await listPurchases(database, user.id),
    devices: await listDevices(database, user.id),
  };
}
