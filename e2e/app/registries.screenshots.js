const { createDemoOwner, createOwner } = require('../../test/support/serverApi');
const { openApp, setDevSettings } = require('../support/appPreview');
const { clickMenuItem, openRegistry, scrollToEnd } = require('../support/registryNavigation');
const { createLongText, defineScreenshots } = require('../support/screenshots');

const getButton = (page, name) => page.getByRole('button', { name }).last();

/** A demo owner and their active registry, with texts of the maximum length if `hasLongTexts`. */
async function createDemoRegistry({ locale, hasLongTexts }) {
  const owner = await createDemoOwner({ locale });
  const { registries } = await owner.send('GET', '/registries');
  const registry = await owner.getRegistry(registries.find(({ status }) => status === 'active'));
  if (!hasLongTexts) return { owner, registry };

  const title = createLongText(80);
  await owner.send('PATCH', `/registries/${registry.id}`, { title });
  await owner.send('PATCH', `/items/${registry.items[0].id}`, {
    name: createLongText(120),
  });
  return { owner, registry: { ...registry, title } };
}

defineScreenshots('first registry', async ({ page, t, locale, hasLongTexts, capture }) => {
  await openApp(page, { owner: await createOwner({ locale }) });
  await getButton(page, t('registries:home.createFirst')).waitFor();
  await capture('registries-empty');

  await getButton(page, t('registries:home.createFirst')).click();
  await capture('registry-editor');

  await getButton(page, t('registries:editor.create')).click();
  await capture('registry-editor-invalid');

  await page
    .getByLabel(t('registries:editor.title.label'), { exact: true })
    .fill(hasLongTexts ? createLongText(80) : 'Martin');
  await getButton(page, t('registries:editor.giftSection.title')).click();
  await scrollToEnd(page);
  await capture('registry-editor-gift-fields');

  await getButton(page, t('registries:editor.create')).click();
  await page.getByText(t('registries:detail.emptyTitle')).waitFor();
  await capture('registry-detail-empty');

  await getButton(page, t('common:back')).click();
  await capture('registries-new');
});

defineScreenshots('registry detail', async ({ page, t, locale, hasLongTexts, capture }) => {
  const { owner, registry } = await createDemoRegistry({ locale, hasLongTexts });
  await openApp(page, { owner });
  await page.getByText(registry.title, { exact: true }).waitFor();
  await capture('registries');

  await openRegistry(page, registry);
  await capture('registry-detail');

  await getButton(page, t('registries:move.label', { name: registry.items[2].name })).click();
  await capture('registry-detail-move');
  await page.getByRole('menuitem', { name: t('registries:move.top') }).click();

  await getButton(page, t('registries:search.open')).click();
  await page.getByRole('radio', { name: t('common:categories.nursery') }).click();
  await capture('registry-detail-search');

  await page.getByLabel(t('registries:search.label')).fill('xyz');
  await capture('registry-detail-no-match');
  await getButton(page, t('registries:search.close')).click();

  await getButton(page, t('common:moreActions')).click();
  await capture('registry-detail-menu');

  await page.getByRole('menuitem', { name: t('registries:menu.keepSurprise') }).click();
  await getButton(page, t('registries:surprise.confirm')).click();
  await capture('registry-detail-surprise');

  await getButton(page, t('common:back')).click();
  await capture('registries-surprise');
});

defineScreenshots('archived registry', async ({ page, t, locale, hasLongTexts, capture }) => {
  const { owner, registry } = await createDemoRegistry({ locale, hasLongTexts });
  await openApp(page, { owner });
  await openRegistry(page, registry);
  await clickMenuItem(page, t, t('registries:menu.archive'));
  await capture('registry-archive-confirmation');

  await getButton(page, t('registries:archive.confirm')).click();
  await capture('registries-archived');

  await getButton(page, registry.title).click();
  await capture('registry-detail-archived');

  await clickMenuItem(page, t, t('registries:menu.delete'));
  await capture('registry-delete-confirmation');
});

defineScreenshots('invitation', async ({ page, t, locale, hasLongTexts, capture }) => {
  const { owner: inviter, registry } = await createDemoRegistry({ locale, hasLongTexts });
  const owner = await createOwner({ locale });
  await inviter.send('PUT', `/registries/${registry.id}/invitation`, { email: owner.user.email });
  await openApp(page, { owner });
  await getButton(page, t('registries:invitation.accept')).waitFor();
  await capture('registries-invitation');

  await setDevSettings(page, { isForcedOffline: true });
  await capture('registries-invitation-offline');
});

defineScreenshots('registries before the first load', async ({ page, t, locale, capture }) => {
  let failRequests;
  const failure = new Promise((resolve) => {
    failRequests = resolve;
  });
  await page.route(`${process.env.TEST_API_URL}/registries*`, (route) => failure.then(() => route.abort()));
  await openApp(page, { owner: await createOwner({ locale }) });
  await capture('registries-loading');

  failRequests();
  await getButton(page, t('common:retry')).waitFor();
  await capture('registries-error');
});
