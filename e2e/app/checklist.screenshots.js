const { createDemoOwner, createOwner } = require('../../test/support/serverApi');
const { openApp, setDevSettings } = require('../support/appPreview');
const { clickButton } = require('../support/registryNavigation');
const { createLongText, defineScreenshots } = require('../support/screenshots');
const { clickRow, openTab } = require('../support/tabNavigation');

const isChecklistUrl = (url) => url.pathname === '/checklist';

defineScreenshots('checklist', async ({ page, t, locale, hasLongTexts, capture }) => {
  const owner = await createDemoOwner({ locale });
  const { entries } = await owner.send('GET', '/checklist');
  const entry = entries.filter(({ category }) => category === 'hospital_bag')[4];
  const item = await owner.createItem(await owner.createRegistry());
  const label = hasLongTexts ? createLongText(120) : entry.label;
  await owner.send('PATCH', `/checklist/${entry.id}`, { label, linkedItemId: item.id });

  await openApp(page, { owner });
  await openTab(page, t, 'ChecklistTab');
  await page.getByRole('button', { name: t('checklist:send.title') }).waitFor();
  await capture('checklist');

  await clickButton(page, t('checklist:send.title'));
  await capture('checklist-send');
  await clickButton(page, t('common:cancel'));

  const category = t('common:categories.hospital_bag');
  await clickRow(page, category);
  await capture('checklist-expanded');

  await clickButton(page, t('checklist:entry.actions', { label }));
  await capture('checklist-menu');
  await page.getByRole('menuitem', { name: t('common:delete') }).click();
  await capture('checklist-undo');
  await clickButton(page, t('checklist:entry.undo'));

  await setDevSettings(page, { isForcedOffline: true });
  await clickButton(page, t('checklist:add.actionLabel', { category }));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('checklist:add.submit') })
    .click();
  await capture('checklist-add-empty');
  await page.getByLabel(t('checklist:entry.label')).fill(label);
  await page.keyboard.press('Enter');
  await capture('checklist-added-offline');
});

defineScreenshots('checklist states', async ({ page, t, locale, capture }) => {
  const owner = await createOwner({ locale });
  const { entries } = await owner.send('GET', '/checklist');
  for (const { id } of entries) await owner.send('PATCH', `/checklist/${id}`, { done: true });
  const interceptedRoute = new Promise((resolve) => page.route(isChecklistUrl, resolve, { times: 1 }));

  await openApp(page, { owner });
  await openTab(page, t, 'ChecklistTab');
  await capture('checklist-loading');

  await page.route(isChecklistUrl, (route) => route.abort());
  await (await interceptedRoute).abort();
  await page
    .getByRole('button', { name: t('common:retry') })
    .last()
    .waitFor();
  await capture('checklist-error');

  // The store retries by itself.
  await page.unroute(isChecklistUrl);
  await page.getByText(t('checklist:allDone.title')).last().waitFor();
  await capture('checklist-all-done');
});
