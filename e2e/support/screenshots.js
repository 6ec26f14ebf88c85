const { createInstance } = require('i18next');
const { resources } = require('../../src/locales/resources');
const { test } = require('./appPreview');

const SETTLE_DELAY_MS = 600;

const VARIANTS = [
  { name: 'en', locale: 'en', viewport: { width: 390, height: 844 }, hasLongTexts: false },
  { name: 'fr', locale: 'fr', viewport: { width: 390, height: 844 }, hasLongTexts: false },
  { name: 'fr-320', locale: 'fr', viewport: { width: 320, height: 640 }, hasLongTexts: true },
];

/** French words cut to exactly `length` characters. */
const createLongText = (length) =>
  'Combinaison pilote évolutive en laine mérinos biologique '.repeat(10).slice(0, length - 1) + 's';

/**
 * Declares one test for each language and width. `run` receives `{ page, t, locale, hasLongTexts, capture }`, and
 * `capture(name)` writes screenshots/app/<variant>/<name>.png.
 */
function defineScreenshots(title, run) {
  for (const { name, locale, viewport, hasLongTexts } of VARIANTS) {
    test.describe(`[${name}]`, () => {
      test.use({ viewport, locale: locale === 'fr' ? 'fr-FR' : 'en-GB' });

      test(title, async ({ page }) => {
        const t = await createInstance().init({
          lng: locale,
          resources,
          interpolation: { escapeValue: false },
        });
        const capture = async (fileName) => {
          // Lets transitions end and images decode.
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.screenshot({ path: `screenshots/app/${name}/${fileName}.png` });
        };
        await run({ page, t, locale, hasLongTexts, capture });
      });
    });
  }
}

module.exports = { createLongText, defineScreenshots };
