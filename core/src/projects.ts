import type { Span } from './attendance';
import { groupInto, sumOf } from './collections';
import { wholeMinutes } from './dates';

export interface Project {
  id: string;
  name: string;
  siteIds: string[];
  active: boolean;
}

/** As the admin sees it. With no `userIds`, everyone may book time on it. */
export interface StaffedProject extends Project {
  userIds: string[];
}

/** The reply of `GET /projects`. */
export interface ProjectList {
  /** Those that the user may punch into. */
  projects: Project[];
  /** The names of further projects, for the punches that the user can see. */
  others: Pick<Project, 'id' | 'name'>[];
}

export interface ProjectTime {
  minutes: number;
  bySite: { siteId: string | null; minutes: number }[];
}

function minutesOf(spans: readonly Span[], now: number): number {
  const lengthOf = ({ start, end }: Span): number =>
    Math.max(0, (end === null ? now : Date.parse(end)) - Date.parse(start));
  return wholeMinutes(sumOf(spans, lengthOf));
}

/** Time clocked in, by project id; null holds the time on no project. A running span counts up to `now`. */
export function projectTimes(spans: readonly Span[], now: number): Map<string | null, ProjectTime> {
  const times = new Map<string | null, ProjectTime>();
  for (const [projectId, ofProject] of groupInto(spans, (span) => span.projectId)) {
    const bySite = [...groupInto(ofProject, (span) => span.siteId)].map(([siteId, atSite]) => ({
      siteId,
      minutes: minutesOf(atSite, now),
    }));
    times.set(projectId, { minutes: minutesOf(ofProject, now), bySite });
  }
  return times;
}
