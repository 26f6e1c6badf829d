import { i18n } from '@lingui/core';
import { CameraType, launchCameraAsync } from 'expo-image-picker';
import type { Lens, Shot } from './camera-types';

/** A phone's browser opens its camera. On a computer, a file chooser stands in for it. */
export async function shoot(lens: Lens): Promise<Shot | 'cancelled' | 'denied'> {
  const { assets } = await launchCameraAsync({ mediaTypes: ['images'], cameraType: CameraType[lens] });
  return assets?.[0] ?? 'cancelled';
}

export const leftoverShot = async (): Promise<Shot | null> => null;

export const discardFile = async (uri: string): Promise<void> => URL.revokeObjectURL(uri);

export async function openCameraSettings(): Promise<void> {
  window.alert(i18n._('On a phone this opens Settings. In this preview, use the browser’s site settings.'));
}
