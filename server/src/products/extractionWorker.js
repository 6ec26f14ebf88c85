import { decodeBuffer } from 'encoding-sniffer';
import { extractProductInfo } from './extractProductInfo.js';

export default function extractFromDownload({ url, contentType, body }) {
  const html = decodeBuffer(Buffer.from(body), {
    transportLayerEncodingLabel: contentType?.match(/charset=["']?([\w-]+)/i)?.[1],
    // The standard's 1,024 bytes miss a `<meta charset>` that follows inline scripts.
    maxBytes: 32 * 1024,
    defaultEncoding: 'utf-8',
  });
  return extractProductInfo({ html, url });
}
