import { flattenObject, uniq } from 'es-toolkit';
import { resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|many|other)$/;

const listKeys = (locale) =>
  uniq(Object.keys(flattenObject(resources[locale])).map((key) => key.replace(PLURAL_SUFFIX, ''))).sort();

it('has the same keys in French and English', () => {
  expect(listKeys('fr')).toEqual(listKeys('en'));
});

it('never lets French punctuation wrap to a line of its own', () => {
  const texts = Object.values(flattenObject(resources.fr));

  expect(texts.filter((text) => / [:;!?»%]|« /.test(text))).toEqual([]);
});
