import { describe, expect, it } from 'vitest';
import { createProduct, extractFromHtml, extractFromProduct, renderJsonLd, renderMetaTags } from './pages.js';

describe('name', () => {
  it.each([
    ['Oak cot | Petit Nid', 'Oak cot'],
    ['Oak cot - white - petitnid.example France', 'Oak cot - white'],
    ['Petit Nid: Oak cot', 'Oak cot'],
    ['Oak cot | Another Shop', 'Oak cot'],
    ['Oak cot - 60 x 120 cm', 'Oak cot - 60 x 120 cm'],
    ['Petit Nid', null],
  ])('of the title "%s" is %s', (title, expectedName) => {
    expect(extractFromHtml(renderMetaTags({ 'og:title': title })).name).toBe(expectedName);
  });

  it('loses the suffix that og:site_name gives', () => {
    const html =
      renderMetaTags({ 'og:site_name': 'Bébé & Co' }) +
      renderJsonLd(createProduct({ name: 'Lit – Bébé & Co' }));

    expect(extractFromHtml(html).name).toBe('Lit');
  });

  it('is the heading when the title wraps it in advertising', () => {
    const html = `${renderMetaTags({ 'og:title': 'Buy Oak cot online at the best price' })}<h1>Sale</h1><h1>Oak cot</h1>`;

    expect(extractFromHtml(html).name).toBe('Oak cot');
  });

  it('is the heading when og:title describes the whole shop', () => {
    const html = `<title>Oak cot</title>${renderMetaTags({ 'og:title': 'Petit Nid, all for babies' })}<h1>Oak cot</h1>`;

    expect(extractFromHtml(html).name).toBe('Oak cot');
  });

  it.each([
    ['Lit b&eacute;b&#233; &amp;amp; matelas', 'Lit bébé & matelas'],
    ['  Oak\n cot<br>60&nbsp;cm ', 'Oak cot 60 cm'],
    ['L\'écran 2.5" & <b>', 'L\'écran 2.5" & <b>'],
    ['Body <3 mois & R&D 👶', 'Body <3 mois & R&D 👶'],
    ['Assiette four&micro-ondes', 'Assiette four&micro-ondes'],
    ['Oak cot \ud83d', 'Oak cot'],
  ])('%j becomes %j', (name, expectedName) => {
    expect(extractFromProduct({ name }).name).toBe(expectedName);
  });

  it('of 300 characters is cut to 120 at a word boundary', () => {
    expect(extractFromProduct({ name: 'blankets, '.repeat(29) + 'wool throw' }).name).toBe(
      'blankets, '.repeat(11) + 'blankets',
    );
  });

  it('without spaces is cut to 120 code points', () => {
    expect(extractFromProduct({ name: '👶'.repeat(300) }).name).toBe('👶'.repeat(120));
  });
});

describe('photo', () => {
  it.each([
    ['//shop.example/a.jpg', 'https://shop.example/a.jpg'],
    ['../a.jpg', 'https://www.petitnid.example/a.jpg'],
    ['/lit bébé.jpg?v=1&amp;q=2', 'https://www.petitnid.example/lit%20b%C3%A9b%C3%A9.jpg?v=1&q=2'],
    ['javascript:alert(1)', null],
    ['data:image/png;base64,AAAA', null],
    ['/shop-logo.png', null],
    [`/${'a'.repeat(2048)}.jpg`, null],
  ])('URL number %# is resolved or dropped', (image, expectedUrl) => {
    expect(extractFromProduct({ image }).imageUrl).toBe(expectedUrl);
  });

  it('may be named "logo" when the product is', () => {
    expect(extractFromProduct({ name: 'Logo bodysuit', image: '/logo-bodysuit.jpg' }).imageUrl).toMatch(
      /bodysuit/,
    );
  });

  it('is the large Open Graph image rather than a JSON-LD thumbnail', () => {
    const html =
      renderJsonLd(createProduct({ image: '/cot.jpg?width=80' })) +
      renderMetaTags({ 'og:image': 'https://cdn.example/cot.jpg' });

    expect(extractFromHtml(html).imageUrl).toBe('https://cdn.example/cot.jpg');
  });

  it('comes from a lazily loaded image when there is no metadata', () => {
    const html = `
      <img src="/banner.jpg" alt="Sale"><h1>Oak cot</h1>
      <img src="/cot-icon.jpg" alt="Oak cot" width="40">
      <img src="data:image/gif;base64,AAAA" data-src="/cot.jpg" alt="Oak cot">`;

    expect(extractFromHtml(html).imageUrl).toBe('https://www.petitnid.example/cot.jpg');
  });
});
