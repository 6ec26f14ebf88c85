/** @typedef {import('./generated/schema').components['schemas']} Schemas */

const UPLOAD_TIMEOUT_MS = 120_000;

/** @param {import('./createApiClient').ApiClient} client */
export const createPhotosApi = (client) => ({
  /** @type {(registryId: string, photoId: string, bytes: Uint8Array) => Promise<Schemas['Photo']>} */
  uploadPhoto: (registryId, photoId, bytes) =>
    // axios sends the whole buffer behind a view, so the bytes are copied into a buffer of their own.
    client.put(`/registries/${registryId}/photos/${photoId}`, new Uint8Array(bytes).buffer, {
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: UPLOAD_TIMEOUT_MS,
    }),
});
