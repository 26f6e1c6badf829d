import type { Instant } from '@workforce/core/dates';
import { type Placement, placeAmongSites } from '@workforce/core/geofence';
import { type Capture, isClockSkewed, isLive } from '@workforce/core/punch';
import type { Context } from '../http/api';
import { againstRules } from '../http/refusal';

export interface SentCapture extends Capture {
  sentAt: Instant;
}

/** Whether the phone took the punch without knowing of a change: before it, or offline ever since. */
export function predatesChange(capture: SentCapture, changedAt: Instant): boolean {
  if (capture.at < changedAt) return true;
  return !isLive(capture) && !!capture.lastServerTime && capture.lastServerTime < changedAt;
}

/** Applies the geofence and the clock checks. Refuses, or returns the place and flags for the punch. */
export function judgeCapture(
  { setup, now }: Pick<Context, 'setup' | 'now'>,
  capture: SentCapture,
): Placement {
  const placement = placeAmongSites(capture, setup.sites);
  const isEnforced = setup.org.geofenceEnforced && !predatesChange(capture, setup.geofenceChangedAt);
  if (isEnforced && placement.flags.includes('outside_site'))
    throw againstRules('outside_site', 'Outside site area');
  if (isClockSkewed(capture, now)) placement.flags.push('clock_skew');
  return placement;
}
