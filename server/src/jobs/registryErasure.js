import { Duration } from 'luxon';
import { runTransaction } from '../database/runTransaction.js';
import { updateRegistry } from '../registries/registryRepository.js';

const ERASURE_DELAY_MS = Duration.fromObject({ hours: 24 }).toMillis();

const CONTENT_TABLES = ['claims', 'images', 'invitations', 'viewCounts', 'viewEvents'];

const BLANK_REGISTRY = {
  title: '',
  babyName: null,
  dueDate: null,
  welcome: null,
  deliveryDetails: null,
  paymentInstructions: null,
  birthDate: null,
  birthMessage: null,
  birthPhotoId: null,
  fieldEditTimes: null,
};

const BLANK_ITEM = {
  name: '',
  sourceUrl: null,
  imageUrl: null,
  copiedImageId: null,
  photoId: null,
  price: null,
  suggestedBudget: null,
  note: null,
  fieldEditTimes: null,
};

/** The registry, its owners and its items stay as blank tombstones, so that a late offline edit gets 410. */
async function eraseRegistry(transaction, { id: registryId, deletedAt }) {
  await updateRegistry(transaction, registryId, { ...BLANK_REGISTRY, isErased: true });
  await transaction('items')
    .where({ registryId })
    .update({ ...BLANK_ITEM, deletedAt });
  for (const tableName of CONTENT_TABLES) {
    await transaction(tableName).where({ registryId }).delete();
  }
}

/** Erases the content of registries deleted more than 24 hours ago, and returns their number. */
export async function eraseDeletedRegistries({ database, clock }, limit) {
  const registries = await database('registries')
    .where({ isErased: false })
    .where('deletedAt', '<', new Date(clock.now() - ERASURE_DELAY_MS))
    .limit(limit)
    .select('id', 'deletedAt');
  for (const registry of registries) {
    await runTransaction(database, (transaction) => eraseRegistry(transaction, registry));
  }
  return registries.length;
}
