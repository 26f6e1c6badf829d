import { MINUTE_MS } from '@workforce/core/dates';
import { useEffect } from 'react';
import { useClockState } from '@/hooks/api/attendance';
import { useAccount } from '@/hooks/auth/use-account';
import { useVisible } from '@/hooks/use-visible';
import type { Account } from '@/offline/account';
import { usePhoneState } from '@/store';
import { acquireFix } from '@/utils/acquire-fix';

const PING_EVERY_MS = 5 * MINUTE_MS;
const LAST_TRY = 'lastPingTry';

/** Tries once if a ping is due, and resolves to the wait until the next. A ping that fails is dropped. */
async function pingIfDue(
  { settings, client }: Account,
  clockedInAt: number,
  signal: AbortSignal,
): Promise<number> {
  // The clock-in carried a position of its own. The last try is stored, so that a restart does not ping sooner.
  const last = Math.max(clockedInAt, (await settings.get<number>(LAST_TRY)) ?? 0);
  const sinceLast = Math.abs(Date.now() - last);
  if (sinceLast < PING_EVERY_MS) return PING_EVERY_MS - sinceLast;
  const { fix } = await acquireFix({ ask: false, signal });
  if (signal.aborted) return PING_EVERY_MS;
  await settings.set(LAST_TRY, Date.now());
  if (fix && !fix.mocked) await client.post('/pings', { lat: fix.lat, lng: fix.lng });
  return PING_EVERY_MS;
}

/** Shares the position while the user is clocked in, online and looking at the app. */
export function Pinger(): null {
  const account = useAccount();
  const { clock } = useClockState();
  const visible = useVisible();
  const connected = usePhoneState(({ sync }) => sync.connected);
  const clockedInAt = clock.status === 'in' ? clock.stay.start : null;

  useEffect(() => {
    if (clockedInAt === null || !visible || !connected) return;
    const stopping = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const round = async (): Promise<void> => {
      const wait = await pingIfDue(account, clockedInAt, stopping.signal).catch(() => PING_EVERY_MS);
      if (!stopping.signal.aborted) timer = setTimeout(() => void round(), wait);
    };
    void round();
    return () => {
      stopping.abort();
      clearTimeout(timer);
    };
  }, [account, clockedInAt, visible, connected]);
  return null;
}
