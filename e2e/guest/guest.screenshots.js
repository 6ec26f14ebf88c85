const { createClaim, createDemoOwner } = require('../../test/support/serverApi');
const { createRegistry, openLivePage, test } = require('./fixtures');

const PHONE_USER_AGENT = 'Mozilla/5.0 (Linux; Android 15) Mobile';
const SHOP_URL = 'https://www.shop.example/product';

const SAMPLE_TEXTS = {
  en: {
    title: 'Baby Martin',
    welcome: 'Thank you for helping us get ready. Small or second-hand, every gift counts.',
    note: 'The grey one, if they have it.',
    names: [
      'Folding bath',
      'Compact pushchair with carrycot',
      'Newborn bodysuits, pack of 3',
      'Beech cot, 60 × 120 cm',
      'Nappy fund',
      'Organic cotton teddy bear',
    ],
    address: '12 Example Street, London\nRing the top bell.',
    payment: 'By bank transfer with the reference “pushchair”, or at https://pay.example/martin.',
    birthMessage: 'Our family has grown, and we can’t wait for you to meet.',
    giverName: 'Granny',
  },
  fr: {
    title: 'Bébé Martin',
    welcome: 'Merci de nous aider à tout préparer. Petit ou d’occasion, chaque cadeau compte.',
    note: 'La grise, si elle est en stock.',
    names: [
      'Baignoire pliable',
      'Poussette compacte avec nacelle',
      'Bodies naissance, lot de 3',
      'Lit en hêtre, 60 × 120 cm',
      'Cagnotte pour les couches',
      'Ours en coton bio',
    ],
    address: '12 rue Exemple, 75000 Paris\nSonnez au 3e étage.',
    payment: 'Par virement, avec la référence «\u00a0poussette\u00a0», ou sur https://pay.example/martin.',
    birthMessage: 'La famille s’agrandit, et nous avons hâte de faire les présentations.',
    giverName: 'Mamie',
  },
};

const repeatToLength = (text, length) => `${text} `.repeat(length).slice(0, length).trim();
const longText = repeatToLength(SAMPLE_TEXTS.fr.welcome, 500);
const LONGEST_TEXTS = {
  title: repeatToLength(SAMPLE_TEXTS.fr.title, 80),
  welcome: longText,
  note: longText,
  names: SAMPLE_TEXTS.fr.names.map((name, index) =>
    index === 2 ? 'W'.repeat(120) : repeatToLength(name, 120),
  ),
  address: longText,
  payment: longText,
  birthMessage: longText,
  giverName: 'W'.repeat(60),
};

const VARIANTS = [
  { name: 'en', locale: 'en', texts: SAMPLE_TEXTS.en, viewport: { width: 390, height: 844 } },
  { name: 'fr', locale: 'fr', texts: SAMPLE_TEXTS.fr, viewport: { width: 390, height: 844 } },
  { name: 'fr-320', locale: 'fr', texts: LONGEST_TEXTS, viewport: { width: 320, height: 640 } },
  { name: 'desktop', locale: 'en', texts: SAMPLE_TEXTS.en, viewport: { width: 1280, height: 900 } },
];

async function createSampleRegistry({ title, welcome, note, names, address, payment }) {
  const itemFields = [
    { category: 'care', price: 3400, sourceUrl: SHOP_URL, isMustHave: true, note },
    { category: 'equipment', price: 44_900, isGroupGift: true },
    { category: 'clothing', price: 1850, sourceUrl: SHOP_URL, quantityWanted: 2, suggestedBudget: 2000 },
    { category: 'nursery', price: 17_900, sourceUrl: SHOP_URL, acceptsSecondHand: true },
    { category: 'other', isGroupGift: true },
    { category: 'toys', price: 2990, sourceUrl: SHOP_URL },
  ];
  const sample = await createRegistry(
    itemFields.map((fields, index) => ({ ...fields, name: names[index] })),
    {
      title,
      welcome,
      dueDate: `${new Date().getFullYear() + 1}-03-15`,
      deliveryDetails: address,
      paymentInstructions: payment,
    },
  );
  await createClaim(sample.registry, sample.items[1], { amount: 28_000 });
  await createClaim(sample.registry, sample.items[5]);
  return sample;
}

for (const { name: variantName, locale, texts, viewport } of VARIANTS) {
  const capture = (page, name, options) =>
    page.screenshot({
      path: `screenshots/guest/${variantName}/${name}.png`,
      animations: 'disabled',
      ...options,
    });

  async function captureWhenVisible(page, selector, name) {
    await page.locator(selector).first().waitFor();
    await capture(page, name);
  }

  test.describe(`guest page, ${variantName}`, () => {
    test.use({ locale, viewport });

    test('giving', async ({ page }) => {
      const { registry, items } = await createSampleRegistry(texts);
      const openForm = (item) => page.locator(`#item-${item.id} .button`).click();
      const submitForm = () => page.locator('dialog form .button').click();
      const closeSheet = () => page.keyboard.press('Escape');
      await openLivePage(page, registry.shareUrl);
      await capture(page, '01-list');

      await page.locator('#my-gifts').click();
      await captureWhenVisible(page, 'dialog .medallion', '02-my-gifts-empty');
      await closeSheet();

      await openForm(items[0]);
      await captureWhenVisible(page, '#giverName', '03-claim-form');
      await submitForm();
      await captureWhenVisible(page, '.field-error', '04-claim-error');
      await page.locator('#giverName').fill(texts.giverName);
      await submitForm();
      await captureWhenVisible(page, '#deliveryDetails', '05-confirmation');
      await closeSheet();
      await captureWhenVisible(page, '.is-own', '06-own-gift');

      await openForm(items[1]);
      await page.locator('#amount').fill('200');
      await submitForm();
      await captureWhenVisible(page, '.field-error', '07-pledge-too-high');
      await page.locator('#amount').fill('50');
      await submitForm();
      await captureWhenVisible(page, '#paymentInstructions', '08-pledge-confirmation');
      await closeSheet();

      await openForm(items[2]);
      await page.locator('dialog summary').click();
      await page.locator('#message').fill(texts.note);
      await capture(page, '09-quantity-and-contact');
      await createClaim(registry, items[2], { quantity: 2 });
      await submitForm();
      await captureWhenVisible(page, '#unsentMessage', '10-just-given');
      await closeSheet();

      await page.locator('#my-gifts').click();
      await captureWhenVisible(page, '#privateLink', '11-my-gifts');
      const privateLink = await page.locator('#privateLink').textContent();
      await page.locator('dialog [href$="/cancel"]').first().click();
      await captureWhenVisible(page, '.destructive', '12-cancel');
      await submitForm();
      await captureWhenVisible(page, '#snackbar p', '13-cancelled');

      await page.goto(privateLink);
      await capture(page, '14-private-link');
      await page.goto(`${registry.shareUrl}/items/${items[3].id}/shop-return`);
      await capture(page, '15-shop-return');
      await page.goto(`${registry.shareUrl}/items/${items[3].id}/claim`);
      await capture(page, '16-claim-without-javascript');
    });

    test('browsing', async ({ page, context }) => {
      const { registry, editRegistry } = await createSampleRegistry(texts);
      await editRegistry({ showGiverNames: true });
      await openLivePage(page, registry.shareUrl);
      await page.locator('#menu-category summary').click();
      await capture(page, '20-filter-menu');
      await page.keyboard.press('Escape');
      await page.locator('footer').scrollIntoViewIfNeeded();
      await capture(page, '21-footer');

      await openLivePage(page, `${registry.shareUrl}?budget=under-25&category=toys`);
      await capture(page, '22-no-match');
      await context.setOffline(true);
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await captureWhenVisible(page, '#offline-banner', '23-offline');
      await context.setOffline(false);

      await editRegistry({
        birthDate: '2027-01-01',
        birthMessage: texts.birthMessage,
        babyName: 'Lou',
        showBabyName: true,
      });
      await page.goto(registry.shareUrl);
      await capture(page, '24-born');

      const demoOwner = await createDemoOwner({ locale });
      const { registries } = await demoOwner.send('GET', '/registries');
      for (const [index, { shareUrl }] of registries.entries()) {
        await page.goto(shareUrl);
        await capture(page, `25-demo-${index + 1}`);
      }
    });

    test('states', async ({ page }) => {
      const { owner, registry, editRegistry } = await createRegistry([], { title: texts.title });
      await page.goto(registry.shareUrl);
      await capture(page, '30-empty');
      await createClaim(
        registry,
        await owner.createItem(registry, { name: texts.names[0], category: 'care' }),
      );
      await captureWhenVisible(page, '#all-given', '31-all-given');
      await editRegistry({ status: 'archived' });
      await captureWhenVisible(page, '[data-final]', '32-closed');

      await page.goto(`${process.env.TEST_API_URL}/public/unknown`);
      await capture(page, '33-invalid-link');
      await page.goto(process.env.TEST_API_URL);
      await capture(page, '34-home');
      await page.goto(`${process.env.TEST_API_URL}/sign-in/token`);
      await capture(page, '35-sign-in-computer');

      // A healthy server sends neither on request, so they are rendered from the template.
      const { renderPage } = await import('../../server/src/guest/pageRenderer.js');
      for (const [name, art] of [
        ['tooManyRequests', 'hourglass'],
        ['serverError', 'cloud'],
      ]) {
        await page.setContent(renderPage('error', locale, { name, art, canRetry: true }));
        await capture(page, `36-${name}`);
      }
    });

    test.describe(() => {
      test.use({ userAgent: PHONE_USER_AGENT });

      test('signing in on a phone', async ({ page }) => {
        await page.goto(`${process.env.TEST_API_URL}/sign-in/token`);
        await capture(page, '37-sign-in-phone');
      });
    });
  });
}

test('guest page, print and link preview', async ({ page }) => {
  const { registry } = await createSampleRegistry(SAMPLE_TEXTS.en);
  await page.setViewportSize({ width: 718, height: 1046 });
  await page.emulateMedia({ media: 'print' });
  await page.goto(registry.shareUrl);
  await page.screenshot({ path: 'screenshots/guest/print.png' });

  await page.goto(`${registry.shareUrl}/preview.jpg`);
  await page.getByRole('img').screenshot({ path: 'screenshots/guest/link-preview.png' });
});

test('guest page, printed with photos', async ({ page }) => {
  const demoOwner = await createDemoOwner();
  const { registries } = await demoOwner.send('GET', '/registries');
  await page.goto(registries[0].shareUrl);
  await page.pdf({
    path: 'screenshots/guest/print.pdf',
    format: 'A4',
    margin: { top: '1cm', right: '1cm', bottom: '1cm', left: '1cm' },
  });
});
