import { screen, waitFor } from '@testing-library/react-native';
import { device, install, restartApp, setConnected, signIn, tap } from '@/testing/app';

const routesAsked = () => new Set(device.network.requests.map((request) => request.split('?')[0]));

async function untilQuiet() {
  let count;
  while (count !== device.network.requests.length) {
    count = device.network.requests.length;
    await new Promise((resolve) => setTimeout(resolve, 200));
  }
}

async function readAheadEnds() {
  await waitFor(() => expect(routesAsked()).toContain('GET /forms'));
  await untilQuiet();
  device.network.requests.length = 0;
}

const withBusy = (busy) => async (deliver) => {
  const reply = await deliver();
  return { ...reply, data: reply.data.replace('"busy":false', `"busy":${busy}`) };
};

function pulse({ busy = false } = {}) {
  setConnected(false);
  device.network.script.push(withBusy(busy));
  setConnected(true);
}

test('a punch, from this phone or another, has only its month read again', async () => {
  const worker = await (await install()).addUser();
  await signIn(worker);
  await readAheadEnds();

  await tap('Clock in');
  await waitFor(() => expect(routesAsked()).toContain('GET /attendance'));
  await screen.findByRole('button', { name: 'Clock out' });
  await worker.punch('out');
  pulse();
  await screen.findByRole('button', { name: 'Clock in' });
  expect(routesAsked()).toEqual(new Set(['POST /punches', 'GET /pulse', 'GET /attendance']));
});

test('a busy server still hands over new settings, and the reading ahead waits for a calm pulse', async () => {
  const server = await install();
  await signIn(await server.addUser());
  await readAheadEnds();

  await server.admin.put('/admin/org', { graceMin: 5 });
  pulse({ busy: true });
  await waitFor(() => expect(routesAsked()).toContain('GET /config'));
  await untilQuiet();
  expect(routesAsked()).not.toContain('GET /forms');
  pulse();
  await waitFor(() => expect(routesAsked()).toContain('GET /forms'));
});

test('opened in a rush, the app shows its own copy, and reads its months at the first calm pulse', async () => {
  const worker = await (await install()).addUser();
  await signIn(worker);
  await readAheadEnds();

  await worker.punch('in');
  device.network.script.push(...Array(20).fill(withBusy(true)));
  restartApp();
  await waitFor(() => expect(routesAsked()).toContain('GET /config'));
  await untilQuiet();
  expect(routesAsked()).not.toContain('GET /attendance');
  await screen.findByRole('button', { name: 'Clock in' });

  device.network.script.length = 0;
  pulse();
  await screen.findByRole('button', { name: 'Clock out' });
});
