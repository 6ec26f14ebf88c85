import express from 'express';
import { middleware as createOpenApiMiddleware } from 'express-openapi-validator';
import { IANAZone } from 'luxon';
import { API_SPEC_PATH } from '../common/apiSpec.js';
import { isCurrency } from '../common/currency.js';
import { isHttpUrl } from '../common/httpUrl.js';

const MAX_JSON_BYTES = 100 * 1024;

const FORMATS = {
  'http-url': isHttpUrl,
  currency: isCurrency,
  'time-zone': (name) => IANAZone.isValidZone(name),
  // Stricter than `date-time`, which accepts leap seconds and offsets that Date cannot parse.
  'edit-time': (text) => /^\d{4}-\d\d-\d\dT/.test(text) && !Number.isNaN(Date.parse(text)),
};

/** False for text with NUL or a lone surrogate, which cannot be stored or shown unchanged. */
export const isStorableText = (text) => text.isWellFormed() && !text.includes('\0');

function trimText(key, value) {
  if (typeof value !== 'string') return value;
  if (!isStorableText(value)) throw new SyntaxError(`field "${key}" contains NUL or a lone surrogate`);
  return value.trim();
}

/** Parses JSON bodies, then checks each request, its session included, against `openapi.yaml`. */
export function createRequestValidation({ validateResponses }) {
  return [
    express.json({ limit: MAX_JSON_BYTES, reviver: trimText }),
    createOpenApiMiddleware({
      apiSpec: API_SPEC_PATH,
      ajvFormats: { mode: 'full' },
      formats: FORMATS,
      fileUploader: false,
      validateResponses,
      validateSecurity: { handlers: { session: (request) => Boolean(request.user) } },
    }),
  ];
}
