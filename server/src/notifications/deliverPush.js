import { deletePushToken } from './pushTokenRepository.js';

/**
 * @typedef {object} Push
 * @property {string} token The device's native APNs or FCM token.
 * @property {'ios' | 'android'} platform
 * @property {string} title
 * @property {string} body
 * @property {{ type: 'itemGiven' | 'dailySummary', registryId: string, itemId?: string }} data
 */

/**
 * @typedef {object} PushSender
 * @property {(push: Push) => Promise<{ isTokenInvalid: boolean }>} send Rejects if a retry could succeed.
 */

/** Sends `content` (`title`, `body` and `data`) to one device, and deletes a token that is no longer valid. */
export async function deliverPush({ database, pushSender }, { token, platform }, content) {
  const { isTokenInvalid } = await pushSender.send({ token, platform, ...content });
  if (isTokenInvalid) await deletePushToken(database, token);
}
