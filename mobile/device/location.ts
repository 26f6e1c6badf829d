import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationAccess, Reading } from './location-types';

/** With `ask`, the system may show its permission dialog. */
export async function locationAccess(ask: boolean): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  let permission = await Location.getForegroundPermissionsAsync();
  if (ask && !permission.granted) permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return 'denied';
  return permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse'
    ? 'approximate'
    : 'granted';
}

export async function readPosition(): Promise<Reading> {
  const { coords, timestamp, mocked } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    // That dialog asks to turn on network location, and declining it would fail a read that GPS alone can serve.
    mayShowUserSettingsDialog: false,
  });
  // iOS marks an invalid position with a negative accuracy.
  const accuracyM = coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : Infinity;
  return { lat: coords.latitude, lng: coords.longitude, accuracyM, timestamp, mocked: mocked ?? false };
}

export function openLocationSettings(access: LocationAccess): Promise<void> {
  const hasOwnPage = access === 'off' && Platform.OS === 'android';
  return hasOwnPage
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

/** Calls the listener when the position is known to have jumped. Only the preview's switch does that. */
export const onLocationJump: (listener: () => void) => () => void = () => () => undefined;
