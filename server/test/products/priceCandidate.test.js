import { describe, expect, it } from 'vitest';
import { extractFromHtml } from './pages.js';

const CURRENT_PRICE = '<p class="price">80,00 €</p>';

const renderCard = (name) =>
  `<li><a href="/${name}"><img src="/${name}.jpg"></a><p class="price">5,00 €</p></li>`;

const extractBelowHeading = (content) => extractFromHtml(`<main><h1>Oak cot</h1>${content}</main>`);

describe('the visible text', () => {
  it.each([
    ['a crossed-out price', '<p class="price"><del>99,00 €</del></p>'],
    ['a price with a line-through style', '<p class="price" style="text-decoration: line-through">99 €</p>'],
    ['a price with an old-price class', '<p class="oldPrice">99,00 €</p>'],
    ['a former price in words', '<p class="price">Au lieu de 99,00 €</p>'],
    ['a labelled list price', '<dl><dt>RRP:</dt><dd class="price">99,00 €</dd></dl>'],
    ['an instalment', '<p class="price">ou 4 x 20,00 €</p>'],
    ['an instalment without a space', '<p class="price">Payez en 4x20€</p>'],
    ['a monthly payment', '<p class="price">20,00 € / mois</p>'],
    ['a delivery threshold', '<p class="price">Livraison offerte dès 49 €</p>'],
    ['a delivery threshold in English', '<p class="price">Free delivery on orders over €49</p>'],
    ['a saving', '<p class="price">Save 19 €</p><p class="price">-19 €</p>'],
    ['a recycling fee', '<p class="price">dont 1,50 € d’éco-participation</p>'],
    ['a unit price', '<p class="price">12,50 €/kg</p>'],
    ['a price before tax', '<p class="price">66,67 € HT</p>'],
    ['a hidden price', '<p class="price" hidden>10 €</p>'],
    ['related products', '<div class="related-products"><p class="price">5,00 €</p></div>'],
    ['cards of other products', `<ul>${['bib', 'hat', 'toy'].map(renderCard).join('')}</ul>`],
  ])('gives the current price as priceCandidate after %s', (_kind, otherAmount) => {
    expect(extractBelowHeading(otherAmount + CURRENT_PRICE)).toMatchObject({
      price: null,
      currency: null,
      priceCandidate: { price: 8000, currency: 'EUR' },
    });
  });

  it.each([
    ['superscript decimals', '<p>24<sup>90</sup> €</p>'],
    ['the symbol as separator', '<p>24<sup>€90</sup></p>'],
    ['one element per part', '<p><span>€</span><span>24</span><span>.</span><span>90</span></p>'],
    ['one block per part', '<div class="price"><div>24</div><div>,90</div><div>€</div></div>'],
    ['"was" and "now" on one line', '<p>Was €29.90 Now €24.90</p>'],
    ['an unmarked former price before it', '<p class="price"><span>29,90 €</span><span>24,90 €</span></p>'],
    ['a quantity before it', '<p><span>Lot de 2</span><span>24,90 €</span></p>'],
    ['a range', '<p>24,90 € – 39,90 €</p>'],
    ['free delivery after it', '<p>24,90 € <span>livraison offerte</span></p>'],
    ['a regular price alone', '<p class="regular-price">24,90 €</p>'],
    [
      'a regular price beside a sale price',
      '<p class="regular-price">29,90 €</p><p class="current-price">24,90 €</p>',
    ],
  ])('reads a price with %s', (_form, content) => {
    expect(extractBelowHeading(content).priceCandidate).toEqual({ price: 2490, currency: 'EUR' });
  });

  it('ignores the basket in the navigation', () => {
    const html = '<nav><span class="price">12,00 €</span></nav><h1>Oak cot</h1><p>Out of stock</p>';

    expect(extractFromHtml(html).priceCandidate).toBeNull();
  });

  it('does not read a model number as a price', () => {
    expect(extractBelowHeading('<p>Model 3992-KR 12GB, TOP 10</p>').priceCandidate).toBeNull();
  });

  it('finds the heading by the title when the page has no h1', () => {
    const html = `<title>Oak cot - Petit Nid</title><div class="product-name">Oak cot</div>${CURRENT_PRICE}`;

    expect(extractFromHtml(html)).toMatchObject({ name: 'Oak cot', priceCandidate: { price: 8000 } });
  });
});

describe("Amazon's markup", () => {
  const extractFromAmazon = (buyBox) =>
    extractFromHtml(
      `<title>Amazon.ca: Oak cot : Baby</title>
       <h1><span id="productTitle"> Oak cot </span></h1>
       <img id="landingImage" src="/small.jpg" data-old-hires="https://cdn.example/large.jpg">
       <span class="a-price"><span class="a-offscreen">$5.00</span></span>${buyBox}`,
      'https://www.amazon.ca/dp/B000000000',
    );

  it('gives the name, the photo and the price of the buy box', () => {
    const productInfo = extractFromAmazon(`
      <div id="corePrice_feature_div">
        <span class="a-price a-text-price"><span class="a-offscreen">$99.00</span></span>
        <span class="a-price"><span class="a-offscreen">$80.00</span></span>
      </div>`);

    expect(productInfo).toMatchObject({
      name: 'Oak cot',
      imageUrl: 'https://cdn.example/large.jpg',
      price: null,
      priceCandidate: { price: 8000, currency: 'CAD' },
    });
  });

  it('gives no priceCandidate without a buy box', () => {
    expect(extractFromAmazon('').priceCandidate).toBeNull();
  });
});
