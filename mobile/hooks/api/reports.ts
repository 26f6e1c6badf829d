import { leadsPeople, type Person } from '@workforce/core/organisation';
import type { Reports } from '@workforce/core/reports';
import { useConfig } from '@/hooks/auth/use-account';
import { type Read, useRead } from './reads';

export const REPORTS_PATH = '/reports';

const NOBODY: Person[] = [];

/** The people that the user acts for, by name. Those who have just left can still be given a manual punch. */
export function useReports({ withLeavers = false } = {}): Read<Person[]> {
  const leads = leadsPeople(useConfig().user);
  const { data, ...read } = useRead<Reports>(leads ? REPORTS_PATH : null);
  if (!leads) return { ...read, state: 'ready', data: NOBODY };
  return { ...read, data: data && withLeavers ? [...data.people, ...data.leavers] : data?.people };
}
