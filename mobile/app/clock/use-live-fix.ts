import { SECOND_MS } from '@workforce/core/dates';
import { useEffect, useRef, useState } from 'react';
import { onLocationJump } from '@/device/location';
import { useVisible } from '@/hooks/use-visible';
import { acquireFix, type Fix, type FixProblem } from '@/utils/acquire-fix';

const RENEW_MS = 10 * SECOND_MS;
/** With no network to help it, GPS can need minutes of unbroken listening for its first fix. */
const SEARCH_ON_MS = SECOND_MS;

export interface FixState {
  fix?: Fix;
  problem?: FixProblem;
  /** The accuracy so far, while the search goes on. */
  roughAccuracyM?: number;
}

/** Keeps a fix ready while the screen is visible, so that a tap has nothing to wait for. */
export function useLiveFix(): FixState & { retry: () => void } {
  const visible = useVisible();
  const [state, setState] = useState<FixState>({});
  const [round, setRound] = useState(0);
  // On Android the permission dialog hides the app; asking on every return would never end.
  const mayAsk = useRef(true);

  useEffect(() => onLocationJump(() => setRound((count) => count + 1)), []);

  useEffect(() => {
    if (!visible) return;
    const stopping = new AbortController();
    const { signal } = stopping;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function renew(): Promise<void> {
      const ask = mayAsk.current;
      mayAsk.current = false;
      const onRoughReading = (roughAccuracyM: number): void => {
        if (!signal.aborted) setState((known) => ({ ...known, roughAccuracyM }));
      };
      const result = await acquireFix({ ask, signal, onRoughReading });
      // With location off nobody was asked, and iOS has no setting for an app that never asked.
      if (result.problem === 'off') mayAsk.current ||= ask;
      if (signal.aborted) return;
      setState(result);
      timer = setTimeout(() => void renew(), result.problem === 'weak_signal' ? SEARCH_ON_MS : RENEW_MS);
    }

    void renew();
    return () => {
      stopping.abort();
      clearTimeout(timer);
      setState({});
    };
  }, [visible, round]);

  function retry(): void {
    mayAsk.current = true;
    setRound(round + 1);
  }
  return { ...state, retry };
}
