const { createDemoOwner, createOwner } = require('../../test/support/serverApi');
const { openApp, setDevSettings } = require('../support/appPreview');
const { clickButton, openRegistry } = require('../support/registryNavigation');
const { defineScreenshots } = require('../support/screenshots');
const { clickRow, openTab } = require('../support/tabNavigation');

async function openStats(page, t, registry) {
  await openRegistry(page, registry);
  await clickButton(page, t('registries:detail.stats'));
}

defineScreenshots('statistics and notifications', async ({ page, t, locale, capture }) => {
  const owner = await createDemoOwner({ locale });
  const { registries } = await owner.send('GET', '/registries');
  await openApp(page, { owner, settings: { pushPermission: 'denied' } });

  await page.route('**/stats/*', () => {});
  await openStats(
    page,
    t,
    registries.find(({ status, birthDate }) => status === 'active' && !birthDate),
  );
  await capture('stats-loading');
  await clickButton(page, t('common:back'));

  await page.route('**/stats/*', (route) => route.abort());
  await clickButton(page, t('registries:detail.stats'));
  await capture('stats-error');
  await clickButton(page, t('common:back'));

  await page.unrouteAll();
  await clickButton(page, t('registries:detail.stats'));
  await page.getByText(t('paid:stats.chartTitle')).waitFor();
  await capture('stats');

  await openTab(page, t, 'AccountTab');
  await clickButton(page, t('account:notifications.title'));
  await capture('notifications-denied');
  await clickButton(page, t('common:back'));
  await clickRow(page, t('account:plus.title'));
  await capture('upgrade-subscribed');
});

defineScreenshots('upgrade', async ({ page, t, locale, capture }) => {
  const owner = await createOwner({ locale });
  const registry = await owner.createRegistry();
  await openApp(page, { owner, settings: { purchaseOutcome: 'notOnSale' } });

  await openTab(page, t, 'AccountTab');
  await clickButton(page, t('account:notifications.title'));
  await capture('notifications-free');
  await clickButton(page, t('paid:discover'));
  await capture('upgrade-not-on-sale');
  await clickButton(page, t('common:close'));

  await openTab(page, t, 'RegistriesTab');
  await clickButton(page, t('registries:newRegistry'));
  await capture('upgrade-limit');
  await clickButton(page, t('common:close'));

  await setDevSettings(page, { purchaseOutcome: 'fail' });
  await openStats(page, t, registry);
  await capture('stats-free');
  await clickButton(page, t('paid:discover'));
  await capture('upgrade');
  await clickButton(page, t('paid:upgrade.continue'));
  await page.getByText(t('paid:upgrade.failed')).waitFor();
  await capture('upgrade-failed');

  await setDevSettings(page, { purchaseOutcome: 'succeed' });
  await clickButton(page, t('paid:upgrade.continue'));
  await page.getByText(t('paid:stats.chartTitle')).waitFor();
  await capture('stats-empty');
});
