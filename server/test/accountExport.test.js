import { describe, expect, it } from 'vitest';
import { createGuest, createOwner } from './support/clients.js';
import { createPopulatedAccount } from './support/populatedAccount.js';
import { MINUTE_MS, useTestServer } from './support/testServer.js';

const server = useTestServer();

const getExport = async (owner) => (await owner.get('/account/export').expect(200)).body;

async function createExportPath(owner) {
  const { body } = await owner.post('/account/export-link').expect(201);
  return new URL(body.url).pathname;
}

describe('the export', () => {
  it('holds every kind of the user’s data', async () => {
    const { owner, photo } = await createPopulatedAccount(server);

    expect(await getExport(owner)).toMatchObject({
      user: owner.user,
      registries: [
        {
          babyName: 'Lou',
          deliveryDetails: '1 rue des Lilas',
          paymentInstructions: 'By bank transfer',
          birthMessage: 'Here at last',
          birthPhoto: { detailUrl: photo.detailUrl },
          items: [{ isMustHave: true, claims: [{ amount: 2000, contact: 'mamie@example.com' }] }],
          views: [{ utcDate: '2027-01-11', viewCount: 1 }],
        },
      ],
      checklist: expect.arrayContaining([expect.objectContaining({ label: 'Nasal aspirator' })]),
      purchases: [{ expiresAt: '2100-01-01T00:00:00.000Z' }],
      devices: [{ pushPlatform: 'ios' }],
    });
  });

  it('holds no slug, token or hash', async () => {
    const { owner, registry, pushToken } = await createPopulatedAccount(server);
    const { database } = server.context;
    const { guestTokenHash } = await database('claims').where({ registryId: registry.id }).first();
    const { visitorHash } = await database('viewEvents').where({ registryId: registry.id }).first();
    const { tokenHash } = await database('sessions').where({ userId: owner.user.id }).first();

    const exportText = JSON.stringify(await getExport(owner));

    const secrets = [registry.shareSlug, pushToken, guestTokenHash, visitorHash, tokenHash];
    expect(secrets.filter((secret) => exportText.includes(secret))).toEqual([]);
  });

  it('holds nothing of another user', async () => {
    await createPopulatedAccount(server);

    expect(await getExport(await createOwner(server))).toMatchObject({
      registries: [],
      invitations: [],
      purchases: [],
      devices: [{ pushPlatform: null }],
    });
  });

  it('includes the claims that the owner hides', async () => {
    const { owner, registry } = await createPopulatedAccount(server);
    await owner.patch(`/registries/${registry.id}`).send({ hideClaims: true }).expect(200);

    expect((await getExport(owner)).registries).toMatchObject([
      { hideClaims: true, items: [{ claims: [{ giverName: 'Mamie' }] }] },
    ]);
  });
});

describe('the export link', () => {
  it('downloads the export as an attachment, without a session', async () => {
    const owner = await createOwner(server);

    const { headers, body } = await createGuest(server).get(await createExportPath(owner));

    expect(headers['content-disposition']).toMatch(/^attachment; filename="?nidelle-export\.json/);
    expect(body).toEqual(await getExport(owner));
  });

  it('expires after 5 minutes', async () => {
    const path = await createExportPath(await createOwner(server));
    server.clock.advance(5 * MINUTE_MS);

    expect((await createGuest(server).get(path)).status).toBe(404);
  });

  it('stops working when the account is deleted', async () => {
    const owner = await createOwner(server);
    const path = await createExportPath(owner);
    await owner.post('/account/delete').expect(204);

    expect((await createGuest(server).get(path)).status).toBe(404);
  });

  it('refuses a token whose user id was replaced', async () => {
    const [owner, otherOwner] = await Promise.all([createOwner(server), createOwner(server)]);
    const path = (await createExportPath(owner)).replace(owner.user.id, otherOwner.user.id);

    expect((await createGuest(server).get(path)).status).toBe(404);
  });

  it('refuses a malformed token', async () => {
    expect((await createGuest(server).get('/exports/%C3%A9')).status).toBe(404);
  });
});
