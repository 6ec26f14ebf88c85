import { randomUUID } from 'node:crypto';
import { uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { LIMITS, SCHEMAS } from '../src/common/apiSpec.js';
import { createOwner } from './support/clients.js';
import { MINUTE_MS, useTestServer } from './support/testServer.js';

const server = useTestServer();

const listEntries = async (owner) => (await owner.get('/checklist').expect(200)).body.entries;
const postEntry = (owner, fields) =>
  owner.post('/checklist').send({ category: 'care', label: 'Nasal aspirator', ...fields });
const patchEntry = (owner, entry, edit) => owner.patch(`/checklist/${entry.id}`).send(edit);

async function createChecklist(ownerOptions) {
  const owner = await createOwner(server, ownerOptions);
  const entries = await listEntries(owner);
  return { owner, entries, entry: entries[0] };
}

describe('default entries', () => {
  it('number at least 70, in the six categories', async () => {
    const { entries } = await createChecklist();

    expect(entries.length).toBeGreaterThanOrEqual(70);
    expect(uniq(entries.map(({ category }) => category))).toEqual(SCHEMAS.ChecklistCategory.enum);
  });

  it.each(['fr', 'en'])('each have a distinct label in %s', async (locale) => {
    const { entries } = await createChecklist({ locale });

    expect(entries.filter(({ label, templateKey }) => label === templateKey)).toEqual([]);
    expect(uniq(entries.map(({ label }) => label))).toHaveLength(entries.length);
  });

  it('name nothing that safe-sleep guidance advises against', async () => {
    const { entries } = await createChecklist();

    expect(entries.flatMap(({ labels }) => Object.values(labels)).join('\n')).not.toMatch(
      /bumper|pillow|duvet|\bnest\b|positioner|tour de lit|oreiller|couette|réducteur|cale-bébé/i,
    );
  });

  it('are created once by concurrent first reads', async () => {
    const owner = await createOwner(server);

    const results = await Promise.all(Array.from({ length: 8 }, () => listEntries(owner)));

    expect(results).toEqual(Array(8).fill(await listEntries(owner)));
  });

  it('follow the language of the user', async () => {
    const { owner, entry } = await createChecklist({ locale: 'en' });

    await owner.patch('/account').send({ locale: 'fr' }).expect(200);

    expect((await listEntries(owner))[0]).toEqual({ ...entry, label: entry.labels.fr });
  });

  it('lose their translations when renamed', async () => {
    const { owner, entry } = await createChecklist();

    await patchEntry(owner, entry, { label: 'Moses basket' }).expect(200);

    expect((await listEntries(owner))[0]).toEqual({ ...entry, label: 'Moses basket', labels: null });
  });

  it('do not return after deletion', async () => {
    const { owner, entries, entry } = await createChecklist();

    await owner.delete(`/checklist/${entry.id}`).expect(204);

    expect(await listEntries(owner)).toEqual(entries.slice(1));
  });
});

describe('adding an entry', () => {
  it('appends it after the defaults, even before the first read', async () => {
    const owner = await createOwner(server);

    const { body } = await postEntry(owner).expect(201);

    expect(body).toMatchObject({ label: 'Nasal aspirator', labels: null, isDefault: false, done: false });
    expect((await listEntries(owner)).at(-1)).toEqual(body);
  });

  it('does not duplicate it on a replay', async () => {
    const { owner, entries } = await createChecklist();
    const id = randomUUID();

    await Promise.all([postEntry(owner, { id }).expect(201), postEntry(owner, { id }).expect(201)]);

    expect(await listEntries(owner)).toHaveLength(entries.length + 1);
  });

  it('returns 404 for the id of another user’s entry', async () => {
    const { entry } = await createChecklist();

    expect((await postEntry(await createOwner(server), { id: entry.id })).status).toBe(404);
  });

  it('refuses entry 1,001', async () => {
    const { owner, entries } = await createChecklist();
    const row = { userId: owner.user.id, category: 'care', label: 'Bib', position: 100 };
    const length = LIMITS.maxChecklistEntries - entries.length - 1;
    await server.context
      .database('checklistEntries')
      .insert(Array.from({ length }, () => ({ ...row, id: randomUUID() })));
    await postEntry(owner).expect(201);

    expect((await postEntry(owner)).body).toMatchObject({ status: 409, code: 'checklist_limit_reached' });
  });
});

describe('editing an entry', () => {
  it('acceptance check 9: stores 3 ticks in Hospital bag', async () => {
    const { owner, entries } = await createChecklist();
    const tickedEntries = entries.filter(({ category }) => category === 'hospital_bag').slice(0, 3);

    await Promise.all(tickedEntries.map((entry) => patchEntry(owner, entry, { done: true })));

    expect((await listEntries(owner)).filter(({ done }) => done)).toEqual(
      tickedEntries.map((entry) => ({ ...entry, done: true })),
    );
  });

  it('applies only the fields of an older edit that were not edited since', async () => {
    const { owner, entry } = await createChecklist();
    await patchEntry(owner, entry, { done: true });
    const editedAt = new Date(server.clock.now() - MINUTE_MS).toISOString();

    const { body } = await patchEntry(owner, entry, { done: false, label: 'Crib', editedAt });

    expect(body).toMatchObject({ done: true, label: 'Crib' });
  });

  it('accepts a linkedItemId that names no item', async () => {
    const { owner, entry } = await createChecklist();
    const linkedItemId = randomUUID();

    expect((await patchEntry(owner, entry, { linkedItemId })).body).toEqual({ ...entry, linkedItemId });
  });
});

describe('a deleted entry', () => {
  it.each([
    ['an edit', 410, (owner, entry) => patchEntry(owner, entry, { done: true })],
    ['a replayed create', 410, (owner, entry) => postEntry(owner, { id: entry.id })],
    ['a repeated delete', 204, (owner, entry) => owner.delete(`/checklist/${entry.id}`)],
  ])('answers %s with %i', async (_description, expectedStatus, sendRequest) => {
    const owner = await createOwner(server);
    const { body: entry } = await postEntry(owner);
    await owner.delete(`/checklist/${entry.id}`).expect(204);

    expect((await sendRequest(owner, entry)).status).toBe(expectedStatus);
  });
});
