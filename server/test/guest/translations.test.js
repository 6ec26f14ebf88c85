import { readFileSync } from 'node:fs';
import { flattenObject, mapValues } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

const readTexts = (locale) =>
  flattenObject(
    JSON.parse(readFileSync(`${import.meta.dirname}/../../src/locales/${locale}/guest.json`, 'utf8')),
  );

const listPlaceholders = (text) => text.match(/{{\w+}}|\[\w+]/g)?.sort();

describe('the texts of the guest page', () => {
  it('have the same keys and placeholders in both languages', () => {
    expect(mapValues(readTexts('fr'), listPlaceholders)).toStrictEqual(
      mapValues(readTexts('en'), listPlaceholders),
    );
  });

  it('use French punctuation', () => {
    expect(
      Object.values(readTexts('fr')).filter((text) => /[^\u00a0][:;!?»]|«[^\u00a0]|'/.test(text)),
    ).toEqual([]);
  });
});
