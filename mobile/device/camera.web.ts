import { i18n } from '@lingui/core';
import { CameraType, launchCameraAsync } from 'expo-image-picker';
import type { Lens, Shot } from './camera-types';
import { demoSwitch } from './demo-switches.web';

/** The demo page's drawing with the time on it, so that no two shots are the same picture. */
async function stampedCopy(source: string): Promise<Shot> {
  const drawing = new Image();
  drawing.src = source;
  await drawing.decode();
  const size = { width: drawing.width * 2, height: drawing.height * 2 };
  const canvas = Object.assign(document.createElement('canvas'), size);
  const pen = canvas.getContext('2d');
  pen?.drawImage(drawing, 0, 0, size.width, size.height);
  pen?.fillText(new Date().toISOString(), 4, size.height - 4);
  return { uri: canvas.toDataURL(), ...size };
}

/** A phone's browser opens its camera. On a computer, a file chooser or the demo page stands in for it. */
export async function shoot(lens: Lens): Promise<Shot | 'cancelled' | 'denied'> {
  const standIn = demoSwitch('camera');
  if (standIn) return standIn === 'denied' ? standIn : stampedCopy(standIn);
  // Long after the tap, a browser ignores the chooser and never answers.
  if (navigator.userActivation?.isActive === false) return 'cancelled';
  const { assets } = await launchCameraAsync({ mediaTypes: ['images'], cameraType: CameraType[lens] });
  return assets?.[0] ?? 'cancelled';
}

export const leftoverShot = async (): Promise<Shot | null> => null;

export const discardFile = async (uri: string): Promise<void> => URL.revokeObjectURL(uri);

export async function openCameraSettings(): Promise<void> {
  window.alert(i18n._('On a phone this opens Settings. In this preview, use the browser’s site settings.'));
}
