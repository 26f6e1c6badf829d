import type { WriteBody } from './api';
import { type Instant, MINUTE_MS, wholeMinutes } from './dates';

export const PUNCH_KINDS = ['in', 'out'] as const;
export type PunchKind = (typeof PUNCH_KINDS)[number];

export type PunchSource = 'self' | 'supervisor' | 'bulk' | 'manual';

export type PunchFlag =
  'outside_site' | 'clock_skew' | 'mock_location' | 'selfie_missing' | 'selfie_reused' | 'selfie_disputed';

export interface Punch {
  id: string;
  userId: string;
  kind: PunchKind;
  at: Instant;
  source: PunchSource;
  projectId: string | null;
  siteId: string | null;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  /** From the centre of the site, as it stood when the punch was taken. */
  distanceM: number | null;
  selfieFileId: string | null;
  enteredBy: string | null;
  reason: string | null;
  flags: PunchFlag[];
  version: number;
  voided: boolean;
  /** The approved correction that made this punch. */
  correctionId: string | null;
  /** The punch that a correction put in this one's place. */
  supersededBy: string | null;
  /** Null while the punch is only on the phone. */
  receivedAt: Instant | null;
}

export interface Position {
  lat: number;
  lng: number;
  accuracyM: number;
}

/** When and where a phone took a punch. */
export interface Capture extends Position {
  at: Instant;
  mocked?: boolean;
  lastServerTime?: Instant | null;
}

/** The body of a person's own `POST /punches`. The outbox adds `sentAt` each time it sends. */
export interface OwnPunchBody extends WriteBody, Capture {
  kind: PunchKind;
  projectId?: string | null;
  selfieFileId?: string | null;
}

export function newPunch(
  fields: Pick<Punch, 'id' | 'userId' | 'kind' | 'at' | 'source'> & Partial<Punch>,
): Punch {
  return {
    projectId: null,
    siteId: null,
    lat: null,
    lng: null,
    accuracyM: null,
    distanceM: null,
    selfieFileId: null,
    enteredBy: null,
    reason: null,
    flags: [],
    version: 1,
    voided: false,
    correctionId: null,
    supersededBy: null,
    receivedAt: null,
    ...fields,
  };
}

/** A phone's clock may be this far from the server's and still be trusted. */
export const MAX_SKEW_MS = 10 * MINUTE_MS;

const LIVE_WITHIN_MS = 2 * MINUTE_MS;
const NOTABLE_DELAY_MS = 10 * MINUTE_MS;

interface SentCapture extends Pick<Capture, 'at' | 'lastServerTime'> {
  sentAt: Instant;
}

/** A live punch was sent as it was taken, so the server knows all that came before it. */
export const isLive = ({ at, sentAt }: SentCapture): boolean =>
  Date.parse(sentAt) - Date.parse(at) <= LIVE_WITHIN_MS;

export function isClockSkewed({ at, sentAt, lastServerTime }: SentCapture, serverNow: number): boolean {
  const captured = Date.parse(at);
  const sent = Date.parse(sentAt);
  const sendingClockIsOff = Math.abs(sent - serverNow) > MAX_SKEW_MS;
  const isInFuture = captured - serverNow > MAX_SKEW_MS || captured - sent > MINUTE_MS;
  // A phone that runs a little slow all the time is as far behind on sending.
  const usualLag = Math.max(0, serverNow - sent);
  const wasSetBack = !!lastServerTime && Date.parse(lastServerTime) - captured > usualLag + MINUTE_MS;
  return sendingClockIsOff || isInFuture || wasSetBack;
}

/** How long a captured punch took to reach the server; 0 when that is not worth showing. */
export function syncDelayMin({ at, receivedAt, source }: Punch): number {
  const delay = receivedAt && source !== 'manual' ? Date.parse(receivedAt) - Date.parse(at) : 0;
  return delay > NOTABLE_DELAY_MS ? wholeMinutes(delay) : 0;
}
