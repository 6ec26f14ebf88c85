const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test: baseTest } = require('@playwright/test');
const { createOwner, generateClientAddress } = require('../../test/support/serverApi');

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];

const createClientHeaders = () => ({ 'X-Forwarded-For': generateClientAddress() });

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern.
  extraHTTPHeaders: ({}, use) => use(createClientHeaders()),

  /** A page in another browser, with its own cookies. */
  async otherPage({ browser }, use) {
    const context = await browser.newContext({ extraHTTPHeaders: createClientHeaders() });
    await use(await context.newPage());
    await context.close();
  },
});

/** `itemFields` has one element per item. The default is a single "Folding bath". */
async function createRegistry(itemFields = [{}], registryFields = {}) {
  const owner = await createOwner();
  const registry = await owner.createRegistry(registryFields);
  const items = [];
  for (const fields of itemFields) items.push(await owner.createItem(registry, fields));
  const editRegistry = (edit) => owner.send('PATCH', `/registries/${registry.id}`, edit);
  return { owner, registry, items, editRegistry };
}

/** Resolves once the scripts run, which the request for the event stream shows. */
async function openLivePage(page, url) {
  await Promise.all([page.waitForRequest('**/events'), page.goto(url)]);
}

const getCard = (page, name = 'Folding bath') =>
  page.locator('.card').filter({ has: page.getByRole('heading', { name, exact: true }) });

const getCardNames = (page) => page.locator('.card:visible h2');

const clickLink = (scope, name) => scope.getByRole('link', { name }).click();

const clickButton = (scope, name) => scope.getByRole('button', { name }).click();

async function openClaimForm(page, itemName) {
  await clickLink(getCard(page, itemName), /I’m giving this|Chip in/);
  await page.getByLabel('Your name').waitFor();
}

async function submitClaimForm(page, giverName = 'Mamie') {
  await page.getByLabel('Your name').fill(giverName);
  await clickButton(page, /^Confirm my/);
}

async function claimItem(page, itemName) {
  await openClaimForm(page, itemName);
  await submitClaimForm(page);
  await page.getByRole('heading', { name: 'Thank you!' }).waitFor();
  await clickLink(page, 'Back to the list');
  await getCard(page, itemName).getByText('You’re giving').waitFor();
}

async function expectNoAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).setLegacyMode().analyze();
  expect(violations.map(({ id, nodes }) => ({ id, html: nodes.map((node) => node.html) }))).toEqual([]);
}

module.exports = {
  claimItem,
  clickButton,
  clickLink,
  createRegistry,
  expect,
  expectNoAxeViolations,
  getCard,
  getCardNames,
  openClaimForm,
  openLivePage,
  submitClaimForm,
  test,
};
