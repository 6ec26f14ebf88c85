import pino from 'pino';

// Messages of coded errors (SQL, SMTP, sockets) quote user data, so only their code and call stack are logged.
function serializeError(error) {
  return {
    type: error.name,
    code: error.code,
    message: error.code ? undefined : error.message,
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Log errors under the `error` key: `logger.error({ error }, 'job failed')`. */
export const createLogger = (level, destination) =>
  pino({ level, serializers: { error: serializeError } }, destination);
