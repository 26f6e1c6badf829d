import type { QueryClient } from '@tanstack/react-query';
import type { Pulse } from '@workforce/core/api';
import { DAY_MS } from '@workforce/core/dates';
import type { AppConfig } from '@workforce/core/organisation';
import { dateInZone } from '@workforce/core/zone';
import { READ_KEY, readQuery } from '@/hooks/api/reads';
import { type AppController, LAST_PULSE } from '@/hooks/auth/app-controller';
import type { Feature } from '@/hooks/use-features';
import type { Account } from '@/offline/account';
import { ReadError } from '@/offline/stored-reads';
import { syncChanged } from '@/store/slices/sync';

const KEEP_SENT_MS = 7 * DAY_MS;

export interface SyncParts {
  controller: AppController;
  account: Account;
  queries: QueryClient;
  features: readonly Feature[];
}

/** Asks the server whether anything changed, and reads afresh only then. */
export function pulser({
  controller,
  account,
  queries,
  features,
}: SyncParts): (afterWrites: boolean) => Promise<void> {
  let seen: { revision: string; today: string; timezone: string } | null = null;

  async function readAfresh({ revision }: Pulse, invalidate: boolean): Promise<boolean> {
    const reply = await account.client.get<AppConfig>('/config');
    if (reply.outcome !== 'ok') return false;
    await controller.keepConfig(account, reply.body);
    const { timezone } = reply.body.org;
    const today = dateInZone(Date.now(), timezone);
    seen = { revision, today, timezone };
    if (invalidate) void queries.invalidateQueries({ queryKey: [READ_KEY] });
    for (const path of new Set(
      features.flatMap((feature) => feature.keepOffline?.(reply.body, today) ?? []),
    )) {
      await queries.fetchQuery(readQuery(account, path)).catch((error: unknown) => {
        // The next pulse tries again, unless the server refused: asking every 45 seconds would not change that.
        if (!(error instanceof ReadError && error.isRefusal)) seen = null;
      });
    }
    if (seen) await account.outbox.forgetSentBefore(Date.now() - KEEP_SENT_MS);
    return true;
  }

  let hasAnswered = false;
  return async (afterWrites) => {
    const reply = await account.client.get<Pulse>('/pulse');
    if (reply.outcome !== 'ok' || controller.account !== account) return;
    const { revision, counts, serverTime } = reply.body;
    controller.store.dispatch(syncChanged({ counts }));
    // Before the first answer, what the screens hold was fetched moments ago.
    const invalidate = afterWrites || hasAnswered;
    hasAnswered = true;
    const isCurrent = seen?.revision === revision && seen.today === dateInZone(Date.now(), seen.timezone);
    if ((afterWrites || !isCurrent) && !(await readAfresh(reply.body, invalidate))) return;
    if (controller.account !== account) return;
    controller.store.dispatch(syncChanged({ lastServerTime: serverTime }));
    await account.settings.set(LAST_PULSE, { counts, lastServerTime: serverTime });
    await queries.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
  };
}
