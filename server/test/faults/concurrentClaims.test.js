import { randomUUID } from 'node:crypto';
import { range, uniq, zip } from 'es-toolkit';
import { expect, it } from 'vitest';
import { generateToken, hashToken } from '../../src/common/tokens.js';
import { createSharedRegistry } from '../guest/pageClient.js';
import { createGuest, postClaim } from '../support/clients.js';
import { SLOW_TEST, startTestProcess, useSystemClockServer } from './processes.js';

const server = useSystemClockServer();

const QUANTITY_WANTED = 20;
const ITEM_COUNT = 16;
// 750 claims compete for 320 units, of which the cancellations free 250.
const CLAIM_COUNT = 750;
const CANCELLATION_COUNT = 250;

async function createTargets() {
  const itemFields = Array(ITEM_COUNT / 2).fill({ quantityWanted: QUANTITY_WANTED });
  const setups = await Promise.all(range(2).map(() => createSharedRegistry(server, itemFields)));
  return setups.flatMap(({ registry, items }) => items.map((item) => ({ registry, item })));
}

async function seedClaims(targets) {
  const claims = range(CANCELLATION_COUNT).map((index) => ({
    ...targets[index % ITEM_COUNT],
    id: randomUUID(),
    guestToken: generateToken(),
  }));
  await server.context.database('claims').insert(
    claims.map(({ id, item, guestToken }) => ({
      id,
      itemId: item.id,
      registryId: item.registryId,
      source: 'guest',
      guestTokenHash: hashToken(guestToken),
      quantity: 1,
      createdAt: new Date(),
    })),
  );
  return claims;
}

it(
  'keeps each item within its quantity under 1,000 concurrent requests to two processes',
  SLOW_TEST,
  async () => {
    const processes = await Promise.all(range(2).map(() => startTestProcess(server)));
    const targets = await createTargets();
    // Each item gets requests from both processes.
    const createClient = (index) => createGuest(processes[Math.floor(index / ITEM_COUNT) % 2]);
    const claims = range(CLAIM_COUNT).map((index) =>
      postClaim(createClient(index), targets[index % ITEM_COUNT]),
    );
    const cancellations = (await seedClaims(targets)).map(({ id, guestToken }, index) =>
      createClient(index).delete(`/claims/${id}`).set('Cookie', `guest=${guestToken}`),
    );

    // A request starts when it is awaited, so this interleaves the two kinds.
    const responses = await Promise.all(zip(claims, cancellations).flat().filter(Boolean));

    const storedClaims = await server.context.database('claims').whereNull('cancelledAt');
    const acknowledgedIds = responses.filter(({ status }) => status === 201).map(({ body }) => body.id);
    const claimCounts = targets.map(
      ({ item }) => storedClaims.filter(({ itemId }) => itemId === item.id).length,
    );
    expect(uniq(responses.map(({ status }) => status)).sort()).toEqual([201, 204, 409]);
    expect(storedClaims.map(({ id }) => id).sort()).toEqual(acknowledgedIds.sort());
    expect(Math.max(...claimCounts)).toBe(QUANTITY_WANTED);
  },
);
