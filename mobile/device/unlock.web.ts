import { i18n } from '@lingui/core';
import type { UnlockResult } from './unlock';

export async function unlockDevice(promptMessage: string): Promise<UnlockResult> {
  const standIn = i18n._(
    'This preview has no fingerprint or passcode. OK stands in for unlocking the phone.',
  );
  return window.confirm(`${promptMessage}\n\n${standIn}`) ? 'unlocked' : 'failed';
}
