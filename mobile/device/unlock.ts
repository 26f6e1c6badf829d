import * as LocalAuthentication from 'expo-local-authentication';

export type UnlockResult = 'unlocked' | 'failed' | 'no_screen_lock';

/** Biometrics, else the passcode. */
export async function unlockDevice(promptMessage: string): Promise<UnlockResult> {
  try {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level === LocalAuthentication.SecurityLevel.NONE) return 'no_screen_lock';
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage,
      disableDeviceFallback: false,
    });
    return result.success ? 'unlocked' : 'failed';
  } catch {
    return 'failed';
  }
}
