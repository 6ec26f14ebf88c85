/** An error that the client caused or can act on. `code` and `details` go into the problem document. */
export class HttpError extends Error {
  constructor(status, message, { code, cause, ...details }) {
    super(message, { cause });
    this.name = new.target.name;
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export class BadRequestError extends HttpError {
  constructor(message, options) {
    super(400, message, { code: 'invalid_request', ...options });
  }
}

export class UnauthorizedError extends HttpError {
  constructor(message, options) {
    super(401, message, options);
  }
}

export class ForbiddenError extends HttpError {
  constructor(message, options) {
    super(403, message, options);
  }
}

export class NotFoundError extends HttpError {
  constructor(message, options) {
    super(404, message, { code: 'not_found', ...options });
  }
}

export class ConflictError extends HttpError {
  constructor(message, options) {
    super(409, message, options);
  }
}

/** The resource has a tombstone. Clients drop the edit that met it. */
export class GoneError extends HttpError {
  constructor(message, options) {
    super(410, message, { code: 'deleted', ...options });
  }
}

export class TooManyRequestsError extends HttpError {
  constructor(message, options) {
    super(429, message, { code: 'rate_limited', ...options });
  }
}

export class ServiceUnavailableError extends HttpError {
  constructor(message, options) {
    super(503, message, { code: 'service_unavailable', ...options });
  }
}

/** A fault in the operator's set-up. Entry points print its one-line message without a stack trace. */
export class StartupError extends Error {}
