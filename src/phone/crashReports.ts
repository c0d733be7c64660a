import * as Sentry from '@sentry/react-native';

/** An error's text can quote a file's name, a search or a join link. All come after a scheme. */
const URI_TO_LINE_END = /\b[a-z]+:\/\/.*/gi;
/** iOS names a file in curly quotes. */
const QUOTED_NAME = /“.*”/g;
const EMAIL = /\S+@\S+/g;

const redact = (text?: string) =>
  text?.replace(URI_TO_LINE_END, '[uri]').replace(QUOTED_NAME, '[name]').replace(EMAIL, '[email]');

function withoutPersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const exceptions = event.exception?.values ?? [];
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    message: redact(event.message),
    exception: { values: exceptions.map((each) => ({ ...each, value: redact(each.value) })) },
  };
}

/** Without a DSN, Sentry never starts, and the app talks to its own server alone. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Breadcrumbs hold request addresses, and a native crash skips `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: withoutPersonalData,
  });
}

export function reportError(error: unknown): void {
  // eslint-disable-next-line no-console -- a development build has nowhere else to show it
  if (__DEV__) console.error(error);
  Sentry.captureException(error);
}
