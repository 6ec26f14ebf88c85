const { randomBytes, randomInt, randomUUID } = require('node:crypto');
const { Agent } = require('node:http');
const axios = require('axios');

// A long render blocks the event loop, after which a kept-alive socket may already be closed by the server.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

const generateEmail = () => `parent-${randomUUID().slice(0, 8)}@example.com`;

/** Only a header value, from the IPv6 documentation range: it gives each client its own rate limits. */
const generateClientAddress = () =>
  `2001:db8:${randomInt(65_536).toString(16)}:${randomInt(65_536).toString(16)}::1`;

/** Returns `send(method, path, body)`, which resolves to the response body and rejects on an error status. */
function createSender(headers) {
  const client = axios.create({
    baseURL: process.env.TEST_API_URL,
    adapter: 'http',
    proxy: false,
    headers: {
      Accept: 'application/json',
      'X-Forwarded-For': generateClientAddress(),
      ...headers,
    },
  });
  return (method, url, data) =>
    client.request({ method, url, data }).then(
      (response) => response.data,
      // An axios error is circular, which crashes the Jest worker that reports it.
      ({ message, response }) => {
        const error = new Error(`${method} ${url} failed: ${response?.data.detail ?? message}`);
        throw Object.assign(error, { status: response?.status });
      },
    );
}

const sendAnonymously = (...request) => createSender()(...request);

function createOwnerApi(session) {
  const send = createSender({ Authorization: `Bearer ${session.token}` });
  return {
    session,
    user: session.user,
    send,
    createRegistry: (fields) => send('POST', '/registries', { title: 'Baby Martin', ...fields }),
    createItem: (registry, fields) =>
      send('POST', `/registries/${registry.id}/items`, { name: 'Folding bath', ...fields }),
    getRegistry: (registry) => send('GET', `/registries/${registry.id}`),
  };
}

/** Arranges and inspects a user's data on the test server, bypassing the app. */
async function createOwner({ email = generateEmail(), locale = 'en', isPremium = false } = {}) {
  const premiumUntil = isPremium ? '2100-01-01T00:00:00Z' : undefined;
  return createOwnerApi(await sendAnonymously('POST', '/dev/sessions', { email, locale, premiumUntil }));
}

/** A paid owner with a copy of the illustrated demo data. */
const createDemoOwner = async ({ locale = 'en' } = {}) =>
  createOwnerApi(await sendAnonymously('POST', '/dev/demo-sessions', { locale }));

/** A guest whose claims all come from one browser. */
function createGuest() {
  const send = createSender({ Cookie: `guest=${randomBytes(16).toString('base64url')}` });
  return {
    createClaim: (registry, item, fields) =>
      send('POST', '/claims', { slug: registry.shareSlug, itemId: item.id, giverName: 'Mamie', ...fields }),
  };
}

const createClaim = (...parameters) => createGuest().createClaim(...parameters);

/** Returns the code and the magic-link token of the newest sign-in mail to `email`. */
async function readSignInMail(email) {
  const { messages } = await sendAnonymously('GET', '/dev/mailbox');
  const { subject, text } = messages.find((message) => message.to === email);
  return { code: subject.match(/\d{6}/)[0], token: text.match(/sign-in\/([\w-]+)/)[1] };
}

module.exports = {
  createClaim,
  createDemoOwner,
  createGuest,
  createOwner,
  generateClientAddress,
  generateEmail,
  readSignInMail,
  sendAnonymously,
};
