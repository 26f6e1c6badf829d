import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from '@workforce/core/dates';
import { dateInZone } from '@workforce/core/zone';
import { Linking } from 'react-native';
import { backend, device, install, openTab, restartApp, setConnected, signIn, tap } from '@/testing/app';

async function atWork(options) {
  const server = await install(options);
  const worker = await server.addUser();
  const today = dateInZone(Date.now(), server.org.timezone);
  const punches = async () =>
    (await worker.days(addDays(today, -2), addDays(today, 1))).flatMap((day) => day.punches);
  return { server, worker, punches };
}

test('three quick taps make one punch', async () => {
  const { worker, punches } = await atWork();
  await signIn(worker);
  await openTab('Clock');
  await screen.findByText('Inside site area');
  const button = screen.getByRole('button', { name: 'Clock in' });
  for (let taps = 0; taps < 3; taps++) fireEvent.press(button);
  await screen.findByText('Synced');
  expect(await punches()).toMatchObject([{ kind: 'in', flags: [] }]);
});

test('a cold start offline, with an expired token, clocks in and syncs later', async () => {
  const { server, worker, punches } = await atWork();
  await signIn(worker);
  setConnected(false);
  await server.database.write((db) => db.updateTable('tokens').set({ accessExpiresAt: '2000' }).execute());
  restartApp();
  await tap('Clock in');
  await screen.findByText('1 queued');
  setConnected(true);
  await waitFor(() => expect(screen.queryByText('1 queued')).toBeNull());
  expect(await punches()).toHaveLength(1);
});

test('outside an enforced site nothing is stored; otherwise the punch is flagged', async () => {
  const { server, worker, punches } = await atWork({
    settings: { geofenceEnforced: true },
    position: backend.FAR_AWAY,
  });
  await signIn(worker);
  await tap('Clock in');
  await screen.findByText('Outside site area');
  expect(device.sqlite.prepare('select * from outbox').all()).toEqual([]);

  await server.admin.put('/admin/org', { geofenceEnforced: false });
  restartApp();
  await openTab('Clock');
  await screen.findByText('A punch here is saved and flagged.');
  await tap('Clock in');
  await screen.findByText('Synced');
  expect(await punches()).toMatchObject([{ flags: ['outside_site'] }]);
});

test.each([
  ['Location is not allowed', { locationAllowed: false }],
  ['Precise location is off', { locationAllowed: 'approximate' }],
  ['Location is switched off', { locationOn: false }],
])('"%s" comes with a way to Settings', async (guidance, phone) => {
  const { worker } = await atWork(phone);
  const opened = [jest.spyOn(Linking, 'openSettings'), jest.spyOn(Linking, 'sendIntent')].map((spy) =>
    spy.mockReset(),
  );
  await signIn(worker);
  await openTab('Clock');
  await screen.findByText(guidance);
  await tap('Open settings');
  expect(opened.flatMap((spy) => spy.mock.calls)).toHaveLength(1);
});

test('a rough fix is retried, with progress', async () => {
  const { worker } = await atWork({ position: { ...backend.GATE, accuracy: 400 } });
  await signIn(worker);
  await openTab('Clock');
  await screen.findByText(/Accurate to 400 m so far/);
  device.position = backend.GATE;
  expect(await screen.findByText('Inside site area')).toBeTruthy();
});

test('a forgotten clock-out is led through: out, then in', async () => {
  const { worker, punches } = await atWork();
  await worker.punch('in', { at: new Date(Date.now() - 24 * 3_600_000).toISOString() });
  await signIn(worker);
  await openTab('Clock');
  await screen.findByText(/You did not clock out on/);
  await tap('Clock out');
  await screen.findByText('Now clock in when you start work');
  await tap('Clock in');
  await waitFor(async () =>
    expect((await punches()).map(({ mark }) => mark)).toEqual([null, 'past_limit', null]),
  );
});

test('a punch that the server refuses stays on the Dashboard until it is dismissed', async () => {
  const { worker } = await atWork();
  await signIn(worker);
  await openTab('Attendance');
  await screen.findByText('No punches on this day');
  await worker.punch('in');
  await openTab('Home');
  await tap('Clock in');
  await screen.findByText('Rejected: Already clocked in');
  restartApp();
  await tap('Dismiss');
  await waitFor(() => expect(screen.queryByText(/Rejected/)).toBeNull());
});

test('a full phone says that the punch was not saved', async () => {
  const { worker } = await atWork();
  await signIn(worker);
  device.sqlite.exec(
    "create trigger full before insert on outbox begin select raise(rollback, 'disk is full'); end",
  );
  await tap('Clock in');
  expect(await screen.findByText(/could not save this/)).toBeTruthy();
});
