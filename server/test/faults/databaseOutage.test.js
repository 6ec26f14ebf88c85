import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createGuest, createRegistryWithItem, getItem, postClaim } from '../support/clients.js';
import { startTestServer } from '../support/testServer.js';
import { startFaultProxy } from './faultProxy.js';
import { SLOW_TEST, startTestProcess, useSystemClockServer, waitUntil } from './processes.js';

const server = useSystemClockServer();

const UNAVAILABLE = { status: 503, code: 'service_unavailable' };
const COM_QUERY = 3;

const isStatement = (packet) => packet[3] === 0 && packet[4] === COM_QUERY;

async function startProxiedServer(environment) {
  const proxy = await startFaultProxy(server.context.config.databaseUrl);
  const proxiedServer = await startTestServer({
    databaseUrl: proxy.url,
    environment: { LOG_LEVEL: 'silent', ...environment },
  });
  onTestFinished(() => proxiedServer.stop());
  return { proxy, proxiedServer };
}

const getHealth = (target) => createGuest(target).get('/health');

const waitUntilHealthy = (target) => waitUntil(async () => (await getHealth(target)).ok);

describe('a database restart', SLOW_TEST, () => {
  it('gives 503, then the same process recovers with its data', async () => {
    const proxy = await startFaultProxy(server.context.config.databaseUrl);
    const serverProcess = await startTestProcess(server, { DATABASE_URL: proxy.url });
    const { owner, registry, item } = await createRegistryWithItem(serverProcess, { quantityWanted: 3 });
    const guest = createGuest(serverProcess);
    await postClaim(guest, { registry, item, giverName: 'Before' }).expect(201);

    proxy.stop();
    const responses = await Promise.all([
      getHealth(serverProcess),
      owner.get('/registries'),
      postClaim(guest, { registry, item, giverName: 'During' }),
    ]);
    const page = await guest.get(`/public/${registry.shareSlug}`);
    await proxy.restart();
    await waitUntilHealthy(serverProcess);
    await postClaim(guest, { registry, item, giverName: 'After' }).expect(201);

    expect(responses.map(({ body }) => body)).toMatchObject([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE]);
    expect([page.status, page.type]).toEqual([503, 'text/html']);
    expect((await getItem(owner, item)).claims).toMatchObject([
      { giverName: 'Before' },
      { giverName: 'After' },
    ]);
  });
});

describe('a connection that is lost before a reply', SLOW_TEST, () => {
  // Covers the rate limiter's statements, and the claim's transaction from BEGIN to COMMIT.
  it.each(['close', 'reset'])(
    'by %s gives 503 at each statement, and a retry makes one claim',
    async (fault) => {
      const { proxy, proxiedServer } = await startProxiedServer();
      const { owner, registry, item } = await createRegistryWithItem(server, { isGroupGift: true });
      const claimIds = [];
      const interruptedStatements = [];

      // Attempt N loses the reply to its Nth statement. The last attempt has fewer statements than that.
      while (interruptedStatements.length === claimIds.length) {
        await waitUntilHealthy(proxiedServer);
        const claim = { registry, item, id: randomUUID(), amount: 100 };
        claimIds.push(claim.id);
        let statementCount = 0;
        proxy.interceptRequest = (packet) => {
          if (!isStatement(packet) || ++statementCount !== claimIds.length) return undefined;
          interruptedStatements.push(packet.toString());
          return fault;
        };

        const { body } = await postClaim(createGuest(proxiedServer), claim);
        proxy.interceptRequest = () => undefined;

        const isInterrupted = interruptedStatements.length === claimIds.length;
        expect(body, interruptedStatements.at(-1)).toMatchObject(
          isInterrupted ? UNAVAILABLE : { id: claim.id },
        );
        await postClaim(createGuest(proxiedServer), claim).expect(201);
      }

      expect(interruptedStatements.join()).toMatch(/rate_limits.*for update.*insert into `claims`.*COMMIT/s);
      expect((await getItem(owner, item)).claims.map(({ id }) => id).sort()).toEqual(claimIds.sort());
    },
  );
});

describe('a database that hangs', SLOW_TEST, () => {
  const environment = { DATABASE_TIMEOUT_MS: '1000' };

  it('gives 503 to more requests than the pool has connections, then recovers', async () => {
    const { proxy, proxiedServer } = await startProxiedServer(environment);
    const { registry, item } = await createRegistryWithItem(server);
    await waitUntilHealthy(proxiedServer);

    proxy.isHanging = true;
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => postClaim(createGuest(proxiedServer), { registry, item })),
    );
    proxy.isHanging = false;

    expect(responses.map(({ status }) => status)).toEqual(Array(20).fill(503));
    await waitUntilHealthy(proxiedServer);
  });

  it('releases the registry lock of a process that lost its network', async () => {
    const { proxy, proxiedServer } = await startProxiedServer(environment);
    const { registry, item } = await createRegistryWithItem(server);
    proxy.interceptRequest = (packet) => (packet.includes('for update') ? 'hang' : undefined);
    await postClaim(createGuest(proxiedServer), { registry, item }).expect(503);

    const response = await postClaim(createGuest(server), { registry, item });

    expect(response.status).toBe(201);
  });
});
