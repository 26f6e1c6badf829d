import { SECOND_MS } from '@workforce/core/dates';
import { AppState } from 'react-native';
import { watchConnection } from '@/device/network';
import { restoreReads } from '@/hooks/api/read-cache';
import { keptPaths } from '@/hooks/use-features';
import { isInForeground } from '@/hooks/use-visible';
import { syncChanged } from '@/store/slices/sync';
import { pulser, type SyncParts } from './pulser';

const PULSE_MS = 45 * SECOND_MS;
/** A long queue settles far faster than screens need to follow it. */
const MIRROR_MS = 250;

/** One at a time, so that neither a punch nor a tap waits behind a large cache. */
async function restoreKeptReads({ controller, account, queries, features }: SyncParts): Promise<void> {
  const { last } = controller.store.getState().signIn;
  for (const path of last ? keptPaths(features, last.config) : [])
    await restoreReads(queries, account, [path]);
}

/** Runs the outbox and the pulse for as long as someone is signed in. Returns the function that stops it. */
export function keepInSync(parts: SyncParts): () => void {
  const { account, controller } = parts;
  const { outbox, drainer } = account;
  const pulse = pulser(parts);
  let mirrorTimer: ReturnType<typeof setTimeout> | undefined;

  function mirror(): void {
    clearTimeout(mirrorTimer);
    mirrorTimer = undefined;
    controller.store.dispatch(syncChanged({ items: outbox.items }));
  }

  function beat(): void {
    if (!isInForeground() || !controller.store.getState().sync.connected) return;
    // A phone too full to keep what it read tries again at the next beat.
    pulse().catch(() => undefined);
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
  void restoreKeptReads(parts);

  return () => {
    stopOutbox();
    stopConnection();
    appState.remove();
    clearInterval(pulseTimer);
    clearTimeout(mirrorTimer);
  };
}
