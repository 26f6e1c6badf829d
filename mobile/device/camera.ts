import { requireOptionalNativeModule } from 'expo';
import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import type { Lens, Shot } from './camera-types';
import { errorCode } from './error-code';

/** The file module that ships inside `expo`. */
const files = requireOptionalNativeModule<{
  cacheDirectory: string;
  deleteAsync(uri: string, options: { idempotent: boolean }): Promise<void>;
}>('ExponentFileSystem');

export async function discardFile(uri: string): Promise<void> {
  await files?.deleteAsync(uri, { idempotent: true });
}

/** An app that is ended with the camera open leaves the full picture behind, which could pass for the next one. */
const discardEarlierShots = (): Promise<void> =>
  discardFile(`${files?.cacheDirectory}ImagePicker`).catch(() => undefined);

/** Only ever the camera: nothing in the app opens the gallery. On Android the lens is a hint. */
export async function shoot(lens: Lens): Promise<Shot | 'cancelled' | 'denied'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  await discardEarlierShots();
  try {
    const { assets } = await launchCameraAsync({ mediaTypes: ['images'], cameraType: CameraType[lens] });
    return assets?.[0] ?? 'cancelled';
  } catch (error) {
    // Up to Android 9, the library goes on to ask for storage, and fails without it.
    if (errorCode(error) === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
  }
}

/** The shot that Android held back because it had ended the app's activity while the camera was open. */
export async function leftoverShot(): Promise<Shot | null> {
  const result = await getPendingResultAsync().catch(() => null);
  return (result && 'assets' in result && result.assets?.[0]) || null;
}

export const openCameraSettings = (): Promise<void> => Linking.openSettings();
