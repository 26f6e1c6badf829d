import { SERVICE_HEADER, SERVICE_NAME } from '@workforce/core/api';

/** The content policy allows nothing. A route that serves a page replaces it with its own. */
export const EVERY_REPLY = {
  [SERVICE_HEADER]: SERVICE_NAME,
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'cross-origin-opener-policy': 'same-origin',
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'SAMEORIGIN',
};
