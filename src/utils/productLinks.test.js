import * as fc from 'fast-check';
import { getLinkKey, getPastedText, isHttpUrl, parseLink } from './productLinks';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };

describe('parseLink', () => {
  it.each([
    ['Regarde ça https://shop.example/p !', 'https://shop.example/p'],
    ['www.shop.example/p', 'https://www.shop.example/p'],
    ['boutique.paris/lit?taille=2', 'https://boutique.paris/lit?taille=2'],
    ['shop.com', 'https://shop.com'],
    [' http://shop.example/p\n', 'http://shop.example/p'],
    ['«\u00a0https://shop.example/p\u00a0»', 'https://shop.example/p'],
    ['(see https://shop.example/cot_(oak)).', 'https://shop.example/cot_(oak)'],
    ['Vu sur Shop.fr : https://shop.example/p.', 'https://shop.example/p'],
    ['Regarde👉https://shop.example/p😍', 'https://shop.example/p'],
    ['https://shop.example/p?sizes[]=1&label=new!', 'https://shop.example/p?sizes[]=1&label=new!'],
  ])('reads %j as %s', (text, expectedUrl) => {
    expect(parseLink(text).url).toBe(expectedUrl);
  });

  it.each([
    '',
    'a wooden cot',
    '24.90',
    'parent@example.com',
    'https://',
    'javascript:alert(1)',
    'ftp://shop.com/p',
  ])('finds no link in %j', (text) => {
    expect(parseLink(text)).toBeNull();
  });

  it('returns any URL unchanged from between words', () => {
    const word = fc.stringMatching(/^[a-z][a-z0-9]{0,8}$/);
    const url = fc
      .tuple(fc.constantFrom('http', 'https'), word, fc.array(word, { minLength: 1 }), word)
      .map(([scheme, host, path, value]) => `${scheme}://${host}.example/${path.join('/')}?id=${value}`);
    const suffix = fc.constantFrom('', '.', ' !', ', merci', ' 😍', '\nSent from my phone');

    fc.assert(
      fc.property(fc.lorem(), url, suffix, (prefix, expectedUrl, suffixText) => {
        expect(parseLink(`${prefix} ${expectedUrl}${suffixText}`).url).toBe(expectedUrl);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns null, or an http(s) URL that parses to itself, for any text', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.webUrl(),
      fc.constantFrom('www.', '.fr/', ' '),
    );

    fc.assert(
      fc.property(fc.array(fragment), (fragments) => {
        const link = parseLink(fragments.join(''));
        expect(link === null || (isHttpUrl(link.url) && parseLink(link.url).url === link.url)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getPastedText', () => {
  it.each([
    ['a keystroke', 'shop.co', 'shop.com', null],
    ['the ".com" key', 'www.shop', 'www.shop.com', null],
    ['a deletion', 'https://shop.example/p?id=1', 'https://shop.example/p', null],
    ['a paste in an empty field', '', 'www.shop.example/p', 'www.shop.example/p'],
    ['a paste over a link', 'https://a.example/cot', 'https://b.example/p', 'https://b.example/p'],
    [
      'a paste after a link',
      'https://a.example/p',
      'https://a.example/phttps://b.example/p',
      'https://b.example/p',
    ],
  ])('recognises %s', (_description, previousText, text, expectedText) => {
    expect(getPastedText(previousText, text)).toBe(expectedText);
  });
});

describe('getLinkKey', () => {
  const expectedKey = getLinkKey('https://shop.example/p?colour=red&size=2');

  it.each([
    'http://www.SHOP.example/p/?size=2&colour=red#reviews',
    'https://shop.example/p?utm_source=x&colour=red&fbclid=y&size=2',
    'https://shop.example/p/ref=sr_1_3?colour=red&size=2&tag=blog',
  ])('ignores what does not identify the product in %s', (url) => {
    expect(getLinkKey(url)).toBe(expectedKey);
  });

  it('distinguishes variants', () => {
    expect(getLinkKey('https://shop.example/p?colour=blue&size=2')).not.toBe(expectedKey);
  });
});
