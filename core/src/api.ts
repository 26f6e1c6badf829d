import type { Instant, IsoDate } from './dates';
import type { User } from './organisation';

/** Stands on every reply, so that the app can tell this server from a proxy or a Wi-Fi login page. */
export const SERVICE_HEADER = 'x-served-by-app';
export const SERVICE_NAME = 'workforce-attendance';

export interface Refusal {
  code: string;
  message: string;
  /** The request field at fault. */
  field?: string;
  /** The write names a photo that the server does not hold. Upload it, and send the write again. */
  missingMedia?: boolean;
}

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface SignInReply extends TokenPair {
  user: User;
}

/** Every write from a phone carries its outbox id. */
export interface WriteBody {
  id: string;
}

/** Every reply to such a write names the id that it confirms. */
export interface Receipted {
  receipt: string;
}

/** The reply of `GET /pulse`, the one small call that an idle phone repeats. */
export interface Pulse {
  serverTime: Instant;
  /** Differs whenever something that this user reads has changed, other than by their own clocking. */
  revision: string;
  /** How many of this user's punches bear on last month, this one and the next, by the month's first date. */
  punchCounts: Record<IsoDate, number>;
  /** How many things wait for this user, by kind. */
  counts: Record<string, number>;
  /** Many phones are calling at once, so this one should leave reading ahead to a later pulse. */
  busy: boolean;
}
