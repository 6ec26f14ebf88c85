import { describe, expect, it } from 'vitest';
import { isHomePageRedirect } from '../../src/products/homePageRedirect.js';
import { createEmptyProductInfo } from '../../src/products/productInfo.js';
import { extractFromHtml, extractFromProduct, PAGE_URL } from './pages.js';

describe('robot checks and error pages', () => {
  it.each([
    '',
    '<title>Just a moment...</title>',
    '<title>Attention Required! | Cloudflare</title>',
    '<title>Robot or human?</title>',
    '<title>Access Denied</title><h1>Access Denied</h1>',
    '<title>Welcome</title><form action="/errors/validateCaptcha"></form>',
    '<title>Welcome</title><script src="https://ct.captcha-delivery.example/c.js"></script>',
    '<title>404 - Petit Nid</title>',
    '<title>Petit Nid</title><h1>Oups ! Cette page n’existe plus</h1><p class="price">5 €</p>',
    '<title>Page not found | Petit Nid</title><meta property="og:image" content="/banner.jpg">',
    '<title>Redirecting…</title>',
    '<title>https://shop.example/p/7</title>',
    '<title>Petit Nid - All for your baby</title><div id="app"></div>',
  ])('%j gives null fields', (html) => {
    expect(extractFromHtml(html)).toEqual(createEmptyProductInfo(PAGE_URL));
  });

  it.each(['Robot cuiseur', 'Just a Moment photo album', 'Peugeot 404 ride-on car', 'Security blanket'])(
    'the product "%s" is read',
    (name) => {
      expect(extractFromHtml(`<title>${name}</title><h1>${name}</h1>`).name).toBe(name);
    },
  );

  it('a product with a price in its metadata is read whatever its name', () => {
    expect(extractFromProduct({ name: 'Not Found' }).price).toBe(8000);
  });
});

describe('isHomePageRedirect', () => {
  it.each([
    ['/', true],
    ['/?notfound=1', true],
    ['/fr-fr/', true],
    ['/gb/en/index.html', true],
    ['/index.php?id_product=7', false],
    ['/fr/oak-cot', false],
  ])('for a redirect to %s is %s', (path, expected) => {
    expect(isHomePageRedirect('https://shop.example/p/7', `https://shop.example${path}`)).toBe(expected);
  });

  it.each([
    ['/?p=7', '/'],
    ['/index.php?id_product=7', '/index.php'],
    ['/ab', '/'],
  ])('is true for a redirect from %s to %s', (requestedPath, finalPath) => {
    const origin = 'https://shop.example';

    expect(isHomePageRedirect(origin + requestedPath, origin + finalPath)).toBe(true);
  });

  it('is false when the user gave the home page', () => {
    expect(isHomePageRedirect('http://shop.example', 'https://www.shop.example/')).toBe(false);
  });
});
