export function serializePhoto(baseUrl, imageId) {
  if (!imageId) return null;
  return {
    cardUrl: `${baseUrl}/images/${imageId}/card.webp`,
    detailUrl: `${baseUrl}/images/${imageId}/detail.webp`,
  };
}

/** An uploaded photo takes precedence over the copy of the shop's. */
export const getItemImageId = (item) => item.photoId ?? item.copiedImageId;
