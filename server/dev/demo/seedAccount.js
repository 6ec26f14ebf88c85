import { DateTime } from 'luxon';
import { updateUser } from '../../src/account/userRepository.js';
import { findOrCreateUser } from '../../src/account/userService.js';
import { editEntry, loadChecklist } from '../../src/checklist/checklistService.js';
import { readLocalizedYaml } from '../readLocalizedYaml.js';
import { readProductsBySlug } from '../shop/catalogue.js';
import { seedRegistry } from './seedRegistry.js';

const readDemoFile = (name, locale) => readLocalizedYaml(`${import.meta.dirname}/${name}.yaml`, locale);

async function tickChecklistEntries(context, userId, countsByCategory) {
  const entries = await loadChecklist(context, userId);
  const doneEntries = Object.entries(countsByCategory).flatMap(([category, count]) =>
    entries.filter((entry) => entry.category === category).slice(0, count),
  );
  for (const { id } of doneEntries) await editEntry(context, { userId, entryId: id, edit: { done: true } });
}

/** Creates the user `email` with the data of `<accountName>.yaml`, in the language `locale`. */
export async function seedAccount(context, { accountName, email, locale }) {
  const { premiumDays, doneChecklistEntryCounts = {}, registries } = readDemoFile(accountName, locale);
  const now = context.clock.now();
  const { id: userId } = await findOrCreateUser(context.database, { email, locale, now });
  if (premiumDays) {
    const premiumUntil = DateTime.fromJSDate(now).plus({ days: premiumDays }).toJSDate();
    await updateUser(context.database, userId, { premiumUntil });
  }

  const references = {
    userId,
    productsBySlug: readProductsBySlug(locale),
    guestsByKey: readDemoFile('guests', locale),
  };
  for (const registryData of registries) await seedRegistry(context, references, registryData);
  await tickChecklistEntries(context, userId, doneChecklistEntryCounts);
}
