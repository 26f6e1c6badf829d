import { type DateRange, type IsoDate, monthsIn } from '@workforce/core/dates';
import type { Person } from '@workforce/core/organisation';
import { dutyOn, type PlanFinder, withDuty } from '@workforce/core/rota';
import { teamPlanFinder, type TeamSchedule } from '@workforce/core/team-schedule';
import { useMemo } from 'react';
import { combineReads, type ReadStatus, useReads } from '@/hooks/api/reads';
import { useUnreflected } from '@/hooks/api/writes';
import { useConfig } from '@/hooks/auth/use-account';
import { useSameWhileEqual } from '@/hooks/use-same-while-equal';
import { rotaOfItem } from './rota-writes';

export const teamPath = ({ from, to }: DateRange): string => `/schedule/team?from=${from}&to=${to}`;

export interface Team {
  /** The user's reports. `planOf` knows the user too. */
  people: Person[];
  planOf: PlanFinder;
  isQueued: (userId: string, date: IsoDate) => boolean;
  read: ReadStatus;
}

/** The team's plans, read by whole months, with this phone's unsent changes laid over them. */
export function useTeam(range: DateRange | null): Team {
  const { user, shifts } = useConfig();
  const reads = useReads<TeamSchedule>(range ? monthsIn(range).map(teamPath) : []);
  const read = combineReads(reads);
  const unreflected = useUnreflected(read);
  const replies = useSameWhileEqual(reads.flatMap(({ data }) => data ?? []));

  const team = useMemo(() => {
    const savedPlan = teamPlanFinder(replies);
    const changes = unreflected.flatMap((item) => {
      const rota = rotaOfItem(item, shifts);
      return rota ? [{ rota, isQueued: item.state === 'queued' }] : [];
    });
    const everyone = new Map(
      replies.flatMap((reply) => reply.people).map(({ id, name }) => [id, { id, name }]),
    );
    everyone.delete(user.id);
    return {
      people: [...everyone.values()],
      planOf(userId: string, date: IsoDate) {
        const saved = savedPlan(userId, date);
        return saved && changes.reduce((plan, { rota }) => withDuty(plan, dutyOn(rota, userId, date)), saved);
      },
      isQueued: (userId: string, date: IsoDate) =>
        changes.some(({ rota, isQueued }) => isQueued && dutyOn(rota, userId, date) !== null),
    };
  }, [replies, unreflected, shifts, user.id]);
  return { ...team, read };
}
