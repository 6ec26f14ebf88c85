import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { connect } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { startLoopbackServer } from '../outbound/loopbackServer.js';
import { createPaidSetup } from '../paid/paidSupport.js';
import { createGuest, createRegistryWithItem, postClaim } from '../support/clients.js';
import { SLOW_TEST, startTestProcess, useSystemClockServer, waitUntil } from './processes.js';

const server = useSystemClockServer();

const selectUnfinishedJobs = () => server.context.database('jobs').whereNull('finishedAt');

const listClaimIds = ({ id }) =>
  server.context.database('claims').where({ itemId: id }).orderBy('id').pluck('id');

/** A push gateway that answers only after `open`. `messages` holds the pushes that it has accepted. */
async function startBlockedGateway() {
  const messages = [];
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  const { url, requests } = await startLoopbackServer(async (request, response) => {
    const body = await json(request).catch(() => undefined);
    await opened;
    if (response.destroyed) return;
    messages.push(body.notifications[0].message);
    response.end('{}');
  });
  return { environment: { PUSH_GATEWAY_URL: url }, requests, messages, open };
}

const waitUntilStopping = ({ outputLines }) =>
  waitUntil(() => outputLines.join().includes('server stopping'));

/** Sends the headers of a claim, and resolves once the server waits for the body. */
async function startClaimRequest({ port }, body) {
  const socket = connect(port, '127.0.0.1').on('error', () => {});
  const headers = ['Host: nidelle', 'Content-Type: application/json', `Content-Length: ${body.length}`];
  socket.write(['POST /claims HTTP/1.1', ...headers, 'Expect: 100-continue', '\r\n'].join('\r\n'));
  await once(socket, 'data');
  return socket;
}

describe('SIGKILL', SLOW_TEST, () => {
  it('during claims and jobs loses no acknowledged claim, and duplicates no claim or push', async () => {
    const gateway = await startBlockedGateway();
    const firstProcess = await startTestProcess(server, gateway.environment);
    const { registry, item } = await createPaidSetup(server, { item: { isGroupGift: true } });
    const claims = range(60).map((index) => ({
      registry,
      item,
      id: randomUUID(),
      giverName: `Guest ${index}`,
      amount: 100,
    }));
    const sendClaims = (target, selectedClaims) =>
      selectedClaims.map((claim) => postClaim(createGuest(target), claim).expect(201));
    await Promise.all(sendClaims(firstProcess, claims.slice(0, 10)));
    await waitUntil(() => gateway.requests.length > 0);

    const requests = sendClaims(firstProcess, claims.slice(10)).map(
      async (request) => (await request).body.id,
    );
    await Promise.any(requests);
    await firstProcess.stop('SIGKILL');
    const results = await Promise.allSettled(requests);

    const acknowledgedIds = results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
    expect(await listClaimIds(item)).toEqual(expect.arrayContaining(acknowledgedIds));

    await waitUntil(() => gateway.requests.every((request) => request.socket.destroyed));
    gateway.open();
    // Expires the leases of the killed process.
    await selectUnfinishedJobs().update({ runAt: new Date() });
    await Promise.all(sendClaims(await startTestProcess(server, gateway.environment), claims));
    await waitUntil(async () => !(await selectUnfinishedJobs().first()));

    expect(await listClaimIds(item)).toEqual(claims.map(({ id }) => id).sort());
    expect(gateway.messages.map((message) => message.match(/Guest \d+/)[0]).sort()).toEqual(
      claims.map(({ giverName }) => giverName).sort(),
    );
  });
});

describe('SIGTERM', SLOW_TEST, () => {
  // Longer than the test's timeout, so that the test fails if the shutdown waits for its deadline.
  const NO_DEADLINE = { SHUTDOWN_TIMEOUT_MS: '600000' };

  it('finishes the job in progress', async () => {
    const gateway = await startBlockedGateway();
    const serverProcess = await startTestProcess(server, { ...gateway.environment, ...NO_DEADLINE });
    const { registry, item } = await createPaidSetup(server);
    await postClaim(createGuest(serverProcess), { registry, item }).expect(201);
    await waitUntil(() => gateway.requests.length > 0);

    const exitCode = serverProcess.stop();
    await waitUntilStopping(serverProcess);
    gateway.open();

    expect(await exitCode).toBe(0);
    expect(gateway.messages).toHaveLength(1);
    expect(await selectUnfinishedJobs()).toEqual([]);
  });

  it('ends event streams, answers the request in progress and closes its connection', async () => {
    const serverProcess = await startTestProcess(server, NO_DEADLINE);
    const { registry, item } = await createRegistryWithItem(server);
    const [stream] = await once(get(`${serverProcess.url}/public/${registry.shareSlug}/events`), 'response');
    const body = JSON.stringify({ slug: registry.shareSlug, itemId: item.id, giverName: 'Mamie' });
    const socket = await startClaimRequest(serverProcess, body);

    const exitCode = serverProcess.stop();
    await once(stream.resume(), 'end');
    socket.write(body);

    expect(await text(socket)).toContain('HTTP/1.1 201');
    expect(await exitCode).toBe(0);
  });

  it('destroys a stalled connection after SHUTDOWN_TIMEOUT_MS', async () => {
    const serverProcess = await startTestProcess(server, { SHUTDOWN_TIMEOUT_MS: '200' });
    await startClaimRequest(serverProcess, '{}');

    expect(await serverProcess.stop()).toBe(0);
  });
});
