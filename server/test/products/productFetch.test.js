import { brotliCompressSync, gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { createEmptyProductInfo } from '../../src/products/productInfo.js';
import { isLoopbackAddress, redirectTo, startLoopbackServer } from '../outbound/loopbackServer.js';
import { createGuest, createOwner } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';
import { createProduct, renderJsonLd } from './pages.js';

const PRODUCT_HTML = renderJsonLd(createProduct({ name: 'Lit bébé', image: '../a.jpg' }));
const PRODUCT_FIELDS = { name: 'Lit bébé', price: 8000, currency: 'EUR' };

const server = useTestServer({ addressPolicy: isLoopbackAddress });

const sendPage =
  (body, headers, status = 200) =>
  (_request, response) =>
    response.writeHead(status, { 'content-type': 'text/html', ...headers }).end(body);

/** Redirects `/p/1` to `location`, and serves the product everywhere else. */
const sendRedirect = (location) => (request, response) =>
  request.url === '/p/1' ? redirectTo(response, location) : sendPage(PRODUCT_HTML)(request, response);

function streamOneBytePerSecond(_request, response) {
  response.writeHead(200, { 'content-type': 'text/html' });
  const timer = setInterval(() => response.write('a'), 1000);
  response.on('close', () => clearInterval(timer));
}

async function fetchFromShop(handleRequest, ownerOptions) {
  const shop = await startLoopbackServer(handleRequest);
  const owner = await createOwner(server, ownerOptions);
  const url = `${shop.url}/p/1`;
  const response = await owner.post('/products/fetch').send({ url }).expect(200);
  return { shop, url, productInfo: response.body };
}

describe('POST /products/fetch', () => {
  it('returns the name, the photo and the price (acceptance check 3)', async () => {
    const { shop, url, productInfo } = await fetchFromShop(sendPage(PRODUCT_HTML));

    expect(productInfo).toEqual({
      url,
      ...PRODUCT_FIELDS,
      imageUrl: `${shop.url}/a.jpg`,
      priceCandidate: null,
    });
  });

  it.each([
    [
      '20 KB of Set-Cookie headers',
      sendPage(PRODUCT_HTML, { 'set-cookie': Array(20).fill(`id=${'a'.repeat(1024)}`) }),
    ],
    [
      'windows-1252 declared in a header',
      sendPage(Buffer.from(PRODUCT_HTML, 'latin1'), { 'content-type': 'text/html; charset=windows-1252' }),
    ],
    [
      'windows-1252 declared in the markup',
      sendPage(Buffer.from(`<meta charset="windows-1252">${PRODUCT_HTML}`, 'latin1')),
    ],
    ['a brotli body', sendPage(brotliCompressSync(PRODUCT_HTML), { 'content-encoding': 'br' })],
  ])('reads a page with %s', async (_form, handleRequest) => {
    expect((await fetchFromShop(handleRequest)).productInfo).toMatchObject(PRODUCT_FIELDS);
  });

  it('keeps a short link, and resolves the photo against the final URL', async () => {
    const { shop, url, productInfo } = await fetchFromShop(sendRedirect('/fr/products/cot'));

    expect(productInfo).toMatchObject({ url, ...PRODUCT_FIELDS, imageUrl: `${shop.url}/fr/a.jpg` });
  });

  it.each([
    ['a robot check with status 200', sendPage('<title>Just a moment...</title>')],
    ['status 503', sendPage(PRODUCT_HTML, {}, 503)],
    ['a dead link that redirects to the home page', sendRedirect('/')],
    ['a redirect loop', sendRedirect('/p/1')],
    ['a PDF file', sendPage(PRODUCT_HTML, { 'content-type': 'application/pdf' })],
    ['a body streamed one byte a second', streamOneBytePerSecond],
    [
      '20 KB of gzip that expands past the limit',
      sendPage(gzipSync(PRODUCT_HTML.padEnd(20_000_000)), { 'content-encoding': 'gzip' }),
    ],
  ])('returns null fields for %s (acceptance check 4)', async (_kind, handleRequest) => {
    const { url, productInfo } = await fetchFromShop(handleRequest);

    expect(productInfo).toEqual(createEmptyProductInfo(url));
  });

  it("asks the shop for the user's language", async () => {
    const { shop } = await fetchFromShop(sendPage(PRODUCT_HTML), { locale: 'fr' });

    expect(shop.requests[0].headers['accept-language']).toMatch(/^fr,/);
  });

  it.each(['ftp://127.0.0.1/p', 'javascript:alert(1)', 'cot', ''])(
    'returns 400 for the url %j',
    async (url) => {
      const owner = await createOwner(server);

      const response = await owner.post('/products/fetch').send({ url });

      expect(response.body).toMatchObject({ status: 400, field: 'url' });
    },
  );

  it('returns 401 without a session', async () => {
    const response = await createGuest(server).post('/products/fetch').send({ url: server.url });

    expect(response.status).toBe(401);
  });

  it('returns 429 to a user after 300 fetches in an hour', async () => {
    const shop = await startLoopbackServer(sendPage('', {}, 404));
    const owner = await createOwner(server);
    const postFetch = () => owner.post('/products/fetch').send({ url: shop.url });
    for (let fetchCount = 0; fetchCount < 300; fetchCount += 1) await postFetch().expect(200);

    expect((await postFetch()).status).toBe(429);
  }, 120_000);
});

describe('extractionPool', () => {
  it('serves the next page after an aborted extraction', async () => {
    const { extractionPool } = server.context;
    const download = { url: 'https://shop.example/p', contentType: null, body: Buffer.from(PRODUCT_HTML) };
    const controller = new AbortController();
    const extraction = extractionPool.extract(download, controller);

    controller.abort();

    await expect(extraction).rejects.toMatchObject({ name: 'AbortError' });
    expect(await extractionPool.extract(download, {})).toMatchObject(PRODUCT_FIELDS);
  });
});
