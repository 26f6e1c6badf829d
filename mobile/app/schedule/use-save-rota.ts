import { i18n } from '@lingui/core';
import { LIMITS } from '@workforce/core/limits';
import type { Person } from '@workforce/core/organisation';
import { firstOwnDate } from '@workforce/core/rota';
import { newId } from '@/device/ids';
import { useTimeline } from '@/hooks/api/attendance';
import { useEnqueue } from '@/hooks/api/writes';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { formatDate, formatNumber } from '@/utils/format';
import type { RotaWrite } from './rota-writes';

/** Resolves to what the server would refuse, in words, or to nothing once the change is queued. */
type SaveRota = <Body>(
  write: RotaWrite<Body>,
  body: Body,
  people: readonly Person[],
) => Promise<string | undefined>;

export function useSaveRota(): SaveRota {
  const { user, org, shifts } = useConfig();
  const enqueue = useEnqueue();
  const today = useToday();
  const { plans } = useTimeline({ from: today, to: today }).timeline;
  return async (write, body, people) => {
    const { from, patterns } = write.rotaOf(body, shifts);
    if (patterns.size > LIMITS.peoplePerCall) {
      return i18n._('Choose at most {count} people at a time.', {
        count: formatNumber(LIMITS.peoplePerCall),
      });
    }
    const ownFrom = firstOwnDate(plans.find(({ date }) => date === today)?.shift, Date.now(), org.timezone);
    if (patterns.has(user.id) && from < ownFrom) {
      return i18n._('You can change your own schedule only from {date} on.', { date: formatDate(ownFrom) });
    }
    const only = patterns.size === 1 ? people.find(({ id }) => patterns.has(id)) : undefined;
    await enqueue(write, { payload: { ...body, id: newId() }, local: only ? { name: only.name } : null });
    return undefined;
  };
}
