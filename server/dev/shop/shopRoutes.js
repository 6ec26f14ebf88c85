import { memoize } from 'es-toolkit';
import { Router } from 'express';
import { toMajorUnits } from '../../src/common/currency.js';
import { renderPage } from '../pages/renderPage.js';
import { SHOP_CURRENCY, getPhotoPath, getProductPath, readProductsBySlug } from './catalogue.js';
import { PHOTO_SLUGS, renderPhoto } from './shopPhotos.js';

const priceFormat = new Intl.NumberFormat('en-GB', { style: 'currency', currency: SHOP_CURRENCY });

function describeProduct(slug, { name, description, price }) {
  const amount = toMajorUnits(price, SHOP_CURRENCY);
  return {
    name,
    description,
    path: getProductPath(slug),
    photoPath: getPhotoPath(slug),
    priceText: priceFormat.format(amount),
    offer: { price: amount.toFixed(2), priceCurrency: SHOP_CURRENCY },
  };
}

/** A sample shop, so that adding an item from a link works without the internet. */
export function createShopRoutes({ publicUrl }) {
  const router = Router();
  const productsBySlug = new Map(
    Object.entries(readProductsBySlug('en')).map(([slug, product]) => [slug, describeProduct(slug, product)]),
  );
  const getPhoto = memoize(renderPhoto);
  const renderProduct = (product) => renderPage('product', { product, publicUrl });

  router.get('/dev/shop', (_request, response) => {
    response.send(renderPage('shop', { products: [...productsBySlug.values()] }));
  });

  router.get('/dev/shop/blocked', (_request, response) => {
    response.status(503).type('text').send('This shop is not available to automated clients.');
  });

  router.get('/dev/shop/visible-price-only', (_request, response) => {
    response.send(renderProduct({ ...productsBySlug.get('night-light'), offer: null }));
  });

  router.get('/dev/shop/photos/:slug.png', async (request, response, next) => {
    if (!PHOTO_SLUGS.includes(request.params.slug)) return next();
    response.type('png').send(await getPhoto(request.params.slug));
  });

  router.get('/dev/shop/:slug', (request, response, next) => {
    const product = productsBySlug.get(request.params.slug);
    if (!product) return next();
    response.send(renderProduct(product));
  });

  return router;
}
