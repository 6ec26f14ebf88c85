import { randomUUID } from 'node:crypto';
import { omit } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { listOperations } from '../../dev/apiOperations.js';
import { LIMITS } from '../../src/common/apiSpec.js';
import { createGuest, createRegistryWithItem, postClaim } from '../support/clients.js';
import { createSolidImage, putPhoto } from '../support/photos.js';
import { useTestServer } from '../support/testServer.js';
import { SLOW_TEST } from './processes.js';
import {
  createMinimalBody,
  DEEP_ARRAY,
  INVALID_PATH_SEGMENTS,
  listInvalidJson,
  listJsonOperations,
  listValidValues,
} from './schemaValues.js';

const server = useTestServer();

const PARAMETER_PATTERN = /\{\w+\}/g;

/** Existing resources for every path and body, so that only the input under test is wrong. */
async function createSetup({ path, bodySchema }) {
  const { owner, registry, item } = await createRegistryWithItem(
    server,
    { quantityWanted: 20 },
    { isPremium: true },
  );
  const createIdByCollection = {
    items: () => item.id,
    claims: async () => (await postClaim(createGuest(server), { registry, item })).body.id,
    checklist: async () => (await owner.get('/checklist')).body.entries[0].id,
  };
  const id = (await createIdByCollection[path.split('/')[1]]?.()) ?? registry.id;
  const parameters = { '{id}': id, '{photoId}': randomUUID(), '{slug}': registry.shareSlug };
  const references = path === '/claims' ? { slug: registry.shareSlug, itemId: item.id } : {};
  return {
    owner: owner.accept('json'),
    formatPath: (overrides) =>
      path.replace(PARAMETER_PATTERN, (name) => overrides?.[name] ?? parameters[name]),
    body: bodySchema && { ...createMinimalBody(bodySchema), ...references },
  };
}

function expectClientProblem(response, input) {
  const label = String(input).slice(0, 120);
  expect.soft(`${response.status} ${response.type}`, label).toMatch(/^4\d\d application\/problem\+json$/);
}

const addJsonField = (body, name, json) =>
  JSON.stringify({ ...body, [name]: 'PLACEHOLDER' }).replace('"PLACEHOLDER"', () => json);

describe.each(listJsonOperations())('$route', SLOW_TEST, (operation) => {
  const { method, bodySchema } = operation;
  const fields = Object.entries(bodySchema.properties);

  it('refuses each invalid value of each field with a problem document', async () => {
    const { owner, formatPath, body } = await createSetup(operation);

    for (const [name, schema] of fields) {
      for (const json of listInvalidJson(schema)) {
        const response = await owner[method](formatPath())
          .type('json')
          .send(addJsonField(body, name, json));
        expectClientProblem(response, `${name}: ${json}`);
      }
    }
  });

  it('refuses a malformed body with a problem document', async () => {
    const { owner, formatPath, body } = await createSetup(operation);
    const validJson = JSON.stringify(body);
    const requests = [
      ...['{', 'null', '[]', '"text"', DEEP_ARRAY, validJson + ' '.repeat(200_000)].map((json) => ({ json })),
      ...['unknown', '__proto__', 'a\0b'].map((name) => ({ json: addJsonField(body, name, '{"id":0}') })),
      ...(bodySchema.required ?? []).map((name) => ({ json: JSON.stringify(omit(body, [name])) })),
      ...['text/plain', 'application/json; charset=unknown', 'multipart/form-data', ';'].map((type) => ({
        headers: { 'Content-Type': type },
      })),
      ...['gzip', 'br', 'unknown'].map((encoding) => ({ headers: { 'Content-Encoding': encoding } })),
    ];

    for (const { json = validJson, headers = {} } of requests) {
      const response = await owner[method](formatPath()).type('json').set(headers).send(json);
      expectClientProblem(response, `${JSON.stringify(headers)} ${json}`);
    }
  });

  it('has no server error for a value at the limit of its schema', async () => {
    const { owner, formatPath, body } = await createSetup(operation);

    for (const [name, schema] of fields) {
      for (const value of listValidValues(schema)) {
        const { status } = await owner[method](formatPath()).send({ ...body, [name]: value });
        expect.soft(status, `${name}: ${String(value).slice(0, 60)}`).toBeLessThan(500);
      }
    }
  });
});

describe.each(listOperations())('$route', SLOW_TEST, (operation) => {
  const { method, path, route } = operation;

  it('refuses an invalid path, and has no server error for an invalid query, cookie or session', async () => {
    const jsonOperation = listJsonOperations().find((candidate) => candidate.route === route);
    const { owner, formatPath, body } = await createSetup(jsonOperation ?? operation);

    for (const name of path.match(PARAMETER_PATTERN) ?? []) {
      for (const segment of INVALID_PATH_SEGMENTS) {
        expectClientProblem(
          await owner[method](formatPath({ [name]: segment })).send(body),
          `${name}: ${segment}`,
        );
      }
    }
    // A valid slug would open an event stream, which never ends.
    const validPath = formatPath(path.endsWith('/events') ? { '{slug}': 'a'.repeat(22) } : {});
    const responses = [
      await owner[method](`${validPath}?lang[]=%00&%=%&__proto__[a]=1`).send(body),
      await owner[method](validPath).set('Authorization', 'Bearer %00\xff').send(body),
      await owner[method](validPath).set('Cookie', 'guest=j:{"a":1}; visitor=j:[0]; lang=%').send(body),
    ];
    expect(Math.max(...responses.map(({ status }) => status))).toBeLessThan(500);
  });
});

describe('PUT /registries/{id}/photos/{photoId}', () => {
  // A JPEG frame header holds the height and the width, 5 bytes after its marker.
  function setJpegSize(bytes, sidePixels) {
    const offset = bytes.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    bytes.writeUInt16BE(sidePixels, offset);
    bytes.writeUInt16BE(sidePixels, offset + 2);
    return bytes;
  }

  it.each([
    ['more bytes than the limit', () => Buffer.alloc(LIMITS.maxPhotoBytes + 1)],
    ['a header that declares 3,600 megapixels', (bytes) => setJpegSize(bytes, 60_000)],
    ['a header that declares no pixels', (bytes) => setJpegSize(bytes, 0)],
    ['a truncated file', (bytes) => bytes.subarray(0, 200)],
  ])('refuses %s with a problem document', async (description, corruptImage) => {
    const { owner, registry } = await createRegistryWithItem(server);
    const bytes = corruptImage(await createSolidImage().jpeg().toBuffer());

    expectClientProblem(await putPhoto(owner, registry, { bytes }), description);
  });
});
