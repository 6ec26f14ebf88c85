import { randomUUID } from 'node:crypto';

/** Logs one line per request, with the route pattern in place of the URL, which holds slugs and tokens. */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    request.log = logger.child({ requestId });
    response.setHeader('Request-Id', requestId);
    response.once('close', () => {
      request.log.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'request completed',
      );
    });
    next();
  };
}
