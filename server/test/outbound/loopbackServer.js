import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { listen } from '../../src/startServer.js';

export const isLoopbackAddress = ({ address }) => address === '127.0.0.1';

/** Serves `handleRequest` on a free loopback port until the test ends, and records the requests. */
export async function startLoopbackServer(handleRequest) {
  const requests = [];
  const httpServer = createServer((request, response) => {
    requests.push(request);
    handleRequest(request, response);
  });
  await listen(httpServer, { host: '127.0.0.1', port: 0 });
  onTestFinished(() => httpServer.close().closeAllConnections());
  const { port } = httpServer.address();
  return { url: `http://127.0.0.1:${port}`, port, requests };
}

export const redirectTo = (response, location) => response.writeHead(302, { location }).end();
