import * as Sentry from '@sentry/react-native';
import {createCrashReporter} from './createCrashReporter';

// The React Native SDK is built on @sentry/react, so the real event pipeline and transport run.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react');
  return {...sdk, init: jest.fn(sdk.init)};
});

const DSN = 'https://public@sentry.invalid/1';
const SECRETS = {
  address: "sam.o'neil+bed@example.com",
  encodedAddress: 'sam%40example.com',
  idToken: 'eyJhbGciOiJSUzI1NiJ9.eyJ1aWQiOiJzYW0ifQ.c2lnbmF0dXJl',
  refreshToken: 'AMf-vBx3kQ9sT7uWz1Yc5Rn8Lp2Hd6Jg0Ae4Mi_Ko',
  code: '481516',
  spacedCode: '234 248',
};

const fetchMock = jest.fn();
globalThis.fetch = fetchMock;

beforeEach(() => {
  jest.clearAllMocks();
  fetchMock.mockResolvedValue({status: 200, headers: new Map()});
});
afterEach(() => Sentry.close());

/** Returns the event of each request. An envelope's third line is its first item. */
async function getSentEvents() {
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, {body}]) =>
    JSON.parse(body.split('\n')[2]),
  );
}

it('does not start Sentry without a DSN', () => {
  createCrashReporter('').captureError(new Error('Failed'));

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('makes no request until an error is captured', async () => {
  createCrashReporter(DSN);

  expect(await getSentEvents()).toEqual([]);
});

it('sends the message and the stack of an error', async () => {
  createCrashReporter(DSN).captureError(new Error('Scheduling ring 12 failed'));

  const [event] = await getSentEvents();
  const [{value, stacktrace}] = event.exception.values;
  expect(value).toBe('Scheduling ring 12 failed');
  expect(stacktrace.frames.length).toBeGreaterThan(0);
});

it.each([
  [SECRETS.address, '[email]'],
  [SECRETS.encodedAddress, '[email]'],
  [SECRETS.idToken, '[token]'],
  [SECRETS.refreshToken, '[token]'],
  [SECRETS.code, '[code]'],
  [SECRETS.spacedCode, '[code]'],
])('replaces %s in a message with %s', async (secret, expected) => {
  createCrashReporter(DSN).captureError(new Error(`Refused ${secret} twice`));

  const [event] = await getSentEvents();
  expect(event.exception.values[0].value).toBe(`Refused ${expected} twice`);
});

it.each([
  ['a message', text => new Error(text)],
  ['a cause', text => new Error('Failed', {cause: new Error(text)})],
  ['a thrown string', text => text],
  ['a thrown object', text => ({details: text})],
])('sends no address, token or code from %s', async (_, buildError) => {
  const secrets = Object.values(SECRETS);
  const reporter = createCrashReporter(DSN);
  Sentry.addBreadcrumb({message: secrets.join(' ')});
  Sentry.setUser({email: SECRETS.address});

  reporter.captureError(buildError(secrets.join(', ')));

  const [event] = await getSentEvents();
  const sentText = JSON.stringify(event);
  expect(secrets.filter(secret => sentText.includes(secret))).toEqual([]);
});

it('drops an event when Sentry is unreachable', async () => {
  const reporter = createCrashReporter(DSN);
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  reporter.captureError(new Error('Offline'));
  await Sentry.flush();
  fetchMock.mockClear();

  reporter.captureError(new Error('Online'));

  const events = await getSentEvents();
  expect(events.map(event => event.exception.values[0].value)).toEqual([
    'Online',
  ]);
});

it('gives the native SDK, which bypasses redaction, nothing personal', () => {
  createCrashReporter(DSN);

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({
      sendDefaultPii: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
      maxBreadcrumbs: 0,
      maxCacheItems: 1,
    }),
  );
});
