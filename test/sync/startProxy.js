import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { generateClientAddress } from '../support/serverApi';

/**
 * @typedef {{ status: number, headers: object, body: Buffer | string }} ProxyResponse
 * @typedef {(request: { method: string, url: string }, forward: () => Promise<ProxyResponse>)
 *   => Promise<ProxyResponse | null> | ProxyResponse | null} ProxyHandler Null closes the connection unanswered.
 */

/** @type {Record<string, ProxyHandler>} */
export const HANDLERS = {
  online: (_request, forward) => forward(),
  offline: () => null,
  async lostWriteResponses({ method }, forward) {
    const response = await forward();
    return method === 'GET' ? response : null;
  },
  captivePortal: () => ({
    status: 200,
    headers: { 'Content-Type': 'text/html' },
    body: '<h1>Guest Wi-Fi</h1>',
  }),
};

/** A problem document, as the API sends it. */
export function createProblemResponse(status, code, details) {
  return {
    status,
    headers: { 'Content-Type': 'application/problem+json', 'Server-Time': new Date().toISOString() },
    body: JSON.stringify({ title: code, status, code, detail: code, ...details }),
  };
}

async function forwardRequest({ method, url, headers, body }) {
  const [response] = await once(
    sendRequest(process.env.TEST_API_URL + url, { method, headers }).end(body),
    'response',
  );
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

/** Stands for the network between one device and the test server. `requests` lists what reached the server. */
export async function startProxy() {
  const clientAddress = generateClientAddress();
  const requests = [];
  let handler = HANDLERS.online;

  async function handleRequest(incoming, outgoing) {
    const { method, url } = incoming;
    const headers = { ...incoming.headers, 'x-forwarded-for': clientAddress };
    const request = { method, url, headers, body: await buffer(incoming) };
    const response = await handler(request, () => {
      requests.push(request);
      return forwardRequest(request);
    });
    if (response) outgoing.writeHead(response.status, response.headers).end(response.body);
    else outgoing.destroy();
  }

  const server = createServer((incoming, outgoing) =>
    handleRequest(incoming, outgoing).catch(() => outgoing.destroy()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,

    /** @param {ProxyHandler} nextHandler */
    setHandler(nextHandler) {
      handler = nextHandler;
    },

    /** Forwards the next request that matches, and resolves with a function that delivers its response. */
    holdResponse(method, url) {
      return new Promise((resolveHold) => {
        handler = async (request, forward) => {
          if (request.method !== method || request.url !== url) return forward();
          handler = HANDLERS.online;
          const response = await forward();
          await new Promise(resolveHold);
          return response;
        };
      });
    },

    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
