const API_KEY = '0123456789abcdef0123456789abcdef';
const SLUG = 'k3Xq9vTbAAbbCCddEEffGG';

const mockDelivery = { sendEvent: jest.fn(), sendSession: jest.fn() };
const mockSecureStore = { getItem: jest.fn(), setItem: jest.fn() };

// The SDK builds its real payloads, and this replaces the only module of it that sends them.
jest.mock('@bugsnag/delivery-expo', () => () => mockDelivery);
jest.mock('expo-secure-store', () => mockSecureStore);
jest.mock('promise/setimmediate/rejection-tracking');

/** The SDK starts once per module registry. */
function loadCrashReporter(options = { apiKey: API_KEY }) {
  jest.resetModules();
  return require('./crashReporter').createCrashReporter(options);
}

const getSentEvent = () => JSON.parse(JSON.stringify(mockDelivery.sendEvent.mock.lastCall[0].events[0]));

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'debug').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(globalThis.ErrorUtils, 'setGlobalHandler').mockImplementation(() => {});
});

it('reports an unhandled error', () => {
  loadCrashReporter();
  const [handleGlobalError] = globalThis.ErrorUtils.setGlobalHandler.mock.lastCall;

  handleGlobalError(new TypeError("Cannot read property 'items' of undefined"), true);

  expect(getSentEvent()).toMatchObject({
    unhandled: true,
    exceptions: [{ errorClass: 'TypeError', message: "Cannot read property 'items' of undefined" }],
  });
});

it('reports only the type, code and status of a failed sync', () => {
  const failure = { type: 'createItem', code: 'item_limit_reached', status: 409 };

  loadCrashReporter().reportFailedSync({ ...failure, subjectName: 'Folding bath' });

  expect(getSentEvent().exceptions[0].errorClass).toBe('FailedSync');
  expect(getSentEvent().metaData.sync).toEqual(failure);
});

it('sends no device id, IP address, breadcrumb or session', () => {
  loadCrashReporter().reportError(new Error('render failed'));

  const [, deviceId] = mockSecureStore.setItem.mock.lastCall;
  expect(JSON.stringify(getSentEvent())).not.toContain(deviceId);
  expect(getSentEvent()).toMatchObject({
    user: { id: '[REDACTED]' },
    request: { clientIp: '[REDACTED]' },
    breadcrumbs: [],
  });
  expect(mockDelivery.sendSession).not.toHaveBeenCalled();
});

it.each([
  'https://nidelle.example/public/abc?name=Mamie',
  'nidelle://sign-in?token=abc',
  '/public/abc',
  'parent@example.com',
  SLUG,
  '"Baby Martin"',
  "'Léa'",
  "'l'arrivée de Léa'",
  '192.0.2.1',
  '2001:db8::1',
])('redacts %s from a message and from its cause', (value) => {
  const message = `unexpected ${value} in input`;

  loadCrashReporter().reportError(new Error(message, { cause: new Error(message) }));

  expect(getSentEvent().exceptions.map((exception) => exception.message)).toEqual([
    'unexpected [REDACTED] in input',
    'unexpected [REDACTED] in input',
  ]);
});

it('replaces the message of an ApiError with its code', () => {
  const crashReporter = loadCrashReporter();
  const { ApiError } = require('../api/ApiError');

  crashReporter.reportError(new ApiError('title Baby Martin is too long', { code: 'invalid_request' }));

  expect(getSentEvent().exceptions[0].message).toBe('invalid_request');
});

it('omits a thrown value that is not an Error', () => {
  loadCrashReporter().reportError({ babyName: 'Léa' });

  expect(JSON.stringify(getSentEvent())).not.toContain('Léa');
});

it('redacts the installation id from stack frames', () => {
  const error = new Error('render failed');
  error.stack =
    'Error: render failed\n    at render (/App/6F1C2A34-0B5D-4E67-89AB-CDEF01234567/main.jsbundle:1:20)';

  loadCrashReporter().reportError(error);

  expect(getSentEvent().exceptions[0].stacktrace[0].file).toBe('/App/[REDACTED]/main.jsbundle');
});

it('sends nothing without an API key', () => {
  const crashReporter = loadCrashReporter({ apiKey: undefined });

  crashReporter.reportError(new Error('render failed'));
  crashReporter.reportFailedSync({ type: 'createItem', code: 'not_found', status: 404 });

  expect(mockDelivery.sendEvent).not.toHaveBeenCalled();
});

it('does not throw when the SDK fails to start', () => {
  mockSecureStore.getItem.mockImplementationOnce(() => {
    throw new Error('keychain is locked');
  });

  expect(() => loadCrashReporter().reportError(new Error('render failed'))).not.toThrow();
});

it('does not throw when a report cannot be delivered', () => {
  mockDelivery.sendEvent.mockImplementationOnce((payload, callback) =>
    callback(new Error('network is down')),
  );

  expect(() => loadCrashReporter().reportError(new Error('render failed'))).not.toThrow();
});
