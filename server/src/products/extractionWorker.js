import { decodeBuffer } from 'encoding-sniffer';
import { extractProductInfo } from './extractProductInfo.js';

export default function extractFromDownload({ url, contentType, body }) {
  const html = decodeBuffer(Buffer.from(body), {
    transportLayerEncodingLabel: contentType?.match(/charset=["']?([\w-]+)/i)?.[1],
    defaultEncoding: 'utf-8',
  });
  return extractProductInfo({ html, url });
}
