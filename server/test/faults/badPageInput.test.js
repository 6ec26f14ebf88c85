import { describe, expect, it } from 'vitest';
import { SCHEMAS } from '../../src/common/apiSpec.js';
import { createSharedRegistry, getFormPath } from '../guest/pageClient.js';
import { createGuest, getItem, postClaim } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';
import { SLOW_TEST } from './processes.js';
import { INVALID_PATH_SEGMENTS, listInvalidJson } from './schemaValues.js';

const server = useTestServer();

const FORM_TYPE = 'application/x-www-form-urlencoded';

const PAGE_ROUTES = [
  'GET /public/{slug}/preview.jpg',
  'POST /public/{slug}/counting',
  'GET /public/{slug}/items/{itemId}/shop-return',
  'GET /public/{slug}/items/{itemId}/claim',
  'POST /public/{slug}/items/{itemId}/claim',
  'GET /public/{slug}/gifts',
  'GET /public/{slug}/gifts/{claimId}',
  'GET /public/{slug}/gifts/{claimId}/cancel',
  'POST /public/{slug}/gifts/{claimId}/cancel',
  'GET /public/{slug}/restore',
  'POST /public/{slug}/restore',
  'GET /public/{slug}',
];

const MALFORMED_FORMS = [
  { body: `giverName=${'a'.repeat(200_000)}` },
  { body: 'a=1&'.repeat(2000) },
  { body: `giverName${'[a]'.repeat(5000)}=1&link[]=1&__proto__=1&counting=1&counting=2` },
  { body: 'giverName=%00&link=%ED%A0%80#%' },
  { body: '{"giverName":{},"link":0}', headers: { 'Content-Type': 'application/json' } },
  { body: 'a=1', headers: { 'Content-Type': `${FORM_TYPE}; charset=unknown` } },
  { body: 'a=1', headers: { 'Content-Encoding': 'gzip' } },
];

const sendForm = (request, { body, headers = {} }) => request.type(FORM_TYPE).set(headers).send(body);

async function createSetup(route) {
  const [method, template] = route.split(' ');
  const { guest, registry, item } = await createSharedRegistry(server, [{ quantityWanted: 20 }]);
  const { body: claim } = await postClaim(guest, { registry, item }).expect(201);
  const parameters = { '{slug}': registry.shareSlug, '{itemId}': item.id, '{claimId}': claim.id };
  const formatPath = (overrides) =>
    template.replace(/\{\w+\}/g, (name) => overrides?.[name] ?? parameters[name]);
  return { formatPath, createRequest: (path) => guest[method.toLowerCase()](path) };
}

describe.each(PAGE_ROUTES)('%s', SLOW_TEST, (route) => {
  it('refuses an invalid path with a page', async () => {
    const { formatPath, createRequest } = await createSetup(route);

    for (const name of route.match(/\{\w+\}/g)) {
      for (const segment of INVALID_PATH_SEGMENTS) {
        const { status, type } = await createRequest(formatPath({ [name]: segment }));
        expect.soft(`${status} ${type}`, `${name}: ${segment.slice(0, 20)}`).toMatch(/^4\d\d text\/html$/);
      }
    }
  });

  it('has no server error for a malformed query, header or form', async () => {
    const { formatPath, createRequest } = await createSetup(route);
    const query = 'lang=fr&lang=%00&category=__proto__&budget=constructor&preview[]=%';
    const requests = [
      createRequest(`${formatPath()}?${query}`),
      createRequest(formatPath()).set({ 'Accept-Language': ';q=;,*-*', 'Accept-Encoding': '*;q=0' }),
      ...(route.startsWith('POST') ? MALFORMED_FORMS : []).map((form) =>
        sendForm(createRequest(formatPath()), form),
      ),
    ];

    for (const [index, request] of requests.entries()) {
      expect.soft((await request).status, `request ${index}`).toBeLessThan(500);
    }
  });
});

describe('the claim form', SLOW_TEST, () => {
  const { properties } = SCHEMAS.ClaimCreate;

  // A form has only text, so a value of the wrong JSON type can be valid there, such as the name "true".
  it.each(Object.keys(properties))('stores a claim only if it accepts the value of %s', async (name) => {
    const itemFields = name === 'amount' ? { isGroupGift: true } : { quantityWanted: 20 };
    const { owner, registry, item } = await createSharedRegistry(server, [itemFields]);
    const statuses = [];

    for (const json of listInvalidJson(properties[name])) {
      const value = json.startsWith('"') ? JSON.parse(json) : json.slice(0, 1000);
      const body = new URLSearchParams({ giverName: 'Mamie', [name]: value }).toString();
      statuses.push((await sendForm(createGuest(server).post(getFormPath(registry, item)), { body })).status);
    }

    expect(statuses.filter((status) => status !== 200 && status !== 400)).toEqual([]);
    expect((await getItem(owner, item)).claims).toHaveLength(
      statuses.filter((status) => status === 200).length,
    );
  });
});

describe('the other browser routes', () => {
  it.each(['/sign-in/{}', '/assets/{}/{}', '/images/{}/{}.webp', '/public/{}/{}'])(
    '%s refuses an invalid path',
    async (template) => {
      for (const segment of INVALID_PATH_SEGMENTS.filter((candidate) => candidate !== '0')) {
        const { status } = await createGuest(server).get(template.replaceAll('{}', segment));
        expect.soft(status, segment.slice(0, 20)).toBeOneOf([400, 404]);
      }
    },
  );
});
