import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { I18nManager, Platform } from 'react-native';
import {
  device,
  enterCredentials,
  install,
  openApp,
  openTab,
  restartApp,
  setConnected,
  signIn,
  tap,
  type,
} from '@/testing/app';

const untrusted = () =>
  Promise.reject(
    new AxiosError(
      'Network Error',
      'ERR_NETWORK',
      {},
      { responseText: 'Trust anchor for certification path not found.' },
    ),
  );

async function signedIn() {
  const server = await install();
  const sara = await server.addUser({ username: 'sara' });
  await signIn(sara);
  return { server, sara };
}

async function queuePunch() {
  setConnected(false);
  await tap('Clock in');
  await screen.findByText('1 queued');
}

test('server setup tells its failures apart, and sign-in has its two messages', async () => {
  const server = await install({ keychain: new Map([['tokens', '{"left":"by an earlier install"}']]) });
  await server.addUser({ username: 'gone', active: false });
  openApp();
  await type('Server address', 'attendance.test');
  expect(device.keychain.size).toBe(0);
  for (const [fault, message] of [
    ['offline', /Nothing answered/],
    [untrusted, /does not trust/],
    ['jsonLoginPage', /not a Workforce Attendance server/],
  ]) {
    device.network.script = [fault];
    await tap('Continue');
    await screen.findByText(message);
  }
  await tap('Continue');
  await enterCredentials('GONE', 'wrong');
  await screen.findByText('Invalid credentials');
  await enterCredentials('GONE');
  expect(await screen.findByText('Account disabled, contact your administrator')).toBeTruthy();
});

test('signing out warns of the queue, keeps it, and sends it at the next sign-in', async () => {
  const { server } = await signedIn();
  await queuePunch();
  await openTab('Profile');
  await tap('Sign out');
  await screen.findByText(/1 record has not been sent/);
  await tap('Sign out');
  await screen.findByText('1 record is waiting to be sent');
  await waitFor(() =>
    expect([device.keychain.size, device.sqlite.prepare('select * from reads').all()]).toEqual([0, []]),
  );
  setConnected(true);
  await enterCredentials('sara');
  await waitFor(async () =>
    expect(await server.database.reader.selectFrom('punches').selectAll().execute()).toHaveLength(1),
  );
});

test('someone signed out by force can show their waiting punches after the unlock', async () => {
  const { server, sara } = await signedIn();
  await queuePunch();
  await server.admin.put(`/admin/users/${sara.id}`, { active: false });
  setConnected(true);
  await screen.findByText(/The server signed you out/);
  device.screenLock = false;
  await tap('Show waiting punches');
  await screen.findByText(/This needs a screen lock/);
  expect(screen.queryByText('Clock-in')).toBeNull();
  device.screenLock = true;
  await tap('Show waiting punches');
  expect(await screen.findByText('Clock-in')).toBeTruthy();
});

test('with the lock on, the app opens only after the unlock', async () => {
  await signedIn();
  await queuePunch();
  await openTab('Profile');
  fireEvent(await screen.findByLabelText('Lock the app'), 'valueChange', true);
  await waitFor(() =>
    expect(screen.getByLabelText('Lock the app').props).toMatchObject(
      Platform.OS === 'ios' ? { value: true } : { on: true },
    ),
  );
  device.unlocks = false;
  restartApp();
  await screen.findByText('The phone was not unlocked. Try again.');
  await screen.findByText(/1 record has not been sent/);
  expect(screen.queryByRole('button', { name: 'Clock out' })).toBeNull();
  device.unlocks = true;
  await tap('Unlock');
  expect(await screen.findByRole('button', { name: 'Clock out' })).toBeTruthy();
});

test('switching to Arabic reloads once, and loses nothing', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  await signedIn();
  await queuePunch();
  await openTab('Profile');
  await openTab('العربية');
  await waitFor(() => expect(device.reloads).toBe(1));
  restartApp();
  await screen.findByRole('heading', { name: 'حسابي' });
  await openTab('الرئيسية');
  await screen.findByText('١ في الانتظار');
  expect([device.reloads, forceRTL.mock.lastCall]).toEqual([1, [true]]);
});
