const { randomUUID } = require('node:crypto');
const { getAccountKeys } = require('../../src/store/storage/records');
const { createOwner } = require('../../test/support/serverApi');
const { openApp, setDevSettings } = require('../support/appPreview');
const { createLongText, defineScreenshots } = require('../support/screenshots');

const OFFLINE = { isForcedOffline: true };

function createMutation(type, subjectName, properties) {
  const editedAt = new Date().toISOString();
  return { id: randomUUID(), type, targetId: randomUUID(), fields: {}, editedAt, subjectName, ...properties };
}

/** Opens the app offline, with `registry` in its cache and `pending` in its queue. */
async function openWithQueue(page, { owner, registry }, pending) {
  const keys = getAccountKeys(owner.user.id);
  const records = {
    [keys.overview]: { user: owner.user, registryIds: [registry.id], invitations: [], hasLoaded: true },
    [keys.getRegistryKey(registry.id)]: await owner.getRegistry(registry),
    [keys.queue]: {
      queue: { pending, failed: [], localPhotoIds: [] },
      clock: { offset: 0, lastEditTime: 0 },
    },
  };
  await page.addInitScript((entries) => {
    for (const [key, record] of entries) localStorage.setItem(key, JSON.stringify(record));
  }, Object.entries(records));
  await openApp(page, { owner, settings: OFFLINE });
}

defineScreenshots('sync banner', async ({ page, t, locale, capture }) => {
  const owner = await createOwner({ locale });
  const registry = await owner.createRegistry();
  const pending = ['Doudou', 'Mobile'].map((name) =>
    createMutation('createItem', name, { registryId: registry.id, fields: { name, currency: 'EUR' } }),
  );
  await openWithQueue(page, { owner, registry }, pending);
  await capture('sync-offline-pending');

  const heldRoute = new Promise((resolve) => page.route('**/items', resolve, { times: 1 }));
  await setDevSettings(page, { isForcedOffline: false });
  const route = await heldRoute;
  await page.getByText(t('sync:banner.saving', { count: 2 })).waitFor();
  await capture('sync-saving');

  await route.continue();
  await page.getByText(t('sync:banner.saved')).waitFor();
  await capture('sync-saved');

  await setDevSettings(page, OFFLINE);
  await capture('sync-offline');

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('quota exceeded');
    };
  });
  await owner.createItem(registry);
  await setDevSettings(page, { isForcedOffline: false });
  await page.getByText(t('sync:banner.storageError')).waitFor();
  await setDevSettings(page, OFFLINE);
  await capture('sync-storage-error');
});

defineScreenshots('sync issues', async ({ page, t, locale, hasLongTexts, capture }) => {
  const owner = await createOwner({ locale });
  const registry = await owner.createRegistry();
  const title = hasLongTexts ? createLongText(80) : 'Baby shower';
  const note = hasLongTexts ? createLongText(500) : '0–6 mois, en bleu';
  const secondRegistry = createMutation('createRegistry', title, { fields: { title } });
  await openWithQueue(page, { owner, registry }, [
    secondRegistry,
    ...['Doudou', 'Mobile', 'Babyphone', 'Bavoirs', 'Transat'].map((name) =>
      createMutation('createItem', name, { registryId: secondRegistry.targetId, fields: { name } }),
    ),
    createMutation('updateItem', 'Gigoteuse', { registryId: randomUUID(), fields: { note } }),
    createMutation('uploadPhoto', registry.title, { registryId: registry.id }),
  ]);
  await setDevSettings(page, { isForcedOffline: false });
  const banner = page.getByRole('button', { name: t('sync:banner.failed', { count: 3 }) });
  await banner.waitFor();
  await capture('sync-failed');

  await banner.click();
  await capture('sync-issues');

  await page
    .getByRole('button', { name: t('sync:issues.discard') })
    .first()
    .click();
  await capture('sync-issues-discard');
  await page.getByRole('button', { name: t('sync:discard.cancel'), exact: true }).click();

  const discardAllButton = page.getByRole('button', { name: t('sync:issues.discardAll') });
  await discardAllButton.scrollIntoViewIfNeeded();
  await capture('sync-issues-end');

  await discardAllButton.click();
  await page.getByRole('button', { name: t('sync:issues.discard'), exact: true }).click();
  await capture('sync-issues-empty');
});
