/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/** @param {import('./createApiClient').ApiClient} client */
export const createAuthApi = (client) => ({
  /** @type {(body: Schemas['SignInRequest']) => Promise<void>} */
  requestSignIn: (body) => client.post('/auth/request', body),
  /** @type {(body: Schemas['SignInProof']) => Promise<Schemas['Session']>} */
  verifySignIn: (body) => client.post('/auth/verify', body),
  /** @type {() => Promise<void>} */
  signOut: () => client.post('/auth/sign-out'),
});
