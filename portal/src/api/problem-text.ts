import { i18n } from '@lingui/core';
import type { Refusal } from '@workforce/core/api';
import { IMPORT_LIMITS } from '@workforce/core/people-import';
import { formatNumber, isolate } from '../locales/format';
import { isArabic } from '../locales/language';
import { RefusedCall } from './client';

/** By the table that the server names as the cause. */
function inUseText({ field = '' }: Refusal): string {
  const causes: Record<string, string> = {
    users: i18n._('This person cannot be deleted, because others report to them.'),
    punches: i18n._('This cannot be deleted, because punches refer to it. Turn Active off instead.'),
    scheduleEntries: i18n._('This cannot be deleted, because scheduled days refer to it.'),
    formAssignments: i18n._('This cannot be deleted, because it has been assigned to people.'),
    leavePeriods: i18n._('This cannot be deleted, because leave requests refer to it.'),
  };
  return causes[field] ?? i18n._('This cannot be deleted, because other records refer to it.');
}

const TEXTS: Record<string, (refusal: Refusal) => string> = {
  invalid_credentials: () => i18n._('Invalid credentials'),
  account_disabled: () => i18n._('Account disabled, contact your administrator'),
  too_many_attempts: () => i18n._('Too many failed attempts. Try again in 15 minutes.'),
  not_admin: () => i18n._('The portal is for admins. Use the phone app with this account.'),
  not_found: () => i18n._('This no longer exists on the server.'),
  too_large: () => i18n._('This is too large for the server.'),
  server_error: () => i18n._('The server failed, and saved nothing. Try again.'),
  disk_full: () => i18n._('The server’s disk is full, and nothing was saved.'),
  id_conflict: () => i18n._('Your earlier attempt was saved. Check it before you save again.'),
  in_use: inUseText,
  reporting_loop: () =>
    i18n._('This would make a loop: the person would stand above themselves in the reporting line.'),
  last_admin: () => i18n._('This is the last admin. Make someone else an admin first.'),
  name_taken: () => i18n._('Someone else already signs in with this.'),
  date_taken: () => i18n._('This date is already a holiday.'),
  below_taken: () => i18n._('This is fewer than the days already used or pending.'),
  visit_started: () => i18n._('The engineer has recorded this visit, so it cannot be moved or deleted.'),
  future_time: () => i18n._('That time has not come yet.'),
  people_changed: () =>
    i18n._('People changed while the import ran, and nothing was imported. Choose the file again.'),
  already_reviewed: () =>
    i18n._('Someone has just reviewed this selfie. Open it again to see their verdict.'),
  form_submitted: () => i18n._('A submitted form cannot be withdrawn.'),
  not_utf8: () => i18n._('The text in this file cannot be read. Save it as “CSV UTF-8” or as XLSX.'),
  no_header: () => i18n._('No row names the columns “username” and “name”. Start from the template.'),
  no_people: () => i18n._('The file has a header, and nobody below it.'),
  too_many_people: () =>
    i18n._('A file may hold {count} people. Split this one.', { count: formatNumber(IMPORT_LIMITS.people) }),
};

export function problemText(error: Error): string {
  if (!(error instanceof RefusedCall)) return i18n._('The server cannot be reached. Check your connection.');
  const { refusal } = error;
  const known = TEXTS[refusal.code]?.(refusal);
  if (known) return known;
  // The server's own words are English, and begin with the field's name in the API.
  const message = refusal.message.replace(`${refusal.field}: `, '');
  if (!isArabic() && message === refusal.message) return message;
  return i18n._('The server refused this: {message}', { message: isolate(message) });
}
