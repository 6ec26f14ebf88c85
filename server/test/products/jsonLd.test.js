import { describe, expect, it } from 'vitest';
import {
  createOffer,
  createProduct,
  extractFromHtml,
  extractFromProduct,
  PAGE_URL,
  renderJsonLd,
} from './pages.js';

describe('JSON-LD', () => {
  it('gives the name, the photo, the price and the currency', () => {
    expect(extractFromProduct({ image: ['https://cdn.example/cot.jpg'] })).toEqual({
      url: PAGE_URL,
      name: 'Oak cot',
      imageUrl: 'https://cdn.example/cot.jpg',
      price: 8000,
      currency: 'EUR',
      priceCandidate: null,
    });
  });

  it('follows references inside @graph', () => {
    const html = renderJsonLd({
      '@graph': [
        { '@type': 'ImageObject', '@id': '#photo', url: 'https://cdn.example/cot.jpg' },
        createOffer(80, { '@id': '#offer' }),
        createProduct({ image: { '@id': '#photo' }, offers: { '@id': '#offer' } }),
      ],
    });

    expect(extractFromHtml(html)).toMatchObject({ imageUrl: 'https://cdn.example/cot.jpg', price: 8000 });
  });

  it('joins the blocks that describe one product', () => {
    const html = renderJsonLd(createProduct({ offers: undefined })) + renderJsonLd(createProduct());

    expect(extractFromHtml(html).price).toBe(8000);
  });

  it.each([
    ['a trailing comma', '{"@type":"Product","name":"Oak cot","offers":{"price":80,},}'],
    ['a raw line break', '{"@type":"Product","description":"a\nb","offers":{"price":80}}'],
    ['a CDATA section', '//<![CDATA[\n{"@type":"Product","offers":{"price":80}}\n//]]>'],
    ['a final semicolon', '[{"@type":"Product","offers":{"price":80}}];'],
    ['capitalised properties', '{"@type":"Product","Offers":{"Price":80}}'],
  ])('reads a block with %s', (_fault, json) => {
    expect(extractFromHtml(`<script type="application/ld+json">${json}</script>`).price).toBe(8000);
  });

  it.each([
    '',
    'null',
    '}{',
    '{"@type":7,"@graph":[null,3]}',
    '{"@type":"Product","name":{},"offers":[null]}',
  ])('skips the block %j', (json) => {
    const html = `<script type="application/ld+json">${json}</script>${renderJsonLd(createProduct())}`;

    expect(extractFromHtml(html).price).toBe(8000);
  });
});

describe('related products', () => {
  const relatedProduct = createProduct({ name: 'Muslin square', offers: createOffer('5.00') });

  it('skips a related product at 5.00 that precedes the main product at 80.00', () => {
    const html = `${renderJsonLd([relatedProduct, createProduct()])}<h1>Oak cot</h1>`;

    expect(extractFromHtml(html)).toMatchObject({ name: 'Oak cot', price: 8000 });
  });

  it('recognises the main product by its URL', () => {
    expect(extractFromHtml(renderJsonLd([relatedProduct, createProduct({ url: PAGE_URL })])).price).toBe(
      8000,
    );
  });

  it('gives no price when only a related product has metadata', () => {
    const html = `${renderJsonLd({ ...relatedProduct, url: '/products/muslin' })}<h1>Oak cot</h1>`;

    expect(extractFromHtml(html)).toMatchObject({ name: 'Oak cot', price: null });
  });

  it('gives no price for a list of products', () => {
    const html = `${renderJsonLd([relatedProduct, createProduct()])}<h1>Nursery</h1>`;

    expect(extractFromHtml(html).price).toBeNull();
  });
});

describe('offers', () => {
  const createVariant = (id, price) =>
    createProduct({
      name: `Oak cot, size ${id}`,
      sku: `COT-${id}`,
      image: `/cot-${id}.jpg`,
      offers: createOffer(price, { url: `${PAGE_URL}?variant=${id}` }),
    });
  const productGroup = {
    '@type': 'ProductGroup',
    offers: undefined,
    hasVariant: [createVariant(1, 80), createVariant(2, 95)],
  };

  it.each(['?variant=2&utm_source=mail', '?sku=COT-2'])('takes the variant that %s selects', (query) => {
    expect(extractFromProduct(productGroup, PAGE_URL + query)).toMatchObject({
      name: 'Oak cot, size 2',
      imageUrl: 'https://www.petitnid.example/cot-2.jpg',
      price: 9500,
    });
  });

  it("keeps the URL's variant although the page displays the default one", () => {
    const html = `${renderJsonLd(createProduct(productGroup))}<h1>Oak cot</h1><p class="price">80 €</p>`;

    expect(extractFromHtml(html, `${PAGE_URL}?variant=2`).price).toBe(9500);
  });

  it("takes the group's name and the first variant's price when the URL selects none", () => {
    expect(extractFromProduct(productGroup)).toMatchObject({ name: 'Oak cot', price: 8000 });
  });

  it('finds the variants that name their group with isVariantOf', () => {
    const group = { '@type': 'ProductGroup', '@id': '#group', name: 'Oak cot' };
    const variants = productGroup.hasVariant.map((variant) => ({
      ...variant,
      isVariantOf: { '@id': '#group' },
    }));

    expect(extractFromHtml(`${renderJsonLd([group, ...variants])}<h1>Oak cot</h1>`)).toMatchObject({
      name: 'Oak cot',
      price: 8000,
    });
  });

  it('does not let an empty sku select a variant', () => {
    const hasVariant = [createVariant(1, 80), { ...createVariant(2, 95), sku: [''] }];

    expect(extractFromProduct({ ...productGroup, hasVariant }).price).toBe(8000);
  });

  it('prefers an offer that is in stock', () => {
    const offers = [createOffer(70, { availability: 'https://schema.org/OutOfStock' }), createOffer(80)];

    expect(extractFromProduct({ offers }).price).toBe(8000);
  });

  it('takes the lowest price of an AggregateOffer', () => {
    const offers = { '@type': 'AggregateOffer', lowPrice: '80', highPrice: '95', priceCurrency: 'GBP' };

    expect(extractFromProduct({ offers })).toMatchObject({ price: 8000, currency: 'GBP' });
  });

  it.each([
    ['list price', { priceType: 'https://schema.org/StrikethroughPrice' }],
    ["members' price", { validForMemberTier: { '@id': '#gold' } }],
    ['price per kilogram', { referenceQuantity: { value: 1, unitCode: 'KGM' } }],
  ])('skips a %s in priceSpecification', (_kind, fields) => {
    const priceSpecification = [
      { price: 100, priceCurrency: 'EUR', ...fields },
      { price: 80, priceCurrency: 'EUR' },
    ];

    expect(extractFromProduct({ offers: { priceSpecification } })).toMatchObject({
      price: 8000,
      currency: 'EUR',
    });
  });

  it.each([
    ['it with tax', '$96.00', { price: null, priceCandidate: { price: 9600, currency: 'USD' } }],
    ['the same amount', '$80.00', { price: 8000, priceCandidate: null }],
  ])('handles a price before tax when the page displays %s', (_case, displayedPrice, expected) => {
    const priceSpecification = { price: 80, priceCurrency: 'USD', valueAddedTaxIncluded: 'false' };
    const jsonLd = renderJsonLd(createProduct({ offers: { priceSpecification } }));

    expect(extractFromHtml(`${jsonLd}<h1>Oak cot</h1><p>${displayedPrice}</p>`)).toMatchObject(expected);
  });
});
