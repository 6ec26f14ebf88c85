import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

const DEFAULT_PORTS = { 'mysql:': 3306, 'smtp:': 25 };

/**
 * Forwards TCP from a free loopback port to `targetUrl` until the test ends.
 *
 * `interceptRequest(chunk)` sees what the client sends. The chunk always reaches the target, and the result decides
 * what the client gets in place of the reply: `close`, `reset`, or with `hang` nothing, not even the target's close.
 */
export async function startFaultProxy(targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: url.port || DEFAULT_PORTS[url.protocol] };
  const sockets = new Set();
  const proxy = { interceptRequest: () => undefined, isHanging: false };

  function forwardConnection(client) {
    const upstream = connect(target).setNoDelay();
    let fault;
    const isHanging = () => proxy.isHanging || fault === 'hang';
    client.setNoDelay().on('data', (chunk) => {
      if (isHanging()) return;
      fault = proxy.interceptRequest(chunk);
      upstream.write(chunk);
    });
    upstream.on('data', (chunk) => {
      if (fault === 'close') client.destroy();
      else if (fault === 'reset') client.resetAndDestroy();
      else if (!isHanging()) client.write(chunk);
    });
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      // A `close` event follows each error.
      socket.on('error', () => {}).on('close', () => isHanging() || peer.destroy());
    }
  }

  const tcpServer = createServer(forwardConnection);
  await once(tcpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = tcpServer.address();
  url.host = `127.0.0.1:${port}`;

  function stop() {
    tcpServer.close();
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(stop);

  return Object.assign(proxy, {
    url: url.href,
    stop,
    restart: () => once(tcpServer.listen(port, '127.0.0.1'), 'listening'),
  });
}
