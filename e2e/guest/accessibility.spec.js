const { createClaim } = require('../../test/support/serverApi');
const {
  clickLink,
  createRegistry,
  expect,
  expectNoAxeViolations,
  getCard,
  openClaimForm,
  openLivePage,
  submitClaimForm,
  test,
} = require('./fixtures');

const SHOP_URL = 'https://shop.example/bath';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const getHorizontalOverflow = (locator) =>
  locator.evaluate((element) => element.scrollWidth - element.clientWidth);

async function pressTabUntilFocused(page, locator) {
  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(await locator.evaluate((element) => element === document.activeElement)).toBe(true);
  }).toPass({ intervals: [0] });
}

test('the list and its sheets have no axe violation', async ({ page }) => {
  const { registry, items } = await createRegistry(
    [
      {
        sourceUrl: SHOP_URL,
        price: 3400,
        quantityWanted: 2,
        isMustHave: true,
        acceptsSecondHand: true,
        note: 'Grey',
      },
      { name: 'Pram', price: 44_900, isGroupGift: true },
      { name: 'Cot' },
    ],
    { welcome: 'Thank you', dueDate: '2099-03-15', deliveryDetails: '12 rue Exemple' },
  );
  await createClaim(registry, items[2]);
  await openLivePage(page, registry.shareUrl);
  await expectNoAxeViolations(page);

  await openClaimForm(page);
  await submitClaimForm(page, '');
  await page.getByText('Enter your name').waitFor();
  await expectNoAxeViolations(page);

  await submitClaimForm(page);
  await page.getByText('Where to send it').waitFor();
  await expectNoAxeViolations(page);

  await page.goto(`${registry.shareUrl}/gifts`);
  await expectNoAxeViolations(page);

  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(`${registry.shareUrl}?lang=fr`);
  await expectNoAxeViolations(page);
});

test('the pages outside a registry have no axe violation', async ({ page }) => {
  for (const path of ['/', '/public/unknown', '/sign-in/token']) {
    await page.goto(process.env.TEST_API_URL + path);
    await expectNoAxeViolations(page);
  }
});

test('a guest filters and claims with the keyboard alone', async ({ page }) => {
  const { registry } = await createRegistry([{ name: 'Cot' }, { category: 'care' }]);
  const categoryMenu = page.locator('#menu-category summary');
  await openLivePage(page, registry.shareUrl);

  await pressTabUntilFocused(page, categoryMenu);
  await page.keyboard.press('Enter');
  await pressTabUntilFocused(page, page.getByRole('link', { name: 'Care and bath' }));
  await page.keyboard.press('Enter');
  await expect(getCard(page, 'Cot')).toBeHidden();
  await expect(categoryMenu).toBeFocused();

  await pressTabUntilFocused(page, page.getByRole('link', { name: 'I’m giving this' }));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog').getByRole('heading')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.type('Mamie\n');
  await expect(page.getByRole('heading', { name: 'Thank you!' })).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(page.locator('.card:focus-within')).toContainText('You’re giving this');
});

test("someone else's gift says so in words at 200% zoom, with no claim button and no shop link", async ({
  page,
}) => {
  const { registry, items } = await createRegistry([{ sourceUrl: SHOP_URL }]);
  await createClaim(registry, items[0]);
  await page.setViewportSize({ width: 195, height: 422 });
  await page.emulateMedia({ forcedColors: 'active' });

  await page.goto(registry.shareUrl);

  await getCard(page).getByText('Already given').scrollIntoViewIfNeeded();
  await expect(getCard(page).getByText('Already given')).toBeInViewport({ ratio: 0.9 });
  await expect(getCard(page).getByRole('link')).toHaveCount(0);
});

test('a name of 120 W characters causes no horizontal scroll at 320 px', async ({ page }) => {
  const name = 'W'.repeat(120);
  const { registry } = await createRegistry(
    [{ name, note: name, sourceUrl: `https://${'w'.repeat(60)}.example` }],
    {
      title: 'W'.repeat(80),
      welcome: name,
    },
  );
  await page.setViewportSize({ width: 320, height: 640 });
  await openLivePage(page, `${registry.shareUrl}?lang=fr`);

  expect(await getHorizontalOverflow(page.locator('html'))).toBe(0);
  expect(await getHorizontalOverflow(getCard(page, name))).toBe(0);
  await clickLink(page, 'Je l’offre');
  expect(await getHorizontalOverflow(page.getByRole('dialog'))).toBe(0);
});
