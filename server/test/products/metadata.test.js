import { describe, expect, it } from 'vitest';
import { createProduct, extractFromHtml, extractFromProduct, renderJsonLd, renderMetaTags } from './pages.js';

const OPEN_GRAPH = renderMetaTags({
  'og:title': 'Beech cradle',
  'og:image': 'https://cdn.example/cradle.jpg',
  'product:price:amount': '70.00',
  'product:price:currency': 'GBP',
});

const renderMicrodata = (content) =>
  `<div itemscope itemtype="https://schema.org/Product"><h1 itemprop="name">Oak cot</h1>${content}</div>`;

describe('Open Graph', () => {
  it('gives the name, the photo, the price and the currency', () => {
    expect(extractFromHtml(OPEN_GRAPH)).toMatchObject({
      name: 'Beech cradle',
      imageUrl: 'https://cdn.example/cradle.jpg',
      price: 7000,
      currency: 'GBP',
    });
  });

  it('prefers the sale price', () => {
    const html = OPEN_GRAPH + renderMetaTags({ 'product:sale_price:amount': '55.00' });

    expect(extractFromHtml(html)).toMatchObject({ price: 5500, currency: 'GBP' });
  });
});

describe('microdata', () => {
  it('reads an offer from attributes', () => {
    const html = renderMicrodata(`
      <p itemprop="brand" itemscope><span itemprop="name">Nordic</span></p>
      <img itemprop="image" src="/cot.jpg">
      <p itemprop="offers" itemscope itemtype="https://schema.org/Offer">
        <meta itemprop="priceCurrency" content="CHF"><span itemprop="price" content="80.50">80.50</span>
      </p>`);

    expect(extractFromHtml(html)).toMatchObject({
      name: 'Oak cot',
      imageUrl: 'https://www.petitnid.example/cot.jpg',
      price: 8050,
      currency: 'CHF',
    });
  });

  it('reads a price from text, without the crossed-out part', () => {
    const html = renderMicrodata('<p itemprop="price"><del>29,90 €</del> 24,90 €</p>');

    expect(extractFromHtml(html)).toMatchObject({ price: 2490, currency: 'EUR' });
  });

  it('skips a nested related product', () => {
    const html = renderMicrodata(`
      <div itemprop="isRelatedTo" itemscope itemtype="https://schema.org/Product">
        <span itemprop="name">Muslin square</span><meta itemprop="price" content="5.00">
      </div>
      <meta itemprop="price" content="80.00">`);

    expect(extractFromHtml(html).price).toBe(8000);
  });

  it('reads an offer that lies outside any product', () => {
    const html =
      '<h1>Oak cot</h1><p itemscope itemtype="http://schema.org/Offer"><b itemprop="price">80 €</b></p>';

    expect(extractFromHtml(html)).toMatchObject({ name: 'Oak cot', price: 8000, currency: 'EUR' });
  });
});

describe('precedence', () => {
  it('takes each field from JSON-LD, then from Open Graph', () => {
    expect(extractFromHtml(OPEN_GRAPH + renderJsonLd(createProduct()))).toMatchObject({
      name: 'Oak cot',
      imageUrl: 'https://cdn.example/cradle.jpg',
      price: 8000,
      currency: 'EUR',
    });
  });

  it('takes Open Graph before microdata', () => {
    expect(extractFromHtml(OPEN_GRAPH + renderMicrodata('<meta itemprop="price" content="80">')).price).toBe(
      7000,
    );
  });

  it('takes the displayed amount among those that the metadata gives', () => {
    const html = `${renderJsonLd(createProduct())}${OPEN_GRAPH}<h1>Oak cot</h1><p class="price">£70</p>`;

    expect(extractFromHtml(html)).toMatchObject({ price: 7000, currency: 'GBP', priceCandidate: null });
  });

  it('does not take the currency of another amount', () => {
    const html = renderJsonLd(createProduct({ offers: { price: 80 } })) + OPEN_GRAPH;

    expect(extractFromHtml(html)).toMatchObject({ price: 8000, currency: null });
  });
});

describe('a price field', () => {
  it.each([
    ['24,90 €', undefined, 2490, 'EUR'],
    ['1 299,00', 'eur', 129900, 'EUR'],
    ['65.833332', 'EUR', 6583, 'EUR'],
    [0.29, 'EUR', 29, 'EUR'],
    ['1,500', 'JPY', 1500, 'JPY'],
    ['24.990', 'CLP', 24990, 'CLP'],
    ['12.500', 'TND', 12500, 'TND'],
    ['19.99', '£', 1999, 'GBP'],
  ])('%j with the currency %s gives %i %s', (price, priceCurrency, expectedPrice, expectedCurrency) => {
    expect(extractFromProduct({ offers: { price, priceCurrency } })).toMatchObject({
      price: expectedPrice,
      currency: expectedCurrency,
    });
  });

  it.each(['', 'Sur devis', 'Call 0800 123 456', '0.00', '-5 €', '1.299', -5, 1e30, true, {}])(
    '%j gives no price',
    (price) => {
      expect(extractFromProduct({ offers: { price, priceCurrency: 'EUR' } })).toMatchObject({
        price: null,
        currency: null,
      });
    },
  );

  it.each([
    ['$20', 'https://shop.example/p', 'en', 'USD'],
    ['$20', 'https://shop.example/p', 'fr-CA', 'CAD'],
    ['$20', 'https://shop.example/en-nz/p', 'en-US', 'NZD'],
    ['$20', 'https://shop.example.com.au/p', 'en-US', 'AUD'],
    ['$20', 'https://shop.example.co/p', 'en', 'USD'],
    ['US $20', 'https://shop.example.ca/p', 'en-CA', 'USD'],
    ['$20 CAD', 'https://shop.example/p', 'en-US', 'CAD'],
    ['20 kr', 'https://shop.example/p', 'da', 'DKK'],
    ['20 kr', 'https://shop.example/p', 'en', null],
  ])('%s at %s in the language %s is in %s', (price, url, language, expectedCurrency) => {
    const html = `<html lang="${language}">${renderJsonLd(createProduct({ offers: { price } }))}</html>`;

    expect(extractFromHtml(html, url)).toMatchObject({ price: 2000, currency: expectedCurrency });
  });
});
