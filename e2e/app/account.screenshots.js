const { createDemoOwner, createOwner, generateEmail } = require('../../test/support/serverApi');
const { openApp, setDevSettings } = require('../support/appPreview');
const { clickButton } = require('../support/registryNavigation');
const { createLongText, defineScreenshots } = require('../support/screenshots');
const { clickRow, openTab } = require('../support/tabNavigation');

async function openAccountTab(page, t, owner) {
  await openApp(page, { owner });
  await openTab(page, t, 'AccountTab');
}

defineScreenshots('account', async ({ page, t, locale, hasLongTexts, capture }) => {
  const email = (hasLongTexts ? 'liste.de.naissance.des.parents.' : '') + generateEmail();
  const owner = await createOwner({ email, locale });
  const registry = await owner.createRegistry();
  await owner.send('PATCH', `/registries/${registry.id}`, { hideClaims: true });
  await openAccountTab(page, t, owner);
  await capture('account');

  await clickRow(page, t('account:language.title'));
  await capture('account-language');
  await clickButton(page, t('common:cancel'));

  await clickButton(page, t('account:export.title'));
  await capture('account-export-warning');
  await clickButton(page, t('common:reveal.cancel'));

  await setDevSettings(page, { isForcedOffline: true });
  await clickRow(page, t('account:name.title'));
  await page.getByLabel(t('account:name.label')).fill(hasLongTexts ? createLongText(60) : 'Maman');
  await capture('account-name');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: t('account:deletion.action') }).scrollIntoViewIfNeeded();
  await capture('account-offline');

  await clickButton(page, t('account:signOut.title'));
  await page.getByRole('dialog').waitFor();
  await capture('account-sign-out-warning');
});

defineScreenshots('privacy and deletion', async ({ page, t, locale, capture }) => {
  await openAccountTab(page, t, await createDemoOwner({ locale }));
  await capture('account-plus');

  await clickButton(page, t('account:privacy.title'));
  await capture('privacy');
  await page.getByText(t('account:privacy.topics.retention.rights')).scrollIntoViewIfNeeded();
  await capture('privacy-end');
  await clickButton(page, t('common:back'));

  await clickButton(page, t('account:deletion.action'));
  await capture('delete-account');
  await clickButton(page, t('account:deletion.submit'));
  await capture('delete-account-unconfirmed');
  await setDevSettings(page, { isForcedOffline: true });
  await capture('delete-account-offline');
});
