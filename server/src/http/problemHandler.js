import { STATUS_CODES } from 'node:http';
import { HttpError, ServiceUnavailableError } from '../common/errors.js';
import { isDatabaseUnavailable } from '../database/databaseErrors.js';

// For errors that Express, body-parser and the OpenAPI validator raise.
const CODE_BY_STATUS = {
  401: 'session_expired',
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function describeRequestError(error) {
  if (error.type === 'entity.too.large') return `request body exceeds the limit of ${error.limit} bytes`;
  return error.message;
}

/** Classifies any thrown value. The message of an unexpected error never reaches the client. */
function toHttpError(error) {
  if (error instanceof HttpError) return error;
  if (isDatabaseUnavailable(error)) {
    return new ServiceUnavailableError('database is unavailable', { cause: error });
  }
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(error.status, describeRequestError(error), {
      code: CODE_BY_STATUS[error.status] ?? 'invalid_request',
      field: error.errors?.[0]?.path.match(/^\/body\/(\w+)/)?.[1],
    });
  }
  return new HttpError(500, 'unexpected server error', { code: 'internal_error', cause: error });
}

/** Logs a server fault, and sets the status and headers that every error format shares. */
export function prepareErrorResponse(error, request, response) {
  const httpError = toHttpError(error);
  if (httpError.status >= 500) request.log.error({ error }, 'request failed');
  if (httpError.details.retryAfterSeconds) response.set('Retry-After', httpError.details.retryAfterSeconds);
  response.status(httpError.status);
  return httpError;
}

/** Sends an RFC 9457 problem document. */
export function sendProblem(error, request, response, next) {
  if (response.headersSent) return next(error);
  const { status, code, message, details } = prepareErrorResponse(error, request, response);
  response
    .type('application/problem+json')
    .json({ title: STATUS_CODES[status], status, code, detail: message, ...details });
}
