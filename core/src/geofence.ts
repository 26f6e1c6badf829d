import type { Site } from './organisation';
import type { Position, Punch } from './punch';

export const MAX_ACCURACY_M = 100;
export const MAX_FIX_AGE_MS = 60_000;

const EARTH_RADIUS_M = 6_371_000;

export interface Point {
  lat: number;
  lng: number;
}

export interface SiteMatch {
  site: Site;
  distanceM: number;
  inside: boolean;
}

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function distanceBetween(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The nearest site that contains the position, else the nearest of all. */
export function nearestSite(position: Position, sites: readonly Site[]): SiteMatch | null {
  let best: SiteMatch | null = null;
  for (const site of sites) {
    if (!site.active) continue;
    const distanceM = distanceBetween(position, site);
    const inside = distanceM <= site.radiusM + position.accuracyM;
    if (!best || (inside === best.inside ? distanceM < best.distanceM : inside)) {
      best = { site, distanceM, inside };
    }
  }
  return best;
}

export type Placement = Pick<Punch, 'lat' | 'lng' | 'accuracyM' | 'siteId' | 'distanceM' | 'flags'>;

/** What a position says about the punch taken there. With no sites there is nothing to be outside of. */
export function placeAmongSites(
  position: Position & { mocked?: boolean },
  sites: readonly Site[],
): Placement {
  const match = nearestSite(position, sites);
  const flags: Placement['flags'] = [];
  if (match && !match.inside) flags.push('outside_site');
  if (position.mocked) flags.push('mock_location');
  return {
    lat: position.lat,
    lng: position.lng,
    accuracyM: position.accuracyM,
    siteId: match?.site.id ?? null,
    distanceM: match ? Math.round(match.distanceM) : null,
    flags,
  };
}
