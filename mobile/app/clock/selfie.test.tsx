import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { backend, device, install, restartApp, setConnected, signIn, tap } from '@/testing/app';

const sharp = process.getBuiltinModule('module').createRequire(__filename)('sharp');

async function atWork(settings) {
  const server = await install({ settings: { selfieRequired: true, ...settings } });
  const jpeg = await sharp({ create: { width: 30, height: 40, channels: 3, background: 'tan' } })
    .jpeg()
    .toBuffer();
  device.shot = { base64: jpeg.toString('base64'), width: 3000, height: 4000 };
  await signIn(await server.addUser());
  return (table) => server.database.reader.selectFrom(table).selectAll().execute();
}

const onPhone = (table) => device.sqlite.prepare(`SELECT * FROM ${table}`).all();

function letPass(ms) {
  const now = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => now() + ms);
}

afterEach(() => jest.restoreAllMocks());

test('nothing is stored outside the site, without the camera, or on cancelling', async () => {
  await atWork({ geofenceEnforced: true });
  device.position = backend.FAR_AWAY;
  await tap('Clock in');
  await screen.findByText('Outside site area');
  expect(device.cameraOpenings).toEqual([]);

  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  Object.assign(device, { position: backend.GATE, cameraAllowed: false });
  await tap('Clock in');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();

  device.cameraAllowed = true;
  await tap('Take selfie');
  await screen.findByText('Is your face clear?');
  expect(device.cameraOpenings).toMatchObject([{ cameraType: 'front' }]);
  await tap('Close');
  await waitFor(() => expect(JSON.stringify(onPhone('settings'))).not.toContain('draft:'));
  expect([onPhone('outbox'), onPhone('photos'), [...device.files]]).toEqual([[], [], []]);
});

test('a stale fix is taken again, and a stale selfie is not used', async () => {
  await atWork({ geofenceEnforced: true });
  await tap('Clock in');
  await screen.findByText('Is your face clear?');
  device.position = backend.FAR_AWAY;
  letPass(90_000);
  await tap('Use selfie and clock in');
  await screen.findByText('Outside site area');

  jest.restoreAllMocks();
  letPass(400_000);
  await tap('Use selfie and clock in');
  await screen.findByText('That selfie is too old now. Take a new one.');
  expect(onPhone('outbox')).toEqual([]);
});

test('after a kill with the camera open, the shot is recovered and kept until its punch is confirmed', async () => {
  const onServer = await atWork();
  setConnected(false);
  Object.assign(device, { leftoverShot: device.shot, shot: new Promise(() => undefined) });
  await tap('Clock in');
  await waitFor(() => expect(device.cameraOpenings).toHaveLength(1));
  restartApp();
  await screen.findByText('Your clock-in was interrupted');
  expect(onPhone('outbox')).toEqual([]);
  await tap('Use selfie and clock in');
  await screen.findByText('1 queued');

  restartApp();
  await screen.findByText('1 queued');
  expect(screen.queryByText('Your clock-in was interrupted')).toBeNull();
  const [{ id }] = onPhone('photos');
  setConnected(true);
  await waitFor(() => expect(onPhone('photos')).toEqual([]));
  expect(await onServer('punches')).toMatchObject([{ selfieFileId: id, flags: '' }]);
  expect(await onServer('media')).toHaveLength(1);
});
