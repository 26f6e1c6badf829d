import { expect, test } from 'vitest';
import { dependencies } from './package.json';

/** What ships on a phone is a closed list. Adding to it is a product decision. */
const ALLOWED = `
  expo react react-native react-native-worklets expo-font @workforce/core
  @react-navigation/native @react-navigation/bottom-tabs react-native-safe-area-context react-native-screens
  @tanstack/react-query @reduxjs/toolkit react-redux axios expo-secure-store expo-local-authentication expo-location
  expo-image-picker expo-image-manipulator expo-image @react-native-community/netinfo expo-sqlite react-hook-form
  @react-native-community/datetimepicker react-native-element-dropdown @shopify/flash-list @gorhom/bottom-sheet
  react-native-gesture-handler react-native-reanimated @expo/vector-icons @lingui/core expo-localization expo-updates
  expo-status-bar expo-constants @sentry/react-native @rnmapbox/maps
`.split(/\s+/);

test('the app depends on nothing outside its list', () => {
  expect(Object.keys(dependencies).filter((name) => !ALLOWED.includes(name))).toEqual([]);
});
