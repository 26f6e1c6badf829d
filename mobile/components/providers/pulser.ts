import type { QueryClient } from '@tanstack/react-query';
import type { Pulse } from '@workforce/core/api';
import { DAY_MS, type IsoDate, monthOf } from '@workforce/core/dates';
import type { AppConfig } from '@workforce/core/organisation';
import { dateInZone } from '@workforce/core/zone';
import { FRESH_MS, READ_KEY, readQuery } from '@/hooks/api/read-cache';
import { type AppController, LAST_PULSE } from '@/hooks/auth/app-controller';
import { type Feature, keptPaths } from '@/hooks/use-features';
import type { Account } from '@/offline/account';
import type { OutboxItem } from '@/offline/outbox';
import { ReadError } from '@/offline/stored-reads';
import { syncChanged } from '@/store/slices/sync';

const KEEP_SENT_MS = 7 * DAY_MS;

export interface SyncParts {
  controller: AppController;
  account: Account;
  queries: QueryClient;
  features: readonly Feature[];
}

interface Seen extends Pick<Pulse, 'revision' | 'punchCounts'> {
  config: AppConfig;
  today: IsoDate;
  settledCount: number;
}

const todayFor = ({ org }: AppConfig): IsoDate => dateInZone(Date.now(), org.timezone);

/** The pulse counts these, so they alone need not have everything read again. */
const isTakenPunch = ({ op, state }: OutboxItem): boolean => op === 'punch' && state === 'sent';

/** Asks the server whether anything changed, and reads afresh only what did. */
export function pulser({ controller, account, queries, features }: SyncParts): () => Promise<void> {
  const { client, outbox } = account;
  const toReadAhead = new Set<string>();
  let seen: Seen | null = null;
  let pulses = 0;

  function markStale(queryKey: string[], refetchType: 'active' | 'none' = 'active'): void {
    // An answer that is already on its way may be from before the change.
    void queries.cancelQueries({ queryKey, type: 'inactive' });
    void queries.invalidateQueries({ queryKey, refetchType });
  }

  /** A screen says that it shows an old copy only once its own read has failed. */
  function tryOldReads(): Promise<void> {
    return queries.refetchQueries({
      queryKey: [READ_KEY],
      type: 'active',
      predicate: (query) => query.state.status === 'success' && query.isStaleByTime(FRESH_MS),
    });
  }

  function isOutdated({ revision, today, config, settledCount }: Seen, pulse: Pulse): boolean {
    const hasWritten = outbox.items.some(
      (item) => (item.settledOrder ?? 0) > settledCount && !isTakenPunch(item),
    );
    return hasWritten || revision !== pulse.revision || today !== todayFor(config);
  }

  async function renewAll({ revision, punchCounts }: Pulse, settledCount: number): Promise<boolean> {
    const reply = await client.get<AppConfig>('/config');
    if (reply.outcome !== 'ok') return false;
    const config = reply.body;
    await controller.keepConfig(account, config);
    seen = { revision, punchCounts, config, today: todayFor(config), settledCount };
    for (const path of keptPaths(features, config)) toReadAhead.add(path);
    return true;
  }

  function followPunches(last: Seen, { punchCounts }: Pulse): void {
    const kept = keptPaths(features, last.config);
    for (const [month, count] of Object.entries(punchCounts)) {
      if (count === last.punchCounts[month]) continue;
      for (const path of features.flatMap((one) => one.followPunches?.(last.config, monthOf(month)) ?? [])) {
        markStale([READ_KEY, path]);
        if (kept.includes(path)) toReadAhead.add(path);
      }
    }
    seen = { ...last, punchCounts };
  }

  async function readAhead(): Promise<void> {
    for (const path of [...toReadAhead]) {
      if (!toReadAhead.delete(path)) continue;
      await queries.fetchQuery(readQuery(account, path)).catch((error: unknown) => {
        // The next pulse tries again, unless the server refused: asking every 45 seconds would not change that.
        if (!(error instanceof ReadError && error.isRefusal)) toReadAhead.add(path);
      });
    }
    if (toReadAhead.size === 0) await outbox.forgetSentBefore(Date.now() - KEEP_SENT_MS);
  }

  return async () => {
    const { settledCount } = outbox;
    // At the very first pulse, a screen holds what it fetched moments ago, or a copy that counts as stale.
    const mayHoldOldReads = pulses++ > 0;
    const reply = await client.get<Pulse>('/pulse');
    if (controller.account !== account) return;
    if (reply.outcome !== 'ok') return tryOldReads();
    const { counts, serverTime, busy } = reply.body;
    controller.store.dispatch(syncChanged({ counts }));
    if (!seen || isOutdated(seen, reply.body)) {
      const isFirstOfDay = !seen || seen.today !== todayFor(seen.config);
      if (!(await renewAll(reply.body, settledCount))) return;
      if (mayHoldOldReads) markStale([READ_KEY], busy && isFirstOfDay ? 'none' : 'active');
    } else if (!busy) followPunches(seen, reply.body);
    if (!busy && toReadAhead.size > 0) await readAhead();
    if (controller.account !== account) return;
    controller.store.dispatch(syncChanged({ lastServerTime: serverTime }));
    await account.settings.set(LAST_PULSE, { counts, lastServerTime: serverTime });
    await queries.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
  };
}
