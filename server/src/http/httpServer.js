import { once } from 'node:events';
import { createServer } from 'node:http';

// Frees the socket and buffers of a client that stopped sending or reading. Stream heartbeats count as activity.
const INACTIVITY_TIMEOUT_MS = 60_000;
// Above the 60 s for which proxies reuse an idle connection, so that none sends a request to a closing socket.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export function createHttpServer(app, { databaseTimeoutMs }) {
  // A request that waits for a pooled connection, then for a reply, has no traffic either.
  const timeoutMs = Math.max(INACTIVITY_TIMEOUT_MS, 2 * databaseTimeoutMs);
  return createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).setTimeout(timeoutMs);
}

/** Stops listening, lets the requests in progress finish, and destroys the connections left after `timeoutMs`. */
export async function closeHttpServer(httpServer, timeoutMs) {
  httpServer.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  // `close` itself ends only the connections that are idle when it is called.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), timeoutMs);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
