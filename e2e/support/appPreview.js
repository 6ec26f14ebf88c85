const { test: baseTest, expect } = require('@playwright/test');
const { generateClientAddress } = require('../../test/support/serverApi');

const IPHONE_SAFE_AREA = { top: 47, bottom: 34 };

/** Opens the app's browser preview against the test server, signed in if `owner` is given. */
async function openApp(page, { owner, settings = {} } = {}) {
  await page.context().setExtraHTTPHeaders({ 'X-Forwarded-For': generateClientAddress() });
  // Without Metro's sockets, a file saved during a test cannot reload the page.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  await page.addInitScript((apiUrl) => {
    globalThis.testApiUrl = apiUrl;
  }, process.env.TEST_API_URL);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: IPHONE_SAFE_AREA });

  await page.goto('/');
  await page.waitForFunction(() => globalThis.devControls);
  await setDevSettings(page, settings);
  if (owner) await page.evaluate((session) => globalThis.devControls.openSession(session), owner.session);
}

/** Changes what the fakes do. The settings are those of dev/devSettings.js. */
const setDevSettings = (page, settings) =>
  page.evaluate((values) => globalThis.devControls.settings.setState(values), settings);

/** Fails a test whose page throws. */
const test = baseTest.extend({
  page: async ({ page }, use) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await use(page);
    expect(pageErrors).toEqual([]);
  },
});

module.exports = { expect, openApp, setDevSettings, test };
