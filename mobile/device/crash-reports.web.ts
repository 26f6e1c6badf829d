// The browser preview reports to nobody, and its bundle holds none of Sentry.
export const startCrashReports = (): void => undefined;
export const noteScreen = (_routeName: string): void => undefined;
export const reportCrash = (_error: unknown): void => undefined;
