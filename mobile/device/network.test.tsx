import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// The build of axios that a phone gets, on React Native's own networking, down to the native module.
jest.mock('axios', () => jest.requireActual('../../node_modules/axios/dist/browser/axios.cjs'));
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;

const { transport } = jest.requireActual('./network');
const { ServerClient } = jest.requireActual('@/offline/server-client');

function nextNativeRequest() {
  return new Promise((resolve) =>
    NativeModules.Networking.sendRequest.mockImplementation(
      Platform.select({
        android: (_method, url, id, headers, data) =>
          resolve({ id, url, headers: Object.fromEntries(headers), data }),
        ios(request, giveId) {
          giveId(1);
          resolve({ ...request, id: 1 });
        },
      }),
    ),
  );
}

test('a photo reaches the native module as a multipart file, and its failure comes back with the reason', async () => {
  const vault = { read: async () => ({ account: 'sara', accessToken: 'secret' }) };
  const client = new ServerClient({ server: 'https://attendance.test', account: 'sara', transport, vault });
  const sent = nextNativeRequest();
  const reply = client.upload({ id: 'photo-1', base64: '/9j/' });
  const { id, url, headers, data } = await sent;

  expect([url, headers.authorization]).toEqual(['https://attendance.test/media', 'Bearer secret']);
  // Android throws on any other type.
  expect([undefined, 'multipart/form-data']).toContain(headers['content-type']);
  expect(data.formData).toMatchObject([
    { fieldName: 'id', string: 'photo-1' },
    { fieldName: 'file', uri: 'data:image/jpeg;base64,/9j/', type: 'image/jpeg', name: 'photo.jpg' },
  ]);

  const reason = Platform.select({
    android: 'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    ios: 'The certificate for this server is invalid.',
  });
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, reason, false]);
  expect(await reply).toEqual({ outcome: 'failed', failure: 'untrusted' });
}, 20_000);
