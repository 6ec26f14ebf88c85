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
