import { type DateRange, lengthInDays, toInstant } from '@workforce/core/dates';
import { MAX_ACCURACY_M } from '@workforce/core/geofence';
import { LIMITS } from '@workforce/core/limits';
import { z } from 'zod';
import { invalidField } from './refusal';

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

// A phone whose clock was reset reports 1970, and its punches are kept too.
const inKnownYears = (text: string): boolean => text >= '1969' && text < '3000';
const YEARS_PROBLEM = 'must lie in the years 1969 to 2999';

export const uuid = z.guid('must be a uuid').toLowerCase();

export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), 'holds a character that cannot be stored');
}

export const name = text(LIMITS.nameLength).min(1, 'must not be blank');
export const note = text(LIMITS.noteLength);
export const requiredNote = note.min(1, 'must not be blank');
export const password = z.string().min(LIMITS.minPasswordLength).max(LIMITS.maxPasswordLength);

export const date = z.iso.date('must be a date, YYYY-MM-DD').refine(inKnownYears, YEARS_PROBLEM);
export const clockTime = z.iso.time({ precision: -1, error: 'must be a time, HH:MM' });
export const weekday = z.int().min(0).max(6);

/** Any ISO 8601 moment with a zone, rewritten in the UTC form that the database stores. */
export const instant = z.iso
  .datetime({ offset: true, abort: true, error: 'must be an ISO 8601 moment with a zone' })
  .max(40)
  .refine(inKnownYears, YEARS_PROBLEM)
  .transform((value) => toInstant(Date.parse(value)));

export const point = { lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) };

/** When and where a phone took something, and its clock on sending. */
export const capture = {
  ...point,
  accuracyM: z.number().min(0).max(MAX_ACCURACY_M),
  at: instant,
  sentAt: instant,
  mocked: z.boolean().optional(),
  lastServerTime: instant.nullish(),
};

export const idParams = z.object({ id: uuid });

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw invalidField(issue?.path.join('.') || 'body', issue?.message ?? 'is not valid');
}

export function checkedRange({ from, to }: DateRange): DateRange {
  if (to < from) throw invalidField('to', 'must not be before from');
  if (lengthInDays({ from, to }) > LIMITS.rangeDays) {
    throw invalidField('to', `a range may hold at most ${LIMITS.rangeDays} days`);
  }
  return { from, to };
}
