/* global jest */
require('react-native-gesture-handler/jestSetup');

// Hermes has none of these, and Node having them would hide a crash.
for (const name of ['PluralRules', 'Locale', 'RelativeTimeFormat', 'ListFormat'])
  Reflect.deleteProperty(Intl, name);
delete Array.prototype.toSorted;

const mockDevice = require('./device').device;
const mockIsAndroid = () => require('react-native').Platform.OS === 'android';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(80),
  };
});

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(_, { useNewConnection } = {}) {
    // Android shares one handle between openings, and frees it when the first of them is collected.
    if (mockIsAndroid() && mockDevice.databaseOpenings++ > 0 && !useNewConnection)
      throw new Error('java.lang.NullPointerException');
    return mockDevice.openDatabase();
  },
}));
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: mockDevice.language }] }));
jest.mock('expo-updates', () => ({ reloadAsync: async () => mockDevice.reloads++ }));
const mockFileSystem = {
  cacheDirectory: 'file:///cache/',
  async deleteAsync(uri) {
    for (const file of mockDevice.files.keys())
      if (file === uri || file.startsWith(`${uri}/`)) mockDevice.files.delete(file);
  },
};
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: async () => mockDevice.reloads++,
  requireOptionalNativeModule: (name) =>
    name === 'ExponentFileSystem'
      ? mockFileSystem
      : jest.requireActual('expo').requireOptionalNativeModule(name),
}));
jest.mock('@/device/ids', () => ({ newId: require('node:crypto').randomUUID }));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockDevice.keychain.delete(key),
}));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: async () => Number(mockDevice.screenLock),
  async authenticateAsync(options) {
    if (mockDevice.promptUnanswered) return { success: false, error: 'app_cancel' };
    mockDevice.prompts.push(options);
    return mockDevice.unlocks ? { success: true } : { success: false, error: 'user_cancel' };
  },
  async cancelAuthenticate() {
    if (!mockIsAndroid()) throw new Error('Not available on iOS');
    mockDevice.promptUnanswered = false;
  },
}));

jest.mock('expo-location', () => {
  function permission() {
    const { locationAllowed } = mockDevice;
    const isRough = locationAllowed === 'approximate';
    const details = mockIsAndroid()
      ? { android: { accuracy: locationAllowed ? (isRough ? 'coarse' : 'fine') : 'none' } }
      : { ios: { accuracy: isRough ? 'reduced' : 'full' } };
    return { granted: !!locationAllowed, ...details };
  }
  return {
    Accuracy: { High: 4 },
    hasServicesEnabledAsync: async () => mockDevice.locationOn,
    getForegroundPermissionsAsync: async () => permission(),
    async requestForegroundPermissionsAsync() {
      mockDevice.locationAllowed = (await mockDevice.locationAnswer) ?? mockDevice.locationAllowed;
      return permission();
    },
    async getCurrentPositionAsync() {
      const { lat, lng, accuracy = 8, ageMs = 0, mocked = false } = mockOrThrow(mockDevice.position);
      const coords = { latitude: lat, longitude: lng, accuracy };
      return { coords, timestamp: Date.now() - ageMs, ...(mockIsAndroid() && { mocked }) };
    },
  };
});

function mockOrThrow(answer) {
  if (answer?.code) throw Object.assign(new Error('The call has been rejected'), answer);
  return answer;
}

function mockSaveFile(folder, picture) {
  const uri = `${mockFileSystem.cacheDirectory}${folder}/${require('node:crypto').randomUUID()}.jpg`;
  mockDevice.files.set(uri, picture);
  return { ...picture, uri };
}

jest.mock('expo-image-picker', () => {
  const resultOf = (shot) => ({
    canceled: !shot,
    assets: shot && [mockSaveFile('ImagePicker', mockOrThrow(shot))],
  });
  return {
    CameraType: { front: 'front', back: 'back' },
    requestCameraPermissionsAsync: async () => ({ granted: mockDevice.cameraAllowed }),
    async launchCameraAsync(options) {
      mockDevice.cameraOpenings.push(options);
      return resultOf(await mockDevice.shot);
    },
    async getPendingResultAsync() {
      const shot = mockDevice.leftoverShot;
      mockDevice.leftoverShot = null;
      return shot && resultOf(shot);
    },
  };
});

// Keeps track of sizes and files only. The browser tests run the real redrawing.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source) {
      let picture = mockDevice.files.get(source) ?? source;
      return {
        release() {},
        resize({ width, height }) {
          const scale = width ? width / picture.width : height / picture.height;
          picture = { ...picture, width: picture.width * scale, height: picture.height * scale };
        },
        renderAsync: async () => ({
          ...picture,
          release() {},
          saveAsync: async () => mockSaveFile('ImageManipulator', picture),
        }),
      };
    },
  },
}));

jest.mock('@react-native-community/netinfo', () => ({
  NetInfoStateType: { none: 'none' },
  configure: jest.fn(),
  addEventListener(listener) {
    function report() {
      const type = mockDevice.connected ? mockDevice.networkType : 'none';
      listener({ type, isConnected: type !== 'none' && type !== 'unknown' });
    }
    mockDevice.connectionListeners.add(report);
    void Promise.resolve().then(report);
    return () => mockDevice.connectionListeners.delete(report);
  },
}));

jest.mock('@/device/network', () => ({
  ...jest.requireActual('@/device/network'),
  transport: {
    adapter: (config) => mockDevice.network.adapter(config),
    filePart: (photo) => mockDevice.network.filePart(photo),
  },
}));

jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  enableScreens: jest.fn(),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
