import { requireOptionalNativeModule } from 'expo';
import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import type { Lens, Shot } from './camera-types';

/** iOS answers while its camera is still sliding away, and cannot present a sheet until that has ended. */
const IOS_DISMISSAL_MS = 600;

/** Only ever the camera: nothing in the app opens the gallery. On Android the lens is a hint. */
export async function shoot(lens: Lens): Promise<Shot | 'cancelled' | 'denied'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } = await launchCameraAsync({ mediaTypes: ['images'], cameraType: CameraType[lens] });
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
  return assets?.[0] ?? 'cancelled';
}

/** The shot that Android held back because it had ended the app while the camera was open. */
export async function leftoverShot(): Promise<Shot | null> {
  const result = await getPendingResultAsync();
  return (result && 'assets' in result && result.assets?.[0]) || null;
}

interface FileSystemModule {
  deleteAsync(uri: string, options: { idempotent: boolean }): Promise<void>;
}

/** Removes a picture from the app's cache folder, with the file module that ships inside `expo`. */
export async function discardFile(uri: string): Promise<void> {
  await requireOptionalNativeModule<FileSystemModule>('ExponentFileSystem')?.deleteAsync(uri, {
    idempotent: true,
  });
}

export const openCameraSettings = (): Promise<void> => Linking.openSettings();
