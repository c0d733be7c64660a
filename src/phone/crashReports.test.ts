import * as Sentry from '@sentry/react-native';
import { reportError, startCrashReports } from './crashReports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
beforeEach(() => jest.clearAllMocks());

function startedOptions() {
  startCrashReports('https://key@sentry.test/1');
  return Sentry.init.mock.lastCall[0];
}

test.each([undefined, ''])('with a DSN of %j, Sentry never starts', (dsn) => {
  startCrashReports(dsn);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('Sentry keeps no trail of what the user did', () => {
  expect(startedOptions()).toMatchObject({
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
  });
});

test('a report holds nothing that the native side added about the user', () => {
  const sent = startedOptions().beforeSend({
    user: { id: 'private' },
    request: { url: 'private' },
    extra: { headers: 'private' },
    breadcrumbs: [{ data: { url: '/notices?q=private' } }],
  });

  expect(JSON.stringify(sent)).not.toContain('private');
});

test.each([
  ['No code for mira@uni.test today', 'No code for [email] today'],
  ['Cannot open file:///cache/Marks for Mira.pdf', 'Cannot open [uri]'],
  ['The file “Marks for Mira.pdf” is damaged', 'The file [name] is damaged'],
])('the error "%s" is sent as "%s", with its stack', (value, expected) => {
  const stacktrace = { frames: [{ function: 'save' }] };

  const sent = startedOptions().beforeSend({ exception: { values: [{ value, stacktrace }] } });

  expect(sent.exception.values).toEqual([{ value: expected, stacktrace }]);
});

test('a reported error goes to Sentry', () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const error = new Error('The disk is full.');

  reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});
