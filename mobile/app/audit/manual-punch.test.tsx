import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS, toInstant } from '@workforce/core/dates';
import { Modal } from 'react-native';
import { device, install, signIn, tap, type } from '@/testing/app';

test('a phone with no screen lock, or a cancelled unlock, stores nothing and keeps the form', async () => {
  const server = await install({ screenLock: false });
  const { supervisor, worker } = await server.addLine();
  const at = toInstant(Date.now() - 48 * HOUR_MS);
  await supervisor.post('/punches', {
    source: 'manual',
    userId: worker.id,
    kind: 'in',
    at,
    reason: 'No phone',
  });
  const trail = async () => (await worker.get('/audit')).body.entries;
  await signIn(supervisor);
  await tap('Crew');
  await tap(/^No clock-out on/);
  await tap('Edit');
  fireEvent.press(await screen.findByRole('tab', { name: 'Out' }));
  await type('Reason', 'They were leaving');
  await tap('Close');
  await screen.findByText('Discard this?');
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  await tap('Go back');

  await tap('Unlock and save');
  await screen.findByText(/^This needs a screen lock/);
  Object.assign(device, { screenLock: true, unlocks: false });
  await tap('Unlock and save');
  await screen.findByText('The phone was not unlocked. Try again.');
  expect(await trail()).toHaveLength(1);

  device.unlocks = true;
  await tap('Unlock and save');
  await waitFor(async () => expect(await trail()).toHaveLength(2));
  expect((await trail())[0]).toMatchObject({ reason: 'They were leaving', after: { kind: 'out', at } });
});
