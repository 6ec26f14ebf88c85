const path = require('node:path');
const { createDemoOwner, createOwner, generateEmail } = require('../../test/support/serverApi');
const { addCoOwner } = require('../../test/support/sharedRegistry');
const { openApp, setDevSettings } = require('../support/appPreview');
const { clickButton, clickMenuItem, openRegistry, scrollToEnd } = require('../support/registryNavigation');
const { createLongText, defineScreenshots } = require('../support/screenshots');

const PHOTO_PATH = path.join(__dirname, '../../assets/icon.png');

async function openNewRegistry({ page, locale, hasLongTexts }, changes = {}) {
  const owner = await createOwner({ locale });
  const registry = await owner.createRegistry(hasLongTexts ? { title: createLongText(80) } : {});
  await owner.send('PATCH', `/registries/${registry.id}`, changes);
  await openApp(page, { owner });
  await openRegistry(page, registry);
  return { owner, registry };
}

defineScreenshots('share', async ({ page, t, locale, capture }) => {
  const owner = await createDemoOwner({ locale });
  const { registries } = await owner.send('GET', '/registries');
  const registry = registries.find(({ status }) => status === 'active');
  await owner.send('PATCH', `/registries/${registry.id}`, {
    hideClaims: true,
    babyName: 'Poussin',
    showBabyName: true,
  });
  await openApp(page, { owner });
  await openRegistry(page, registry);
  await clickButton(page, t('registries:detail.share'));
  await capture('share');

  await clickButton(page, t('share:preview.action'));
  await capture('share-preview-warning');
  await clickButton(page, t('common:reveal.cancel'));
  await clickButton(page, t('share:regenerate.action'));
  await capture('share-regenerate');
  await clickButton(page, t('common:cancel'));

  await owner.send('PATCH', `/registries/${registry.id}`, { status: 'archived' });
  await page.getByText(t('share:archived')).scrollIntoViewIfNeeded();
  await capture('share-archived');

  await setDevSettings(page, { isForcedOffline: true });
  await scrollToEnd(page);
  await capture('share-offline');
});

defineScreenshots('share before the first sync', async ({ page, t, locale, capture }) => {
  await openApp(page, { owner: await createOwner({ locale }) });
  await clickButton(page, t('registries:home.createFirst'));
  await setDevSettings(page, { isForcedOffline: true });
  await page.getByRole('textbox', { name: t('registries:editor.title.label') }).fill('Martin');
  await clickButton(page, t('registries:editor.create'));
  await clickButton(page, t('registries:detail.share'));
  await capture('share-pending');
});

defineScreenshots('co-owner', async (context) => {
  const { page, t, capture } = context;
  const { owner, registry } = await openNewRegistry(context);
  await clickMenuItem(page, t, t('registries:menu.coOwner'));
  await capture('co-owner');

  const emailField = page.getByLabel(t('share:coOwner.invite.emailLabel'));
  await emailField.fill(owner.user.email);
  await clickButton(page, t('share:coOwner.invite.action'));
  await page.getByText(t('errors:self_invitation')).waitFor();
  await capture('co-owner-error');

  await emailField.fill(generateEmail());
  await clickButton(page, t('share:coOwner.invite.action'));
  await page.getByText(t('share:coOwner.invite.pending')).waitFor();
  await capture('co-owner-pending');

  const coOwner = await addCoOwner(owner, registry);
  await coOwner.send('PATCH', '/account', {
    displayName: context.hasLongTexts ? createLongText(60) : 'Papa',
  });
  await clickButton(page, t('share:coOwner.remove.action'));
  await capture('co-owner-remove');
  await clickButton(page, t('common:cancel'));
  await capture('co-owner-joined');

  await setDevSettings(page, { isForcedOffline: true });
  await capture('co-owner-offline');
});

defineScreenshots('birth announcement', async (context) => {
  const { page, t, hasLongTexts, capture } = context;
  await openNewRegistry(context, { hideClaims: true });
  await clickMenuItem(page, t, t('registries:menu.announce'));
  await capture('birth');

  await page
    .getByRole('textbox', { name: t('share:birth.babyName') })
    .fill(hasLongTexts ? createLongText(60) : 'Poussin');
  await page.getByRole('switch', { name: t('share:birth.showBabyName') }).click();
  await page.getByLabel(t('share:birth.message')).fill(hasLongTexts ? createLongText(500) : '3,4 kg, 50 cm');
  await clickButton(page, t('share:birth.addPhoto'));
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, t('items:photoPicker.library'));
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByRole('button', { name: t('share:birth.changePhoto') }).waitFor();
  await clickButton(page, t('share:birth.announce'));
  await capture('birth-reveal');

  await clickButton(page, t('common:reveal.cancel'));
  await clickMenuItem(page, t, t('registries:menu.editAnnouncement'));
  await capture('birth-edit');
  await scrollToEnd(page);
  await capture('birth-edit-end');
});
