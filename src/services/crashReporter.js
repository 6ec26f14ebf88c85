import Bugsnag from '@bugsnag/expo';
import { noop } from 'es-toolkit';
import { ApiError } from '../api/ApiError';

const REDACTED = '[REDACTED]';

const SENSITIVE_PATTERNS = [
  // URLs and paths, which hold slugs and tokens.
  /\S*\/\S+/g,
  // E-mail addresses.
  /\S+@\S+/g,
  // Quoted values, except the camelCase property names that the engine puts in single quotes.
  /".*"|'(?![a-z]\w*'(?: |$)).*'/gs,
  // Slugs (22 characters), ids and tokens.
  /[\w-]{22,}/g,
  // IPv4 and IPv6 addresses.
  /\d+(\.\d+){3}|[\da-f]*(:[\da-f]*){2,}/gi,
];

// On iOS the bundle's path holds a UUID that is particular to the installation.
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;

// The sections in which the SDK copies a thrown value that is not an Error.
const THROWN_VALUE_SECTIONS = [
  'notify()',
  'ErrorUtils globalHandler',
  'promise rejection tracking',
  'error cause',
];

const redactText = (text) =>
  SENSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, REDACTED), text);

function removePersonalData(event) {
  // Unless these two are set, the SDK identifies the user by a device id and Bugsnag records the sender's address.
  event.setUser(REDACTED);
  event.request.clientIp = REDACTED;
  delete event.device.id;
  THROWN_VALUE_SECTIONS.forEach((section) => event.clearMetadata(section));

  // The message of an ApiError is the server's, and can name any value of the request.
  if (event.originalError instanceof ApiError) event.errors[0].errorMessage = event.originalError.code;
  for (const error of event.errors) {
    error.errorMessage = redactText(error.errorMessage);
    for (const frame of error.stacktrace) frame.file = frame.file?.replace(UUID_PATTERN, REDACTED);
  }
}

function startClient(apiKey) {
  try {
    return Bugsnag.start({
      apiKey,
      // Sessions carry the device id. Breadcrumbs carry request URLs and console output.
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      onError: removePersonalData,
    });
  } catch (error) {
    // The SDK reads the keychain at start-up, which can fail.
    console.warn('Bugsnag.start failed, so crash reports are disabled', error);
    return null;
  }
}

/** Also reports unhandled errors. Offline, the SDK stores reports and sends them later. Without `apiKey` it is off. */
export function createCrashReporter({ apiKey }) {
  const client = apiKey ? startClient(apiKey) : null;
  if (!client) return { reportError: noop, reportFailedSync: noop };

  return {
    reportError: (error) => client.notify(error),

    reportFailedSync({ type, code, status }) {
      client.notify({ name: 'FailedSync', message: 'a queued mutation was rejected' }, (event) => {
        event.context = type;
        event.groupingHash = `FailedSync ${type} ${code}`;
        event.addMetadata('sync', { type, code, status });
      });
    },
  };
}
