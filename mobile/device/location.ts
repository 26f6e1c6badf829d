import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { errorCode } from './error-code';
import type { LocationAccess, Reading } from './location-types';

function accessOf({ granted, ios, android }: Location.LocationPermissionResponse): LocationAccess {
  if (!granted) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

/** With `ask`, the system may show its permission dialog. */
export async function locationAccess(ask: boolean): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const access = accessOf(await Location.getForegroundPermissionsAsync());
  // Asked again after "approximate", Android offers the change to precise.
  return ask && access !== 'granted' ? accessOf(await Location.requestForegroundPermissionsAsync()) : access;
}

function toReading({ coords, timestamp, mocked }: Location.LocationObject): Reading {
  // iOS marks an invalid position with a negative accuracy.
  const accuracyM = coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : Infinity;
  return { lat: coords.latitude, lng: coords.longitude, accuracyM, timestamp, mocked: mocked ?? false };
}

export async function readPosition(): Promise<Reading | 'refused'> {
  // That dialog asks to turn on network location, and declining it would fail a read that GPS alone can serve.
  const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
  try {
    return toReading(await Location.getCurrentPositionAsync(options));
  } catch (error) {
    // On Android the library reads only through Google Play services, and this is their failure or absence.
    if (errorCode(error) === 'ERR_LOCATION_REQUEST_REJECTED') return 'refused';
    throw error;
  }
}

export function openLocationSettings(access: LocationAccess): Promise<void> {
  const hasOwnPage = access === 'off' && Platform.OS === 'android';
  return hasOwnPage
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

/** Calls the listener when the position is known to have jumped. Only the preview's switch does that. */
export const onLocationJump: (listener: () => void) => () => void = () => () => undefined;
