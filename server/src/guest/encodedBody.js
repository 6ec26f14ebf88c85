import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { hashToken } from '../common/tokens.js';

// The default quality of 11 takes about a second on a long list.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

const ENCODERS = {
  br: (content) => promisify(brotliCompress)(content, BROTLI_OPTIONS),
  gzip: promisify(gzip),
  identity: (content) => Buffer.from(content),
};

/** Browsers list gzip first, so the server's preference decides among the accepted encodings. */
export const negotiateEncoding = (request) =>
  Object.keys(ENCODERS).find((encoding) => request.acceptsEncodings(encoding)) ?? 'identity';

/** Compresses `content` into a value that can be cached and sent many times. */
export async function encodeBody(content, encoding) {
  const buffer = await ENCODERS[encoding](content);
  return { buffer, encoding, etag: `"${hashToken(buffer)}"` };
}

/** Answers 304 if the client already holds the body. */
export function sendEncodedBody(response, { buffer, encoding, etag }) {
  if (encoding !== 'identity') response.setHeader('Content-Encoding', encoding);
  response.setHeader('ETag', etag);
  response.send(buffer);
}
