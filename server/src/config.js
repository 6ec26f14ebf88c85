import { existsSync } from 'node:fs';
import { cleanEnv, makeValidator, str } from 'envalid';
import { StartupError } from './common/errors.js';

const MIN_SECRET_KEY_LENGTH = 32;

const createUrlValidator = (...protocols) =>
  makeValidator((value) => {
    if (!protocols.includes(URL.parse(value)?.protocol)) {
      throw new Error(`must be a URL with protocol ${protocols.join(' or ')}`);
    }
    return value.replace(/\/$/, '');
  });

const createIntegerValidator = (minimum, maximum) =>
  makeValidator((value) => {
    const number = Number(value);
    if (!/^\d+$/.test(value) || number < minimum || number > maximum) {
      throw new Error(`must be an integer from ${minimum} to ${maximum}`);
    }
    return number;
  });

const port = createIntegerValidator(0, 65_535);
const hopCount = createIntegerValidator(0, 10);
const milliseconds = createIntegerValidator(100, 600_000);
const mysqlUrl = createUrlValidator('mysql:');
const smtpUrl = createUrlValidator('smtp:', 'smtps:');
const httpUrl = createUrlValidator('http:', 'https:');
const secretKey = makeValidator((value) => {
  if (value.length < MIN_SECRET_KEY_LENGTH) {
    throw new Error(`must have at least ${MIN_SECRET_KEY_LENGTH} characters`);
  }
  return value;
});
const mailbox = makeValidator((value) => {
  if (!value.includes('@')) throw new Error('must contain an e-mail address');
  return value;
});

function throwOnInvalidVariables({ errors }) {
  const messages = Object.entries(errors).map(([name, error]) =>
    error.name === 'EnvMissingError' ? `${name} is not set` : `${name}: ${error.message}`,
  );
  if (messages.length > 0) throw new StartupError(`Invalid configuration: ${messages.join('; ')}.`);
}

const validateEnvironment = (environment, validators) =>
  cleanEnv(environment, validators, { reporter: throwOnInvalidVariables });

/** Adds the variables of `server/.env` to `process.env`. Variables that are already set keep their value. */
export function loadEnvironmentFile() {
  const path = `${import.meta.dirname}/../.env`;
  if (existsSync(path)) process.loadEnvFile(path);
}

export function readDatabaseUrl(environment) {
  return validateEnvironment(environment, { DATABASE_URL: mysqlUrl() }).DATABASE_URL;
}

/** Throws a StartupError that names each missing or invalid variable. */
export function readConfig(environment) {
  const variables = validateEnvironment(environment, {
    DATABASE_URL: mysqlUrl(),
    SMTP_URL: smtpUrl(),
    MAIL_FROM: mailbox(),
    PUBLIC_URL: httpUrl(),
    SECRET_KEY: secretKey(),
    HOST: str({ default: '0.0.0.0' }),
    PORT: port({ default: 3000 }),
    TRUST_PROXY: hopCount({ default: 0 }),
    DATABASE_TIMEOUT_MS: milliseconds({ default: 10_000 }),
    SHUTDOWN_TIMEOUT_MS: milliseconds({ default: 10_000 }),
    PUSH_GATEWAY_URL: httpUrl({ default: undefined }),
    LOG_LEVEL: str({ default: 'info', choices: ['silent', 'error', 'warn', 'info', 'debug'] }),
  });
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: variables.PUBLIC_URL,
    secretKey: variables.SECRET_KEY,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUST_PROXY,
    databaseTimeoutMs: variables.DATABASE_TIMEOUT_MS,
    shutdownTimeoutMs: variables.SHUTDOWN_TIMEOUT_MS,
    pushGatewayUrl: variables.PUSH_GATEWAY_URL,
    logLevel: variables.LOG_LEVEL,
  };
}
