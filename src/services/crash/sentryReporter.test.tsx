// Loading the SDK starts a cleanup interval that `Sentry.close` does not stop and that keeps a Jest worker alive.
const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
afterAll(() => setIntervalSpy.mock.results.forEach(({ value }) => clearInterval(value)));
const Sentry = require('@sentry/react-native');
const { startSentryReporter } = require('./sentryReporter');

const NOTE = 'woke at three with stabbing pain';
const PHOTO_URL = 'https://media.gallwise.test/user-1/6f1c2a34.jpg';
const TRIGGER_NAME = 'Shrimp';
const BARCODE = '0042563008123';

test('no note, photo address, trigger name or barcode reaches the transport', async () => {
  const envelopes = [];
  const { reportError } = startSentryReporter({
    dsn: 'https://key@sentry.gallwise.test/1',
    transport: () => ({ send: async (envelope) => void envelopes.push(envelope), flush: async () => true }),
  });

  Sentry.addBreadcrumb({ category: 'fetch', message: NOTE, data: { url: PHOTO_URL } });
  Sentry.setExtra('barcode', BARCODE);
  Sentry.setTag('trigger', TRIGGER_NAME);
  Sentry.setContext('attack', { note: NOTE });
  Sentry.setUser({ username: NOTE });
  reportError(new TypeError(`Cannot save ${NOTE}`, { cause: new Error(`lookup of ${BARCODE} failed`) }));
  reportError(new Error(`Upload failed\n    at ${TRIGGER_NAME} (${PHOTO_URL}:1:2)`));
  reportError(Object.assign(new Error(BARCODE), { name: TRIGGER_NAME }));
  reportError({ [TRIGGER_NAME]: NOTE, barcode: BARCODE });
  reportError(PHOTO_URL);
  Sentry.captureMessage(NOTE);
  await Sentry.flush();
  await Sentry.close();

  const events = envelopes.flatMap(([, items]) => items.map(([, payload]) => payload));
  expect(events).toHaveLength(6);
  const typeError = events.flatMap(({ exception }) => exception.values ?? []).find(({ type }) => type === 'TypeError');
  expect(typeError.stacktrace.frames.length).toBeGreaterThan(0);
  for (const privateText of [NOTE, 'media.gallwise.test', '6f1c2a34', TRIGGER_NAME, BARCODE]) {
    expect(JSON.stringify(envelopes)).not.toContain(privateText);
  }
});
