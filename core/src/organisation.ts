import type { ClockTime, IsoDate } from './dates';

export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ROLES = ['employee', 'supervisor', 'manager'] as const;
export type Role = (typeof ROLES)[number];

export interface Org {
  id: string;
  name: string;
  timezone: string;
  selfieRequired: boolean;
  geofenceEnforced: boolean;
  weekend: number[];
  weekStart: number;
  graceMin: number;
  maxShiftHours: number;
  selfieRetentionDays: number | null;
  mapboxToken: string | null;
}

export interface User {
  id: string;
  orgId: string;
  name: string;
  username: string;
  email: string | null;
  role: Role;
  supervisorId: string | null;
  isFieldEngineer: boolean;
  isAdmin: boolean;
  language: Language;
  active: boolean;
}

export type Person = Pick<User, 'id' | 'name'>;

export interface Site {
  id: string;
  name: string;
  lat: number;
  lng: number;
  radiusM: number;
  /** A closed site keeps its name on old punches, and takes no new ones. */
  active: boolean;
}

export interface Shift {
  id: string;
  name: string;
  start: ClockTime;
  end: ClockTime;
  breakMin: number;
  /** Given once, in order of creation, so a shift keeps one colour everywhere. */
  colourIndex: number;
}

export interface Holiday {
  id: string;
  date: IsoDate;
  name_en: string;
  name_ar: string;
}

/** The reply of `GET /config`: all that the app needs in order to take a punch offline. */
export interface AppConfig {
  org: Org;
  user: User;
  sites: Site[];
  shifts: Shift[];
}

export const leadsPeople = (user: Pick<User, 'role'>): boolean => user.role !== 'employee';
