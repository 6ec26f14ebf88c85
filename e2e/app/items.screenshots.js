const { createClaim, createDemoOwner, createOwner } = require('../../test/support/serverApi');
const { expect, openApp, setDevSettings } = require('../support/appPreview');
const { createLongText, defineScreenshots } = require('../support/screenshots');

const getButton = (page, name) => page.getByRole('button', { name }).last();
const getField = (page, label) => page.getByRole('textbox', { name: label, exact: true });
const getShopUrl = (slug) => `${process.env.TEST_API_URL}/dev/shop/${slug}`;
const shareText = (page, text) =>
  page.evaluate((value) => globalThis.devControls.services.shareIntent.share(value), text);

async function scrollBy(page, distance) {
  await page.mouse.move(10, 400);
  await page.mouse.wheel(0, distance);
}

defineScreenshots('add item', async ({ page, t, locale, capture }) => {
  const owner = await createOwner({ locale });
  const registry = await owner.createRegistry();
  await owner.createItem(registry, { name: 'Star night light', sourceUrl: getShopUrl('visible-price-only') });
  await openApp(page, { owner });
  const linkField = getField(page, t('items:link.label'));

  await getButton(page, t('registries:addItem')).click();
  await capture('item-editor');

  await linkField.fill('?');
  await getField(page, t('items:editor.price')).fill('?');
  await page.getByRole('button', { name: t('common:save'), exact: true }).click();
  await capture('item-editor-invalid');
  await getField(page, t('items:editor.price')).fill('');

  await page.route('**/products/fetch', () => {}, { times: 1 });
  await linkField.fill(getShopUrl('baby-carrier'));
  await capture('item-editor-fetching');

  await linkField.fill(getShopUrl('blocked'));
  await page.getByText(t('items:link.unreadable')).waitFor();
  await capture('item-editor-unreadable');

  await linkField.fill(getShopUrl('visible-price-only'));
  await getButton(page, t('items:editor.usePrice')).waitFor();
  await capture('item-editor-price-suggestion');

  await linkField.fill(getShopUrl('compact-stroller'));
  await page.getByText(t('items:link.found')).waitFor();
  await capture('item-editor-found');

  await getButton(page, t('items:editor.changePhoto')).click();
  await capture('item-editor-photo');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('items:photoPicker.library')).click();
  await (await fileChooser).setFiles(require.resolve('../../assets/icon.png'));
  await getButton(page, t('items:editor.changePhoto')).locator('img[src^="blob:"]').waitFor();
  await capture('item-editor-own-photo');

  await getButton(page, t('items:currency.button', { currency: 'EUR' })).click();
  await capture('item-editor-currency');
  await getButton(page, t('common:cancel')).click();

  await getButton(page, t('items:options.acceptSuggestion')).click();
  await capture('item-editor-group-gift');
  await scrollBy(page, 2000);
  await capture('item-editor-options');

  await getButton(page, t('items:editor.saveAndAddAnother')).click();
  await expect.poll(async () => (await owner.getRegistry(registry)).items[1]?.photoId).toBeTruthy();
  await setDevSettings(page, { isForcedOffline: true });
  await capture('item-editor-offline');
});

defineScreenshots('item detail', async ({ page, t, locale, hasLongTexts, capture }) => {
  const owner = await createDemoOwner({ locale });
  const { registries } = await owner.send('GET', '/registries');
  const registry = await owner.getRegistry(registries.find(({ status }) => status === 'active'));
  const [groupGift, , availableItem, partlyGivenItem] = registry.items;
  await createClaim(registry, groupGift, {
    amount: 2550,
    giverName: hasLongTexts ? createLongText(60) : 'Camille',
    message: hasLongTexts ? createLongText(500) : undefined,
    contact: 'camille@example.com',
  });
  if (hasLongTexts) {
    partlyGivenItem.name = createLongText(120);
    await owner.send('PATCH', `/items/${partlyGivenItem.id}`, { name: partlyGivenItem.name });
  }
  await openApp(page, { owner });
  await page.getByRole('button', { name: registry.title }).first().click();

  const openItem = (item) => page.getByText(item.name).last().click();
  await openItem(groupGift);
  await capture('item-detail-group-gift');
  await scrollBy(page, 560);
  await capture('item-detail-claims');
  await getButton(page, t('items:claims.reset')).click();
  await capture('item-detail-reset');
  await getButton(page, t('items:claims.resetCancel')).click();

  await getButton(page, t('items:editor.editTitle')).click();
  await capture('item-editor-locked');
  await getButton(page, t('common:close')).click();
  await getButton(page, t('common:back')).click();

  await openItem(availableItem);
  await capture('item-detail-available');
  await getButton(page, t('common:back')).click();

  await openItem(partlyGivenItem);
  await capture('item-detail');

  await owner.send('PATCH', `/registries/${registry.id}`, { hideClaims: true });
  await page.getByText(t('items:claims.hidden')).waitFor();
  await scrollBy(page, 2000);
  await capture('item-detail-surprise');
  await getButton(page, t('common:moreActions')).click();
  await page.getByRole('menuitem', { name: t('items:deletion.action') }).click();
  await capture('item-detail-delete');
});

defineScreenshots('shared product', async ({ page, t, locale, hasLongTexts, capture }) => {
  const owner = await createOwner({ locale, isPremium: true });
  await owner.createRegistry();
  await owner.createRegistry({ title: hasLongTexts ? createLongText(80) : 'Baby shower' });
  await openApp(page, { owner });

  await shareText(page, getShopUrl('compact-stroller'));
  await page.getByText(t('items:registryChoice.title')).waitFor();
  await capture('item-registry-choice');
});
