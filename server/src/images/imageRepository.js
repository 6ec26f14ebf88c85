export const findImageOwner = (database, id) => database('images').where({ id }).first('registryId');

export const insertImage = (transaction, { variants, ...image }) =>
  transaction('images').insert({
    ...image,
    thumbnailWebp: variants.thumbnail,
    cardWebp: variants.card,
    detailWebp: variants.detail,
  });

/**
 * @param {{ id: string, size: 'thumbnail' | 'card' | 'detail' }} variant
 * @returns {Promise<Buffer | undefined>} The WebP bytes, unless the image is unknown or its registry is deleted.
 */
export async function findImageVariant(database, { id, size }) {
  const image = await database('images')
    .join('registries', 'registries.id', 'images.registryId')
    .where({ 'images.id': id, 'registries.deletedAt': null })
    .first({ bytes: `${size}Webp` });
  return image?.bytes;
}

export const listImagesToCheck = (database, { now, limit }) =>
  database('images')
    .where('referenceCheckAt', '<=', now)
    .orderBy('referenceCheckAt')
    .limit(limit)
    .select('id', 'registryId');

export const findImageToCheck = (transaction, { id, now }) =>
  transaction('images').where({ id }).where('referenceCheckAt', '<=', now).first('wasUnreferenced');

export const findItemWithImage = (transaction, { registryId, imageId }) =>
  transaction('items')
    .where({ registryId, deletedAt: null })
    .where((query) => query.where({ photoId: imageId }).orWhere({ copiedImageId: imageId }))
    .first('id');

export const updateImage = (transaction, id, fields) => transaction('images').where({ id }).update(fields);

export const deleteImage = (transaction, id) => transaction('images').where({ id }).delete();
