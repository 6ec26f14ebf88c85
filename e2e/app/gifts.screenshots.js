const { createClaim, createDemoOwner, createOwner } = require('../../test/support/serverApi');
const { openApp, setDevSettings } = require('../support/appPreview');
const { clickButton, openRegistry, scrollToEnd } = require('../support/registryNavigation');
const { createLongText, defineScreenshots } = require('../support/screenshots');

async function openGifts({ page, t }, { owner, registry }) {
  await openApp(page, { owner });
  await openRegistry(page, registry);
  await clickButton(page, t('registries:detail.gifts'));
}

defineScreenshots('gifts', async (context) => {
  const { page, t, locale, capture } = context;
  const owner = await createDemoOwner({ locale });
  const { registries } = await owner.send('GET', '/registries');
  const registry = await owner.getRegistry(registries.find(({ status }) => status === 'active'));
  await openGifts(context, { owner, registry });
  await capture('gifts');
  await scrollToEnd(page);
  await capture('gifts-end');
  await page.getByRole('tab', { name: t('gifts:tabs.thanked', { total: '' }) }).click();
  await capture('gifts-thanked');

  await clickButton(page, t('gifts:record.title'));
  await capture('record-gift-items');
  await page.getByLabel(t('gifts:record.search')).fill('zzz');
  await capture('record-gift-no-match');
  await page.getByLabel(t('gifts:record.search')).fill('');

  await clickButton(page, registry.items.find((item) => item.isGroupGift).name);
  await page.getByLabel(t('gifts:record.amount', { currency: 'EUR' })).fill('9000');
  await clickButton(page, t('common:save'));
  await capture('record-gift-errors');

  await clickButton(page, t('gifts:record.changeItem'));
  await clickButton(page, registry.items.find((item) => item.quantityWanted - item.quantityGiven > 1).name);
  await capture('record-gift');
  await page.getByRole('radio', { name: t('gifts:record.owned') }).click();
  await capture('record-gift-owned');
});

defineScreenshots('gift states', async (context) => {
  const { page, t, locale, hasLongTexts, capture } = context;
  const owner = await createOwner({ locale });
  const registry = await owner.createRegistry();
  const item = await owner.createItem(registry, hasLongTexts ? { name: createLongText(120) } : {});
  await owner.send('PATCH', `/registries/${registry.id}`, { hideClaims: true });
  await openGifts(context, { owner, registry });
  await capture('gifts-surprise');

  await setDevSettings(page, { isForcedOffline: true });
  await clickButton(page, t('gifts:surprise.action'));
  await clickButton(page, t('common:reveal.confirm'));
  await capture('gifts-offline');
  await setDevSettings(page, { isForcedOffline: false });
  await page.getByText(t('gifts:empty.noGifts.title')).last().waitFor();
  await capture('gifts-empty');

  const name = hasLongTexts ? createLongText(60) : 'Mamie';
  const longTexts = hasLongTexts ? { message: createLongText(500), contact: createLongText(200) } : {};
  await createClaim(registry, item, { giverName: name, ...longTexts });
  await clickButton(page, t('gifts:guest.actions', { name }));
  await capture('gifts-menu');
  await page.getByRole('menuitem').click();
  await capture('gifts-reset');
  await clickButton(page, t('gifts:reset.cancel'));
  await scrollToEnd(page);
  await capture('gifts-one');

  await page.getByRole('checkbox', { name: t('gifts:guest.thankedLabel', { name }) }).click();
  await capture('gifts-all-thanked');
  await clickButton(page, t('gifts:record.title'));
  await capture('record-gift-nothing-left');
});
