import { useQueryClient } from '@tanstack/react-query';
import type { AuditFilter } from '@workforce/core/audit';
import type { Person } from '@workforce/core/organisation';
import { useEffect } from 'react';
import { READ_KEY } from '@/hooks/api/read-cache';
import { useReports } from '@/hooks/api/reports';
import { useVisible } from '@/hooks/use-visible';

export function auditPath(filter: AuditFilter & { before?: number; limit?: number }): string {
  const given = Object.entries(filter).filter(([, value]) => value);
  return `/audit?${given.map(([name, value]) => `${name}=${value}`).join('&')}`;
}

export function useReport(userId: string): Person | undefined {
  return useReports({ withLeavers: true }).data?.find(({ id }) => id === userId);
}

/** Other people's records change without touching this user's pulse, so they are read again on coming into view. */
export function useRereadOnShow(pathPart: string | null): void {
  const queries = useQueryClient();
  const visible = useVisible();
  useEffect(() => {
    if (!visible || !pathPart) return;
    void queries.invalidateQueries(
      { queryKey: [READ_KEY], predicate: ({ queryKey }) => String(queryKey[1]).includes(pathPart) },
      { cancelRefetch: false },
    );
  }, [queries, visible, pathPart]);
}
