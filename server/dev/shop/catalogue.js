import { readLocalizedYaml } from '../readLocalizedYaml.js';

export const SHOP_CURRENCY = 'EUR';

export const readProductsBySlug = (locale) =>
  readLocalizedYaml(`${import.meta.dirname}/products.yaml`, locale);

export const getProductPath = (slug) => `/dev/shop/${slug}`;

export const getPhotoPath = (slug) => `/dev/shop/photos/${slug}.png`;
