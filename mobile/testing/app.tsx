import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { createApp } from '@/app/shell';
import { device, resetDevice } from './device';
import { fakeNetwork } from './fake-network';
import { sqlConnection } from './phone-storage';

configure({ asyncUtilTimeout: 20_000 });

const outsideJest = process.getBuiltinModule('module').createRequire(__filename);
export const backend = outsideJest('../../node_modules/.cache/screen-tests/server.cjs');

export { device };

let running;

// The app renders on its own, as its database and the server answer, so updates outside `act` are expected.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

afterEach(async () => {
  // With no way through, nothing of this test can reach the next one's server.
  if (running) device.network.fault = () => new Promise(() => undefined);
  await running?.close();
  running = undefined;
});

export const tap = async (name) => fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
export const openTab = async (name) => fireEvent.press((await screen.findAllByRole('tab', { name })).at(-1));
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

/** A real server on the real clock, and a phone at its site with the app installed but not yet open. */
export async function install({ settings, ...phone } = {}) {
  const server = (running = await backend.createTestServer({ now: null, settings }));
  const sqlite = new backend.Sqlite(':memory:');
  resetDevice({
    network: fakeNetwork(server.app),
    position: backend.GATE,
    sqlite,
    openDatabase: () => sqlConnection(sqlite),
    ...phone,
  });
  return server;
}

export const openApp = () => render(createElement(createApp()));

export function restartApp() {
  screen.unmount();
  openApp();
}

export async function enterCredentials(username, password = backend.PASSWORD) {
  await type('Username or e-mail', username);
  await type('Password', password);
  await tap('Sign in');
}

/** Opens the app and goes through server setup and sign-in to the Dashboard. */
export async function signIn({ username }) {
  openApp();
  await type('Server address', 'attendance.test');
  await tap('Continue');
  await enterCredentials(username);
  await screen.findByRole('tab', { name: 'Home' });
}

export function setConnected(isConnected) {
  device.connected = isConnected;
  device.network.fault = isConnected ? null : 'offline';
  act(() => device.connectionListeners.forEach((listener) => listener({ isConnected })));
}
