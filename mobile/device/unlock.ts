import { i18n } from '@lingui/core';
import * as LocalAuthentication from 'expo-local-authentication';
import { AppState, Platform } from 'react-native';

export type UnlockResult = 'unlocked' | 'failed' | 'no_screen_lock';

function whenOnScreen(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState !== 'background') return resolve();
    const watching = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      watching.remove();
      resolve();
    });
  });
}

async function prompt(promptMessage: string): Promise<LocalAuthentication.LocalAuthenticationResult> {
  // Android drops a prompt that is asked for in the background, and never answers.
  await whenOnScreen();
  // The library's own label is English in every language.
  return LocalAuthentication.authenticateAsync({ promptMessage, cancelLabel: i18n._('Go back') });
}

/** Biometrics, else the passcode. */
export async function unlockDevice(promptMessage: string): Promise<UnlockResult> {
  try {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level === LocalAuthentication.SecurityLevel.NONE) return 'no_screen_lock';
    let result = await prompt(promptMessage);
    // After a prompt that never answered, Android refuses every other until that one is cancelled.
    if (Platform.OS === 'android' && !result.success && result.error === 'app_cancel') {
      await LocalAuthentication.cancelAuthenticate();
      result = await prompt(promptMessage);
    }
    return result.success ? 'unlocked' : 'failed';
  } catch {
    return 'failed';
  }
}
