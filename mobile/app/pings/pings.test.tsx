import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS, toInstant } from '@workforce/core/dates';
import { backend, device, install, openTab, restartApp, signIn } from '@/testing/app';

async function openedAfter(punches) {
  const server = await install();
  const worker = await server.addUser();
  for (const [kind, minutesAgo] of punches) {
    await worker.punch(kind, { at: toInstant(Date.now() - minutesAgo * MINUTE_MS) });
  }
  const sent = jest.spyOn(device.network, 'adapter');
  await signIn(worker);
  return () => sent.mock.calls.map(([request]) => request).filter(({ url }) => url === '/pings');
}

/** By the time the Clock screen has a fix, a ping that was due has had one too. */
async function waitForFix() {
  await openTab('Clock');
  await screen.findByText('Inside site area');
}

test('a ping skips the outbox, and a restart does not bring the next one forward', async () => {
  const pings = await openedAfter([['in', 6]]);
  await waitFor(() => expect(pings()).toHaveLength(1));
  expect(JSON.parse(pings()[0].data)).toEqual(backend.GATE);
  restartApp();
  await screen.findByText(/Your supervisors see your location/);
  await waitForFix();
  expect(pings()).toHaveLength(1);
  expect(device.sqlite.prepare('select * from outbox').all()).toEqual([]);
});

test('nothing is shared after a clock-out', async () => {
  const pings = await openedAfter([
    ['in', 60],
    ['out', 30],
  ]);
  await screen.findByText(/Clocked out at|Not clocked in/);
  expect(screen.queryByText(/Your supervisors see your location/)).toBeNull();
  await waitForFix();
  expect(pings()).toEqual([]);
});
