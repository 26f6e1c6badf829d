import type { AttendanceDay, DayPunch } from '@workforce/core/attendance';
import type { DateRange, IsoDate } from '@workforce/core/dates';
import type { AppConfig } from '@workforce/core/organisation';
import { dateInZone } from '@workforce/core/zone';
import { type ComponentType, createContext, useContext } from 'react';
import type { IconName } from '@/components/ui/icon';
import type { OutboxItem } from '@/offline/outbox';
import { commonRefusals, problemText, type RefusalTexts } from '@/utils/problem-text';
import type { AnyWrite } from './api/writes';
import type { Navigator, Routes } from './use-routes';

export interface FeatureScreen {
  name: keyof Routes;
  /** A function, so that a screen's code is not run before it is opened. */
  getComponent: () => ComponentType;
  /** The tab that stays lit on this screen. Home, unless given. */
  under?: keyof Routes;
}

export interface Tile {
  icon: IconName;
  label: () => string;
  open: (navigator: Navigator) => void;
  /** Which of the pulse's counts to show on the tile. */
  count?: string;
  isShown?: (config: AppConfig, counts: Record<string, number>) => boolean;
}

export interface DaySlot {
  day: AttendanceDay;
  userId: string;
}

/** Places on shared screens that a feature can add to, and what it is given there. */
export interface Slots {
  /** Always mounted while someone is signed in, above the screens. */
  overlay: object;
  dashboard: object;
  dayDetail: DaySlot;
  /** Under one punch of the day detail. */
  punch: DaySlot & { punch: DayPunch };
  /** Beside Dismiss, on a write that the server refused. */
  rejectedItem: { item: OutboxItem };
  /** Where the Clock screen explains a forgotten clock-out. */
  forgottenOut: { date: IsoDate };
}

/** What one folder under `app/` adds to the app. */
export interface Feature {
  screens?: FeatureScreen[];
  tiles?: Tile[];
  writes?: AnyWrite[];
  refusals?: RefusalTexts;
  slots?: { [Name in keyof Slots]?: ComponentType<Slots[Name]> };
  /** Paths that are read ahead whenever they may have changed, so that they open offline. */
  keepOffline?: (config: AppConfig, today: IsoDate) => string[];
  /** The Dashboard shows what this feature keeps, so the start waits for the phone's copy. */
  isReadAtStart?: boolean;
  /** The paths that a new punch of this user's, in or beside the month, makes out of date. */
  followPunches?: (config: AppConfig, month: DateRange) => string[];
}

export function keptPaths(features: readonly Feature[], config: AppConfig): string[] {
  const today = dateInZone(Date.now(), config.org.timezone);
  return [...new Set(features.flatMap(({ keepOffline }) => keepOffline?.(config, today) ?? []))];
}

export const FeaturesContext = createContext<readonly Feature[]>([]);

export const useFeatures = (): readonly Feature[] => useContext(FeaturesContext);

/** Words for any failure or refusal, in the user's language. */
export function useProblemText(): (problem: Parameters<typeof problemText>[0]) => string {
  const features = useFeatures();
  return (problem) =>
    problemText(problem, Object.assign({}, commonRefusals, ...features.map(({ refusals }) => refusals)));
}
