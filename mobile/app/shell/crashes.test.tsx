import { screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { startCrashReports } from '@/device/crash-reports';
import { backend, device, install, openTab, setConnected, signIn, tap } from '@/testing/app';

let mockFault = null;
let mockSentryLoaded = false;

jest.mock('@/app/profile', () => ({
  ProfileScreen() {
    if (mockFault) throw mockFault;
    return null;
  },
}));

const mockEnvelopes = [];

// The real SDK, with only its last step, the network, replaced.
jest.mock('@sentry/react-native', () => {
  mockSentryLoaded = true;
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async (envelope) => mockEnvelopes.push(envelope),
    flush: async () => true,
  });
  return { ...sdk, init: (options) => sdk.init({ ...options, transport, patchGlobalPromise: false }) };
});

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { version: '1.2.3', extra: {} } },
}));

test('with no DSN, Sentry is never loaded', () => {
  startCrashReports();
  expect(mockSentryLoaded).toBe(false);
});

test('a crashed screen is reported without personal data, offers a way back and leaves the queue whole', async () => {
  Constants.expoConfig.extra.sentryDsn = 'https://key@sentry.test/1';
  startCrashReports();
  const sentry = jest.requireActual('@sentry/react-native');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const worker = await (await install()).addUser({ name: 'Omar Farouk' });
  await signIn(worker);
  setConnected(false);
  await tap('Clock in');
  await screen.findByText('1 queued');

  const url = `https://attendance.test/attendance?userId=${worker.id}`;
  const punch = { ...backend.GATE, name: worker.name, url, token: 'Bearer secret-token' };
  sentry.addBreadcrumb({ category: 'xhr', data: punch });
  sentry.setUser({ id: worker.id, username: worker.name });
  sentry.setExtras(punch);
  mockFault = Object.assign(new RangeError(`${JSON.stringify(punch)}\n  at ${worker.name} (Gate)`), punch);
  await openTab('Profile');
  await screen.findByText('This screen stopped working');
  sentry.captureException(punch);
  sentry.captureException(new TypeError(url));

  await waitFor(() => expect(mockEnvelopes).toHaveLength(3));
  expect(JSON.stringify(mockEnvelopes)).toContain('TypeError');
  const [[, [[, crash]]]] = mockEnvelopes;
  expect(crash).toMatchObject({
    release: '1.2.3',
    exception: { values: [{ type: 'Error' }] },
    breadcrumbs: expect.arrayContaining([expect.objectContaining({ message: 'home' })]),
  });
  expect(crash.exception.values[0].stacktrace.frames.length).toBeGreaterThan(0);
  expect(sentry.getClient().getOptions().enableNative).toBe(false);
  for (const secret of ['Omar', worker.id, 'secret-token', 'attendance.test', '24.7743', '46.7386']) {
    expect(JSON.stringify(mockEnvelopes)).not.toContain(secret);
  }

  mockFault = null;
  await tap('Back');
  await openTab('Profile');
  await waitFor(() => expect(screen.queryByText('This screen stopped working')).toBeNull());
  expect(device.sqlite.prepare('select op, state from outbox').all()).toEqual([
    { op: 'punch', state: 'queued' },
  ]);
});
