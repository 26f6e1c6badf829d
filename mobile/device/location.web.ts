import { i18n } from '@lingui/core';
import { demoSwitch, onDemoSwitch } from './demo-switches.web';
import type { LocationAccess, Reading } from './location-types';

const SWITCH_ACCURACY_M = 8;
const READ_TIMEOUT_MS = 10_000;

export async function locationAccess(ask: boolean): Promise<LocationAccess> {
  if (demoSwitch('location')) return 'granted';
  // A browser asks on the first read.
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'granted' || (ask && state === 'prompt') ? 'granted' : 'denied';
}

export async function readPosition(): Promise<Reading> {
  const [lat, lng] = (demoSwitch('location') ?? '').split(',').map(Number);
  if (lat !== undefined && lng !== undefined) {
    return { lat, lng, accuracyM: SWITCH_ACCURACY_M, timestamp: Date.now(), mocked: false };
  }
  const { coords, timestamp } = await new Promise<GeolocationPosition>((resolve, reject) => {
    const options = { enableHighAccuracy: true, maximumAge: 0, timeout: READ_TIMEOUT_MS };
    navigator.geolocation.getCurrentPosition(resolve, reject, options);
  });
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestamp,
    mocked: false,
  };
}

export async function openLocationSettings(): Promise<void> {
  window.alert(i18n._('On a phone this opens Settings. In this preview, use the browser’s site settings.'));
}

export const onLocationJump = onDemoSwitch;
