import { i18n } from '@lingui/core';
import { useOutboxItems } from './api/writes';

/** What to tell someone before they sign out. */
export function useLeavingWarning(): string {
  const count = useOutboxItems().filter(({ state }) => state === 'queued').length;
  if (count === 0) return i18n._('You will need a connection to sign in again.');
  return i18n._(
    '{count, plural, one {# record has} other {# records have}} not been sent. Nothing is deleted, but nothing is sent until you sign in again on this phone.',
    { count },
  );
}
