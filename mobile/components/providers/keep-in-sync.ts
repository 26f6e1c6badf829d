import type { QueryClient } from '@tanstack/react-query';
import type { Pulse } from '@workforce/core/api';
import { DAY_MS, SECOND_MS } from '@workforce/core/dates';
import type { AppConfig } from '@workforce/core/organisation';
import { dateInZone } from '@workforce/core/zone';
import { AppState } from 'react-native';
import { watchConnection } from '@/device/network';
import { READ_KEY, readQuery } from '@/hooks/api/reads';
import { type AppController, LAST_PULSE } from '@/hooks/auth/app-controller';
import type { Feature } from '@/hooks/use-features';
import { isInForeground } from '@/hooks/use-visible';
import type { Account } from '@/offline/account';
import { ReadError } from '@/offline/stored-reads';
import { syncChanged } from '@/store/slices/sync';

const PULSE_MS = 45 * SECOND_MS;
/** A long queue settles far faster than screens need to follow it. */
const MIRROR_MS = 250;
const KEEP_SENT_MS = 7 * DAY_MS;

interface SyncParts {
  controller: AppController;
  account: Account;
  queries: QueryClient;
  features: readonly Feature[];
}

/** Asks the server whether anything changed, and reads afresh only then. */
function pulser({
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

/** Runs the outbox and the pulse for as long as someone is signed in. Returns the function that stops it. */
export function keepInSync(parts: SyncParts): () => void {
  const { account, controller } = parts;
  const { outbox, drainer } = account;
  const pulse = pulser(parts);
  let mirrorTimer: ReturnType<typeof setTimeout> | undefined;
  let pulsedAfter = outbox.settledCount;

  function mirror(): void {
    clearTimeout(mirrorTimer);
    mirrorTimer = undefined;
    controller.store.dispatch(syncChanged({ items: outbox.items }));
  }

  function beat(): void {
    if (!isInForeground() || !controller.store.getState().sync.connected) return;
    const afterWrites = pulsedAfter !== outbox.settledCount;
    pulsedAfter = outbox.settledCount;
    // A phone too full to keep what it read tries again at the next beat.
    pulse(afterWrites).catch(() => undefined);
  }

  function wake(): void {
    if (outbox.nextQueued()) void drainer.drain();
    beat();
  }

  const stopOutbox = outbox.subscribe((changed) => {
    const isSettled = changed !== null && changed.state !== 'queued';
    if (isSettled && outbox.nextQueued()) mirrorTimer ??= setTimeout(mirror, MIRROR_MS);
    else mirror();
    if (isSettled && !outbox.nextQueued()) beat();
    if (changed?.state === 'queued' && changed.tries === 0) void drainer.drain();
  });
  let wasConnected: boolean | null = null;
  const stopConnection = watchConnection((connected) => {
    if (connected === wasConnected) return;
    wasConnected = connected;
    controller.store.dispatch(syncChanged({ connected }));
    wake();
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && wake());
  const pulseTimer = setInterval(beat, PULSE_MS);

  return () => {
    stopOutbox();
    stopConnection();
    appState.remove();
    clearInterval(pulseTimer);
    clearTimeout(mirrorTimer);
  };
}
