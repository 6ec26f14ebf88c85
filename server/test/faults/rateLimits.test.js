import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestSession } from '../../dev/devRoutes.js';
import { createRegistryWithItem, generateEmail, postClaim } from '../support/clients.js';
import { putInvitation } from '../support/coOwners.js';
import { createSolidImage, putPhoto } from '../support/photos.js';
import { SLOW_TEST, startProcess, useSystemClockServer } from './processes.js';

const server = useSystemClockServer();

const photoBytes = await createSolidImage().jpeg().toBuffer();

// The addresses are only header values, from the documentation range.
const CLIENT_ADDRESS = '192.0.2.1';
const OTHER_ADDRESS = '192.0.2.2';

const requestSignIn = (client) => client.post('/auth/request').send({ email: generateEmail() });
const pledge = (client, { registry, item }) =>
  postClaim(client, { registry, item, id: randomUUID(), amount: 100 });

const NETWORK_LIMITS = [
  { name: 'signInRequestsPerNetwork', maxCount: 60, sendRequest: requestSignIn },
  { name: 'claimPerNetwork', maxCount: 250, sendRequest: pledge },
];

const USER_LIMITS = [
  {
    name: 'productFetch',
    maxCount: 300,
    // The production address policy refuses this loopback address before it connects.
    sendRequest: (client) => client.post('/products/fetch').send({ url: server.url }),
  },
  {
    name: 'photoUploadsPerUser',
    maxCount: 300,
    sendRequest: (client, { registry }) => putPhoto(client, registry, { bytes: photoBytes }),
  },
  {
    name: 'invitationsPerUser',
    maxCount: 20,
    sendRequest: (client, { registry }) => putInvitation(client, registry, generateEmail()),
  },
];

let processes;

beforeAll(async () => {
  processes = await Promise.all(range(2).map(() => startProcess(server)));
}, SLOW_TEST.timeout);

afterAll(() => Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL'))));

/** Returns a function that sends the limited request, for which `remainingCount` requests remain. */
async function prepareLimit({ name, maxCount, sendRequest }, remainingCount) {
  const setup = await createRegistryWithItem(server, { isGroupGift: true });
  const { token } = await createTestSession(server.context, { email: setup.owner.user.email });
  const send = ({ url }, forwardedFor) =>
    sendRequest(
      supertest.agent(url).auth(token, { type: 'bearer' }).set('X-Forwarded-For', forwardedFor),
      setup,
    );

  const selectCounters = () => server.context.database('rateLimits').where('key', 'like', `${name}:%`);
  await selectCounters().delete();
  await send(processes[0], CLIENT_ADDRESS);
  await selectCounters().update({ points: maxCount - remainingCount });
  return send;
}

describe('across two processes', () => {
  it.each([...NETWORK_LIMITS, ...USER_LIMITS])(
    '$name admits exactly the remaining requests',
    async (limit) => {
      const send = await prepareLimit(limit, 3);

      const responses = await Promise.all(
        range(8).map((index) => send(processes[index % 2], CLIENT_ADDRESS)),
      );

      const refusals = responses.filter((response) => !response.ok);
      expect(refusals.map(({ status }) => status)).toEqual(Array(5).fill(429));
      expect(Number(refusals[0].get('Retry-After'))).toBeGreaterThan(0);
    },
  );
});

describe('behind a proxy', () => {
  it.each(NETWORK_LIMITS)('$name does not limit the other clients of the proxy', async (limit) => {
    const send = await prepareLimit(limit, 0);

    expect((await send(processes[1], OTHER_ADDRESS)).ok).toBe(true);
  });

  it.each(NETWORK_LIMITS)(
    '$name ignores an address that the client put in X-Forwarded-For',
    async (limit) => {
      const send = await prepareLimit(limit, 0);

      expect((await send(processes[1], `${OTHER_ADDRESS}, ${CLIENT_ADDRESS}`)).status).toBe(429);
    },
  );
});
