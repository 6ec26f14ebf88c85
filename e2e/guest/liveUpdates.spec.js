const { createClaim } = require('../../test/support/serverApi');
const {
  claimItem,
  createRegistry,
  expect,
  getCard,
  getCardNames,
  openClaimForm,
  openLivePage,
  submitClaimForm,
  test,
} = require('./fixtures');

const POLL_INTERVAL_MS = 10_000;
const STREAM_TIMEOUT_MS = 35_000;

/** Opens the page with its timers stopped, so that only the test can make it poll. */
async function openPausedPage(page, url) {
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(60_000);
  await openLivePage(page, url);
}

const leaveStreamsUnanswered = (page) => page.route('**/events', () => {});

test('acceptance check 6: guest B sees "Already given" without reloading, and their claim is refused', async ({
  page,
  otherPage,
}) => {
  const { owner, registry } = await createRegistry();
  await Promise.all([openLivePage(page, registry.shareUrl), openPausedPage(otherPage, registry.shareUrl)]);
  await openClaimForm(otherPage);

  await claimItem(page);

  await expect(getCard(otherPage)).toContainText('Already given');
  await expect(otherPage.getByRole('alert')).toContainText('Just given by someone else');
  await submitClaimForm(otherPage, 'Papi');
  await expect(otherPage.getByRole('link', { name: 'Choose another gift' })).toBeVisible();
  expect((await owner.getRegistry(registry)).items[0].claims).toMatchObject([{ giverName: 'Mamie' }]);
});

test('acceptance check 8: a regenerated link shows the invalid-link message, open or reloaded', async ({
  page,
}) => {
  const { owner, registry } = await createRegistry();
  const message = page.getByRole('heading', { name: 'This registry link is no longer valid' });
  await openLivePage(page, registry.shareUrl);

  await owner.send('POST', `/registries/${registry.id}/regenerate-link`);

  await expect(message).toBeVisible();
  await page.reload();
  await expect(message).toBeVisible();
});

test('archiving closes an open page and its form', async ({ page }) => {
  const { registry, editRegistry } = await createRegistry();
  await openLivePage(page, registry.shareUrl);
  await openClaimForm(page);

  await editRegistry({ status: 'archived' });

  await expect(page.getByRole('heading', { name: 'This registry is closed' })).toBeFocused();
});

test('a claim is announced, and moves no card even under the "Available" filter', async ({ page }) => {
  const { registry, items } = await createRegistry([{}, { name: 'Cot' }]);
  await openLivePage(page, `${registry.shareUrl}?available=1`);

  await createClaim(registry, items[0]);

  await expect(page.locator('#announcer')).toHaveText('Folding bath: Already given.');
  await expect(getCardNames(page)).toHaveText(['Folding bath', 'Cot']);
});

test("the owner's additions, edits and deletions appear", async ({ page }) => {
  const { owner, registry, editRegistry } = await createRegistry([]);
  await openLivePage(page, registry.shareUrl);

  const item = await owner.createItem(registry);
  await expect(getCardNames(page)).toHaveText(['Folding bath']);
  await owner.createItem(registry, { name: 'Cot' });
  await owner.send('DELETE', `/items/${item.id}`);
  await editRegistry({ title: 'Baby Lou' });

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Baby Lou');
  await expect(getCardNames(page)).toHaveText(['Cot']);
});

test('an update keeps the text, focus and scroll position of an open form, and each photo with its item', async ({
  page,
}) => {
  const categories = ['nursery', 'equipment', 'clothing', 'care', 'feeding', 'toys', 'other'];
  const { registry, items } = await createRegistry(
    categories.map((category) => ({ name: category, category })),
  );
  await openLivePage(page, registry.shareUrl);
  await openClaimForm(page, 'toys');
  await page.getByLabel('A message').fill('With love');
  const readCardTop = async () => (await getCard(page, 'toys').boundingBox()).y;
  const cardTop = await readCardTop();

  await createClaim(registry, items[4]);

  await expect(getCard(page, 'feeding')).toContainText('Already given');
  await expect(page.getByLabel('A message')).toHaveValue('With love');
  await expect(page.getByLabel('A message')).toBeFocused();
  expect(await readCardTop()).toBe(cardTop);
  await expect(getCardNames(page)).toHaveText(categories);
  const pictures = await page
    .locator('.card .photo use')
    .evaluateAll((uses) => uses.map((use) => use.getAttribute('href')));
  expect(pictures).toEqual(categories.map((category) => `#art-${category}`));
});

for (const eventName of ['visibilitychange', 'pageshow']) {
  test(`a page whose stream died silently refreshes on ${eventName}`, async ({ page }) => {
    const { registry, items } = await createRegistry();
    await leaveStreamsUnanswered(page);
    await openPausedPage(page, registry.shareUrl);
    await createClaim(registry, items[0]);

    await page.evaluate(
      (type) => document.dispatchEvent(new PageTransitionEvent(type, { bubbles: true, persisted: true })),
      eventName,
    );

    await expect(getCard(page)).toContainText('Already given');
  });
}

test('after a 502 the page polls every 10 seconds, then uses a new stream', async ({ page }) => {
  const { registry, items } = await createRegistry([{}, { name: 'Cot' }, { name: 'Pram' }]);
  await page.route('**/events', (route) => route.fulfill({ status: 502 }), { times: 2 });
  await openPausedPage(page, registry.shareUrl);

  for (const item of items.slice(0, 2)) {
    await createClaim(registry, item);
    await page.clock.runFor(POLL_INTERVAL_MS);
    await expect(getCard(page, item.name)).toContainText('Already given');
  }
  await createClaim(registry, items[2]);

  await expect(getCard(page, 'Pram')).toContainText('Already given');
});

test('a stream without heartbeats is replaced', async ({ page }) => {
  const { registry, items } = await createRegistry();
  await openPausedPage(page, registry.shareUrl);
  await createClaim(registry, items[0]);
  await expect(getCard(page)).toContainText('Already given');

  const [request] = await Promise.all([
    page.waitForRequest('**/events'),
    page.clock.runFor(STREAM_TIMEOUT_MS),
  ]);

  expect((await request.response()).status()).toBe(200);
});

test('an offline page says so, and catches up when the connection returns', async ({ page, context }) => {
  const { registry, items } = await createRegistry();
  await leaveStreamsUnanswered(page);
  await openPausedPage(page, registry.shareUrl);
  await context.setOffline(true);
  await createClaim(registry, items[0]);
  await page.clock.runFor(POLL_INTERVAL_MS);
  await expect(page.getByText('No connection.')).toBeVisible();

  await context.setOffline(false);

  await expect(getCard(page)).toContainText('Already given');
  await expect(page.getByText('No connection.')).toBeHidden();
});
