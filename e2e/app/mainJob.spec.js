const { generateEmail, readSignInMail } = require('../../test/support/serverApi');
const { claimItem, getCard, openLivePage } = require('../guest/fixtures');
const { expect, openApp, test } = require('../support/appPreview');
const { clickButton } = require('../support/registryNavigation');

const MAX_TAP_COUNT = 12;

/** Goes from the welcome screen to the share sheet. Returns the shared link and the number of taps, typing aside. */
async function shareFirstRegistry(page) {
  let tapCount = 0;
  const tapButton = (name) => {
    tapCount += 1;
    return clickButton(page, name);
  };
  const fillField = async (label, text) => {
    const field = page.getByRole('textbox', { name: label });
    if (!(await field.evaluate((element) => element === document.activeElement))) tapCount += 1;
    await field.fill(text);
  };

  const email = generateEmail();
  await fillField('Your e-mail', email);
  await tapButton('Send me a code');
  await page.getByText('Check your e-mail').waitFor();
  await fillField('Your code', (await readSignInMail(email)).code);

  await tapButton('Create your first registry');
  await fillField('Title', 'Baby Martin');
  await tapButton('Create the registry');
  await page.getByText('Paste a product link to add your first item').waitFor();

  const productUrl = `${process.env.TEST_API_URL}/dev/shop/compact-stroller`;
  await page.evaluate((url) => navigator.clipboard.writeText(url), productUrl);
  await tapButton('Add item');
  await tapButton('Paste the copied link');
  await page.getByText('Details found').waitFor();
  await tapButton('Save');

  await tapButton('Share');
  const sharedText = new Promise((resolve) => {
    page.once('dialog', (dialog) => dialog.accept().then(() => resolve(dialog.message())));
  });
  await tapButton('Share the link');
  return { shareUrl: (await sharedText).match(/http\S+/)[0], tapCount };
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test(`a new parent shares a fetched item in ${MAX_TAP_COUNT} taps or fewer`, async ({ page }) => {
  await openApp(page);

  const { tapCount } = await shareFirstRegistry(page);

  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('a guest claims a fetched item, and a second guest and the owner see it live', async ({
  page,
  browser,
}) => {
  await openApp(page);
  const { shareUrl } = await shareFirstRegistry(page);
  await clickButton(page, 'Back');
  const [firstGuestPage, secondGuestPage] = [await browser.newPage(), await browser.newPage()];
  await openLivePage(firstGuestPage, shareUrl);
  await openLivePage(secondGuestPage, shareUrl);
  const card = getCard(secondGuestPage, 'Compact stroller');
  await expect(card).toContainText('€449.00');
  await expect(card.locator('img')).toHaveAttribute('src', /\/images\//);

  await claimItem(firstGuestPage, 'Compact stroller');

  await expect(card).toContainText('Already given');
  await expect(page.getByText('Given by Mamie')).toBeVisible();
  await Promise.all([firstGuestPage.close(), secondGuestPage.close()]);
});
