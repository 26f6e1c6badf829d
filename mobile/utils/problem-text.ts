import { i18n } from '@lingui/core';
import type { Refusal } from '@workforce/core/api';
import type { UnlockResult } from '@/device/unlock';
import type { Failure } from '@/offline/http';

/** Words for the server's refusal codes. Functions, because the language can change. */
export type RefusalTexts = Record<string, (refusal: Refusal) => string>;

export const commonRefusals: RefusalTexts = {
  invalid_credentials: () => i18n._('Invalid credentials'),
  account_disabled: () => i18n._('Account disabled, contact your administrator'),
  too_many_attempts: () => i18n._('Too many failed attempts. Try again in 15 minutes.'),
  wrong_password: () => i18n._('The current password is wrong.'),
  already_in: () => i18n._('Already clocked in'),
  outside_site: () => i18n._('Outside site area'),
  forbidden: () => i18n._('You are not allowed to do this.'),
  not_found: () => i18n._('This no longer exists on the server.'),
  too_large: () => i18n._('This is too large for the server.'),
};

const FAILURES: Record<Failure, () => string> = {
  unreachable: () => i18n._('The server cannot be reached. Check your connection.'),
  untrusted: () => i18n._('This phone does not trust the server’s certificate. Tell your administrator.'),
  not_our_server: () =>
    i18n._('Something other than your server answered. If this Wi-Fi has a login page, open it first.'),
  server_busy: () => i18n._('The server is having trouble. Try again soon.'),
  signed_out: () => i18n._('Sign in again to continue.'),
  phone_storage: () => i18n._('The phone could not save this. Free some space and try again.'),
};

export function problemText(problem: Failure | Refusal, refusals: RefusalTexts = commonRefusals): string {
  if (typeof problem === 'string') return FAILURES[problem]();
  return (
    refusals[problem.code]?.(problem) ??
    i18n._('The server refused this: {message}', { message: problem.message })
  );
}

export function unlockProblemText(result: Exclude<UnlockResult, 'unlocked'>): string {
  return result === 'no_screen_lock'
    ? i18n._('This needs a screen lock. Set a PIN, pattern or fingerprint in the phone’s settings.')
    : i18n._('The phone was not unlocked. Try again.');
}
