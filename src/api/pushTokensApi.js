/** @param {import('./createApiClient').ApiClient} client */
export const createPushTokensApi = (client) => ({
  /** @type {(body: { token: string, platform: 'ios' | 'android' }) => Promise<void>} */
  registerPushToken: (body) => client.post('/push-tokens', body),
});
