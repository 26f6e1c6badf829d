import type { WriteBody } from './api';
import { compareText } from './collections';
import type { Instant, IsoDate } from './dates';
import { distanceBetween, type Point } from './geofence';
import type { Capture, Position } from './punch';

export const MAX_VISIT_PHOTOS = 5;

export type VisitStatus = 'pending' | 'in_progress' | 'done' | 'skipped';

export type VisitFlag = 'mock_location' | 'clock_skew';

/** What the admin sets. */
export interface VisitPlan extends Point {
  id: string;
  engineerId: string;
  date: IsoDate;
  order: number;
  customer: string;
}

/** What the engineer records. */
export interface VisitRecord {
  status: VisitStatus;
  checkInAt: Instant | null;
  checkInPlace: (Position & { distanceM: number }) | null;
  checkOutAt: Instant | null;
  /** The check-in's photos, then the check-out's. */
  photoIds: string[];
  checkInPhotoCount: number;
  notes: string | null;
  /** For a skipped visit, the reason. */
  outcome: string | null;
  flags: VisitFlag[];
}

export type Visit = VisitPlan & VisitRecord;

export const UNSTARTED: VisitRecord = {
  status: 'pending',
  checkInAt: null,
  checkInPlace: null,
  checkOutAt: null,
  photoIds: [],
  checkInPhotoCount: 0,
  notes: null,
  outcome: null,
  flags: [],
};

/** The body of each `POST /visits/:id/STEP`. */
export interface StepBodies {
  'check-in': WriteBody & Capture & { photoIds: string[] };
  notes: WriteBody & { notes: string };
  'check-out': WriteBody & { at: Instant; photoIds: string[]; outcome: string };
  skip: WriteBody & { reason: string };
}

export type VisitStep = keyof StepBodies;

type StepRules = {
  [Step in VisitStep]: {
    from: VisitStatus[];
    change: (visit: Visit, body: StepBodies[Step]) => Partial<VisitRecord>;
  };
};

const STEPS: StepRules = {
  'check-in': {
    from: ['pending'],
    change: (visit, { at, lat, lng, accuracyM, mocked, photoIds }) => ({
      status: 'in_progress',
      checkInAt: at,
      checkInPlace: { lat, lng, accuracyM, distanceM: Math.round(distanceBetween({ lat, lng }, visit)) },
      photoIds,
      checkInPhotoCount: photoIds.length,
      flags: mocked ? ['mock_location'] : [],
    }),
  },
  notes: { from: ['in_progress', 'done'], change: (_, { notes }) => ({ notes: notes || null }) },
  'check-out': {
    from: ['in_progress'],
    change: (visit, { at, photoIds, outcome }) => ({
      status: 'done',
      checkOutAt: at,
      photoIds: [...visit.photoIds, ...photoIds],
      outcome,
    }),
  },
  skip: { from: ['pending'], change: (_, { reason }) => ({ status: 'skipped', outcome: reason }) },
};

export const allowsStep = ({ status }: Visit, step: VisitStep): boolean => STEPS[step].from.includes(status);

/** A step that the status does not allow changes nothing, so laying one over a visit twice is harmless. */
export function afterStep<Step extends VisitStep>(visit: Visit, step: Step, body: StepBodies[Step]): Visit {
  return allowsStep(visit, step) ? { ...visit, ...STEPS[step].change(visit, body) } : visit;
}

export interface MyDay {
  visits: Visit[];
  counts: Record<VisitStatus, number>;
  /** The visit under way, else the first that is pending. */
  next: Visit | undefined;
}

/** A visit that ran past midnight stays until it is checked out. */
export function myDay(known: readonly Visit[], today: IsoDate): MyDay {
  const visits = known
    .filter(({ date, status }) => date === today || status === 'in_progress')
    .sort((a, b) => compareText(a.date, b.date) || a.order - b.order || compareText(a.id, b.id));
  const counts = { pending: 0, in_progress: 0, done: 0, skipped: 0 };
  for (const { status } of visits) counts[status] += 1;
  const first = (wanted: VisitStatus): Visit | undefined => visits.find(({ status }) => status === wanted);
  return { visits, counts, next: first('in_progress') ?? first('pending') };
}
