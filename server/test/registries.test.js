import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOwner, createRegistry, getRegistry } from './support/clients.js';
import { DAY_MS, MINUTE_MS, useTestServer } from './support/testServer.js';

const server = useTestServer();

async function createOwnedRegistry(fields) {
  const owner = await createOwner(server);
  const registry = await createRegistry(owner, fields);
  return { owner, registry, patchRegistry: (edit) => owner.patch(`/registries/${registry.id}`).send(edit) };
}

const getTimeFromNow = (offsetMs) => new Date(server.clock.now().getTime() + offsetMs).toISOString();

describe('creating a registry', () => {
  it('gives it a 22-character slug and no items', async () => {
    const { owner, registry } = await createOwnedRegistry();

    expect(await getRegistry(owner, registry)).toMatchObject({
      shareSlug: expect.stringMatching(/^[\w-]{22}$/),
      items: [],
    });
  });

  it.each(['👶', '👶'.repeat(80), `L'écran 2.5" & <b>`])('stores the title %s unchanged', async (title) => {
    const { owner, registry } = await createOwnedRegistry({ title });

    expect((await getRegistry(owner, registry)).title).toBe(title);
  });

  it('accepts a due date in the past', async () => {
    const { registry } = await createOwnedRegistry({ dueDate: '2027-01-10' });

    expect(registry.dueDate).toBe('2027-01-10');
  });

  it.each([
    ['title', '   '],
    ['title', 'x'.repeat(81)],
    ['dueDate', '2027-02-31'],
  ])('names the field %s when it is invalid', async (field, value) => {
    const owner = await createOwner(server);

    const response = await owner.post('/registries').send({ title: 'Baby Martin', [field]: value });

    expect(response.body).toMatchObject({ status: 400, code: 'invalid_request', field });
  });

  it('returns the stored registry on a replay', async () => {
    const id = randomUUID();
    const { owner, registry } = await createOwnedRegistry({ id });

    expect(await createRegistry(owner, { id })).toEqual(registry);
  });

  it('does not restore a deleted registry on a replay', async () => {
    const { owner, registry } = await createOwnedRegistry();
    await owner.delete(`/registries/${registry.id}`).expect(204);

    const response = await owner.post('/registries').send({ id: registry.id, title: 'Baby Martin' });

    expect(response.body).toMatchObject({ status: 410, code: 'deleted' });
  });
});

describe('the list limit', () => {
  it('lets one of 10 concurrent creations through for a free user', async () => {
    const owner = await createOwner(server);

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => owner.post('/registries').send({ title: 'Baby Martin' })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(403)]);
  });

  it('does not apply to a paid user', async () => {
    const owner = await createOwner(server, { isPremium: true });
    await createRegistry(owner);

    expect((await owner.post('/registries').send({ title: 'First birthday' })).status).toBe(201);
  });

  it('refuses to unarchive beside an active registry', async () => {
    const { owner, patchRegistry } = await createOwnedRegistry();
    await patchRegistry({ status: 'archived' });
    await createRegistry(owner);

    expect((await patchRegistry({ status: 'active' })).body.code).toBe('registry_limit_reached');
  });
});

describe('editing a registry', () => {
  it('keeps the later edit of a field when an earlier one arrives after it', async () => {
    const { patchRegistry } = await createOwnedRegistry();
    await patchRegistry({ title: 'Later', editedAt: getTimeFromNow(-MINUTE_MS) });

    const { body } = await patchRegistry({
      title: 'Earlier',
      welcome: 'Hello',
      editedAt: getTimeFromNow(-DAY_MS),
    });

    expect(body).toMatchObject({ title: 'Later', welcome: 'Hello' });
  });

  it('clamps an edit time in the future', async () => {
    const { patchRegistry } = await createOwnedRegistry();
    await patchRegistry({ title: 'Fast clock', editedAt: getTimeFromNow(DAY_MS) });
    server.clock.advance(MINUTE_MS);

    expect((await patchRegistry({ title: 'Next edit' })).body.title).toBe('Next edit');
  });

  it('stores an empty optional text as null', async () => {
    const { patchRegistry } = await createOwnedRegistry({ welcome: 'Hello' });

    expect((await patchRegistry({ welcome: '  ' })).body.welcome).toBeNull();
  });
});
