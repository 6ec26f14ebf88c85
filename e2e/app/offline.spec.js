const { createOwner } = require('../../test/support/serverApi');
const { expect, openApp, test } = require('../support/appPreview');

const NOTE = 'The sage green one, please';

// Screens lower in a stack stay in the document.
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).last();

async function openItem(page) {
  await page
    .getByRole('button', { name: /Baby Martin/ })
    .first()
    .click();
  await page.getByRole('button', { name: /^Folding bath/ }).click();
}

async function editNote(page) {
  await page.getByRole('button', { name: 'Edit item' }).click();
  await page.getByLabel('Note for your guests').fill(NOTE);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByLabel('Note for your guests')).toBeHidden();
}

async function createRegistryWithItem() {
  const owner = await createOwner();
  const registry = await owner.createRegistry();
  await owner.createItem(registry);
  return { owner, registry };
}

test('acceptance check 11: a note edited in airplane mode reaches the guest page after reconnecting', async ({
  page,
  context,
  browser,
}) => {
  const { owner, registry } = await createRegistryWithItem();
  const guestPage = await browser.newPage();
  await guestPage.goto(registry.shareUrl);
  await openApp(page, { owner });
  await openItem(page);

  await context.setOffline(true);
  await editNote(page);

  await expect(getVisibleText(page, NOTE)).toBeVisible();
  await expect(getVisibleText(page, 'Offline. 1 change is waiting on this phone.')).toBeVisible();
  await expect(guestPage.getByText('Folding bath').first()).toBeVisible();
  await expect(guestPage.getByText(NOTE)).toHaveCount(0);

  await context.setOffline(false);

  await expect(getVisibleText(page, 'All your changes are saved.')).toBeVisible();
  await expect(guestPage.getByText(NOTE)).toBeVisible();
  await guestPage.close();
});

test('a cold start without the server shows an offline edit, and sends it later', async ({ page }) => {
  const { owner, registry } = await createRegistryWithItem();
  await openApp(page, { owner });
  await openItem(page);
  // Only the API is cut off, since a reload needs the preview's bundle.
  await page.route(`${process.env.TEST_API_URL}/**`, (route) => route.abort());
  await editNote(page);

  await page.reload();

  await expect(getVisibleText(page, 'Offline. 1 change is waiting on this phone.')).toBeVisible();
  await openItem(page);
  await expect(getVisibleText(page, NOTE)).toBeVisible();

  await page.unrouteAll();

  // No event announces the server's return, so this waits for a retry, at most 30 seconds after the previous one.
  await expect
    .poll(async () => (await owner.getRegistry(registry)).items[0].note, { timeout: 60_000 })
    .toBe(NOTE);
});
