import express from 'express';
import { middleware as createOpenApiMiddleware } from 'express-openapi-validator';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { API_SPEC_PATH, SCHEMAS } from '../../src/common/apiSpec.js';
import { createGuest, postClaim } from '../support/clients.js';
import { uploadPhoto } from '../support/photos.js';
import { useTestServer } from '../support/testServer.js';
import { createSharedRegistry, getPagePath } from './pageClient.js';

const server = useTestServer();

const getAs = (type, registry) => createGuest(server).get(getPagePath(registry)).accept(type);

/** The guest routes precede the API validator, so this passes `body` through one. Returns its error, if any. */
async function findSchemaError(body) {
  const app = express()
    .use(
      createOpenApiMiddleware({
        apiSpec: API_SPEC_PATH,
        validateRequests: false,
        validateResponses: true,
        validateFormats: false,
      }),
    )
    .get('/public/:slug', (_request, response) => response.json(body))
    .use((error, _request, response, _next) => response.set('Schema-Error', error.message).end());
  return (await supertest(app).get('/public/slug').accept('json')).get('Schema-Error');
}

describe('the JSON of a share link', () => {
  it('matches the PublicRegistry schema, with no other field', async () => {
    const { owner, guest, registry, item } = await createSharedRegistry(
      server,
      [{ price: 100 }, { isGroupGift: true }],
      {
        showBabyName: true,
        showGiverNames: true,
      },
    );
    const { photoId } = await uploadPhoto(owner, registry);
    await owner.patch(`/items/${item.id}`).send({ photoId }).expect(200);
    await postClaim(guest, { registry, item });

    const { body } = await getAs('json', registry);

    expect(await findSchemaError(body)).toBeUndefined();
    expect(await findSchemaError({ ...body, version: 'one' })).toContain('version');
    expect(Object.keys(body).sort()).toEqual(Object.keys(SCHEMAS.PublicRegistry.properties).sort());
    expect(Object.keys(body.items[0]).sort()).toEqual(Object.keys(SCHEMAS.PublicItem.properties).sort());
  });

  it('is a problem document for an unknown slug', async () => {
    expect((await getAs('json', { shareSlug: 'unknown' })).body).toMatchObject({
      status: 404,
      code: 'invalid_link',
    });
  });

  it('is a problem document for an archived registry', async () => {
    const { registry } = await createSharedRegistry(server, [], { status: 'archived' });

    expect((await getAs('json', registry)).body).toMatchObject({ status: 410, code: 'registry_closed' });
  });
});

describe.each(['html', 'json'])('a share link as %s', (type) => {
  async function createClaimedRegistry(registryFields) {
    const { guest, registry, item } = await createSharedRegistry(server, [{}], {
      babyName: 'private-baby',
      deliveryDetails: 'private-address',
      paymentInstructions: 'private-account',
      birthMessage: 'private-draft',
      ...registryFields,
    });
    await postClaim(guest, {
      registry,
      item,
      giverName: 'private-giver',
      message: 'private-message',
      contact: 'private-contact',
    });
    return registry;
  }

  const listPrivateTexts = ({ text }) => text.match(/private-\w+/g) ?? [];

  it('shows nothing private by default', async () => {
    const registry = await createClaimedRegistry();

    expect(listPrivateTexts(await getAs(type, registry).expect(200))).toEqual([]);
  });

  it.each([
    ['showBabyName', 'private-baby'],
    ['showGiverNames', 'private-giver'],
  ])('with %s shows only %s', async (setting, expected) => {
    const registry = await createClaimedRegistry({ [setting]: true });

    expect(listPrivateTexts(await getAs(type, registry))).toEqual([expected]);
  });
});
