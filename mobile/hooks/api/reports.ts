import { leadsPeople, type Person } from '@workforce/core/organisation';
import { useConfig } from '@/hooks/auth/use-account';
import { type Read, useRead } from './reads';

export const REPORTS_PATH = '/reports';

const NOBODY: Person[] = [];

/** The people that the user acts for, by name. */
export function useReports(): Read<Person[]> {
  const leads = leadsPeople(useConfig().user);
  const read = useRead<{ people: Person[] }>(leads ? REPORTS_PATH : null);
  return leads ? { ...read, data: read.data?.people } : { ...read, state: 'ready', data: NOBODY };
}
