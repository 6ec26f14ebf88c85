import { gzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createOutboundClient } from '../../src/outbound/createOutboundClient.js';
import { isLoopbackAddress, redirectTo, startLoopbackServer } from './loopbackServer.js';

function download(url, { addressPolicy = isLoopbackAddress, ...options } = {}) {
  const client = createOutboundClient({ addressPolicy });
  onTestFinished(() => client.close());
  return client.download(url, { maxBytes: 1000, timeoutMs: 20_000, ...options });
}

/** `/3` redirects to `/2`, and so on down to `/0`. */
const startRedirectChain = () =>
  startLoopbackServer((request, response) => {
    const remainingCount = Number(request.url.slice(1));
    if (remainingCount === 0) return response.end('done');
    redirectTo(response, `/${remainingCount - 1}`);
  });

describe('download', () => {
  it('returns the response whatever its status', async () => {
    const { url } = await startLoopbackServer((_request, response) =>
      response.writeHead(404, { 'content-type': 'text/plain' }).end('missing'),
    );

    expect(await download(`${url}/p`)).toEqual({
      url: `${url}/p`,
      status: 404,
      contentType: 'text/plain',
      body: Buffer.from('missing'),
    });
  });

  it('names the product in User-Agent, and sends accept and acceptLanguage', async () => {
    const { url, requests } = await startLoopbackServer((_request, response) => response.end());

    await download(url, { accept: 'text/html', acceptLanguage: 'fr' });

    expect(requests[0].headers).toMatchObject({
      'user-agent': expect.stringContaining('Nidelle'),
      accept: 'text/html',
      'accept-language': 'fr',
    });
  });

  it('follows 5 redirects and returns the final URL', async () => {
    const { url } = await startRedirectChain();

    expect(await download(`${url}/5`)).toMatchObject({ url: `${url}/0`, status: 200 });
  });

  it('throws too_many_redirects at the sixth redirect', async () => {
    const { url } = await startRedirectChain();

    await expect(download(`${url}/6`)).rejects.toMatchObject({ code: 'too_many_redirects' });
  });

  it('reads a Location header in UTF-8', async () => {
    const { url } = await startLoopbackServer((request, response) => {
      if (request.url !== '/') return response.end();
      redirectTo(response, Buffer.from('/bébé').toString('latin1'));
    });

    expect((await download(url)).url).toBe(`${url}/b%C3%A9b%C3%A9`);
  });

  it('throws invalid_url for a redirect to another scheme', async () => {
    const { url } = await startLoopbackServer((_request, response) => redirectTo(response, 'data:,text'));

    await expect(download(url)).rejects.toMatchObject({ code: 'invalid_url' });
  });

  it('applies maxBytes after decompression', async () => {
    const { url } = await startLoopbackServer((_request, response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('a'.repeat(1001))),
    );

    await expect(download(url, { maxBytes: 1000 })).rejects.toMatchObject({ code: 'too_large' });
  });

  it.each([
    ['headers', () => {}],
    ['body', (_request, response) => response.write('a')],
  ])('throws timeout while it waits for the %s', async (_part, handleRequest) => {
    const { url } = await startLoopbackServer(handleRequest);

    await expect(download(url, { timeoutMs: 200 })).rejects.toMatchObject({ code: 'timeout' });
  });

  it('throws network_error, without the URL, when the connection drops', async () => {
    const { url } = await startLoopbackServer((request) => request.socket.destroy());

    const error = await download(`${url}/secret-path`).catch((rejection) => rejection);

    expect(error.code).toBe('network_error');
    expect(error.stack).not.toMatch(/127\.0\.0\.1|secret-path/);
  });
});

describe('addressPolicy', () => {
  it.each(['127.0.0.1', 'localhost'])('refuses the host %s before any request', async (hostname) => {
    const { port, requests } = await startLoopbackServer((_request, response) => response.end());

    const result = download(`http://${hostname}:${port}`, { addressPolicy: () => false });

    await expect(result).rejects.toMatchObject({ code: 'address_refused' });
    expect(requests).toHaveLength(0);
  });

  it('receives the resolved address and the port of a host name', async () => {
    const server = await startLoopbackServer((_request, response) => response.end());
    const addressPolicy = ({ address, port }) => address === '127.0.0.1' && port === server.port;

    expect((await download(`http://localhost:${server.port}`, { addressPolicy })).status).toBe(200);
  });

  it('applies to the target of a redirect', async () => {
    const refusedServer = await startLoopbackServer((_request, response) => response.end());
    const allowedServer = await startLoopbackServer((_request, response) =>
      redirectTo(response, refusedServer.url),
    );

    const result = download(allowedServer.url, { addressPolicy: ({ port }) => port === allowedServer.port });

    await expect(result).rejects.toMatchObject({ code: 'address_refused' });
    expect(refusedServer.requests).toHaveLength(0);
  });
});
