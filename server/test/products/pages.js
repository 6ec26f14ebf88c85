import { extractProductInfo } from '../../src/products/extractProductInfo.js';

export const PAGE_URL = 'https://www.petitnid.example/products/oak-cot';

export const renderJsonLd = (value) => `<script type="application/ld+json">${JSON.stringify(value)}</script>`;

export const renderMetaTags = (contentByProperty) =>
  Object.entries(contentByProperty)
    .map(([property, content]) => `<meta property="${property}" content="${content}">`)
    .join('');

export const createOffer = (price, fields) => ({ '@type': 'Offer', price, priceCurrency: 'EUR', ...fields });

export const createProduct = (fields) => ({
  '@type': 'Product',
  name: 'Oak cot',
  offers: createOffer('80.00'),
  ...fields,
});

export const extractFromHtml = (html, url = PAGE_URL) => extractProductInfo({ html, url });

export const extractFromProduct = (fields, url) => extractFromHtml(renderJsonLd(createProduct(fields)), url);
