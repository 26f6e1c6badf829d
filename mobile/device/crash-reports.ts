import type * as SentrySdk from '@sentry/react-native';
import Constants from 'expo-constants';

const SCREEN = 'screen';

let sentry: typeof SentrySdk | null = null;

/** The type and the place in the code. A message is free text, which can quote a name or a request. */
function withoutMessage({ type, stacktrace, mechanism }: SentrySdk.Exception): SentrySdk.Exception {
  const frames = (stacktrace?.frames ?? [])
    // A line of the message can pass for a frame, but has no column.
    .filter(({ colno }) => colno !== undefined)
    .map(({ filename, function: name, lineno, colno, in_app }) => ({
      filename: filename?.split('?')[0],
      function: name,
      lineno,
      colno,
      in_app,
    }));
  return {
    // The type is the error's `name`, which any code can overwrite.
    type: type && /^\w*Error$/.test(type) ? type : 'Error',
    stacktrace: { frames },
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  };
}

/** Names what may leave, so that nothing a later SDK adds can slip through. */
function allowedParts(event: SentrySdk.ErrorEvent): SentrySdk.ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, environment, sdk, breadcrumbs } = event;
  const exception = { values: event.exception?.values?.map(withoutMessage) };
  return { type, event_id, timestamp, platform, level, release, environment, sdk, breadcrumbs, exception };
}

/** Does nothing, and runs none of Sentry's code, unless the app was built with a DSN. */
export function startCrashReports(): void {
  const dsn: unknown = Constants.expoConfig?.extra?.sentryDsn;
  if (typeof dsn !== 'string' || !dsn) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would load it for everyone
  sentry = require('@sentry/react-native') as typeof SentrySdk;
  sentry.init({
    dsn,
    release: Constants.expoConfig?.version,
    // The native SDKs send their own events and breadcrumbs, with URLs, without asking `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    beforeBreadcrumb: (breadcrumb) => (breadcrumb.category === SCREEN ? breadcrumb : null),
    beforeSend: allowedParts,
  });
}

/** Takes the route's name only: its parameters can name a person. */
export function noteScreen(routeName: string): void {
  sentry?.addBreadcrumb({ category: SCREEN, message: routeName });
}

export function reportCrash(error: unknown): void {
  sentry?.captureException(error);
}
