/* global jest */
require('react-native-gesture-handler/jestSetup');

// Hermes has none of these, and Node having them would hide a crash.
for (const name of ['PluralRules', 'Locale', 'RelativeTimeFormat', 'ListFormat'])
  Reflect.deleteProperty(Intl, name);
delete Array.prototype.toSorted;

const mockDevice = require('./device').device;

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

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockDevice.openDatabase() }));
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: mockDevice.language }] }));
jest.mock('expo-updates', () => ({ reloadAsync: async () => mockDevice.reloads++ }));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: async () => mockDevice.reloads++,
  requireOptionalNativeModule: (name) =>
    name === 'ExponentFileSystem'
      ? { deleteAsync: async (uri) => void mockDevice.files.delete(uri) }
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
  authenticateAsync: async () =>
    mockDevice.unlocks ? { success: true } : { success: false, error: 'user_cancel' },
}));

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: async () => mockDevice.locationOn,
  getForegroundPermissionsAsync: async () => mockDevice.locationPermission,
  requestForegroundPermissionsAsync: async () => mockDevice.locationPermission,
  async getCurrentPositionAsync() {
    const { lat, lng, accuracy = 8, ageMs = 0, mocked } = mockDevice.position;
    return { coords: { latitude: lat, longitude: lng, accuracy }, timestamp: Date.now() - ageMs, mocked };
  },
}));

function mockSaveFile(picture) {
  const uri = `file:///cache/${require('node:crypto').randomUUID()}.jpg`;
  mockDevice.files.set(uri, picture);
  return { ...picture, uri };
}

jest.mock('expo-image-picker', () => {
  const resultOf = (shot) => ({ canceled: !shot, assets: shot && [mockSaveFile(shot)] });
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
        renderAsync: async () => ({ ...picture, release() {}, saveAsync: async () => mockSaveFile(picture) }),
      };
    },
  },
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener) {
    mockDevice.connectionListeners.add(listener);
    listener({ isConnected: mockDevice.connected });
    return () => mockDevice.connectionListeners.delete(listener);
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
