const { createClaim, createDemoOwner, createOwner } = require('../../test/support/serverApi');
const { expect, openApp, setDevSettings } = require('../support/appPreview');
const { clickButton, clickMenuItem, openRegistry, scrollToEnd } = require('../support/registryNavigation');
const { createLongText, defineScreenshots } = require('../support/screenshots');
const { clickRow } = require('../support/tabNavigation');

const getField = (page, label) => page.getByRole('textbox', { name: label, exact: true });
const getShopUrl = (slug) => `${process.env.TEST_API_URL}/dev/shop/${slug}`;
const shareText = (page, text) =>
  page.evaluate((value) => globalThis.devControls.services.shareIntent.share(value), text);

defineScreenshots('add item', async ({ page, t, locale, capture }) => {
  const owner = await createOwner({ locale });
  const registry = await owner.createRegistry();
  await owner.createItem(registry, { name: 'Star night light', sourceUrl: getShopUrl('visible-price-only') });
  await openApp(page, { owner });
  const linkField = getField(page, t('items:link.label'));

  await clickButton(page, t('registries:addItem'));
  await capture('item-editor');

  await linkField.fill('?');
  await getField(page, t('items:editor.price')).fill('?');
  await clickButton(page, t('common:save'));
  await capture('item-editor-invalid');
  await getField(page, t('items:editor.price')).fill('');

  await page.route('**/products/fetch', () => {}, { times: 1 });
  await linkField.fill(getShopUrl('baby-carrier'));
  await capture('item-editor-fetching');

  await linkField.fill(getShopUrl('blocked'));
  await page.getByText(t('items:link.unreadable')).waitFor();
  await capture('item-editor-unreadable');

  await linkField.fill(getShopUrl('visible-price-only'));
  await page.getByText(t('items:editor.usePrice')).waitFor();
  await capture('item-editor-price-suggestion');

  await linkField.fill(getShopUrl('compact-stroller'));
  await page.getByText(t('items:link.found')).waitFor();
  await capture('item-editor-found');

  await clickButton(page, t('items:editor.changePhoto'));
  await capture('item-editor-photo');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, t('items:photoPicker.library'));
  await (await fileChooser).setFiles(require.resolve('../../assets/icon.png'));
  await page.locator('img[src^="blob:"]').first().waitFor();
  await capture('item-editor-own-photo');

  await clickButton(page, t('items:currency.button', { currency: 'EUR' }));
  await capture('item-editor-currency');
  await clickButton(page, t('common:cancel'));

  await clickRow(page, t('items:editor.category'));
  await capture('item-editor-category');
  await page.getByRole('radio', { name: t('common:categories.equipment') }).click();

  await clickRow(page, t('items:options.acceptSuggestion'));
  await capture('item-editor-group-gift');
  await scrollToEnd(page);
  await capture('item-editor-options');

  await clickButton(page, t('items:editor.saveAndAddAnother'));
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
    giverName: hasLongTexts ? createLongText(60) : 'Tonton',
    message: hasLongTexts ? createLongText(500) : undefined,
    contact: 'tonton@example.com',
  });
  if (hasLongTexts) {
    partlyGivenItem.name = createLongText(120);
    await owner.send('PATCH', `/items/${partlyGivenItem.id}`, { name: partlyGivenItem.name });
  }
  await openApp(page, { owner });
  await openRegistry(page, registry);

  const openItem = (item) => page.getByText(item.name).last().click();
  await openItem(groupGift);
  await capture('item-detail-group-gift');
  await scrollToEnd(page);
  await capture('item-detail-claims');
  await clickRow(page, t('items:claims.reset'));
  await capture('item-detail-reset');
  await clickButton(page, t('items:claims.resetCancel'));

  await clickButton(page, t('items:editor.editTitle'));
  await capture('item-editor-locked');
  await clickButton(page, t('common:close'));
  await clickButton(page, t('common:back'));

  await openItem(availableItem);
  await capture('item-detail-available');
  await clickButton(page, t('common:back'));

  await openItem(partlyGivenItem);
  await capture('item-detail');

  await owner.send('PATCH', `/registries/${registry.id}`, { hideClaims: true });
  await page.getByText(t('items:claims.hidden')).waitFor();
  await scrollToEnd(page);
  await capture('item-detail-surprise');
  await clickMenuItem(page, t, t('items:deletion.action'));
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
