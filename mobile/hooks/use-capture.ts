import { toInstant } from '@workforce/core/dates';
import { nearestSite, type SiteMatch } from '@workforce/core/geofence';
import type { Capture } from '@workforce/core/punch';
import { usePhoneStore } from '@/store';
import { acquireFix, type Fix, type FixProblem, isFresh } from '@/utils/acquire-fix';
import { useConfig } from './auth/use-account';

export type CaptureProblem = { cause: FixProblem } | { cause: 'outside_site'; match: SiteMatch };

export type CaptureResult =
  { capture: Capture; problem?: never } | { capture?: never; problem: CaptureProblem };

/** Takes the time and place for a punch, under the geofence rule. A ready fix is used while it is fresh. */
export function useCapture(): (ready?: Fix | null) => Promise<CaptureResult> {
  const { org, sites } = useConfig();
  const store = usePhoneStore();
  return async (ready) => {
    const { fix, problem } =
      ready && isFresh(ready) ? { fix: ready, problem: undefined } : await acquireFix();
    if (!fix) return { problem: { cause: problem ?? 'weak_signal' } };
    const match = nearestSite(fix, sites);
    if (org.geofenceEnforced && match && !match.inside) return { problem: { cause: 'outside_site', match } };
    const { lat, lng, accuracyM, mocked } = fix;
    const { lastServerTime } = store.getState().sync;
    return { capture: { at: toInstant(Date.now()), lat, lng, accuracyM, mocked, lastServerTime } };
  };
}
