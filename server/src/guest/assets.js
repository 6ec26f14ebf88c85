import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { memoize } from 'es-toolkit';
import { NotFoundError } from '../common/errors.js';
import { hashToken } from '../common/tokens.js';
import { encodeBody, negotiateEncoding, sendEncodedBody } from './encodedBody.js';

const STYLE_NAMES = ['base', 'controls', 'registry', 'card', 'sheet', 'print'];

const readFile = (path) => readFileSync(`${import.meta.dirname}/${path}`);

const readDirectory = (path) =>
  readdirSync(`${import.meta.dirname}/${path}`).map((fileName) => [
    fileName,
    readFile(`${path}/${fileName}`),
  ]);

const ASSETS = new Map([
  ...readDirectory('client'),
  ['idiomorph.js', readFileSync(createRequire(import.meta.url).resolve('idiomorph/dist/idiomorph.min.js'))],
  ['inter-latin.woff2', readFile('fonts/inter-latin.woff2')],
  ['logo.svg', readFile('art/logo.svg')],
]);

// One version for all assets, so that the relative imports between scripts stay within one release.
const ASSET_VERSION = hashToken(Buffer.concat([...ASSETS.values()])).slice(0, 10);

export const ASSET_PATH = `/assets/${ASSET_VERSION}`;

/** Inlined in each page, so that the first paint needs one round trip. */
export const STYLESHEET = STYLE_NAMES.map((name) => readFile(`styles/${name}.css`))
  .join('')
  .replaceAll('/assets/', `${ASSET_PATH}/`);

/** An SVG `<symbol>` for each file in `art/`, with the id `art-<name>`. */
export const ART_SYMBOLS = readDirectory('art')
  .map(([fileName, svg]) =>
    String(svg)
      .replace(/<svg xmlns="[^"]+"/, `<symbol id="art-${fileName.replace('.svg', '')}"`)
      .replace('</svg>', '</symbol>'),
  )
  .join('');

export function addAssetRoutes(router) {
  const getEncoder = memoize((fileName) => memoize((encoding) => encodeBody(ASSETS.get(fileName), encoding)));

  router.get('/assets/:version/:fileName', async (request, response) => {
    const { version, fileName } = request.params;
    if (!ASSETS.has(fileName)) throw new NotFoundError('asset not found');

    const body = await getEncoder(fileName)(negotiateEncoding(request));
    // During a rolling deployment, a page can ask a process of another release.
    const cacheControl = version === ASSET_VERSION ? 'public, max-age=31536000, immutable' : 'no-store';
    response.type(extname(fileName)).set({ 'Cache-Control': cacheControl, Vary: 'Accept-Encoding' });
    sendEncodedBody(response, body);
  });
}
