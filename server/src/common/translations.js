import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createInstance } from 'i18next';
import { SCHEMAS } from './apiSpec.js';

const LOCALES_DIRECTORY = `${import.meta.dirname}/../locales`;

export const LOCALES = SCHEMAS.Locale.enum;

function readNamespaces(locale) {
  const directory = `${LOCALES_DIRECTORY}/${locale}`;
  return Object.fromEntries(
    readdirSync(directory).map((fileName) => [
      basename(fileName, '.json'),
      JSON.parse(readFileSync(`${directory}/${fileName}`, 'utf8')),
    ]),
  );
}

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(LOCALES.map((locale) => [locale, readNamespaces(locale)])),
  // Translations are plain text: the templates escape them.
  interpolation: { escapeValue: false },
});

/** Returns the `t` function for `locales/<locale>/<namespace>.json`. */
export const getTranslator = (locale, namespace) => i18n.getFixedT(locale, namespace);
