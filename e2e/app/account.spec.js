const { readFile } = require('node:fs/promises');
const { createOwner } = require('../../test/support/serverApi');
const { expect, openApp, test } = require('../support/appPreview');

test('the export downloads as a JSON file', async ({ page }) => {
  const owner = await createOwner();
  await openApp(page, { owner });
  await page.getByRole('tab', { name: 'Account' }).click();
  const downloadEvent = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export my data' }).click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('nidelle-export.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).user.email).toBe(owner.user.email);
});

test('the Account screen shows the version of the app', async ({ page }) => {
  await openApp(page, { owner: await createOwner() });

  await page.getByRole('tab', { name: 'Account' }).click();

  await expect(page.getByText(/^Nidelle \d+\.\d+\.\d+$/)).toBeVisible();
});
